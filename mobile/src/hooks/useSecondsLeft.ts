import { useCallback, useSyncExternalStore } from 'react';
import { serverNowMs } from '@/lib/serverClock';

/** A bid takes time to travel, so the clock reaches zero this much before the server's does. */
const TRAVEL_MS = 200;

const msLeft = (endsAt: string) => Date.parse(endsAt) - TRAVEL_MS - serverNowMs();

/** Follows a value of the seconds left, in server time, and renders only when that value changes. */
export function useSecondsLeft<Value extends number | boolean>(
  endsAt: string | null,
  select: (seconds: number) => Value,
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      if (!endsAt) return () => undefined;
      let timer: ReturnType<typeof setTimeout>;
      // It ticks past zero too, since learning the server's time can bring a lot back to life.
      const tick = () => {
        onTick();
        timer = setTimeout(tick, Math.max(0, msLeft(endsAt)) % 1000 || 1000);
      };
      tick();
      return () => clearTimeout(timer);
    },
    [endsAt],
  );
  return useSyncExternalStore(subscribe, () =>
    select(endsAt ? Math.max(0, Math.ceil(msLeft(endsAt) / 1000)) : 0),
  );
}
