import type { Lot } from '@fruit-auction/contract';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { newsOf, onNews, withNews } from '@/stores/liveLots';

const endMs = (lot: Lot) => Date.parse(withNews(lot, newsOf(lot.id)).endsAt ?? '');

/** Live lots by their current end. The caller renders again only when an extension reorders them. */
export function useSoonestFirst(lots: readonly Lot[]): Lot[] {
  const subscribe = useCallback(
    (listener: () => void) => {
      const stops = lots.map(({ id }) => onNews(id, listener));
      return () => stops.forEach((stop) => stop());
    },
    [lots],
  );
  const order = useSyncExternalStore(subscribe, () =>
    [...lots]
      .sort((a, b) => endMs(a) - endMs(b))
      .map(({ id }) => id)
      .join(),
  );
  return useMemo(
    () => [...lots].sort((a, b) => order.indexOf(a.id) - order.indexOf(b.id)),
    [lots, order],
  );
}
