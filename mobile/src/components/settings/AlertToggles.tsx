import { accountRoutes, alertGroups, type AlertGroup } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/stores/network';
import { toast } from '@/stores/overlays';
import { updateUser, useUser } from '@/stores/session';
import { describeError } from '@/utils/describeError';

export function AlertToggles() {
  const { t } = useTranslation('settings');
  const online = useOnline();
  const { mutedAlerts } = useUser();
  const save = useAction(accountRoutes.saveSettings, {
    stale: ['account'],
    onSuccess: updateUser,
    onError: (error) => toast({ title: describeError(error), tone: 'danger' }),
    // Quick taps must reach the server in order, since each sends the whole list.
    scope: { id: 'alerts' },
  });
  const muted = (save.isPending && save.variables.body.mutedAlerts) || mutedAlerts;
  const setAlert = (group: AlertGroup, on: boolean) => {
    const others = muted.filter((other) => other !== group);
    save.mutate({ body: { mutedAlerts: on ? others : [...others, group] } });
  };
  return (
    <View>
      {alertGroups.map((group) => (
        <Toggle
          key={group}
          label={t(`alerts.${group}`)}
          value={!muted.includes(group)}
          disabled={!online}
          onChange={(on) => setAlert(group, on)}
        />
      ))}
      <Text variant="caption" tone="muted" className="mt-1">
        {t(online ? 'alerts.hint' : 'alerts.offline')}
      </Text>
    </View>
  );
}
