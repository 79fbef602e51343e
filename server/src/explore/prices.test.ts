import { addDays, fromIst, istDay } from '@fruit-auction/contract';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const buyer = await market.buyer({ businessName: 'Secret Traders', creditLimitPaise: 1e10 });
const now = () => market.ctx.clock.now();
const gradeA = async (query) => (await buyer.get(`/explore/prices?${query}`)).grades[0];

test('the price is weighted by kilograms, and waits for a third sale', async () => {
  const sell = (price, netWeightKg) => market.sell(buyer, price, { fruit: 'Kiwi', netWeightKg });
  await sell(400_00, 1000);
  await sell(600_00, 1000);
  expect(await gradeA('fruit=kiwi')).toMatchObject({ sales: 2, price: null });

  const third = await sell(500_00, 250);
  // ₹75,000 over 2,250 kg. The plain mean of ₹20, ₹30 and ₹100 would be ₹50.
  const price = { paisePerKg: 33_33, lowPaisePerKg: 20_00, highPaisePerKg: 100_00 };
  const { id, name, city } = await market.homeMandi();
  expect(await gradeA('fruit=kiwi')).toEqual({
    grade: 'A',
    sales: 3,
    price,
    days: [{ day: istDay(now()), sales: 3, paisePerKg: 33_33 }],
    mandis: [{ mandi: { id, name, city }, sales: 3, price }],
  });

  const recentSales = (lot) => buyer.get(`/lots/${lot.id}/recent-sales`);
  expect(await recentSales(await market.lot({ fruit: 'Kiwi' }))).toEqual({ sales: 3, price });
  expect(await recentSales(third)).toEqual({ sales: 2, price: null });
  for (const unlike of [{ size: 'M' }, { grade: 'B' }, { grade: 'rejected' }]) {
    const lot = await market.lot({ fruit: 'Kiwi', ...unlike });
    const operator = await market.operator();
    expect(await operator.get(`/lots/${lot.id}/recent-sales`)).toEqual({ sales: 0, price: null });
  }
});

test('lots that were withdrawn, unsold or are still live set no price', async () => {
  const [withdrawn, unsold, live] = [
    await market.liveLot({ fruit: 'Plum' }),
    await market.liveLot({ fruit: 'Plum' }),
    await market.liveLot({ fruit: 'Plum' }),
  ];
  await buyer.bid(withdrawn, 900_00);
  await buyer.bid(live, 900_00);
  await market.control(withdrawn, 'withdraw');
  await market.control(unsold, 'close');
  expect(await gradeA('fruit=plum')).toMatchObject({ sales: 0, price: null, days: [], mandis: [] });
  await market.control(live, 'withdraw');
});

test('a sale belongs to its day in India', async () => {
  const today = istDay(now());
  const tomorrow = addDays(today, 1);
  await market.advance(fromIst(tomorrow).getTime() - now().getTime() - 1);
  await market.sell(buyer, 400_00, { fruit: 'Fig' });
  await market.advance(1);
  await market.sell(buyer, 800_00, { fruit: 'Fig' });
  expect((await gradeA('fruit=fig&days=7')).days).toEqual([
    { day: today, sales: 1, paisePerKg: 20_00 },
    { day: tomorrow, sales: 1, paisePerKg: 40_00 },
  ]);
});

test('nothing in exploration names a buyer', async () => {
  await market.sell(buyer, 410_00, { fruit: 'Litchi' });
  const rival = await market.buyer();
  for (const route of ['prices', 'guide']) {
    const reply = JSON.stringify(await rival.get(`/explore/${route}?fruit=litchi`));
    expect(reply).toContain('Azadpur');
    expect(reply).not.toMatch(new RegExp(`${buyer.id}|${buyer.email}|Secret Traders`));
  }
});
