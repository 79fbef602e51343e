import { accountRoutes, type AlertGroup } from '@fruit-auction/contract';
import { useMutation } from '@tanstack/react-query';
import { call } from '@/api/client';
import { markStale } from '@/api/queries';
import { toast } from '@/stores/overlays';
import { updateUser } from '@/stores/session';
import { describeError } from '@/utils/describeError';

export function useSaveMutedAlerts() {
  return useMutation({
    mutationFn: (mutedAlerts: AlertGroup[]) =>
      call(accountRoutes.saveSettings, { body: { mutedAlerts } }),
    // Quick taps must reach the server in order, since each sends the whole list.
    scope: { id: 'mutedAlerts' },
    onSuccess: updateUser,
    onError: (error) => toast({ title: describeError(error), tone: 'danger' }),
    onSettled: () => markStale('account'),
  });
}
