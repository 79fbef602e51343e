import { afterAll, expect, test } from 'vitest';
import { openPayingMarket } from '../../test/paying-market';

const market = await openPayingMarket();
afterAll(market.close);
const admin = await market.admin();

const payCash = (buyer, amountPaise, reference?) =>
  admin.post(`/buyers/${buyer.id}/payments`, { amountPaise, method: 'cash', reference });

test('the detail holds the lot as sold and the winning bid, and names no rival', async () => {
  const [buyer, rival] = [await market.buyer(), await market.buyer({ businessName: 'Rival Co' })];
  const lot = await market.liveLot({ photos: 2, notes: 'Cold-stored' });
  await rival.bid(lot, 400_00);
  await market.advance(5000);
  const { placedAt } = (await buyer.bid(lot, 410_00)).body;
  await market.advance(1000);
  const { purchaseId } = await market.control(lot, 'close');

  const detail = await buyer.get(`/purchases/${purchaseId}`);
  expect(detail).toMatchObject({
    lot: { status: 'sold', notes: 'Cold-stored', images: lot.images, bidCount: 2 },
    winningBid: { placedAt, bidderCount: 2 },
    applied: [],
    payablePaise: 20_705_00,
  });
  expect(JSON.stringify(detail)).not.toMatch(new RegExp(`${rival.id}|Rival Co`));
});

test('it lists each credit applied, and what a refund took back', async () => {
  const buyer = await market.debtor();
  const online = await market.pay(buyer, 5_000_00);
  await market.advance(1000);
  const cash = await payCash(buyer, 15_000_00, 'R-7');
  await market.advance(1000);
  const waiver = { side: 'credit', amountPaise: 705_00, reason: 'Two crates spoilt' };
  await admin.post(`/buyers/${buyer.id}/adjustments`, waiver);
  const path = `/purchases/${buyer.purchaseId}`;
  expect(await buyer.get(path)).toMatchObject({ payment: 'paid', payablePaise: null });

  await market.advance(1000);
  await market.refund(online, 1_200_00);
  expect(await buyer.get(path)).toMatchObject({
    payment: 'part_paid',
    duePaise: 1_200_00,
    applied: [
      { source: 'online', amountPaise: 5_000_00, paymentId: online.id },
      { source: 'cash', amountPaise: 15_000_00, paymentId: cash.id, reference: 'R-7' },
      { source: 'adjustment', amountPaise: 705_00, paymentId: null, reference: waiver.reason },
      { source: 'online', amountPaise: -1_200_00, paymentId: online.id },
    ],
  });
});

test('a payment started from a purchase settles it before an older one', async () => {
  const buyer = await market.debtor();
  const newer = await market.sell(buyer);
  await market.pay(buyer, 21_000_00, newer.purchaseId);
  const { items } = await buyer.get('/purchases');
  expect(items.map((item) => item.duePaise)).toEqual([0, 20_410_00]);
});

test('the amount offered is always one that can be paid', async () => {
  const buyer = await market.debtor();
  const offered = async () => (await buyer.get(`/purchases/${buyer.purchaseId}`)).payablePaise;
  await payCash(buyer, 20_665_00);
  expect(await offered()).toBe(40_00);
  await market.sell(buyer);
  expect(await offered()).toBe(100_00);
  await market.pay(buyer, await offered(), buyer.purchaseId);
  expect(await offered()).toBeNull();
});
