import { accountRoutes } from '@fruit-auction/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { currentSession } from '@/stores/session';
import { pause } from '@/utils/pause';
import { fakeApi, refuse } from '../support/fakeApi';
import { fakeLive } from '../support/fakeLive';
import { passTime, renderRoutes, renderScreen, setOffline } from '../support/render';

function Settings() {
  useLanguageSync();
  return <SettingsScreen />;
}

const saved = () => fakeApi.calls(accountRoutes.saveSettings).map(({ body }) => body);
const toggle = (name) => screen.getByRole('switch', { name });

beforeEach(() => {
  fakeApi.on(
    accountRoutes.saveSettings,
    ({ body }) => (fakeApi.user = { ...fakeApi.user, ...body }),
  );
});

test('two quick taps on a slow line both count', async () => {
  fakeApi.on(accountRoutes.saveSettings, async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return (fakeApi.user = { ...fakeApi.user, ...body });
  });
  await renderScreen(<Settings />);
  fireEvent.press(toggle('I am outbid'));
  await passTime(50);
  fireEvent.press(toggle('A watched lot starts'));
  await passTime(3000);
  expect(fakeApi.user.mutedAlerts).toEqual(['outbid', 'watched']);
  expect(toggle('I am outbid')).not.toBeChecked();
});

test('a toggle that could not be saved goes back and says so', async () => {
  fakeApi.on(accountRoutes.saveSettings, refuse(500, 'server_error'));
  await renderScreen(<Settings />);
  fireEvent.press(toggle('I am outbid'));
  await passTime(200);
  expect(toggle('I am outbid')).toBeChecked();
  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
});

test('a language chosen offline applies at once and reaches the server later', async () => {
  await renderScreen(<Settings />);
  await setOffline(true);
  fireEvent.press(screen.getByText('हिन्दी'));
  expect(await screen.findByText('सेटिंग')).toBeOnTheScreen();
  await setOffline(false);
  await passTime(5000);
  expect(saved()).toEqual([{ language: 'hi' }]);
});

test('a language that fails to save does not undo a suspension that arrived meanwhile', async () => {
  fakeApi.on(accountRoutes.saveSettings, () => pause(2000).then(() => refuse(503, 'unavailable')));
  await renderScreen(<Settings />);
  fireEvent.press(screen.getByText('हिन्दी'));
  fakeApi.user = { ...fakeApi.user, buyerStatus: 'suspended' };
  await fakeLive.play({ type: 'refresh', topic: 'account' }, 500, 5000);
  expect(currentSession().user.buyerStatus).toBe('suspended');
});

test("another phone's language starts no tug of war", async () => {
  await renderScreen(<Settings />);
  fakeApi.user = { ...fakeApi.user, language: 'hi' };
  await fakeLive.play({ type: 'refresh', topic: 'account' });
  await passTime(5000);
  expect(saved()).toEqual([]);
  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('signing out offline still empties the keychain', async () => {
  const routes = { '(shared)/settings': Settings, '(auth)/sign-in': () => null };
  const app = await renderRoutes(routes, { url: '/settings' });
  expect(await SecureStore.getItemAsync('session')).not.toBeNull();
  await setOffline(true);
  fireEvent.press(screen.getByText('Sign out'));
  await screen.findByText('Sign out of this phone?');
  fireEvent.press(screen.getAllByText('Sign out').at(-1));
  await passTime(4000);
  expect(await SecureStore.getItemAsync('session')).toBeNull();
  expect(app.getPathname()).toBe('/sign-in');
});
