import { istDay, istTime } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/stores/network';
import { formatShortDay } from '@/utils/dates';

export function NetworkBar({ text, testID }: { text: string; testID?: string }) {
  return (
    <View
      role="status"
      aria-live="polite"
      testID={testID}
      className="flex-row items-center gap-2 bg-warning-soft px-gutter py-2"
    >
      <Icon name="wifi-off" size={14} tone="warning" />
      <Text variant="captionStrong" tone="warning" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** Says how old the data on screen is, while offline or after a refetch has failed. */
export function OfflineBar({ query }: { query: { dataUpdatedAt: number; isError: boolean } }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { dataUpdatedAt, isError } = query;
  if (!dataUpdatedAt || (online && !isError)) return null;
  const isFromToday = istDay(dataUpdatedAt) === istDay(Date.now());
  const time = istTime(dataUpdatedAt) + (isFromToday ? '' : `, ${formatShortDay(dataUpdatedAt)}`);
  return (
    <NetworkBar testID="offline-bar" text={t(online ? 'staleSince' : 'offlineSince', { time })} />
  );
}
