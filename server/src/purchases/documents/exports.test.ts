import { DAY_MS } from '@fruit-auction/contract';
import { afterAll, expect, test } from 'vitest';
import { canReadPdf, paiseOf, pdfText, readCsv } from '../../../test/documents';
import { openMarket } from '../../../test/market';
import { inTransaction } from '../../context';
import { postEntries } from '../../ledger/post-entries';
import { recordSales } from '../record-sales';
import { openStatement } from './statement';
import { statementCsv } from './statement-csv';

const market = await openMarket();
afterAll(market.close);
const admin = await market.admin();

const bytesOf = async (buyer, path) => (await buyer.send('GET', path)).bytes;

/** Debits of ₹1 each. */
function addEntries(buyer, count) {
  const entry = { buyerId: buyer.id, kind: 'adjustment', changePaise: 100, reason: 'Handling' };
  return inTransaction(market.ctx, (tx) => postEntries(tx, Array(count).fill(entry)));
}

const buyer = await market.buyer();
await market.sell(buyer);
await market.jump(DAY_MS);
await market.sell(buyer, 400_00, { variety: '=HYPERLINK("x"), हापुस', crates: 1 });
const transfer = { amountPaise: 22_000_00, method: 'bank', reference: '0041000000000000017' };
await admin.post(`/buyers/${buyer.id}/payments`, transfer);
await market.jump(DAY_MS);
const charge = { side: 'debit', amountPaise: 50_00, reason: '-2 crates, @cost' };
await admin.post(`/buyers/${buyer.id}/adjustments`, charge);

test('the purchases CSV is made for Excel: marked UTF-8, plain amounts, no formulas', async () => {
  const { headers, bytes } = await buyer.send('GET', '/purchases/export.csv');
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(bytes.toString()).toContain(',50,1000,410.00,20.50,20500.00,205.00,20705.00,');
  expect(bytes.toString().split('\r\n')).toHaveLength(4);
  expect(readCsv(bytes)[0]).toMatchObject({
    Date: '2027-01-07',
    'Time (IST)': '10:00',
    Variety: `'=HYPERLINK("x"), हापुस`,
  });
});

test('a statement opens and closes on the balances around its days, with references', async () => {
  const rows = readCsv(await bytesOf(buyer, '/ledger/statement.csv?from=2027-01-07&to=2027-01-07'));
  expect(rows.map((row) => [row.Kind, row.Reference, row.Debit, row.Credit, row.Balance])).toEqual([
    ['Opening balance', '', '', '', '20705.00'],
    ['Purchase', '26-27/000002', '404.00', '0.00', '21109.00'],
    ['Payment', 'Ref. 0041000000000000017', '0.00', '22000.00', '-891.00'],
    ['Closing balance', '', '', '', '-891.00'],
  ]);
  const whole = readCsv(await bytesOf(buyer, '/ledger/statement.csv'));
  expect([whole[0].Date, whole.at(-1).Date]).toEqual(['2027-01-06', '2027-01-08']);
  expect(whole.at(-2).Particulars).toBe("'-2 crates, @cost");
});

test.each([
  ['to=2026-12-31', '0.00'],
  ['from=2027-03-01', '-841.00'],
])('a statement for %s has no entries, and one balance', async (range, balance) => {
  const rows = readCsv(await bytesOf(buyer, `/ledger/statement.csv?${range}`));
  expect(rows.map((row) => row.Balance)).toEqual([balance, balance]);
});

test("another buyer's exports hold none of this", async () => {
  const other = await market.buyer();
  expect(readCsv(await bytesOf(other, '/purchases/export.csv'))).toEqual([]);
  expect(readCsv(await bytesOf(other, '/ledger/statement.csv'))).toHaveLength(2);
  expect((await admin.send('GET', '/ledger/statement.pdf')).status).toBe(403);
});

test.skipIf(!canReadPdf)('the PDF statement says the same, and heads every page', async () => {
  const text = pdfText(await bytesOf(buyer, '/ledger/statement.pdf?from=2027-01-07'));
  for (const printed of [
    'Advance ₹841.00',
    '07-01-2027 Opening balance ₹20,705.00',
    'Bill 26-27/000002',
    '07-01-2027 Bank transfer ₹22,000.00 -₹891.00',
    'Total for the period ₹454.00 ₹22,000.00',
    '08-01-2027 Closing balance -₹841.00',
  ]) {
    expect(text).toContain(printed);
  }

  const busy = await market.buyer();
  await addEntries(busy, 230);
  const pages = pdfText(await bytesOf(busy, '/ledger/statement.pdf'))
    .split('\f')
    .slice(0, -1);
  expect(pages.join().match(/Handling/g)).toHaveLength(230);
  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((page, index) => {
    expect(page).toContain('DATE PARTICULARS DEBIT CREDIT BALANCE');
    expect(page).toContain(`Page ${index + 1}`);
  });
});

test('an export of several pages holds every purchase once', async () => {
  const busy = await market.buyer();
  const { id: sessionId } = await market.session();
  const sold = [];
  for (let count = 0; count < 105; count++) {
    const lot = await market.lot({ sessionId, photos: 0 });
    sold.push({ ...lot, leaderId: busy.id, pricePerCratePaise: 400_00 });
  }
  const sales = await inTransaction(market.ctx, (tx) => recordSales(tx, sold));
  const rows = readCsv(await bytesOf(busy, '/purchases/export.csv'));
  expect(rows.map((row) => row['Bill no'])).toEqual(sales.map((sale) => sale.billNo).reverse());
});

test('a statement still adds up when entries arrive while it is being read', async () => {
  const busy = await market.buyer();
  await addEntries(busy, 450);
  let text = '';
  for await (const chunk of statementCsv(await openStatement(market.ctx, busy.id, {})).chunks) {
    text += chunk;
    await addEntries(busy, 1);
  }
  const balances = readCsv(Buffer.from(text)).map((row) => paiseOf(row.Balance) / 100);
  expect(balances).toEqual([...Array(451).keys(), 450]);
});
