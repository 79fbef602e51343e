import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { openMarket } from '../../test/market';
import { openSocket } from '../../test/socket';

const market = await openMarket();
afterAll(market.close);
const operator = await market.operator();
const buyer = await market.buyer({ businessName: 'Sharma Fruits' });

const statusOf = async (sessionId) => (await operator.get(`/sessions/${sessionId}`)).status;
const codeOf = async (...request) => (await operator.send(...request)).body.code;
const ids = (lots) => lots.map(({ id }) => id);

async function sessionWith(...lotFields) {
  const { id: sessionId } = await market.session();
  const lots = [];
  for (const fields of lotFields) lots.push(await market.lot({ ...fields, sessionId }));
  return [sessionId, ...lots];
}

test('a session goes live with its first lot and closes with its last, rejected lots aside', async () => {
  const [sessionId, first, second] = await sessionWith({}, {}, { grade: 'rejected' });
  await market.control(first, 'start');
  await market.control(second, 'start');
  expect(await statusOf(sessionId)).toBe('live');
  await buyer.bid(first, 410_00);
  await market.control(first, 'close');
  expect(await statusOf(sessionId)).toBe('live');
  await market.control(second, 'close');
  expect(await buyer.get(`/sessions/${sessionId}`)).toMatchObject({
    status: 'closed',
    lotCounts: { sold: 1, unsold: 1 },
    soldPaise: 20_500_00,
  });
});

test.each([
  ['deleting', (lot) => operator.delete(`/lots/${lot.id}`)],
  ['rejecting', (lot) => operator.patch(`/lots/${lot.id}`, { grade: 'rejected' })],
])('%s the last draft closes a session whose other lots are final', async (_name, remove) => {
  const [sessionId, auctioned, draft] = await sessionWith({}, {});
  await market.control(auctioned, 'start');
  await market.control(auctioned, 'close');
  await remove(draft);
  expect(await statusOf(sessionId)).toBe('closed');
});

test('a session with only a rejected lot stays open for more', async () => {
  const [sessionId, lot] = await sessionWith({});
  await operator.patch(`/lots/${lot.id}`, { grade: 'rejected' });
  expect(await statusOf(sessionId)).toBe('scheduled');
});

test("starting freezes a lot's details and its session's", async () => {
  const [sessionId, lot] = await sessionWith({}, {});
  await market.control(lot, 'start');
  expect(await codeOf('PATCH', `/lots/${lot.id}`, { crates: 1 })).toBe('lot_not_draft');
  expect(await codeOf('DELETE', `/lots/${lot.id}`)).toBe('lot_not_draft');
  expect(await codeOf('PATCH', `/sessions/${sessionId}`, { fruit: 'Pear' })).toBe(
    'session_under_way',
  );
  expect(await buyer.get(`/lots/${lot.id}`)).toMatchObject({ crates: 50, fruit: 'Apple' });
});

describe('ending a session early', () => {
  test('withdraws its drafts and lets a live lot finish with its bids', async () => {
    const [sessionId, live] = await sessionWith({}, {}, { photos: 0 });
    await market.control(live, 'start');
    await buyer.bid(live, 400_00);
    expect(await operator.post(`/sessions/${sessionId}/end`)).toMatchObject({
      status: 'live',
      lotCounts: { draft: 0, live: 1, withdrawn: 2 },
    });
    await market.advance(120_000);
    expect(await operator.get(`/sessions/${sessionId}`)).toMatchObject({
      status: 'closed',
      lotCounts: { sold: 1 },
    });
  });

  test('leaves nothing that can be added, reopened or regraded', async () => {
    const [sessionId, rejected] = await sessionWith({ grade: 'rejected' });
    const details = await operator.get(`/lots/${rejected.id}`);
    await operator.post(`/sessions/${sessionId}/end`);
    for (const request of [
      ['POST', `/sessions/${sessionId}/lots`, details],
      ['POST', `/sessions/${sessionId}/open`, {}],
      ['PATCH', `/sessions/${sessionId}`, { fruit: 'Pear' }],
      ['PATCH', `/lots/${rejected.id}`, { grade: 'A' }],
    ]) {
      expect(await codeOf(...request)).toBe('session_closed');
    }
  });
});

test('the next lot is a live one, or else the next by number that buyers can see', async () => {
  const [, first, second, , , fifth] = await sessionWith(
    {},
    {},
    { photos: 0 },
    { grade: 'rejected' },
    {},
  );
  const after = async (lot) => (await buyer.get(`/lots/${lot.id}`)).nextLot?.id;
  expect([await after(second), await after(fifth)]).toEqual([fifth.id, first.id]);
  await market.control(first, 'start');
  expect(await after(second)).toBe(first.id);
  await market.control(first, 'close');
  await market.control(fifth, 'withdraw');
  expect(await after(second)).toBeUndefined();
});

test("the floor holds the mandi's own live lots, next lots and results", async () => {
  const { id: mandiId } = await market.mandi({ name: 'Vashi APMC' });
  const local = await market.operator({ mandiId });
  const early = await market.session({ mandiId, startsAt: new Date('2027-01-01') });
  const waiting = await market.lot({ sessionId: early.id });
  const live = await market.liveLot({ mandiId, fruit: 'Mango' });
  const { sessionId } = live;
  await market.lot({ sessionId, photos: 0 });
  const next = await market.lot({ sessionId });
  const sold = await market.sell(buyer, 410_00, { sessionId });
  await market.liveLot();

  const floor = await local.get('/floor');
  expect(ids(floor.liveLots)).toEqual([live.id]);
  expect(floor.nextLots).toMatchObject([
    { id: next.id, sessionOpen: true },
    { id: waiting.id, sessionOpen: false },
  ]);
  expect(floor.results).toMatchObject([{ id: sold.id, leaderName: 'Sharma Fruits' }]);
  expect((await buyer.send('GET', '/floor')).status).toBe(403);

  const overview = await buyer.get(`/catalogue?mandiId=${mandiId}`);
  expect(overview).toMatchObject({ liveLotCount: 1, liveLots: [{ id: live.id }] });
  expect((await buyer.get('/catalogue/suggestions?fruit=mango')).varieties).toEqual([
    'Royal Delicious',
  ]);
});

describe('relisting', () => {
  const relist = (lot, session, headers) =>
    operator.send('POST', `/lots/${lot.id}/relist`, { sessionId: session.id }, headers);

  async function withdrawnLot() {
    const lot = await market.liveLot({ photos: 2, notes: 'Cold store', netWeightKg: 987.5 });
    await buyer.bid(lot, 500_00);
    return market.control(lot, 'withdraw');
  }

  test('makes a fresh draft with the same details and photos', async () => {
    const [source, session] = [await withdrawnLot(), await market.session()];
    const key = { 'idempotency-key': randomUUID() };
    const { body: copy } = await relist(source, session, key);
    expect(copy).toMatchObject({
      sessionId: session.id,
      status: 'draft',
      notes: 'Cold store',
      netWeightKg: 987.5,
      pricePerCratePaise: null,
      endsAt: null,
      images: source.images.map(({ url }) => ({ url })),
    });
    expect((await relist(source, session, key)).body).toEqual(copy);
    expect((await operator.get(`/lots/${source.id}`)).relistedAsId).toBe(copy.id);
    expect((await buyer.get(`/lots/${source.id}`)).relistedAsId).toBeNull();
  });

  test('happens once, however many try at the same moment', async () => {
    const source = await withdrawnLot();
    const sessions = [await market.session(), await market.session(), await market.session()];
    const replies = await Promise.all(sessions.map((session) => relist(source, session)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test("deleting the copy keeps the original's photos and allows another relist", async () => {
    const [source, session] = [await withdrawnLot(), await market.session()];
    await operator.delete(`/lots/${(await relist(source, session)).body.id}`);
    expect((await fetch(market.url + source.images[0].url)).status).toBe(200);
    expect((await relist(source, session)).status).toBe(201);
  });

  test("is refused for a sold lot, another fruit, a closed session and another mandi's lot", async () => {
    const [source, session] = [await withdrawnLot(), await market.session()];
    const { id: mandiId } = await market.mandi({ name: 'Koyambedu' });
    const foreign = await market.control(await market.lot({ mandiId }), 'withdraw');
    const replies = [
      await relist(await market.sell(buyer), session),
      await relist(source, await market.session({ fruit: 'Pear' })),
      await relist(source, { id: source.sessionId }),
      await relist(foreign, session),
    ];
    expect(replies.map(({ body }) => body.code)).toEqual([
      'not_relistable',
      'other_fruit',
      'session_closed',
      'forbidden',
    ]);
  });
});

test('an open app is told when a session is scheduled', async () => {
  const quiet = await openMarket();
  try {
    const host = await quiet.operator();
    const socket = await openSocket(quiet.url, await quiet.buyer());
    await host.post('/sessions', {
      mandiId: host.mandiId,
      fruit: 'Apple',
      startsAt: '2027-01-07T00:30:00Z',
    });
    expect(await socket.next({ type: 'refresh', topic: 'catalogue' })).toBeDefined();
  } finally {
    await quiet.close();
  }
});
