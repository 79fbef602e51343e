import { accountRoutes } from '@fruit-auction/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { PushPrompt } from '@/components/settings/PushPrompt';
import { usePush } from '@/hooks/usePush';
import { setSession } from '@/stores/session';
import { fakeApi } from '../support/fakeApi';
import { aBuyer, aLot, anOperator } from '../support/fixtures';
import { passTime, renderScreen } from '../support/render';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => undefined),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const TOKEN = 'ExponentPushToken[this-phone]';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DECLINED = { status: 'denied', granted: false, canAskAgain: true };
// Android 13 reports a permission that was never asked for as denied.
const NOT_ASKED = Platform.select({
  android: DECLINED,
  ios: { ...DECLINED, status: 'undetermined' },
});
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const IN_APP_ONLY = 'Alerts appear only while the app is open';

function Phone() {
  usePush();
  return <PushPrompt />;
}

const registered = () => fakeApi.calls(accountRoutes.registerPush).map(({ body }) => body.token);
const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const outbid = { userId: aBuyer().id, kind: 'outbid', lotId: aLot().id };

beforeEach(() => {
  Constants.expoConfig.extra.pushProjectId = 'project';
  Notifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getExpoPushTokenAsync.mockResolvedValue({ data: TOKEN });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  fakeApi.on(accountRoutes.registerPush, { enabled: true });
});

test('a buyer is asked once, after the channel exists, and the token reaches the server', async () => {
  await renderScreen(<Phone />);
  const [channelAt] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    channelAt,
  );
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project' });
  expect(registered()).toEqual([TOKEN]);
  expect(screen.queryByText(IN_APP_ONLY)).toBeNull();
});

test('a build without a push project asks nothing', async () => {
  Constants.expoConfig.extra.pushProjectId = undefined;
  await renderScreen(<Phone />);
  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
});

test('staff, who get no alerts, are not asked', async () => {
  await renderScreen(<Phone />, { user: anOperator() });
  expect(Notifications.getPermissionsAsync).not.toHaveBeenCalled();
});

test('a buyer who declined is asked again only on request', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(DECLINED);
  (await renderScreen(<Phone />)).unmount();
  Notifications.getPermissionsAsync.mockResolvedValue(DECLINED);
  await renderScreen(<Phone />);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(registered()).toEqual([]);
  fireEvent.press(screen.getByText('Allow notifications'));
  await passTime(100);
  expect(registered()).toEqual([TOKEN]);
});

test("a blocked permission leads to the phone's settings, and is noticed on return", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(BLOCKED);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen(<Phone />);
  fireEvent.press(screen.getByText('Open phone settings'));
  expect(openSettings).toHaveBeenCalled();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await passTime(100);
  expect(registered()).toEqual([TOKEN]);
  expect(screen.queryByText(IN_APP_ONLY)).toBeNull();
});

test('a phone that cannot get a token carries on without push', async () => {
  Notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('no Google services'));
  const app = await renderScreen(<Phone />);
  expect(app.getPathname()).toBe('/under-test');
  expect(registered()).toEqual([]);
});

test('a push that started the app opens its lot', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn(outbid));
  const app = await renderScreen(<Phone />);
  expect(app.getPathname()).toBe(`/lots/${outbid.lotId}`);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("a tapped push opens its lot, unless it was another user's", async () => {
  const app = await renderScreen(<Phone />);
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => tap(tapOn({ ...outbid, userId: 'someone else' })));
  expect(app.getPathname()).toBe('/under-test');
  await act(async () => tap(tapOn(outbid)));
  expect(app.getPathname()).toBe(`/lots/${outbid.lotId}`);
});

test("signing out takes the buyer's alerts out of the phone's tray", async () => {
  await renderScreen(<Phone />);
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  await act(() => setSession(null));
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
