import { accountRoutes, systemRoutes } from '@fruit-auction/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Text } from 'react-native';
import { ProfileSetupScreen } from '@/components/auth/ProfileSetupScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { currentSession, setSession } from '@/stores/session';
import { fakeApi, FIXED_TOKEN, NO_REPLY } from '../support/fakeApi';
import { aBuyer, anAdmin, anOperator, MANDI } from '../support/fixtures';
import { passTime, renderRoutes } from '../support/render';

const named = (name) => () => <Text>{name}</Text>;
const routes = {
  '(auth)/sign-in': SignInScreen,
  '(setup)/profile-setup': ProfileSetupScreen,
  '(buyer)/catalogue': named('catalogue'),
  '(buyer)/pay': named('pay'),
  '(shared)/notices': named('notices'),
  'operator/sessions': named('sessions'),
  'admin/buyers': named('buyers'),
};
const newcomer = aBuyer({ profile: null, buyerStatus: null });

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime(200);
}

test('a wrong code is an inline error, and the right one signs in', async () => {
  const app = await renderRoutes(routes, { url: '/', user: null });
  expect(screen.queryByText('Demo accounts')).toBeNull();
  type('Phone number or e-mail', '98765 43210');
  await press('Send code');
  type('One-time code', '111111');
  await press('Sign in');
  expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();

  type('One-time code', '००० ०००');
  await press('Sign in');
  expect(currentSession().accessToken).toBe(FIXED_TOKEN);
  expect(app.getPathname()).toBe('/catalogue');
});

test("Android's Back button leads from the code to the number, which is kept", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderRoutes(routes, { url: '/sign-in', user: null });
  type('Phone number or e-mail', 'buyer@example.com');
  await press('Send code');
  const [, onBack] = listen.mock.lastCall;
  await act(async () => expect(onBack()).toBe(true));
  expect(screen.getByDisplayValue('buyer@example.com')).toBeOnTheScreen();
});

test('an unreachable server says "try again" and keeps what was typed', async () => {
  fakeApi.on(accountRoutes.requestCode, NO_REPLY);
  await renderRoutes(routes, { url: '/sign-in', user: null });
  type('Phone number or e-mail', 'buyer@example.com');
  await press('Send code');
  expect(screen.getByText(/try again/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('buyer@example.com')).toBeOnTheScreen();
});

test("a demo server's accounts sign in with one tap", async () => {
  const demoAccounts = [{ identifier: 'buyer1@example.com', role: 'buyer' }];
  fakeApi.on(systemRoutes.info, { mode: 'demo', demoAccounts });
  const app = await renderRoutes(routes, { url: '/', user: null });
  await press(/buyer1@example.com/);
  expect(app.getPathname()).toBe('/catalogue');
});

describe('a link opened while signed out', () => {
  async function signIn() {
    await act(() => setSession(fakeApi.session()));
    await passTime(200);
  }

  test('opens after signing in, and only once', async () => {
    const app = await renderRoutes(routes, { url: '/pay?amountPaise=500', user: null });
    expect(app.getPathname()).toBe('/sign-in');
    await signIn();
    expect(app.getPathnameWithParams()).toBe('/pay?amountPaise=500');

    await act(() => setSession(null));
    await passTime(200);
    await signIn();
    expect(app.getPathname()).toBe('/catalogue');
  });

  test("leads home when it is another role's", async () => {
    const app = await renderRoutes(routes, { url: '/admin/buyers', user: null });
    await signIn();
    expect(app.getPathname()).toBe('/catalogue');
  });
});

test('profile setup names each mistake, then saves and opens the Catalogue', async () => {
  fakeApi.on(accountRoutes.saveProfile, () => (fakeApi.user = aBuyer({ buyerStatus: 'pending' })));
  const app = await renderRoutes(routes, { url: '/', user: newcomer });
  type('GST number (optional)', '27ZZZCZ9999Z1ZK');
  await press('Save profile');
  expect(screen.getAllByText('This is required')).toHaveLength(2);
  expect(screen.getByText(/not a valid GST number/)).toBeOnTheScreen();

  type('Business name', '  Test   Traders ');
  type('GST number (optional)', '27zzzcz9999z1zj');
  type('Contact name', 'Test Buyer');
  fireEvent.press(screen.getByRole('checkbox', { name: MANDI.name }));
  await press('Save profile');
  expect(fakeApi.calls(accountRoutes.saveProfile)[0].body).toEqual({
    businessName: 'Test Traders',
    gstNo: '27ZZZCZ9999Z1ZJ',
    contactName: 'Test Buyer',
    homeMandiIds: [MANDI.id],
  });
  expect(app.getPathname()).toBe('/catalogue');
});

test.each([
  ['/notices', '/sign-in', null],
  ['/notices', '/profile-setup', newcomer],
  ['/admin/buyers', '/catalogue', aBuyer()],
  ['/sign-in', '/catalogue', aBuyer()],
  ['/pay', '/operator/sessions', anOperator()],
  ['/operator/sessions', '/admin/buyers', anAdmin()],
  ['/notices', '/notices', anAdmin()],
])('%s leads to %s', async (url, destination, user) => {
  const app = await renderRoutes(routes, { url, user });
  expect(app.getPathname()).toBe(destination);
});

test('signing out leaves no screen to go back to', async () => {
  const app = await renderRoutes(routes, { url: '/catalogue' });
  act(() => router.push('/pay'));
  await act(() => setSession(null));
  await passTime(200);
  expect(app.getPathname()).toBe('/sign-in');
  expect(router.canGoBack()).toBe(false);
});
