import { fromIst } from '@fruit-auction/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { readCsv } from '../../test/documents';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);

const moveTo = (instant: number) => market.jump(instant - market.ctx.clock.now().getTime());

const buyer = await market.buyer();
const rival = await market.buyer();
const admin = await market.admin();
const vashi = await market.mandi({ name: 'Vashi APMC', city: 'Navi Mumbai', state: 'Maharashtra' });

// The first two fall on one UTC day, on either side of midnight and of the financial year in IST.
await moveTo(fromIst('2027-04-01').getTime() - 1);
const apple = await market.sell(buyer, 410_00);
await moveTo(fromIst('2027-04-01').getTime());
const mango = await market.sell(buyer, 900_50, {
  fruit: 'Mango',
  variety: 'हापुस 100%',
  grade: 'B',
  crates: 11,
  netWeightKg: 110.555,
  mandiId: vashi.id,
});
await moveTo(fromIst('2027-06-10', '09:00').getTime());
const kinnaur = await market.sell(buyer, 600_00, { variety: 'Kinnaur', netWeightKg: 500 });
await market.sell(rival, 500_00);
await admin.post(`/buyers/${buyer.id}/payments`, { amountPaise: 21_000_00, method: 'cash' });
await (await market.operator()).post('/dispatch', { purchaseIds: [kinnaur.purchaseId] });

const lotsIn = (page) => page.items.map((item) => item.lotId);

test('a purchase lists its lot, its invoice and what is due', async () => {
  const { items } = await buyer.get('/purchases');
  expect(items.map((item) => [item.billNo, item.payment, item.duePaise, item.dispatch])).toEqual([
    ['27-28/000002', 'due', 30_300_00, 'dispatched'],
    ['27-28/000001', 'part_paid', 9_709_56, 'awaiting'],
    ['26-27/000001', 'paid', 0, 'awaiting'],
  ]);
  expect(items[2]).toMatchObject({
    id: apple.purchaseId,
    variety: 'Royal Delicious',
    mandi: { name: 'Azadpur Mandi', city: 'Delhi' },
    cover: apple.images[0],
    amountPaise: 20_500_00,
    feePaise: 205_00,
    totalPaise: 20_705_00,
  });
});

describe('a filter means the same to the list, the totals, the charts and the export', () => {
  test.each([
    ['to=2027-03-31', [apple]],
    ['from=2027-04-01&to=2027-04-01', [mango]],
    ['from=2027-04-01', [kinnaur, mango]],
    [`mandiId=${vashi.id}`, [mango]],
    ['fruit= APPLE ', [kinnaur, apple]],
    ['fruit=mango&fruit=guava', [mango]],
    ['grade=B,C', [mango]],
    ['dispatch=awaiting', [mango, apple]],
    ['payment=paid', [apple]],
    ['payment=part_paid', [mango]],
    ['payment=due', [kinnaur]],
    ['payment=due,part_paid&grade=A', [kinnaur]],
    ['q=  azadpur   ROYAL', [apple]],
    ['q=mumbai', [mango]],
    ['q=हापुस', [mango]],
    ['q=27-28/000002', [kinnaur]],
    ['q=२६-२७/०००००१', [apple]],
    ['q=%25', [mango]],
    ['q=_', []],
    ["q=' or 1=1 --", []],
    ['q=', [kinnaur, mango, apple]],
  ])('%s', async (filter, expected) => {
    const page = await buyer.get(`/purchases?${filter}`);
    expect(lotsIn(page)).toEqual(expected.map((lot) => lot.id));
    expect((await buyer.get(`/purchases/totals?${filter}`)).count).toBe(expected.length);
    const { byFruit } = await buyer.get(`/purchases/insights?${filter}`);
    expect(byFruit.reduce((count, fruit) => count + fruit.count, 0)).toBe(expected.length);
    const csv = readCsv((await buyer.send('GET', `/purchases/export.csv?${filter}`)).bytes);
    expect(csv.map((row) => row['Bill no'])).toEqual(page.items.map((item) => item.billNo));
  });
});

test.each([
  ['from=2027-05-01&to=2027-04-30', 'to'],
  ['from=2027-02-30', 'from'],
  ['payment=unpaid', 'payment.0'],
  ['q=%00', 'q'],
  ['cursor=nonsense', 'cursor'],
])('%s is refused by naming the field', async (filter, field) => {
  const reply = await buyer.send('GET', `/purchases?${filter}`);
  expect([reply.status, reply.body.field]).toEqual([400, field]);
});

test('totals weight ₹/kg by kg and leave the fee out of it', async () => {
  expect(await buyer.get('/purchases/totals?limit=1')).toEqual({
    count: 3,
    crates: 111,
    netWeightKg: 1610.555,
    amountPaise: 60_405_50,
    feePaise: 604_06,
    totalPaise: 61_009_56,
    paisePerKg: 37_51,
    duePaise: 40_009_56,
  });
});

test('months turn in IST, and a month without purchases keeps its place', async () => {
  const { byMonth, byFruit } = await buyer.get('/purchases/insights');
  expect(byMonth.map((month) => [month.month, month.totalPaise])).toEqual([
    ['2027-03', 20_705_00],
    ['2027-04', 10_004_56],
    ['2027-05', 0],
    ['2027-06', 30_300_00],
  ]);
  expect(byFruit.map((fruit) => [fruit.fruit, fruit.totalPaise, fruit.paisePerKg])).toEqual([
    ['Apple', 51_005_00, 33_67],
    ['Mango', 10_004_56, 89_60],
  ]);
});

test("₹/kg is set beside the market's for the same fruit, grade and days", async () => {
  const compared = async () => (await buyer.get('/purchases/insights')).againstMarket;
  await market.sell(rival, 2000_00, { grade: 'B' });
  const mine = { fruit: 'Apple', grade: 'A', count: 1, paisePerKg: 60_00 };
  expect(await compared()).toEqual({
    from: '2027-05-12',
    to: '2027-06-10',
    items: [{ ...mine, marketPaisePerKg: null }],
  });
  await market.sell(rival, 400_00, { mandiId: vashi.id });
  // ₹30,000 + ₹25,000 + ₹20,000 for 2,500 kg.
  expect((await compared()).items).toEqual([{ ...mine, marketPaisePerKg: 30_00 }]);
});

test('the filter offers the fruits and mandis that were bought', async () => {
  expect(await buyer.get('/purchases/choices')).toMatchObject({
    fruits: ['Apple', 'Mango'],
    mandis: [{ name: 'Azadpur Mandi' }, { id: vashi.id }],
  });
});

test('paging neither skips nor repeats while wins arrive, even within one millisecond', async () => {
  const busy = await market.buyer();
  const won = [];
  for (let count = 0; count < 5; count++) won.unshift((await market.sell(busy)).id);
  const seen = [];
  let cursor = '';
  do {
    const page = await busy.get(`/purchases?limit=2&cursor=${cursor}`);
    seen.push(...lotsIn(page));
    cursor = page.nextCursor;
    await market.sell(busy);
  } while (cursor);
  expect(seen).toEqual(won);
});

test('someone who has bought nothing gets empty answers', async () => {
  const newcomer = await market.newcomer();
  expect(await newcomer.get('/purchases')).toEqual({ items: [], nextCursor: null });
  expect(await newcomer.get('/purchases/totals')).toMatchObject({
    totalPaise: 0,
    paisePerKg: null,
  });
  expect(await newcomer.get('/purchases/choices')).toEqual({ fruits: [], mandis: [] });
  expect((await newcomer.get('/purchases/insights')).againstMarket).toBeNull();
});

test.each(['', '/bill.pdf'])('only the winner can open /purchases/:id%s', async (suffix) => {
  const people = [buyer, rival, admin, await market.operator(), market.anonymous];
  const replies = await Promise.all(
    people.map((person) => person.send('GET', `/purchases/${apple.purchaseId}${suffix}`)),
  );
  expect(replies.map((reply) => reply.status)).toEqual([200, 404, 403, 403, 401]);
});
