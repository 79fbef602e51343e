import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { openPayingMarket, outstandingOf } from '../../test/paying-market';
import { audit } from '../audit/audit';

const market = await openPayingMarket();
afterAll(market.close);
const admin = await market.admin();

/** A buyer with purchases of ₹20,705 each, and a way to read what is due on them, oldest first. */
async function buyerWith(count) {
  const buyer = await market.buyer();
  const ids = [];
  const win = async () => ids.push((await market.sell(buyer)).purchaseId);
  for (let won = 0; won < count; won++) await win();
  const dues = () =>
    Promise.all(ids.map(async (id) => (await buyer.get(`/purchases/${id}`)).duePaise));
  const cash = (amountPaise) =>
    admin.post(`/buyers/${buyer.id}/payments`, { amountPaise, method: 'cash' });
  return { buyer, ids, win, dues, cash };
}

test('credit settles the oldest purchase first', async () => {
  const { buyer, dues } = await buyerWith(3);
  await market.pay(buyer, 21_705_00);
  expect(await dues()).toEqual([0, 19_705_00, 20_705_00]);
});

test('a payment started from a purchase settles that one, then the oldest', async () => {
  const { buyer, ids, dues } = await buyerWith(3);
  await market.pay(buyer, 21_705_00, ids[2]);
  expect(await dues()).toEqual([19_705_00, 20_705_00, 0]);
  await market.pay(buyer, 705_00, ids[2]);
  expect(await dues()).toEqual([19_000_00, 20_705_00, 0]);
});

test('an advance settles the next purchase', async () => {
  const { win, dues, cash } = await buyerWith(1);
  await cash(21_410_00);
  await win();
  expect(await dues()).toEqual([0, 20_000_00]);
});

test('a refund reopens what its own payment settled', async () => {
  const { buyer, ids, dues, cash } = await buyerWith(3);
  const payment = await market.pay(buyer, 20_705_00, ids[1]);
  await cash(20_705_00);
  await market.refund(payment, 705_00);
  expect(await dues()).toEqual([0, 705_00, 20_705_00]);
  await market.refund(payment);
  expect(await dues()).toEqual([0, 20_705_00, 20_705_00]);
});

test('a refund takes the unspent part of its payment before reopening anything', async () => {
  const { buyer, dues, cash } = await buyerWith(1);
  const { attempt } = await market.attempt(buyer, 10_000_00);
  await cash(15_705_00);
  await market.deliver(market.sandbox.provider.capture(attempt));
  await market.refund({ reference: attempt.id }, 5_000_00);
  expect(await dues()).toEqual([0]);
  await market.refund({ reference: attempt.id }, 1_000_00);
  expect(await dues()).toEqual([1_000_00]);
});

test("another payment's advance covers what a refund reopens", async () => {
  const { buyer, dues, cash } = await buyerWith(1);
  const payment = await market.pay(buyer, 20_705_00);
  await cash(700_00);
  await market.refund(payment, 1_000_00);
  expect(await dues()).toEqual([300_00]);
});

test('under any mix of wins, payments and refunds, dues less the advance are the balance', async () => {
  const step = fc.record({
    action: fc.constantFrom('win', 'pay', 'pay', 'cash', 'refund', 'refund'),
    paise: fc.integer({ min: 100_00, max: 30_000_00 }),
    pick: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 12 }), async (steps) => {
      const { buyer, ids, win, dues, cash } = await buyerWith(2);
      const refundable = [];
      let balance = 2 * 20_705_00;
      for (const { action, paise, pick } of steps) {
        const target = refundable[pick % refundable.length];
        if (action === 'win') {
          await win();
          balance += 20_705_00;
        } else if (action === 'cash') {
          balance -= (await cash(paise)).amountPaise;
        } else if (action === 'pay' && balance >= 100_00) {
          refundable.push(
            await market.pay(buyer, Math.min(paise, balance), ids[pick % ids.length]),
          );
          balance -= refundable.at(-1).amountPaise;
        } else if (action === 'refund' && target?.amountPaise > 0) {
          const refundPaise = Math.min(paise % 7_000_00 || 1, target.amountPaise);
          await market.refund(target, refundPaise);
          target.amountPaise -= refundPaise;
          balance += refundPaise;
        }
        expect(await outstandingOf(buyer)).toBe(balance);
        expect((await dues()).reduce((sum, due) => sum + due)).toBe(Math.max(balance, 0));
      }
    }),
    { seed: 3, numRuns: 5 },
  );
  expect(await audit(market.ctx)).toEqual([]);
});
