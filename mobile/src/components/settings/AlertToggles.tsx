import { alertGroups, type AlertGroup } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useSaveMutedAlerts } from '@/hooks/useSaveMutedAlerts';
import { useOnline } from '@/stores/network';
import { useUser } from '@/stores/session';

export function AlertToggles() {
  const { t } = useTranslation('settings');
  const online = useOnline();
  const { mutedAlerts } = useUser();
  const save = useSaveMutedAlerts();
  const muted = save.isPending ? save.variables : mutedAlerts;
  const setAlert = (group: AlertGroup, on: boolean) => {
    const others = muted.filter((other) => other !== group);
    save.mutate(on ? others : [...others, group]);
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
