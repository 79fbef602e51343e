import { auctionRoutes, noticeRoutes } from '@fruit-auction/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';
import { creditQuery } from '@/api/endpoints/auction';
import { meQuery } from '@/api/endpoints/account';
import { QueryView } from '@/components/shared/QueryView';
import { useAction } from '@/hooks/useAction';
import { queryClient } from '@/lib/queryClient';
import { setSession } from '@/stores/session';
import { fakeApi, NO_REPLY, refuse } from '../support/fakeApi';
import { fakeLive } from '../support/fakeLive';
import { aBuyer, aCredit } from '../support/fixtures';
import { passTime, renderScreen, setOffline } from '../support/render';

function Limit() {
  return (
    <QueryView query={useQuery(creditQuery)}>
      {(credit) => <Text>{credit.creditLimitPaise}</Text>}
    </QueryView>
  );
}

const onDisk = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

/** What is on the phone after a session, with the app closed and the network gone. */
async function closeAppOffline() {
  await passTime(2000);
  const saved = await onDisk();
  screen.unmount();
  await setSession(null);
  await passTime(2000);
  await AsyncStorage.multiSet(saved);
  fakeApi.offline = true;
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-06T04:35:00Z'));
  fakeApi.on(auctionRoutes.credit, aCredit({ creditLimitPaise: 777 }));
});

test('offline, the data stays with its time in IST, and is refetched on return', async () => {
  await renderScreen(<Limit />);
  await setOffline(true);
  expect(screen.getByText('offline, last updated 10:05')).toBeOnTheScreen();
  expect(screen.getByText('777')).toBeOnTheScreen();
  fakeApi.on(auctionRoutes.credit, aCredit({ creditLimitPaise: 888 }));
  await setOffline(false);
  expect(screen.getByText('888')).toBeOnTheScreen();
  expect(screen.queryByText(/offline/)).toBeNull();
});

test('a cold start offline shows the last good copy, even after a failed refetch', async () => {
  await renderScreen(<Limit />);
  fakeApi.on(auctionRoutes.credit, refuse(500, 'internal'));
  await fakeLive.play({ type: 'refresh', topic: 'credit' }, 5000);
  expect(screen.getByText('could not refresh, last updated 10:05')).toBeOnTheScreen();
  await closeAppOffline();

  await renderScreen(<Limit />);
  expect(screen.getByText('777')).toBeOnTheScreen();
  expect(screen.getByText('offline, last updated 10:05')).toBeOnTheScreen();
  expect(queryClient.getQueryData(meQuery.queryKey)).toBeUndefined();
});

test("another user is never shown the first one's copy", async () => {
  await renderScreen(<Limit />);
  await closeAppOffline();
  await renderScreen(<Limit />, { user: aBuyer({ id: 'someone-else' }) });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('signing out wipes the copy, and a save that was due does not bring it back', async () => {
  await renderScreen(<Limit />);
  await passTime(2000);
  expect(JSON.stringify(await onDisk())).toContain('777');
  await fakeLive.play({ type: 'refresh', topic: 'credit' });
  await act(() => setSession(null));
  await passTime(5000);
  expect(JSON.stringify(await onDisk())).not.toContain('777');
  expect(queryClient.getQueryData(creditQuery.queryKey)).toBeUndefined();
});

test('one lost reply is not offline', async () => {
  const replies = [NO_REPLY];
  fakeApi.on(auctionRoutes.credit, () => replies.pop() ?? aCredit({ creditLimitPaise: 777 }));
  await renderScreen(<Limit />);
  expect(screen.queryByText(/offline/)).toBeNull();
  expect(await screen.findByText('777')).toBeOnTheScreen();
});

test('a covered screen fetches nothing until it is in front again', async () => {
  await renderScreen(<Limit />);
  act(() => router.push('/another'));
  const before = fakeApi.calls(auctionRoutes.credit).length;
  fakeApi.on(auctionRoutes.credit, aCredit({ creditLimitPaise: 888 }));
  await fakeLive.play({ type: 'refresh', topic: 'credit' }, 1000);
  expect(fakeApi.calls(auctionRoutes.credit)).toHaveLength(before);
  act(() => router.back());
  expect(await screen.findByText('888')).toBeOnTheScreen();
});

test('a retried submission keeps its idempotency key, and the next gets a new one', async () => {
  const route = { ...noticeRoutes.markRead, idempotent: true };
  const replies = [{}, {}, NO_REPLY];
  fakeApi.on(route, () => replies.pop());
  function Submit() {
    const action = useAction(route);
    return <Text onPress={() => action.mutate({ body: {} })}>submit</Text>;
  }
  await renderScreen(<Submit />);
  for (let tries = 0; tries < 3; tries++) {
    fireEvent.press(screen.getByText('submit'));
    await passTime(100);
  }
  const [lost, retried, next] = fakeApi.calls(route).map((made) => made.idempotencyKey);
  expect(lost).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(retried).toBe(lost);
  expect(next).not.toBe(lost);
});
