import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);

const refusal = (code, message, more = {}) => ({ status: 409, body: { code, message, ...more } });
const inSeconds = (seconds) =>
  new Date(market.ctx.clock.now().getTime() + seconds * 1000).toISOString();

describe('price', () => {
  test('the first bid must reach the start price, and later ones the increment', async () => {
    const [lot, first, second] = [
      await market.liveLot(),
      await market.buyer(),
      await market.buyer(),
    ];
    expect(await first.bid(lot, 390_00)).toMatchObject(
      refusal('below_start', 'minimum ₹400.00', { minimumPaise: 400_00 }),
    );
    expect(await first.bid(lot, 400_00)).toMatchObject({
      status: 201,
      body: { bidderNo: 1, mine: true },
    });
    expect(await second.bid(lot, 409_99)).toMatchObject(
      refusal('outbid', 'outbid, new minimum ₹410.00', { minimumPaise: 410_00 }),
    );
    expect((await second.bid(lot, 413_37)).status).toBe(201);
    expect((await second.bid(lot, 423_37)).body).toMatchObject({ bidderNo: 2 });
  });

  test.each([0, -1, 400.5, '40000', null, 2 ** 53])('%s is refused by name', async (price) => {
    const reply = await (await market.buyer()).bid(await market.liveLot(), price);
    expect(reply).toMatchObject({ status: 400, body: { field: 'pricePerCratePaise' } });
  });

  test('amounts past 32 bits are exact', async () => {
    const buyer = await market.buyer({ creditLimitPaise: 100_00_00_000_00 });
    await market.sell(buyer, 10_00_000_00, { crates: 999 });
    expect((await buyer.get('/me/credit')).outstandingPaise).toBe(100_89_90_000_00);
  });
});

describe('who may bid', () => {
  test('the first refusal that applies wins', async () => {
    const draft = await market.lot();
    const bidAs = async (person) => (await person).bid(draft, 1);
    expect(await bidAs(market.operator())).toMatchObject({
      status: 403,
      body: { code: 'not_a_buyer', message: 'only buyers can bid' },
    });
    expect(await bidAs(market.newcomer())).toMatchObject(
      refusal('awaiting_approval', 'awaiting approval'),
    );
    expect(await bidAs(market.buyer({ status: 'pending' }))).toMatchObject(
      refusal('awaiting_approval', 'awaiting approval'),
    );
    expect(await bidAs(market.buyer({ status: 'suspended' }))).toMatchObject(
      refusal('suspended', 'account suspended'),
    );
    expect(await bidAs(market.buyer())).toMatchObject(
      refusal('lot_not_live', 'bidding has not started'),
    );
  });

  test('an unknown or rejected lot is not found', async () => {
    const buyer = await market.buyer();
    expect((await buyer.bid({ id: randomUUID() }, 400_00)).status).toBe(404);
    expect((await buyer.bid(await market.lot({ grade: 'rejected' }), 400_00)).status).toBe(404);
  });

  test('buyers see aliases, and the mandi sees names', async () => {
    const [lot, rival, viewer] = [
      await market.liveLot(),
      await market.buyer({ businessName: 'Rival Fruits' }),
      await market.buyer(),
    ];
    await rival.bid(lot, 400_00);
    await viewer.bid(lot, 410_00);
    await rival.bid(lot, 420_00);
    const history = await viewer.get(`/lots/${lot.id}/bids`);
    expect(history.items.map((bid) => [bid.bidderNo, bid.mine])).toEqual([
      [1, false],
      [2, true],
      [1, false],
    ]);
    const elsewhere = await market.operator({
      mandiId: (await market.mandi({ name: 'Vashi' })).id,
    });
    const seen = [
      history,
      await viewer.get('/me/bids'),
      await viewer.get('/notices'),
      await elsewhere.get(`/lots/${lot.id}/bids`),
    ];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${rival.id}|Rival Fruits|${rival.email}`));
    const staffView = await (await market.operator()).get(`/lots/${lot.id}/bids?limit=1`);
    expect(staffView.items).toMatchObject([{ bidderName: 'Rival Fruits' }]);
  });
});

describe('credit', () => {
  const overLimit = (more) =>
    refusal('credit_limit', 'credit limit reached, pay to continue', more);

  test('equality passes, and the fee is not counted', async () => {
    const [lot, buyer] = [
      await market.liveLot(),
      await market.buyer({ creditLimitPaise: 20_000_00 }),
    ];
    expect(await buyer.bid(lot, 410_00)).toMatchObject(
      overLimit({ shortfallPaise: 500_00, heldPaise: 0, outstandingPaise: 0 }),
    );
    expect((await buyer.bid(lot, 400_00)).status).toBe(201);
  });

  test('raising a lead replaces it; other leads and the outstanding balance count', async () => {
    const buyer = await market.buyer({ creditLimitPaise: 62_000_00 });
    await market.sell(buyer, 400_00);
    const [first, second] = [await market.liveLot(), await market.liveLot()];
    await buyer.bid(first, 400_00);
    await buyer.bid(second, 400_00);
    expect((await buyer.bid(second, 436_00)).status).toBe(201);
    expect(await buyer.bid(first, 410_00)).toMatchObject(
      overLimit({ shortfallPaise: 500_00, heldPaise: 21_800_00, outstandingPaise: 20_200_00 }),
    );
    expect(await buyer.get('/me/credit')).toMatchObject({
      heldPaise: 41_800_00,
      availablePaise: 0,
    });
  });

  test('within one batch, a lead takes credit and being outbid frees it', async () => {
    const [first, second] = [await market.liveLot(), await market.liveLot()];
    const [buyer, rival] = [
      await market.buyer({ creditLimitPaise: 20_000_00 }),
      await market.buyer(),
    ];
    const bids = [
      [rival, first, 1],
      [buyer, first, 400_00],
      [buyer, second, 400_00],
      [rival, first, 410_00],
      [buyer, second, 400_00],
    ];
    const outcomes = await Promise.all(
      bids.map(([bidder, lot, pricePerCratePaise]) =>
        market.bidQueue.place({ bidder, lotId: lot.id, pricePerCratePaise }),
      ),
    );
    expect(outcomes.map((outcome) => outcome.rejection?.code ?? 'ok')).toEqual([
      'below_start',
      'ok',
      'credit_limit',
      'ok',
      'ok',
    ]);
  });
});

describe('lost replies', () => {
  test.each([randomUUID(), 'any-other-key'])(
    'repeating key %s returns the first result',
    async (key) => {
      const [lot, buyer, rival] = [
        await market.liveLot(),
        await market.buyer(),
        await market.buyer(),
      ];
      const headers = { 'idempotency-key': key };
      const repeats = await Promise.all([1, 2, 3].map(() => buyer.bid(lot, 400_00, headers)));
      expect((await rival.bid(lot, 410_00, headers)).status).toBe(201);
      await market.control(lot, 'close');
      repeats.push(await buyer.bid(lot, 400_00, headers));
      for (const repeat of repeats)
        expect([repeat.status, repeat.body]).toEqual([201, repeats[0].body]);
      expect((await buyer.bid(lot, 500_00, headers)).body.code).toBe('idempotency_mismatch');
      expect((await buyer.get(`/lots/${lot.id}/bids`)).items).toHaveLength(2);
    },
  );

  test('after validUntil, looking a bid up is a final answer', async () => {
    const [lot, buyer] = [await market.liveLot(), await market.buyer()];
    const [placedKey, delayedKey, validUntil] = [randomUUID(), randomUUID(), inSeconds(5)];
    const send = (key, pricePerCratePaise) =>
      buyer.send(
        'POST',
        `/lots/${lot.id}/bids`,
        { pricePerCratePaise, validUntil },
        { 'idempotency-key': key },
      );
    const outcomeOf = async (key) =>
      (await buyer.get(`/lots/${lot.id}/bid-requests/${key}?validUntil=${validUntil}`)).outcome;

    await send(placedKey, 400_00);
    expect([await outcomeOf(placedKey), await outcomeOf(delayedKey)]).toEqual([
      'placed',
      'undecided',
    ]);
    await market.advance(6_000);
    expect([await outcomeOf(placedKey), await outcomeOf(delayedKey)]).toEqual([
      'placed',
      'not_placed',
    ]);
    expect(await send(delayedKey, 410_00)).toMatchObject({
      status: 409,
      body: { code: 'expired' },
    });
  });
});
