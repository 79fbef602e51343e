import type { Session } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatWhen } from '@/utils/dates';
import { crateCount, dotted } from './lotText';
import { SessionStatusBadge } from './SessionStatusBadge';

export function SessionSummary({ session }: { session: Session }) {
  const { t } = useTranslation('catalogue');
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <SessionStatusBadge session={session} />
      <Text variant="caption" tone="muted" className="shrink">
        {dotted(
          formatWhen(session.startsAt),
          t('session.lots', { count: session.lotCount }),
          session.crates > 0 && crateCount(session),
        )}
      </Text>
    </View>
  );
}
