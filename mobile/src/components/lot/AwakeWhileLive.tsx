import type { Lot } from '@fruit-auction/contract';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { useLiveValue } from '@/hooks/useLiveLot';

export function AwakeWhileLive({ lot }: { lot: Lot }) {
  const tag = useId();
  const isLive = useLiveValue(lot, ({ status }) => status === 'live');
  const focused = useIsFocused();
  useEffect(() => {
    if (!isLive || !focused) return;
    // Browsers may refuse, and `useKeepAwake` would then throw on release.
    const held = activateKeepAwakeAsync(tag);
    held.catch(() => undefined);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isLive, focused, tag]);
  return null;
}
