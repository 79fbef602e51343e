import { DAY_MS } from '@fruit-auction/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { apiClient } from '../../test/client';
import { openMarket } from '../../test/market';
import { ACCESS_TOKEN_MS } from './access-tokens';
import { LOGIN_DAYS, REFRESH_GRACE_MS } from './logins';
import { createAdmin } from './staff';

const market = await openMarket();
afterAll(market.close);
const { anonymous } = market;

const signIn = (identifier) => anonymous.post('/auth/verify', { identifier, code: '000000' });
const refresh = ({ refreshToken }) => anonymous.send('POST', '/auth/refresh', { refreshToken });
const holding = ({ accessToken }) => apiClient(market.url, async () => accessToken);
const statusOfMe = async (tokens) => (await holding(tokens).send('GET', '/me')).status;

describe('identifiers', () => {
  test('every way of typing a mobile number is one account', async () => {
    const { user } = await signIn('9876543210');
    expect(user).toMatchObject({ role: 'buyer', phone: '+919876543210', buyerStatus: null });
    for (const typed of [
      '98765 43210',
      '098765-43210',
      '+91 9876543210',
      '(+91) 98765–43210',
      '919876543210',
      '0091 98765 43210',
      '९८७६५ ४३२१०',
      '\u202a+91\u00a098765 43210\u202c',
    ])
      expect((await signIn(typed)).user.id, typed).toBe(user.id);
  });

  test('an e-mail address ignores letter case and outer spaces', async () => {
    const { user } = await signIn('  Trader@Example.COM ');
    expect(user.email).toBe('trader@example.com');
    expect((await signIn('trader@example.com')).user.id).toBe(user.id);
  });

  test.each([
    '98765',
    '1234567890',
    '+14155552671',
    '9876543210 9876543211',
    'call 9876543210',
    'trader@',
    'one@example.com, two@example.com',
  ])('%s is refused, naming the field', async (identifier) => {
    const reply = await anonymous.send('POST', '/auth/otp', { identifier });
    expect(reply).toMatchObject({ status: 400, body: { field: 'identifier' } });
    expect(reply.body.message).toContain('Indian mobile number or an e-mail address');
  });

  test('first sign-ins at the same moment make one account', async () => {
    const replies = await Promise.all([1, 2, 3, 4].map(() => signIn('twins@example.com')));
    expect(new Set(replies.map(({ user }) => user.id)).size).toBe(1);
  });

  test('the demo takes only its fixed code, typed in either script', async () => {
    const verify = (code) =>
      anonymous.send('POST', '/auth/verify', { identifier: 'demo@example.com', code });
    expect((await verify('123456')).body).toMatchObject({ code: 'wrong_code', field: 'code' });
    expect((await verify('००० ०००')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an expired access token is replaced by a refresh', async () => {
    const first = await signIn('refresh@example.com');
    await market.advance(ACCESS_TOKEN_MS + 1000);
    expect(await statusOfMe(first)).toBe(401);
    const { body: second } = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await statusOfMe(second)).toBe(200);
  });

  test('a refresh whose reply was lost can be repeated within the grace', async () => {
    const first = await signIn('lost@example.com');
    await refresh(first);
    await market.advance(REFRESH_GRACE_MS);
    const { body: repeated } = await refresh(first);
    await market.advance(DAY_MS);
    expect((await refresh(repeated)).status).toBe(200);
  });

  test('a lost reply signs nobody out, however long the phone then stays offline', async () => {
    const first = await signIn('tunnel@example.com');
    for (let lost = 0; lost < 2; lost++) {
      await refresh(first);
      await market.advance(DAY_MS);
    }
    expect(await statusOfMe((await refresh(first)).body)).toBe(200);
  });

  test('a token reused after the grace ends that sign-in and no other', async () => {
    const first = await signIn('reuse@example.com');
    const otherPhone = await signIn('reuse@example.com');
    const { body: second } = await refresh(first);
    expect(await statusOfMe(second)).toBe(200);
    await market.advance(REFRESH_GRACE_MS + 1);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(second)).status).toBe(401);
    expect(await statusOfMe(second)).toBe(401);
    expect(await statusOfMe(otherPhone)).toBe(200);
  });

  test('a token that another party used first is found out at the next refresh', async () => {
    const first = await signIn('copied@example.com');
    const { body: owners } = await refresh(first);
    const { body: others } = await refresh(first);
    await market.advance(REFRESH_GRACE_MS + 1);
    expect((await refresh(owners)).status).toBe(401);
    expect(await statusOfMe(others)).toBe(401);
  });

  test('two replies within the grace cannot both live on', async () => {
    const first = await signIn('fork@example.com');
    const { body: left } = await refresh(first);
    const { body: right } = await refresh(first);
    await market.advance(REFRESH_GRACE_MS + 1);
    expect((await refresh(right)).status).toBe(200);
    expect((await refresh(left)).status).toBe(401);
  });

  test('a sign-in lasts thirty days however often it is refreshed', async () => {
    const first = await signIn('month@example.com');
    await market.advance(LOGIN_DAYS * DAY_MS - 1000);
    const { body: last } = await refresh(first);
    expect(await statusOfMe(last)).toBe(200);
    await market.advance(1000);
    expect((await refresh(last)).status).toBe(401);
  });

  test('signing out ends both tokens of that phone only', async () => {
    const phone = await signIn('leaver@example.com');
    const tablet = await signIn('leaver@example.com');
    await holding(phone).post('/auth/sign-out');
    expect(await statusOfMe(phone)).toBe(401);
    expect((await refresh(phone)).status).toBe(401);
    expect(await statusOfMe(tablet)).toBe(200);
  });
});

describe('the first admin', () => {
  test('is made by the server and signs in like anyone else', async () => {
    await createAdmin(market.ctx, { identifier: ' Owner@Example.com', name: 'Market owner' });
    const { user } = await signIn('owner@example.com');
    expect(user).toMatchObject({ role: 'admin', name: 'Market owner' });
  });

  test('cannot be made from a trading buyer', async () => {
    const buyer = await market.buyer();
    await expect(createAdmin(market.ctx, { identifier: buyer.email })).rejects.toThrow(
      'already has an account, as buyer',
    );
    expect((await buyer.get('/me')).role).toBe('buyer');
  });
});
