import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const admin = await market.admin();
const vashi = { name: 'Vashi APMC', city: 'Navi Mumbai', state: 'Maharashtra' };

test('a mandi is added once, in IST, and listed by name for everyone', async () => {
  const key = { 'idempotency-key': randomUUID() };
  const added = await admin.post('/mandis', vashi, key);
  expect(await admin.post('/mandis', vashi, key)).toEqual(added);
  await admin.post('/mandis', { name: 'koyambedu', city: 'Chennai', state: 'Tamil Nadu' });
  const { items } = await (await market.newcomer()).get('/mandis');
  expect(items).toMatchObject([{ name: 'koyambedu' }, { ...vashi, timezone: 'Asia/Kolkata' }]);
});

test('a city cannot have two mandis of one name, however it is typed', async () => {
  const place = { city: 'Pune', state: 'Maharashtra' };
  const add = (name) => admin.send('POST', '/mandis', { name, ...place });
  const replies = await Promise.all([add('Market Yard'), add(' market  YARD')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  const { body: other } = await add('Moshi');
  const renamed = await admin.send('PATCH', `/mandis/${other.id}`, { name: 'market yard' });
  expect(renamed.body).toMatchObject({ code: 'mandi_exists', field: 'name' });
  expect(await admin.patch(`/mandis/${other.id}`, { name: 'MOSHI' })).toMatchObject(place);
});

test("the market's details are saved as typed, with a blank meaning none", async () => {
  const details = { name: 'Fruit & Co', address: 'Gate 2\nAzadpur', phone: '(011) 2769-1234' };
  await admin.put('/market', { ...details, gstNo: '' });
  expect(await (await market.buyer()).get('/market')).toEqual({ ...details, gstNo: null });
  const refused = await admin.send('PUT', '/market', { ...details, phone: 'ask at the gate' });
  expect(refused).toMatchObject({ status: 400, body: { field: 'phone' } });
});
