import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';
import { lockLots } from '../catalogue/locks';
import { inTransaction } from '../context';
import { purchases } from '../db/schema/purchases';
import { closeDueLots } from './closing';

const market = await openMarket();
const twin = await openMarket({ databaseUrl: market.databaseUrl });
afterAll(() => Promise.all([market.close(), twin.close()]));

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const bidThrough = (server, bidder, lot, pricePerCratePaise, more = {}) =>
  server.bidQueue.place({ bidder, lotId: lot.id, pricePerCratePaise, ...more });
const codes = (outcomes) => outcomes.map((outcome) => outcome.rejection?.code ?? 'accepted');
const either = (index) => (index % 2 ? market : twin);

/** Holds a lot's lock, as another server would, until the returned function is called. */
async function hold(lot) {
  let release, finished;
  await new Promise((held) => {
    finished = inTransaction(twin.ctx, async (tx) => {
      await lockLots(tx, [lot.id]);
      await new Promise((resolve) => held((release = resolve)));
    });
  });
  return () => (release(), finished);
}

test('50 equal bids at once give one winner', async () => {
  const [lot, buyers] = [await market.liveLot(), await times(50, () => market.buyer())];
  const replies = await Promise.all(buyers.map((buyer) => buyer.bid(lot, 400_00)));
  const losers = replies.filter((reply) => reply.status !== 201);
  expect(losers.map((reply) => reply.body.message)).toEqual(
    Array(49).fill('outbid, new minimum ₹410.00'),
  );

  const across = await Promise.all(
    buyers.map((buyer, index) => bidThrough(either(index), buyer, lot, 410_00)),
  );
  expect(codes(across).sort()).toEqual(['accepted', ...Array(49).fill('outbid')]);
});

test('a buyer with credit for one lot who bids on two at once leads one', async () => {
  for (let round = 0; round < 25; round++) {
    const buyer = await market.buyer({ creditLimitPaise: 30_000_00 });
    const lots = [await market.liveLot(), await market.liveLot()];
    const outcomes = await times(2, (index) =>
      bidThrough(either(index), buyer, lots[index], 400_00),
    );
    expect(codes(outcomes).sort()).toEqual(['accepted', 'credit_limit']);
  }
});

test('one key sent to two servers places one bid', async () => {
  const buyer = await market.buyer();
  const [lot, other] = [await market.liveLot(), await market.liveLot()];
  const key = { requestId: randomUUID() };
  const repeats = await times(10, (index) => bidThrough(either(index), buyer, lot, 400_00, key));
  expect(repeats.map((outcome) => outcome.bid.seq)).toEqual(Array(10).fill(2));

  const reused = { requestId: randomUUID() };
  const outcomes = await times(2, (index) =>
    bidThrough(either(index), buyer, [lot, other][index], 500_00, reused),
  );
  expect(codes(outcomes).sort()).toEqual(['accepted', 'idempotency_mismatch']);
});

test('a lot held elsewhere stalls no other lot, and its bids keep their order', async () => {
  const [held, free, buyer] = [
    await market.liveLot(),
    await market.liveLot(),
    await market.buyer(),
  ];
  const release = await hold(held);
  const waiting = [400_00, 410_00].map((price) => bidThrough(market, buyer, held, price));
  expect(codes([await bidThrough(market, buyer, free, 400_00)])).toEqual(['accepted']);
  waiting.push(bidThrough(market, buyer, held, 420_00));
  await release();
  expect(codes(await Promise.all(waiting))).toEqual(['accepted', 'accepted', 'accepted']);
});

test('of close, withdraw and two timers, one wins', async () => {
  const [buyer, operator] = [await market.buyer(), await market.operator()];
  for (let round = 0; round < 10; round++) {
    const lot = await market.liveLot();
    await buyer.bid(lot, 400_00);
    twin.jump(120_000);
    await Promise.all([
      operator.send('POST', `/lots/${lot.id}/${round % 2 ? 'close' : 'withdraw'}`, {}),
      operator.send('POST', `/lots/${lot.id}/close`, {}),
      closeDueLots(twin.ctx),
      closeDueLots(twin.ctx),
    ]);
    const { ended } = await buyer.get('/me/bids');
    const { status } = ended.find(({ id }) => id === lot.id);
    expect(await market.ctx.db.$count(purchases, eq(purchases.lotId, lot.id))).toBe(
      status === 'sold' ? 1 : 0,
    );
    market.jump(120_000);
  }
});

test('a bid that waited for the lot is judged by the time after the wait', async () => {
  const [lot, buyer] = [await market.liveLot(), await market.buyer()];
  const release = await hold(lot);
  const waiting = bidThrough(market, buyer, lot, 400_00);
  await bidThrough(market, buyer, await market.lot(), 400_00);
  market.jump(120_000);
  await release();
  expect(codes([await waiting])).toEqual(['lot_not_live']);
});
