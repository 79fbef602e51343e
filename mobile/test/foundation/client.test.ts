import { accountRoutes, auctionRoutes, marketRoutes } from '@fruit-auction/contract';
import { QueryObserver } from '@tanstack/react-query';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { ApiError } from '@/api/ApiError';
import { call } from '@/api/client';
import { markStale, markStaleOnNews, routeQuery } from '@/api/queries';
import { queryClient } from '@/lib/queryClient';
import { usePreferences } from '@/stores/preferences';
import { currentSession, restoreSession, setSession } from '@/stores/session';
import { describeError } from '@/utils/describeError';
import { pause } from '@/utils/pause';
import { fakeApi, foreignPage, NO_REPLY, refuse } from '../support/fakeApi';

beforeEach(() => setSession(fakeApi.session()));

test('a start restores the sign-in from the keychain, and survives an unreadable one', async () => {
  await setItemAsync('session', '{"accessToken":');
  await restoreSession();
  expect(currentSession()).toBeNull();
  await setItemAsync('session', JSON.stringify(fakeApi.session()));
  await restoreSession();
  expect(currentSession()).toEqual(fakeApi.session());
});

test('the sign-in can be saved while the phone is locked, and stays on this phone', async () => {
  await setSession(fakeApi.session());
  expect(setItemAsync).toHaveBeenLastCalledWith('session', expect.any(String), {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

describe('an expired access token', () => {
  beforeEach(() => {
    fakeApi.accessToken = 'renewed';
  });

  test('is refreshed once for all requests, and the new one is kept in the keychain', async () => {
    const [user, credit] = await Promise.all([call(accountRoutes.me), call(auctionRoutes.credit)]);
    expect([user.role, credit.heldPaise]).toEqual(['buyer', 0]);
    expect(fakeApi.calls(accountRoutes.refresh)).toHaveLength(1);
    expect(await getItemAsync('session')).toContain('renewed');
  });

  test('signs out when the server refuses the refresh', async () => {
    fakeApi.on(accountRoutes.refresh, refuse(401, 'unauthorised'));
    await expect(call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
    expect(currentSession()).toBeNull();
    expect(await getItemAsync('session')).toBeNull();
  });

  test.each([
    ['is lost', NO_REPLY],
    ['meets a restarting server', refuse(503, 'unavailable')],
    ['is rate-limited', refuse(429, 'rate_limited')],
    ['is blocked by a firewall', foreignPage(403)],
    ['is rejected by a proxy', foreignPage(400)],
    ["gets a Wi-Fi portal's page", foreignPage(200)],
  ])('signs nobody out when the refresh %s', async (_how, reply) => {
    fakeApi.on(accountRoutes.refresh, reply);
    await expect(call(accountRoutes.me)).rejects.toBeInstanceOf(ApiError);
    expect(currentSession().user).toEqual(fakeApi.user);
  });

  test('does not sign back in a user who signed out during the refresh', async () => {
    fakeApi.on(accountRoutes.refresh, () => setSession(null).then(fakeApi.session));
    await expect(call(accountRoutes.me)).rejects.toMatchObject({ code: 'signed_out' });
    expect(currentSession()).toBeNull();
  });
});

test.each([200, 403, 404, 502])(
  "another server's page with status %i is no reply",
  async (status) => {
    fakeApi.on(auctionRoutes.credit, foreignPage(status));
    await expect(call(auctionRoutes.credit)).rejects.toMatchObject({ status: 0 });
  },
);

test('a refusal keeps its fields and is described in the chosen language', async () => {
  fakeApi.on(auctionRoutes.credit, refuse(409, 'outbid', { minimumPaise: 1_23_456_00 }));
  const error = await call(auctionRoutes.credit).catch((thrown) => thrown);
  expect(describeError(error)).toBe('outbid, new minimum ₹1,23,456.00');
  usePreferences.setState({ language: 'hi' });
  expect(describeError(error)).toBe('बोली कट गई, अब कम से कम ₹1,23,456.00');
});

test("an unknown refusal shows the server's words, and a crash does not", () => {
  expect(describeError(new ApiError(409, { code: 'new', message: 'a: b.c' }))).toBe('a: b.c');
  expect(describeError(new ApiError(500, { code: 'new', message: 'stack' }))).toMatch(/try again/);
});

describe('news of stale data', () => {
  async function observe(topic, replyMs) {
    let version = 0;
    fakeApi.on(marketRoutes.details, async () => {
      const read = version;
      await pause(replyMs);
      return { version: read };
    });
    const observer = new QueryObserver(queryClient, routeQuery(topic, marketRoutes.details));
    const stop = observer.subscribe(() => undefined);
    await jest.advanceTimersByTimeAsync(0);
    return { stop, change: () => ++version, seen: () => observer.getCurrentResult().data?.version };
  }

  test('neither starves a slow load nor is lost during one', async () => {
    const { change, seen, stop } = await observe('ledger', 2500);
    for (let second = 0; second < 4; second++) {
      change();
      markStale('ledger');
      await jest.advanceTimersByTimeAsync(1000);
    }
    expect(seen()).toBe(0);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(seen()).toBe(4);
    stop();
  });

  test('about the whole market is acted on every few seconds, and the last always', async () => {
    const { change, seen, stop } = await observe('catalogue', 0);
    for (let frame = 0; frame < 9; frame++) {
      await jest.advanceTimersByTimeAsync(1000);
      change();
      markStaleOnNews('catalogue');
    }
    await jest.advanceTimersByTimeAsync(5000);
    expect(seen()).toBe(9);
    expect(fakeApi.calls(marketRoutes.details)).toHaveLength(5);
    stop();
  });
});
