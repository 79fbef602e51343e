import { afterAll, describe, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const buyer = await market.buyer();
const idsAt = async (path) => (await buyer.get(path)).items.map((lot) => lot.id);

test('the grid counts live and upcoming lots at every mandi, at their current price', async () => {
  const vashi = await market.mandi({ name: 'Vashi APMC' });
  const live = await market.liveLot();
  await market.lot({ mandiId: vashi.id, crates: 30, netWeightKg: 500, variety: 'Fuji' });
  await market.lot({ grade: 'B', size: 'M', variety: 'royal delicious', startPricePaise: 300_00 });
  await market.lot({ photos: 0, startPricePaise: 1 });
  await market.lot({ grade: 'rejected', startPricePaise: 1 });
  await market.control(await market.lot({ startPricePaise: 1 }), 'withdraw');
  await market.lot({ fruit: 'Mango' });
  await buyer.bid(live, 450_00);

  const grid = await buyer.get('/explore/grid?fruit=%20APPLE%20');
  expect(grid.cells).toEqual([
    { grade: 'A', size: 'L', lots: 2, liveLots: 1, crates: 80, lowestPaisePerKg: 22_50 },
    { grade: 'B', size: 'M', lots: 1, liveLots: 0, crates: 50, lowestPaisePerKg: 15_00 },
  ]);
  expect(grid.varieties.map((name) => name.toLowerCase())).toEqual(['fuji', 'royal delicious']);
  expect(await (await market.admin()).get('/explore/grid?fruit=apple')).toEqual(grid);

  const narrowed = await buyer.get('/explore/grid?fruit=apple&variety=ROYAL%20%20delicious');
  expect(narrowed.cells.map((cell) => cell.lots)).toEqual([1, 1]);
  expect(narrowed.varieties).toEqual(grid.varieties);
});

test('fruits include those only sold before, after those on offer', async () => {
  await market.sell(buyer, 410_00, { fruit: 'Chikoo' });
  await market.lot({ fruit: 'Hidden', photos: 0 });
  await market.lot({ fruit: 'Sitaphal' });
  const { items } = await buyer.get('/explore/fruits');
  expect(items.filter(({ fruit }) => ['Chikoo', 'Hidden', 'Sitaphal'].includes(fruit))).toEqual([
    { fruit: 'Sitaphal', lots: 1, liveLots: 0 },
    { fruit: 'Chikoo', lots: 0, liveLots: 0 },
  ]);
});

test('soonest means live lots by their end, then upcoming lots by start and number', async () => {
  const startingIn = (hours) =>
    market.session({
      fruit: 'Guava',
      startsAt: new Date(market.ctx.clock.now().getTime() + hours * 3_600_000),
    });
  const [later, overdue] = [await startingIn(5), await startingIn(-1)];
  const last = await market.lot({ sessionId: later.id });
  const upcoming = [
    await market.lot({ sessionId: overdue.id }),
    await market.lot({ sessionId: overdue.id }),
  ];
  const endsFirst = await market.liveLot({ sessionId: later.id });
  await market.advance(1000);
  const endsNext = await market.liveLot({ sessionId: overdue.id });

  expect(await idsAt('/explore/lots?fruit=guava')).toEqual(
    [endsFirst, endsNext, ...upcoming, last].map((lot) => lot.id),
  );
});

test('similar lots share the fruit and the grade or size, the most alike first', async () => {
  const pear = (fields) => market.lot({ fruit: 'Pear', ...fields });
  const viewed = await pear({});
  const sameSize = await pear({ grade: 'B' });
  const sameGrade = await pear({ size: 'S' });
  const twin = await pear({});
  await pear({ grade: 'C', size: 'S' });
  const unlisted = await pear({ photos: 0 });

  expect(await idsAt(`/lots/${viewed.id}/similar`)).toEqual([twin.id, sameGrade.id, sameSize.id]);
  for (const route of ['similar', 'recent-sales']) {
    expect((await buyer.send('GET', `/lots/${unlisted.id}/${route}`)).status).toBe(404);
  }
});

describe('bad filters', () => {
  test.each([
    ['/explore/lots?grade=D', /grade/],
    ['/explore/lots?size=L,XXL', /size/],
    ['/explore/lots?sort=cheapest', /sort/],
    ['/explore/lots?mandiId=delhi', /mandiId/],
    ['/explore/lots?cursor=abc', /cursor/],
    ['/explore/grid?fruit=a%00', /fruit/],
    ['/explore/prices?fruit=apple&days=31', /days must be one of 7, 30, 90/],
    ['/explore/prices', /fruit is required/],
  ])('%s is refused by name', async (path, message) => {
    const { status, body } = await buyer.send('GET', path);
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
  });

  test.each(['grade=rejected', `fruit=${encodeURIComponent("%' or 1=1 --")}`])(
    '%s finds nothing',
    async (query) => {
      expect(await buyer.get(`/explore/lots?${query}`)).toEqual({
        items: [],
        nextCursor: null,
        totalLots: 0,
        totalCrates: 0,
      });
    },
  );
});
