import { DAY_MS } from '@fruit-auction/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { apiClient } from '../../test/client';
import { startHttpStandIn } from '../../test/http-stand-in';
import { openMarket } from '../../test/market';
import { rateCounters } from '../db/schema/accounts';
import { codeLimits } from './codes';
import { accountEnv } from './settings';

const gateway = await startHttpStandIn();
const accounts = accountEnv.parse({
  AUTH_SECRET: 'thirty-two characters for a test',
  SMS_URL: `${gateway.url}/send?to={{to}}&code={{code}}`,
});
const config = { mode: 'real', accounts, push: { apiUrl: gateway.url } };
const first = await openMarket({ config });
const second = await openMarket({ config, databaseUrl: first.databaseUrl });
const servers = [first, second];
const jump = (ms) => servers.forEach((server) => server.jump(ms));

afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  gateway.close();
});
beforeEach(() => {
  jump(DAY_MS);
  gateway.requests.length = 0;
});

const identifier = '9876543210';
const lastCode = () => gateway.requests.at(-1).url.searchParams.get('code');

/** Sends them all at once, to each server in turn. Counts the replies by refusal code. */
async function flood(count, path, bodyOf) {
  const tally = {};
  await Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const { body } = await servers[index % 2].anonymous.send('POST', path, bodyOf(index));
      const outcome = body.code ?? 'served';
      tally[outcome] = (tally[outcome] ?? 0) + 1;
    }),
  );
  return tally;
}

test('a code has five tries in all, and then even the right one fails', async () => {
  await first.anonymous.post('/auth/otp', { identifier });
  const code = lastCode();
  const guess = (index) => String((Number(code) + 1 + index) % 1e6).padStart(6, '0');
  const guessed = await flood(40, '/auth/verify', (index) => ({ identifier, code: guess(index) }));
  expect(guessed).toEqual({ wrong_code: 5, code_expired: 35 });
  expect(await flood(2, '/auth/verify', () => ({ identifier, code }))).toEqual({ code_expired: 2 });
});

test("one server's code works on the other, once", async () => {
  await first.anonymous.post('/auth/otp', { identifier });
  await second.anonymous.post('/auth/verify', { identifier, code: lastCode() });
  await second.anonymous.post('/auth/otp', { identifier });
  const redeemed = await flood(10, '/auth/verify', () => ({ identifier, code: lastCode() }));
  expect(redeemed).toEqual({ served: 1, code_expired: 9 });
});

test('a number gets five codes in ten minutes and twenty in a day, from both together', async () => {
  for (const sent of [5, 10, 15, 20, 20]) {
    await flood(20, '/auth/otp', () => ({ identifier }));
    expect(gateway.requests).toHaveLength(sent);
    jump(codeLimits.burst.windowMs);
  }
});

test.each([
  ['/auth/otp', codeLimits.sendsByAddress, 'served'],
  ['/auth/verify', codeLimits.triesByAddress, 'code_expired'],
])('both count one address against the same limit on %s', async (path, { most }, outcome) => {
  const bodyOf = (index) => ({ identifier: `98765000${10 + index}`, code: '123456' });
  await flood(1, path, () => bodyOf(50));
  await first.ctx.db.update(rateCounters).set({ count: most - 3 });
  expect(await flood(20, path, bodyOf)).toEqual({ [outcome]: 3, too_many_attempts: 17 });
});

test('signing out while the phone registers for push fails neither request', async () => {
  for (let round = 0; round < 60; round++) {
    const buyer = await first.buyer();
    const token = await buyer.accessToken();
    const [here, there] = servers.map(({ url }) => apiClient(url, async () => token));
    const register = (client) =>
      client.send('PUT', '/me/push-token', { token: `ExpoPushToken[${buyer.id}]` });
    await register(here);
    const [registered, signedOut] = await Promise.all([
      register(here),
      there.send('POST', '/auth/sign-out'),
    ]);
    expect([200, 401]).toContain(registered.status);
    expect(signedOut.status).toBe(200);
  }
});
