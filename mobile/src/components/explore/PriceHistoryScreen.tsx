import {
  MIN_SALES_FOR_PRICE,
  pricePeriodDays,
  RECENT_SALES_DAYS,
  sizes,
  type PriceHistory,
} from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pricesQuery } from '@/api/endpoints/explore';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Segmented } from '@/components/ui/Segmented';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useExploreFilters } from '@/hooks/useExploreFilters';
import { readFilters } from '@/utils/exploreFilters';
import { ActiveFilters } from './ActiveFilters';
import { GradePriceFigures } from './GradePriceFigures';
import { LetterChoice } from './LetterChoice';
import { MandiPrices } from './MandiPrices';
import { PriceChart } from './PriceChart';
import { PriceTable } from './PriceTable';

export function PriceHistoryScreen() {
  const { t } = useTranslation('explore');
  const [filters, change] = useExploreFilters();
  const { fruit = '', days = RECENT_SALES_DAYS, variety, mandiId, size = [] } = filters;
  const query = useQuery({ ...pricesQuery({ ...filters, fruit, days }), enabled: fruit !== '' });
  const [asTable, setAsTable] = useState(false);
  if (!fruit) return <Redirect href="/explore" />;

  return (
    <Screen
      title={t('prices.title')}
      eyebrow={fruit}
      back="/explore"
      layout="bleed"
      onRefresh={query.refetch}
    >
      <View className="gap-4 pb-6">
        <Segmented
          options={pricePeriodDays.map((each) => ({
            value: `${each}`,
            label: t('prices.days', { days: each }),
          }))}
          value={`${days}`}
          onChange={(chosen) => change(readFilters({ days: chosen }))}
          className="mx-gutter"
        />
        <View className="px-gutter">
          <LetterChoice
            kind="size"
            letters={sizes}
            chosen={size}
            onChange={(chosen) => change({ size: chosen })}
          />
        </View>
        <ActiveFilters filters={{ variety, mandiId }} onChange={change} />
      </View>
      <QueryView
        query={query}
        skeleton={
          <Skeleton className="gap-6 px-gutter">
            <Bone className="h-24" />
            <Bone className="h-64" />
          </Skeleton>
        }
        empty={{
          when: ({ grades }) => grades.every(({ sales }) => sales === 0),
          icon: 'trending-up',
          title: t('prices.none'),
          message: t('prices.noneHint'),
        }}
      >
        {(history) => (
          <View className="gap-8 px-gutter">
            <GradePriceFigures grades={history.grades} />
            <DailyPrices
              history={history}
              asTable={asTable}
              onSwitch={() => setAsTable(!asTable)}
            />
            <MandiPrices
              grades={history.grades}
              chosen={filters.grade?.[0]}
              onChoose={(grade) => change({ grade: [grade] })}
            />
            <Text variant="caption" tone="muted">
              {t('prices.method', { least: MIN_SALES_FOR_PRICE })}
            </Text>
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

function DailyPrices(props: { history: PriceHistory; asTable: boolean; onSwitch: () => void }) {
  const { history, asTable } = props;
  const { t } = useTranslation('explore');
  const charted = history.grades.filter(({ price }) => price);
  const canChart = charted.length > 0;
  const switchView = (
    <Button
      label={t(asTable ? 'prices.showChart' : 'prices.showTable')}
      icon={asTable ? 'trending-up' : 'list'}
      variant="secondary"
      size="small"
      onPress={props.onSwitch}
    />
  );
  return (
    <Section title={t('prices.byDay')} action={canChart && switchView}>
      {!canChart && <Text tone="muted">{t('prices.noChart')}</Text>}
      {canChart && !asTable ? (
        <PriceChart {...history} grades={charted} />
      ) : (
        <PriceTable grades={history.grades} />
      )}
    </Section>
  );
}
