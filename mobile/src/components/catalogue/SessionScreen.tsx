import type { Lot, Session } from '@fruit-auction/contract';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstLotsQuery, sessionLotsQuery, sessionQuery } from '@/api/endpoints/catalogue';
import { markStale } from '@/api/queries';
import { ReconnectingBar } from '@/components/bidding/ReconnectingBar';
import { GradeSizeFilter } from '@/components/explore/GradeSizeFilter';
import { WatchButton } from '@/components/explore/WatchButton';
import { PagedList } from '@/components/shared/PagedList';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { useGradeSizeParams } from '@/hooks/useGradeSizeParams';
import { useOnline } from '@/stores/network';
import { LotRow } from './LotRow';
import { dotted } from './lotText';
import { SessionSummary } from './SessionSummary';
import { SpotlightStrip } from './Spotlight';
import { useLotStage } from './useLotStage';

const SHORT_LIST_PAGES = 2;
const LONG_LIST_REST_MS = 60_000;

/** The lots under the hammer, or else the next one, however far down the list they are. */
function OnTheBlock({ session }: { session: Session }) {
  const live = useQuery(firstLotsQuery(session.id, 'live')).data?.items ?? [];
  const next = useQuery(firstLotsQuery(session.id, 'draft', 1)).data?.items ?? [];
  const lots = live.length > 0 ? live : next;
  return useOnline() && lots.length > 0 ? <SpotlightStrip lots={lots} /> : null;
}

const renderLot = (lot: Lot) => (
  <LotRow
    lot={lot}
    trailing={lot.status === 'draft' && <WatchButton lot={lot} variant="plain" />}
  />
);

export function SessionScreen() {
  const { t } = useTranslation('catalogue');
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useQuery(sessionQuery(id));
  const { value: gradeSize, onChange: setGradeSize } = useGradeSizeParams();
  const stage = useLotStage(session.data);
  const lots = useInfiniteQuery({
    ...sessionLotsQuery(id, { ...gradeSize, statuses: stage.statuses }),
    // Every lot that starts anywhere marks this list stale, and a refetch reads all its pages again.
    // The rows on screen follow their own lots, so a long list can rest between refetches.
    staleTime: ({ state }) => {
      const isLong = (state.data?.pages.length ?? 0) > SHORT_LIST_PAGES;
      return isLong && Date.now() - state.dataUpdatedAt < LONG_LIST_REST_MS ? 'static' : 0;
    },
  });

  const isFiltered = stage.isNarrowed || gradeSize.grades.length + gradeSize.sizes.length > 0;
  const showAll = () => {
    setGradeSize({ grades: [], sizes: [] });
    router.setParams({ stage: 'all' });
  };
  const empty = isFiltered
    ? {
        title: t('empty.noMatchingLots'),
        action: { label: t('empty.showAllLots'), onPress: showAll },
      }
    : { title: t('empty.noLots'), message: t('empty.lotsComing') };

  const { fruit, mandi } = session.data ?? {};
  return (
    <Screen
      layout="fixed"
      title={fruit ?? t('session.title')}
      eyebrow={dotted(mandi?.name, mandi?.city)}
    >
      <ReconnectingBar unlessOffline />
      <QueryView query={session} offlineBar={false} skeleton={<RowsSkeleton photo />}>
        {(shown) => (
          <PagedList<Lot>
            query={lots}
            renderItem={renderLot}
            empty={empty}
            skeleton={<RowsSkeleton photo />}
            onRefresh={() => markStale('catalogue')}
            header={
              <View className="gap-3 border-b border-border pb-3">
                <View className="px-gutter pb-1">
                  <SessionSummary session={shown} />
                </View>
                {shown.status === 'live' && <OnTheBlock session={shown} />}
                {stage.tabs}
                <GradeSizeFilter value={gradeSize} onChange={setGradeSize} />
              </View>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
