import { accountRoutes, type AlertGroup } from '@fruit-auction/contract';
import { useMutation } from '@tanstack/react-query';
import { call } from '@/api/client';
import { markStale } from '@/api/queries';
import { replaceUser } from '@/stores/session';
import { toastError } from '@/utils/toastError';

export function useSaveMutedAlerts() {
  return useMutation({
    mutationFn: (mutedAlerts: AlertGroup[]) =>
      call(accountRoutes.saveSettings, { body: { mutedAlerts } }),
    // Quick taps must reach the server in order, since each sends the whole list.
    scope: { id: 'mutedAlerts' },
    onSuccess: replaceUser,
    onError: toastError(),
    onSettled: () => markStale('account'),
  });
}
