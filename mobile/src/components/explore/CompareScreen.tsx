import { uuid, type Lot } from '@fruit-auction/contract';
import { useQueries } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasStatus } from '@/api/ApiError';
import { lotQuery } from '@/api/endpoints/auction';
import { Countdown } from '@/components/bidding/Countdown';
import { ReconnectingBar } from '@/components/bidding/ReconnectingBar';
import { EmptyState } from '@/components/shared/EmptyState';
import { OfflineBar } from '@/components/shared/OfflineBar';
import { QueryFallback } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { goBack } from '@/components/shared/ScreenHeader';
import { DetailSkeleton } from '@/components/skeletons/DetailSkeleton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useLiveLot } from '@/hooks/useLiveLot';
import { compareHref, MAX_COMPARED_LOTS, unpickLot } from '@/stores/comparison';
import { useUser } from '@/stores/session';
import { Columns } from './Columns';
import { CompareFacts } from './CompareFacts';
import { ComparePhotos } from './ComparePhotos';

const BACK = '/explore';

function useComparedIds(): string[] {
  const given = useLocalSearchParams().lots?.toString().split(',') ?? [];
  const ids = given.flatMap((id) => uuid.safeParse(id).data ?? []);
  return [...new Set(ids)].slice(0, MAX_COMPARED_LOTS);
}

export function CompareScreen() {
  const { t } = useTranslation('explore');
  const all = useQueries({ queries: useComparedIds().map(lotQuery) });
  // An operator can delete an upcoming lot after a buyer has picked it.
  const queries = all.filter(({ error }) => !hasStatus(error, 404));
  const waiting = queries.find(({ data }) => !data);
  const [first, second, third] = queries.map(({ data }) => data);
  const goneNotice = queries.length < all.length && (
    <Banner title={t('compare.gone')} className="mx-gutter mb-3" />
  );

  if (first && second && !waiting) {
    return (
      <Comparison
        fetched={[first, second, third]}
        onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
      >
        {queries[0] && <OfflineBar query={queries[0]} />}
        {goneNotice}
      </Comparison>
    );
  }
  return (
    <Screen compact title={t('compare.title')} back={BACK} layout="bleed">
      {goneNotice}
      {waiting ? (
        <QueryFallback query={waiting} skeleton={<DetailSkeleton />} />
      ) : (
        <EmptyState
          icon="columns"
          title={t('compare.none')}
          message={t('compare.noneHint')}
          action={{ label: t('compare.find'), onPress: () => goBack(BACK) }}
        />
      )}
    </Screen>
  );
}

interface ComparisonProps extends PropsWithChildren {
  fetched: [Lot, Lot, Lot | undefined];
  onRefresh: () => unknown;
}

function Comparison({ fetched: [first, second, third], onRefresh, children }: ComparisonProps) {
  const { t } = useTranslation('explore');
  // Hooks cannot vary in number, so without a third lot the second is followed twice.
  const lots = [useLiveLot(first), useLiveLot(second), useLiveLot(third ?? second)].slice(
    0,
    third ? 3 : 2,
  );

  const remove = (lot: Lot) => {
    unpickLot(lot.id);
    router.setParams(compareHref(lots.filter(({ id }) => id !== lot.id)).params);
  };

  return (
    <Screen
      compact
      title={t('compare.title')}
      back={BACK}
      layout="bleed"
      onRefresh={onRefresh}
      footer={<Columns lots={lots}>{(lot) => <LotAction lot={lot} />}</Columns>}
    >
      <ReconnectingBar unlessOffline />
      {children}
      <ComparePhotos lots={lots} />
      <CompareFacts lots={lots} />
      {third && (
        <Columns lots={lots} className="px-gutter">
          {(lot) => (
            <Button
              label={t('compare.drop')}
              accessibilityLabel={t('compare.remove', { number: lot.lotNo })}
              variant="secondary"
              size="small"
              onPress={() => remove(lot)}
            />
          )}
        </Columns>
      )}
    </Screen>
  );
}

/** Stays in view with the lot's clock, however far the facts are scrolled. */
function LotAction({ lot }: { lot: Lot }) {
  const { t } = useTranslation(['explore', 'common']);
  const canBid = useUser().role === 'buyer' && lot.status === 'live';
  return (
    <View className="grow justify-end gap-1">
      {lot.status === 'live' ? (
        <Countdown lot={lot} variant="figureSmall" className="text-center" />
      ) : (
        <Text variant="captionStrong" className="text-center" numberOfLines={1}>
          {t(`common:lotStatus.${lot.status}`)}
        </Text>
      )}
      <Button
        label={t(canBid ? 'compare.bid' : 'compare.view')}
        accessibilityLabel={t(canBid ? 'compare.bidOn' : 'compare.viewLot', { number: lot.lotNo })}
        variant={canBid ? 'primary' : 'outline'}
        size="small"
        onPress={() => router.push(`/lots/${lot.id}`)}
      />
    </View>
  );
}
