import { Stack } from 'expo-router';
import { useRef, useState, type PropsWithChildren, type RefObject } from 'react';
import { useSession } from '@/stores/session';
import { mayOpen } from '@/utils/access';
import { RestWhileCovered } from './RestWhileCovered';
import { TurnAway } from './TurnAway';

interface RoleGateProps extends PropsWithChildren {
  routeName: string;
  awaitedLinkRef: RefObject<string | null>;
}

function RoleGate({ routeName, awaitedLinkRef, children }: RoleGateProps) {
  const allowed = useSession(({ session }) => mayOpen(session?.user, routeName));
  const [wasShown] = useState(allowed);
  if (!allowed) return <TurnAway awaitedLinkRef={awaitedLinkRef} wasShown={wasShown} />;
  return <RestWhileCovered>{children}</RestWhileCovered>;
}

/** One stack for every role, so Back and `dismissTo` work across folders. */
export function AppStack() {
  const awaitedLinkRef = useRef<string>(null);
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <RoleGate routeName={route.name} awaitedLinkRef={awaitedLinkRef}>
          {children}
        </RoleGate>
      )}
    />
  );
}
