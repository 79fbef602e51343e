import type { Session } from '@fruit-auction/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatWhen } from '@/utils/dates';
import { dotted } from './lotText';
import { PhotoCard } from './PhotoCard';
import { SessionStatusBadge } from './SessionStatusBadge';

const HEIGHT_PX = 192;

export function SessionCard({ session }: { session: Session }) {
  const { t } = useTranslation('catalogue');
  const { status, lotCount, lotCounts, mandi } = session;
  return (
    <PhotoCard
      image={session.cover}
      heightPx={HEIGHT_PX}
      testID="session-card"
      onPress={() => router.push(`/sessions/${session.id}`)}
      badges={
        <>
          <SessionStatusBadge session={session} />
          {status === 'live' && lotCounts.draft > 0 && (
            <Badge label={t('session.toCome', { count: lotCounts.draft })} />
          )}
          {status === 'closed' && <Badge label={t('session.sold', { count: lotCounts.sold })} />}
        </>
      }
    >
      <Text variant="title" numberOfLines={2}>
        {session.fruit}
      </Text>
      <Text variant="captionStrong" numberOfLines={1}>
        {dotted(mandi.name, mandi.city)}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{formatWhen(session.startsAt)}</Text>
        <Text variant="caption">{t('session.lots', { count: lotCount })}</Text>
      </View>
    </PhotoCard>
  );
}
