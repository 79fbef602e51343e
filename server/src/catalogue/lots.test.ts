import { limits } from '@fruit-auction/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const operator = await market.operator();
const buyer = await market.buyer();

const details = {
  variety: 'Royal Delicious',
  grade: 'A',
  size: 'L',
  crates: 50,
  netWeightKg: 1000.125,
  startPricePaise: 400_00,
  minIncrementPaise: 10_00,
};

const schedule = (fruit = 'Apple') =>
  operator.post('/sessions', {
    mandiId: operator.mandiId,
    fruit,
    startsAt: '2027-01-07T00:30:00Z',
  });
const addLot = (session, changes = {}) =>
  operator.post(`/sessions/${session.id}/lots`, { ...details, ...changes });
const lotNumbers = async (person, sessionId, query = '') =>
  (await person.get(`/sessions/${sessionId}/lots?${query}`)).items.map(({ lotNo }) => lotNo);

test('a new lot is a draft with no price, which can be edited and deleted', async () => {
  const lot = await addLot(await schedule(), { notes: ' Hail marks on a few ' });
  expect(lot).toMatchObject({
    ...details,
    lotNo: 1,
    status: 'draft',
    pricePerCratePaise: null,
    images: [],
    notes: 'Hail marks on a few',
  });
  expect(await operator.patch(`/lots/${lot.id}`, { crates: 60 })).toEqual({ ...lot, crates: 60 });
  expect(await operator.patch(`/lots/${lot.id}`, { notes: '' })).toMatchObject({ notes: null });
  await operator.delete(`/lots/${lot.id}`);
  expect((await operator.send('GET', `/lots/${lot.id}`)).status).toBe(404);
});

test("an edit cannot reach a lot's status, price or session", async () => {
  const lot = await addLot(await schedule());
  const smuggled = { status: 'sold', pricePerCratePaise: 1, sessionId: (await schedule()).id };
  expect(await operator.patch(`/lots/${lot.id}`, smuggled)).toEqual(lot);
});

test('lots added at the same moment get different numbers, which a deletion does not move', async () => {
  const session = await schedule();
  const added = await Promise.all([1, 2, 3, 4].map(() => addLot(session)));
  await operator.delete(`/lots/${added.find(({ lotNo }) => lotNo === 2).id}`);
  expect(await lotNumbers(operator, session.id)).toEqual([1, 3, 4]);
  expect((await operator.get(`/sessions/${session.id}`)).nextLotNo).toBe(5);
});

test.each([
  [{ crates: 0 }, 'crates must be at least 1'],
  [{ crates: 2.5 }, 'crates must be a whole number'],
  [{ netWeightKg: 10.0001 }, 'netWeightKg has too many decimal places'],
  [{ minIncrementPaise: 0 }, 'minIncrementPaise must be at least ₹0.01'],
  [{ variety: '  ' }, 'variety is required'],
  [{ grade: 'D' }, 'grade must be one of A, B, C, rejected'],
])('%j is refused with its cause', async (changes, message) => {
  const { id } = await schedule();
  const reply = await operator.send('POST', `/sessions/${id}/lots`, { ...details, ...changes });
  expect(reply).toMatchObject({ status: 400, body: { message } });
});

test("another mandi's operator cannot add, edit or delete lots", async () => {
  const stranger = await market.operator({ mandiId: (await market.mandi({ name: 'Vashi' })).id });
  const lot = await market.lot();
  const replies = [
    await stranger.send('POST', `/sessions/${lot.sessionId}/lots`, details),
    await stranger.send('PATCH', `/lots/${lot.id}`, { crates: 1 }),
    await stranger.send('DELETE', `/lots/${lot.id}`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('buyers see a draft once it has a photo, and never a rejected lot', async () => {
  const { id: sessionId } = await schedule();
  const bare = await market.lot({ sessionId, photos: 0 });
  const rejected = await market.lot({ sessionId, grade: 'rejected' });
  await market.lot({ sessionId });
  expect(await lotNumbers(buyer, sessionId)).toEqual([3]);
  expect(await lotNumbers(buyer, sessionId, 'grade=rejected')).toEqual([]);
  expect(await lotNumbers(operator, sessionId)).toEqual([1, 2, 3]);
  for (const { id } of [bare, rejected]) {
    expect((await buyer.send('GET', `/lots/${id}`)).status).toBe(404);
  }
});

test("a session's lots are filtered by grade and size, and paged by number", async () => {
  const { id: sessionId } = await schedule();
  for (const [grade, size] of ['AL', 'BL', 'AS', 'CL', 'AL']) {
    await market.lot({ sessionId, grade, size });
  }
  const { nextCursor } = await buyer.get(`/sessions/${sessionId}/lots?limit=2`);
  expect(await lotNumbers(buyer, sessionId, `cursor=${nextCursor}`)).toEqual([3, 4, 5]);
  expect(await lotNumbers(buyer, sessionId, 'grade=A,B&size=L')).toEqual([1, 2, 5]);
});

describe('spelling', () => {
  test('a fruit typed three ways is one fruit', async () => {
    for (const typed of ['custard apple', 'Custard  Apple ', 'CUSTARD APPLE']) {
      expect((await schedule(typed)).fruit).toBe('Custard Apple');
    }
    expect((await buyer.get('/catalogue/suggestions')).fruits).toEqual(['Apple', 'Custard Apple']);
  });

  test.each([
    ['Mango', ['alphonso', 'ALPHONSO', ' Alphonso'], 'Alphonso'],
    ['Grapes', ['THOMPSON SEEDLESS', 'thompson  seedless'], 'Thompson Seedless'],
    ['Sitaphal', ['NMK-1', 'nmk-1'], 'NMK-1'],
    ['Pear', ['McLaughlin', 'MCLAUGHLIN'], 'McLaughlin'],
    ['केला', ['भुसावल', 'भुसावल '], 'भुसावल'],
  ])('%s: %j are all %s', async (fruit, spellings, variety) => {
    const session = await schedule(fruit);
    for (const typed of spellings) {
      expect(await addLot(session, { variety: typed })).toMatchObject({ variety });
    }
    const query = new URLSearchParams({ fruit: fruit.toUpperCase() });
    expect((await operator.get(`/catalogue/suggestions?${query}`)).varieties).toEqual([variety]);
  });

  test("a variety's only lot can correct its capitals", async () => {
    const lot = await addLot(await schedule('Plum'), { variety: 'mcverna' });
    expect((await operator.patch(`/lots/${lot.id}`, { variety: 'McVerna' })).variety).toBe(
      'McVerna',
    );
  });
});

test('the dearest and lightest lot that can be listed leaves Explore working', async () => {
  const lister = await market.operator();
  const { id } = await market.lot({ fruit: 'Saffron' });
  const dearest = { crates: limits.crates, startPricePaise: limits.pricePerCratePaise };
  for (const netWeightKg of [0.1, 0.001]) {
    await lister.send('PATCH', `/lots/${id}`, { ...dearest, netWeightKg });
  }
  const { cells } = await lister.get('/explore/grid?fruit=Saffron');
  expect(cells).toMatchObject([{ lowestPaisePerKg: 1e15 }]);
});
