import { RECENT_SALES_DAYS, type FruitOnOffer } from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fruitsQuery, gridQuery, pricesQuery } from '@/api/endpoints/explore';
import { HeaderButtons } from '@/components/navigation/HeaderButtons';
import { OfflineBar } from '@/components/shared/OfflineBar';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { useExploreFilters } from '@/hooks/useExploreFilters';
import { queryClient } from '@/lib/queryClient';
import { useComparison } from '@/stores/comparison';
import { exploreHref } from '@/utils/exploreFilters';
import { ActiveFilters } from './ActiveFilters';
import { CompareTray } from './CompareTray';
import { FilterButton } from './FilterButton';
import { GradeGrid, GridSkeleton } from './GradeGrid';
import { GradePriceFigures } from './GradePriceFigures';

/** Bids move a cell's lowest price, and only a lot's own subscribers hear of them. */
const LIVE_GRID_REFRESH_MS = 5000;

export function ExploreScreen() {
  const { t } = useTranslation('explore');
  const fruits = useQuery(fruitsQuery);
  const isComparing = useComparison(({ picked }) => picked.length > 0);
  const noFruit = {
    title: t('noFruit.title'),
    message: t('noFruit.message'),
    action: { label: t('noFruit.action'), onPress: () => router.navigate('/catalogue') },
  };
  return (
    <Screen
      title={t('title')}
      eyebrow={t('eyebrow')}
      actions={<HeaderButtons />}
      layout="bleed"
      footer={isComparing && <CompareTray />}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['explore'] })}
    >
      <QueryView
        query={fruits}
        offlineBar={false}
        skeleton={<GridSkeleton className="px-gutter" />}
        empty={{ ...noFruit, when: ({ items }) => items.length === 0 }}
      >
        {({ items }) => <FruitExplorer fruits={items} />}
      </QueryView>
    </Screen>
  );
}

function FruitExplorer({ fruits }: { fruits: FruitOnOffer[] }) {
  const { t } = useTranslation('explore');
  const [inRoute, change] = useExploreFilters();
  // Counts change with every lot, and the fruits must not reorder under a finger.
  const [firstOrder] = useState(() => fruits.map(({ fruit }) => fruit));
  const fruit = inRoute.fruit ?? firstOrder[0] ?? '';
  const names = new Set([...firstOrder, ...fruits.map((each) => each.fruit), fruit]);
  const filters = { ...inRoute, fruit };
  const { variety, mandiId } = filters;

  const grid = useQuery({
    ...gridQuery(filters),
    refetchInterval: ({ state }) =>
      state.data?.cells.some(({ liveLots }) => liveLots > 0) ? LIVE_GRID_REFRESH_MS : false,
  });
  const prices = useQuery(pricesQuery({ fruit, variety, mandiId, days: RECENT_SALES_DAYS }));

  return (
    <View className="gap-3">
      <OfflineBar query={grid} />
      <ChipStrip>
        <FilterButton filters={filters} onChange={change} />
        {[...names].map((name) => (
          <Chip
            key={name}
            exclusive
            label={name}
            selected={name === fruit}
            onPress={() => change({ fruit: name, variety: undefined })}
          />
        ))}
      </ChipStrip>
      <ActiveFilters filters={filters} onChange={change} />
      <View className="gap-6 px-gutter pt-2">
        <QueryView query={grid} offlineBar={false} skeleton={<GridSkeleton />}>
          {({ cells }) => <GradeGrid filters={filters} cells={cells} />}
        </QueryView>
        {prices.data && (
          <Section title={t('grid.sold', { days: RECENT_SALES_DAYS })}>
            <GradePriceFigures grades={prices.data.grades} />
          </Section>
        )}
        <View className="flex-row gap-3">
          <Tile
            icon="trending-up"
            title={t('prices.title')}
            caption={t('grid.pricesCaption')}
            onPress={() => router.push(exploreHref('/explore/prices', { fruit, variety, mandiId }))}
          />
          <Tile
            icon="info"
            title={t('guide.title')}
            caption={t('grid.guideCaption')}
            onPress={() => router.push(exploreHref('/grade-guide', { fruit }))}
          />
        </View>
      </View>
    </View>
  );
}
