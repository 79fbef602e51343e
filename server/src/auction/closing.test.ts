import { eq, sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { openMarket } from '../../test/market';
import { readLot } from '../catalogue/lot-view';
import { sessions } from '../db/schema/catalogue';
import { purchases } from '../db/schema/purchases';
import { closeDueLots } from './closing';
import { beat } from './outage';

const market = await openMarket();
afterAll(market.close);
const { ctx } = market;
const operator = await market.operator();

const read = (lot) => readLot(ctx, operator, lot.id);
const secondsLeft = async (lot) =>
  (Date.parse((await read(lot)).endsAt) - ctx.clock.now().getTime()) / 1000;
const purchasesOf = (lot) => ctx.db.select().from(purchases).where(eq(purchases.lotId, lot.id));
const kindsFor = async (buyer) =>
  (await buyer.get('/notices')).items.map((notice) => notice.kind).sort();

describe('timing', () => {
  test('only a bid in the last 15 s extends the lot, to 15 s, without a cap', async () => {
    const [lot, buyer] = [await market.liveLot(), await market.buyer()];
    await buyer.bid(lot, 400_00);
    expect(await secondsLeft(lot)).toBe(120);
    await market.advance(105_000);
    for (let price = 410_00; price < 700_00; price += 10_00) {
      await market.advance(5_000);
      await buyer.bid(lot, price);
      expect(await secondsLeft(lot)).toBe(15);
    }
  });

  test('at the end, before the lot is settled, neither a bid nor a withdrawal gets in', async () => {
    const [lot, buyer] = [await market.liveLot(), await market.buyer()];
    await buyer.bid(lot, 400_00);
    market.jump(120_000);
    expect((await buyer.bid(lot, 410_00)).body).toMatchObject({
      code: 'lot_not_live',
      message: 'bidding has closed',
    });
    expect((await operator.send('POST', `/lots/${lot.id}/withdraw`, {})).status).toBe(409);
    await closeDueLots(ctx);
    expect(await read(lot)).toMatchObject({ status: 'sold', pricePerCratePaise: 400_00 });
  });
});

describe('closing', () => {
  test('a sale writes one purchase and its debit, and tells the bidders', async () => {
    const [lot, loser, winner] = [
      await market.liveLot(),
      await market.buyer(),
      await market.buyer(),
    ];
    await loser.bid(lot, 400_00);
    await winner.bid(lot, 410_00);
    expect((await loser.get('/me/bids')).live).toMatchObject([
      { id: lot.id, myBidderNo: 1, highBidderNo: 2 },
    ]);
    await market.advance(120_000);

    expect(await purchasesOf(lot)).toMatchObject([
      { buyerId: winner.id, amountPaise: 20_500_00, feePaise: 205_00, totalPaise: 20_705_00 },
    ]);
    expect(await winner.get('/me/credit')).toMatchObject({
      outstandingPaise: 20_705_00,
      heldPaise: 0,
    });
    expect([await kindsFor(winner), await kindsFor(loser)]).toEqual([['won'], ['lost', 'outbid']]);
    expect(await loser.get('/me/bids')).toMatchObject({
      live: [],
      ended: [{ status: 'sold', purchaseId: null }],
    });
    for (const action of ['start', 'close', 'withdraw']) {
      expect((await operator.send('POST', `/lots/${lot.id}/${action}`, {})).status).toBe(409);
    }
  });

  test('withdrawal frees credit, hides the bids from buyers and sells nothing', async () => {
    const [lot, first, second] = [
      await market.liveLot(),
      await market.buyer(),
      await market.buyer(),
    ];
    await first.bid(lot, 400_00);
    await second.bid(lot, 410_00);
    expect(await market.control(lot, 'withdraw')).toMatchObject({
      status: 'withdrawn',
      pricePerCratePaise: null,
    });
    await market.advance(120_000);

    expect(await purchasesOf(lot)).toEqual([]);
    expect((await second.get('/me/credit')).heldPaise).toBe(0);
    expect([await kindsFor(first), await kindsFor(second)]).toEqual([
      ['outbid', 'withdrawn'],
      ['withdrawn'],
    ]);
    expect((await second.get(`/lots/${lot.id}/bids`)).items).toEqual([]);
    expect((await operator.get(`/lots/${lot.id}/bids`)).items).toHaveLength(2);
  });

  test('a session goes live with its first lot and closes with its last, rejected lots aside', async () => {
    const { id: sessionId } = await market.session();
    const status = async () =>
      (await ctx.db.select().from(sessions).where(eq(sessions.id, sessionId)))[0].status;
    await market.lot({ sessionId, grade: 'rejected' });
    const last = await market.lot({ sessionId });
    const first = await market.liveLot({ sessionId });
    await market.advance(120_000);
    expect([(await read(first)).status, await status()]).toEqual(['unsold', 'live']);
    await market.control(last, 'withdraw');
    expect(await status()).toBe('closed');
  });

  test.each([
    [{ photos: 0 }, 'photo_required'],
    [{ grade: 'rejected' }, 'lot_rejected'],
  ])('a lot with %o cannot start', async (fields, code) => {
    const reply = await operator.send('POST', `/lots/${(await market.lot(fields)).id}/start`, {});
    expect(reply).toMatchObject({ status: 409, body: { code } });
  });

  test.each(['bids', 'ledger_entries', 'settlements', 'staff_actions'])(
    '%s is append-only',
    async (table) => {
      for (const statement of [
        `delete from ${table}`,
        `update ${table} set id = id`,
        `truncate ${table} cascade`,
      ]) {
        const error = await ctx.db.execute(sql.raw(statement)).catch((thrown) => thrown);
        expect(error.cause.message).toMatch(/append-only/);
      }
    },
  );
});

describe('an outage', () => {
  test.each([
    ['the timer', () => closeDueLots(ctx)],
    [
      'a bid',
      async (lot) =>
        expect((await (await market.buyer()).bid(lot, 405_00)).body.code).toBe('outbid'),
    ],
    ['the heartbeat', () => beat(ctx)],
  ])('found by %s gives interrupted lots 60 s and keeps their bids', async (_finder, resume) => {
    const [ended, buyer] = [await market.liveLot(), await market.buyer()];
    await market.advance(10_000);
    const interrupted = await market.liveLot();
    await buyer.bid(interrupted, 400_00);
    await beat(ctx);
    await market.advance(109_000);
    market.jump(1_000);
    await beat(ctx);

    market.jump(600_000);
    await resume(interrupted);
    await closeDueLots(ctx);
    expect(await read(interrupted)).toMatchObject({ status: 'live', pricePerCratePaise: 400_00 });
    expect(await secondsLeft(interrupted)).toBe(60);
    expect((await read(ended)).status).toBe('unsold');
  });

  test('never shortens a lot, and 5 s is not one', async () => {
    const lot = await market.liveLot();
    await beat(ctx);
    market.jump(10_000);
    await beat(ctx);
    expect(await secondsLeft(lot)).toBe(110);
    await market.advance(100_000);
    market.jump(5_000);
    await beat(ctx);
    expect(await secondsLeft(lot)).toBe(5);
  });
});
