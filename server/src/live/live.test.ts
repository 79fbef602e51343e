import { randomUUID } from 'node:crypto';
import { closeCodes } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';
import { openSocket } from '../../test/socket';
import { buildApp } from '../app';
import { users } from '../db/schema/accounts';
import { heartbeat } from '../db/schema/auction';
import { publish, refreshUser } from './events';

const market = await openMarket();
afterAll(market.close);
const connect = (person) => openSocket(market.url, person);

test('a bid over the socket is acknowledged, shown to watchers and alerts the old leader', async () => {
  const [lot, first, second] = [await market.liveLot(), await market.buyer(), await market.buyer()];
  const [leader, rival, watcher] = [
    await connect(first),
    await connect(second),
    await connect(await market.buyer()),
  ];
  await first.bid(lot, 400_00);
  expect(await watcher.subscribe(lot)).toMatchObject({ pricePerCratePaise: 400_00, seq: 2 });

  const requestId = randomUUID();
  rival.send({ type: 'bid', lotId: lot.id, pricePerCratePaise: 410_00, requestId });
  const { bid } = await rival.next({ type: 'ack', requestId });
  expect(await watcher.next({ type: 'bid', seq: 3 })).toMatchObject({
    lotId: lot.id,
    highBidId: bid.id,
    pricePerCratePaise: 410_00,
    endsAt: lot.endsAt,
  });
  expect(await leader.next({ type: 'outbid' })).toEqual({
    type: 'outbid',
    lotId: lot.id,
    minimumPaise: 420_00,
  });
  expect((await leader.next({ type: 'notice' })).notice).toMatchObject({
    kind: 'outbid',
    lotTitle: 'Royal Delicious Apple',
  });

  leader.send({ type: 'bid', lotId: lot.id, pricePerCratePaise: 410_00 });
  expect(await leader.next({ type: 'rejected' })).toMatchObject({
    code: 'outbid',
    message: 'outbid, new minimum ₹420.00',
    minimumPaise: 420_00,
  });
  await market.control(lot, 'close');
  expect(await watcher.next({ type: 'lot_status' })).toMatchObject({ status: 'sold', seq: 4 });
  expect(JSON.stringify([leader.frames, watcher.frames])).not.toContain(second.id);
});

test('a muted alert stays in the list, read, while the state still arrives', async () => {
  const [lot, muted, rival] = [await market.liveLot(), await market.buyer(), await market.buyer()];
  await market.ctx.db
    .update(users)
    .set({ mutedAlerts: ['outbid'] })
    .where(eq(users.id, muted.id));
  const socket = await connect(muted);
  await muted.bid(lot, 400_00);
  await rival.bid(lot, 410_00);
  await socket.next({ type: 'outbid' });
  await socket.next({ type: 'refresh', topic: 'notices' });
  expect(socket.frames.map((frame) => frame.type)).not.toContain('notice');
  expect(await muted.get('/notices')).toMatchObject({
    unreadCount: 0,
    items: [{ kind: 'outbid' }],
  });
});

test('a lot keeps one outbid notice, which a newer bid makes unread again', async () => {
  const [lot, buyer, rival] = [await market.liveLot(), await market.buyer(), await market.buyer()];
  await buyer.bid(lot, 400_00);
  await rival.bid(lot, 410_00);
  await buyer.post('/notices/read');
  expect((await buyer.get('/notices')).unreadCount).toBe(0);
  await buyer.bid(lot, 420_00);
  await rival.bid(lot, 430_00);
  expect(await buyer.get('/notices')).toMatchObject({
    unreadCount: 1,
    items: [{ amountPaise: 440_00 }],
  });
});

test('frames sent straight after auth are kept, and unsub ends the feed', async () => {
  const [lot, buyer, socket] = [await market.liveLot(), await market.buyer(), await connect()];
  socket.send({ type: 'auth', accessToken: await buyer.accessToken() });
  socket.send({ type: 'sub', lotId: lot.id });
  socket.send({ type: 'unsub', lotId: lot.id });
  socket.send({ type: 'ping' });
  expect((await socket.next({ type: 'pong' })).serverTime).toBe(
    market.ctx.clock.now().toISOString(),
  );
  await buyer.bid(lot, 400_00);
  await market.control(lot, 'close');
  await socket.next({ type: 'notice' });
  expect(socket.frames.filter((frame) => ['bid', 'lot_status'].includes(frame.type))).toEqual([]);
});

test.each([[{ type: 'ping' }], [{ type: 'auth', accessToken: 'forged' }]])(
  'opening with %o closes the socket',
  async (frame) => {
    const socket = await connect();
    socket.send(frame);
    expect(await socket.closed).toBe(closeCodes.unauthorised);
  },
);

test('a bad frame is refused by name and the socket carries on', async () => {
  const [socket, requestId] = [await connect(await market.buyer()), randomUUID()];
  socket.socket.send('{');
  expect((await socket.next({ type: 'rejected' })).message).toBe('frame is not JSON');
  socket.send({ type: 'bid', lotId: randomUUID(), pricePerCratePaise: 1.5, requestId });
  expect((await socket.next({ requestId })).message).toBe(
    'pricePerCratePaise must be a whole number',
  );
  socket.send({ type: 'sub', lotId: (await market.lot({ photos: 0 })).id });
  expect((await socket.next({ type: 'rejected' })).code).toBe('not_found');
  await socket.subscribe(await market.lot());
});

test('more events than one notification holds all arrive, in order', async () => {
  const buyer = await market.buyer();
  const socket = await connect(buyer);
  const frames = Array.from({ length: 300 }, (_, bidderNo) => ({
    type: 'joined',
    lotId: 'फल'.repeat(20),
    bidderNo,
  }));
  const events = frames.map((frame) => ({ to: 'user', userId: buyer.id, frame }));
  await publish(market.ctx, [...events, ...refreshUser(buyer.id, 'admin')]);
  await socket.next({ topic: 'admin' });
  expect(socket.frames.filter((frame) => frame.type === 'joined')).toEqual(frames);
});

test('a server that has lost its listener writes no heartbeat, so that its lots get their time back', async () => {
  let listener;
  const { app, jobs } = await buildApp(market.ctx, {
    listen: async (_channel, given) => void (listener = given),
  });
  const beatAfter = async (connected) => {
    listener.onConnection(connected);
    await jobs.find(({ name }) => name === 'heartbeat').run(market.ctx);
    return (await market.ctx.db.select().from(heartbeat))[0].beatAt;
  };
  expect([await beatAfter(false), await beatAfter(true)]).toEqual([null, market.ctx.clock.now()]);
  await app.close();
});
