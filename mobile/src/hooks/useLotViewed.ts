import { accountRoutes } from '@fruit-auction/contract';
import { useEffect } from 'react';
import { call } from '@/api/client';

/** Records one usage event each time a lot is opened. Losing one harms nobody. */
export function useLotViewed(lotId: string): void {
  useEffect(() => {
    call(accountRoutes.lotViewed, { body: { lotId } }).catch(() => undefined);
  }, [lotId]);
}
