import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { AppStack } from '@/components/navigation/AppStack';
import { AppProviders } from '@/components/providers/AppProviders';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useLiveLink } from '@/hooks/useLiveLink';
import { setSession, useSession } from '@/stores/session';
import { fakeApi } from './fakeApi';
import { aBuyer } from './fixtures';

/** Advances the fake clock, running whatever comes due. */
export const passTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const Elsewhere = () => <Text>elsewhere</Text>;

function Services() {
  useAccountSync();
  useLiveLink();
  return null;
}

function Root() {
  const userId = useSession(({ session }) => session?.user.id);
  return (
    <AppProviders>
      <AppStack />
      {userId && <Services key={userId} />}
    </AppProviders>
  );
}

/**
 * Opens `url` among the given routes (`{'(shared)/lots/[id]': LotScreen}`), inside the app's real
 * providers, gate and socket. Any other address shows the text "elsewhere". `user: null` is signed out.
 */
export async function renderRoutes(routes, { url, user = aBuyer() }) {
  if (user) {
    fakeApi.user = user;
    await setSession(fakeApi.session());
  }
  const app = renderRouter(
    {
      _layout: Root,
      index: () => null,
      '(auth)/sign-in': Elsewhere,
      '[...elsewhere]': Elsewhere,
      ...routes,
    },
    { initialUrl: url },
  );
  await passTime(200);
  return app;
}

/** Renders one screen or component. `params` become its search parameters. */
export function renderScreen(element, { user = aBuyer(), params = {} } = {}) {
  const url = `/under-test?${new URLSearchParams(params)}`;
  return renderRoutes({ 'under-test': () => element }, { url, user });
}

/** Airplane mode, as the phone reports it and as requests find it. */
export async function setOffline(offline) {
  fakeApi.offline = offline;
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected: !offline }));
  await passTime(200);
}
