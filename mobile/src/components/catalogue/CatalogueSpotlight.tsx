import { istDay, type Lot, type Session } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { serverNowMs } from '@/lib/serverClock';
import { useOnline } from '@/stores/network';
import { formatWhen } from '@/utils/dates';
import { dotted } from './lotText';
import { Spotlight, SpotlightStrip } from './Spotlight';

interface CatalogueSpotlightProps {
  liveLots: Lot[];
  /** Live, then upcoming. The first is shown while no lot is live. */
  sessions: Session[];
}

export function CatalogueSpotlight({ liveLots, sessions }: CatalogueSpotlightProps) {
  const { t } = useTranslation('catalogue');
  // A saved copy cannot know what is live now.
  if (!useOnline()) return null;
  if (liveLots.length > 0) return <SpotlightStrip lots={liveLots} showOrigin />;
  // A session left unopened on an earlier day is not what comes next.
  const today = istDay(serverNowMs());
  const session = sessions.find(
    ({ status, startsAt }) => status === 'live' || istDay(startsAt) >= today,
  );
  if (!session) return null;
  const isOpen = session.status === 'live';
  return (
    <View className="px-gutter">
      <Spotlight
        eyebrow={dotted(t(isOpen ? 'spotlight.open' : 'spotlight.draft'), session.mandi.city)}
        title={session.fruit}
        caption={t('session.lots', { count: session.lotCount })}
        image={session.cover}
        actionLabel={t('spotlight.viewLots')}
        href={`/sessions/${session.id}`}
      >
        <Text variant="heading" numberOfLines={1}>
          {isOpen ? t('spotlight.waiting') : formatWhen(session.startsAt)}
        </Text>
      </Spotlight>
    </View>
  );
}
