import { router, useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { currentSession } from '@/stores/session';
import { hasEntered, homeOf } from '@/utils/access';

interface TurnAwayProps {
  /** A link that was opened before signing in, kept until its screen can be shown. */
  awaitedLinkRef: RefObject<string | null>;
  /** A screen that was lost by signing in or out is no link to come back to. */
  wasShown: boolean;
}

/** Stands in for a screen that this user may not open, and leads them to one that they may. */
export function TurnAway({ awaitedLinkRef, wasShown }: TurnAwayProps) {
  const href = useUnstableGlobalHref();
  const focused = useIsFocused();
  const leave = useEffectEvent(() => {
    const user = currentSession()?.user;
    let destination = homeOf(user);
    if (hasEntered(user)) {
      destination = awaitedLinkRef.current ?? destination;
      awaitedLinkRef.current = null;
    } else if (!wasShown) {
      awaitedLinkRef.current = href;
    }
    // Back must not lead to the screens of whoever was signed in before.
    if (router.canDismiss()) router.dismissAll();
    router.replace(destination);
  });
  useEffect(() => {
    if (focused) leave();
  }, [focused]);
  return null;
}
