import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { openMarket } from '../../test/market';

const market = await openMarket();
afterAll(market.close);
const { id: mandiId } = await market.homeMandi();
const profile = { businessName: 'शर्मा & Sons', contactName: 'R. Sharma', homeMandiIds: [mandiId] };

test('a new profile is pending, whatever the request claims', async () => {
  const newcomer = await market.newcomer();
  const claims = { status: 'approved', creditLimitPaise: 1_00_000_00, role: 'admin' };
  const user = await newcomer.put('/me/profile', { ...profile, ...claims, gstNo: '' });
  expect(user).toMatchObject({ role: 'buyer', buyerStatus: 'pending' });
  expect(user.profile).toEqual({ ...profile, gstNo: null });
  const refusal = await newcomer.bid(await market.liveLot(), 400_00);
  expect(refusal.body.code).toBe('awaiting_approval');
});

test.each(['approved', 'suspended'])('editing a profile leaves it %s', async (status) => {
  const buyer = await market.buyer({ status, gstNo: '27ZZZCZ9999Z1ZJ' });
  const user = await buyer.put('/me/profile', { ...profile, homeMandiIds: [mandiId, mandiId] });
  expect(user).toMatchObject({ buyerStatus: status, profile: { ...profile, gstNo: null } });
});

test('a GST number is checked by its checksum, in any letter case', async () => {
  const buyer = await market.buyer();
  const saved = await buyer.put('/me/profile', { ...profile, gstNo: ' 27zzzcz9999z1zj ' });
  expect(saved.profile.gstNo).toBe('27ZZZCZ9999Z1ZJ');
  const mistyped = await buyer.send('PUT', '/me/profile', { ...profile, gstNo: '27ZZZCZ9998Z1ZJ' });
  expect(mistyped).toMatchObject({ status: 400, body: { field: 'gstNo' } });
  expect((await buyer.get('/me')).profile.gstNo).toBe('27ZZZCZ9999Z1ZJ');
});

test('a home mandi must exist, and a market with none still takes a profile', async () => {
  const newcomer = await market.newcomer();
  const save = (homeMandiIds) => newcomer.send('PUT', '/me/profile', { ...profile, homeMandiIds });
  expect(await save([randomUUID()])).toMatchObject({
    status: 400,
    body: { field: 'homeMandiIds' },
  });
  expect((await save([])).status).toBe(200);
});

test('home mandis do not restrict bidding', async () => {
  const elsewhere = await market.mandi({ name: 'Vashi APMC' });
  const lot = await market.liveLot({ mandiId: elsewhere.id });
  expect((await (await market.buyer()).bid(lot, 400_00)).status).toBe(201);
});

test('changing one setting keeps the other', async () => {
  const buyer = await market.buyer();
  await buyer.patch('/me/settings', { mutedAlerts: ['outbid', 'outbid'] });
  await buyer.patch('/me/settings', { language: 'hi' });
  await buyer.patch('/me/settings', {});
  expect(await buyer.get('/me')).toMatchObject({ language: 'hi', mutedAlerts: ['outbid'] });
});
