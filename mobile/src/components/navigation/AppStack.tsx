import { router, Stack, useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { useSession } from '@/stores/session';
import { homeOf, mayOpen } from '@/utils/access';
import { RestWhileCovered } from './RestWhileCovered';

function RoleGate({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const allowed = useSession(({ session }) => mayOpen(session?.user, routeName));
  const home = useSession(({ session }) => homeOf(session?.user));
  const focused = useIsFocused();
  useEffect(() => {
    if (allowed || !focused) return;
    // Back must not lead to the screens of whoever was signed in before.
    if (router.canDismiss()) router.dismissAll();
    router.replace(home);
  }, [allowed, focused, home]);
  return allowed ? <RestWhileCovered>{children}</RestWhileCovered> : null;
}

/** One stack for every role, so Back and `dismissTo` work across folders. */
export function AppStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <RoleGate routeName={route.name}>{children}</RoleGate>}
    />
  );
}
