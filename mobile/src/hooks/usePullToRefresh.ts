import { useState } from 'react';
import { isOnline } from '@/stores/network';

/** Spins only for a pull, not for the refetches that live updates cause. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async () => {
    setRefreshing(true);
    try {
      // Offline, a refetch waits for the network, and the spinner would never stop.
      await (isOnline() ? refresh?.() : undefined);
    } finally {
      setRefreshing(false);
    }
  };
  return { refreshing, onRefresh: () => void onRefresh() };
}
