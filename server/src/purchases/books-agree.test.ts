import { addDays, istDay } from '@fruit-auction/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { paiseOf, readCsv } from '../../test/documents';
import { openPayingMarket } from '../../test/paying-market';

const market = await openPayingMarket();
afterAll(market.close);
const admin = await market.admin();

const paise = fc.integer({ min: 1, max: 30_000_00 });
const win = fc.record({
  is: fc.constant('win'),
  pricePaise: fc.integer({ min: 400_00, max: 999_99 }),
  crates: fc.integer({ min: 1, max: 40 }),
  grams: fc.integer({ min: 1, max: 900_000 }),
  fruit: fc.constantFrom('Apple', 'Mango'),
});
const step = fc.oneof(
  { arbitrary: win, weight: 3 },
  { arbitrary: fc.record({ is: fc.constant('pay'), paise, pick: fc.nat() }), weight: 3 },
  { arbitrary: fc.record({ is: fc.constant('refund'), paise, pick: fc.nat() }), weight: 2 },
  { arbitrary: fc.record({ is: fc.constantFrom('debit', 'credit'), paise }), weight: 2 },
  { arbitrary: fc.record({ is: fc.constant('wait'), hours: fc.nat(900) }), weight: 1 },
);

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Plays the steps, and keeps its own books with none of the server's arithmetic. */
async function play(buyer, steps) {
  const books = { spentPaise: 0, balancePaise: 0, purchaseIds: [], payments: [] };
  for (const step of steps) {
    if (step.is === 'wait') await market.jump(step.hours * 3_600_000);
    if (step.is === 'win') {
      const { pricePaise, crates, fruit } = step;
      const netWeightKg = step.grams / 1000;
      const sold = await market.sell(buyer, pricePaise, { crates, fruit, netWeightKg });
      const totalPaise = pricePaise * crates + Math.round((pricePaise * crates) / 100);
      books.purchaseIds.push(sold.purchaseId);
      books.spentPaise += totalPaise;
      books.balancePaise += totalPaise;
    }
    if (step.is === 'pay' && books.balancePaise > 0) {
      const amountPaise = Math.min(Math.max(step.paise, 100_00), books.balancePaise);
      if (amountPaise < 100) continue;
      const purchaseId = books.purchaseIds[step.pick % (books.purchaseIds.length + 1)];
      const payment = await market.pay(buyer, amountPaise, purchaseId);
      books.payments.push({ payment, leftPaise: amountPaise });
      books.balancePaise -= amountPaise;
    }
    const paid = step.is === 'refund' && books.payments[step.pick % books.payments.length];
    if (paid?.leftPaise) {
      const amountPaise = Math.min(step.paise, paid.leftPaise);
      await market.refund(paid.payment, amountPaise);
      paid.leftPaise -= amountPaise;
      books.balancePaise += amountPaise;
    }
    if (step.is === 'debit' || step.is === 'credit') {
      const body = { side: step.is, amountPaise: step.paise, reason: 'Correction' };
      await admin.post(`/buyers/${buyer.id}/adjustments`, body);
      books.balancePaise += step.is === 'debit' ? step.paise : -step.paise;
    }
  }
  return books;
}

async function expectPurchasesToAgree(buyer, books, entries) {
  const { items } = await buyer.get('/purchases?limit=200');
  const totals = await buyer.get('/purchases/totals');
  const { byMonth, byFruit } = await buyer.get('/purchases/insights');
  const csv = readCsv((await buyer.send('GET', '/purchases/export.csv')).bytes);
  const bought = entries.filter((entry) => entry.kind === 'purchase');

  expect([
    totals.totalPaise,
    ...[items, byMonth, byFruit].map((rows) => sum(rows.map((row) => row.totalPaise))),
    sum(csv.map((row) => paiseOf(row.Total))),
    sum(bought.map((entry) => entry.debitPaise)),
  ]).toEqual(Array(6).fill(books.spentPaise));
  expect(csv.map((row) => [paiseOf(row.Fee), paiseOf(row.Due)])).toEqual(
    items.map((item) => [item.feePaise, item.duePaise]),
  );
  expect(totals.duePaise).toBe(sum(items.map((item) => item.duePaise)));

  // Debit adjustments, refunds among them, are the only other things that can be due.
  const adjustedPaise = sum(entries.map((entry) => entry.debitPaise)) - books.spentPaise;
  expect(totals.duePaise).toBeLessThanOrEqual(Math.max(books.balancePaise, 0));
  expect(totals.duePaise).toBeGreaterThanOrEqual(books.balancePaise - adjustedPaise);
  const otherDues = await market.ctx.db.execute(
    `select coalesce(sum(open_paise), 0) as paise from open_items
     where buyer_id = '${buyer.id}' and not exists (select from purchases where id = ref_id)`,
  );
  expect(totals.duePaise + otherDues.rows[0].paise).toBe(books.balancePaise);

  for (const item of items) {
    const { applied } = await buyer.get(`/purchases/${item.id}`);
    expect(sum(applied.map((credit) => credit.amountPaise))).toBe(item.totalPaise - item.duePaise);
  }
  for (const status of ['paid', 'part_paid', 'due']) {
    const filtered = await buyer.get(`/purchases?limit=200&payment=${status}`);
    expect(filtered.items).toEqual(items.filter((item) => item.payment === status));
  }
}

/** Two statements that meet at a day must hold every entry once, and hand the balance over. */
async function expectStatementsToAgree(buyer, books, entries) {
  const day = istDay(entries[entries.length >> 1].createdAt);
  const lines = [];
  let balancePaise = 0;
  for (const range of [`to=${addDays(day, -1)}`, `from=${day}`]) {
    const rows = readCsv((await buyer.send('GET', `/ledger/statement.csv?${range}`)).bytes);
    expect(paiseOf(rows[0].Balance)).toBe(balancePaise);
    for (const row of rows.slice(1, -1)) {
      balancePaise += paiseOf(row.Debit) - paiseOf(row.Credit);
      lines.unshift([paiseOf(row.Debit), paiseOf(row.Credit), paiseOf(row.Balance)]);
    }
    expect(paiseOf(rows.at(-1).Balance)).toBe(balancePaise);
  }
  expect(balancePaise).toBe(books.balancePaise);
  expect(lines).toEqual(entries.map((row) => [row.debitPaise, row.creditPaise, row.balancePaise]));
}

test('list, totals, charts, exports and ledger agree to the paisa', { timeout: 180_000 }, () =>
  fc.assert(
    fc.asyncProperty(win, fc.array(step, { minLength: 8, maxLength: 18 }), async (first, rest) => {
      const buyer = await market.buyer({ creditLimitPaise: 1_00_00_000_00 });
      const books = await play(buyer, [first, ...rest]);
      const ledger = await buyer.get('/ledger?limit=200');
      expect(ledger.outstandingPaise).toBe(books.balancePaise);
      await expectPurchasesToAgree(buyer, books, ledger.items);
      await expectStatementsToAgree(buyer, books, ledger.items);
    }),
    { seed: 20_705, numRuns: 12, endOnFailure: true },
  ),
);
