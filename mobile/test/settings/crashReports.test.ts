import * as Sentry from '@sentry/react-native';
import { reportCrash } from '@/lib/crashReports';
import { startSentry } from '@/lib/sentry';
import { setSession } from '@/stores/session';
import { fakeApi } from '../support/fakeApi';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  setTag: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'http://key@127.0.0.1/1';

test('without a DSN nothing is reported', async () => {
  reportCrash(new Error('boom'));
  await jest.advanceTimersByTimeAsync(100);
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test("reports carry the user's id and role, until sign-out", async () => {
  startSentry(DSN);
  await setSession(fakeApi.session());
  expect(Sentry.setUser).toHaveBeenLastCalledWith({ id: fakeApi.user.id });
  expect(Sentry.setTag).toHaveBeenLastCalledWith('role', 'buyer');
  await setSession(null);
  expect(Sentry.setUser).toHaveBeenLastCalledWith(null);
  expect(Sentry.setTag).toHaveBeenLastCalledWith('role', 'none');
});

test('a report keeps the stack and loses tokens and contact details', () => {
  startSentry(DSN);
  const [{ beforeSend }] = Sentry.init.mock.lastCall;
  const refreshToken = 'x9-_'.repeat(11).slice(0, 43);
  const value = `for buyer@example.com or +91 98765 43210 with eyJhbGci.eyJsb2dpbg.c2ln and ${refreshToken}`;
  const stacktrace = { frames: [{ function: 'placeBid', lineno: 12 }] };
  const report = beforeSend({
    exception: { values: [{ type: 'TypeError', value, stacktrace }] },
    user: { id: 'user-1', email: 'buyer@example.com', ip_address: '127.0.0.1' },
    request: { headers: { Authorization: 'Bearer secret' } },
    extra: { __serialized__: { phone: '9876543210' } },
    breadcrumbs: [{ message: 'GET /buyers?q=9876543210' }],
    tags: { role: 'buyer' },
  });
  expect(report).toEqual({
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'for [e-mail] or [phone] with [token] and [token]',
          stacktrace,
        },
      ],
    },
    user: { id: 'user-1' },
    tags: { role: 'buyer' },
  });
});
