import type { Route } from '@fruit-auction/contract';
import type { Reply } from '@/api/client';
import { useAction } from '@/hooks/useAction';
import { toastError } from '@/utils/toastError';

/** A one-tap change to a lot or session. Having no form, it shows a refusal as a toast. */
export function useFloorAction<R extends Route>(route: R, onSuccess?: (reply: Reply<R>) => void) {
  return useAction(route, {
    stale: ['catalogue', 'lot'],
    onSuccess,
    onError: toastError('operator'),
  });
}
