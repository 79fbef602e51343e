import {
  formatRupees,
  lotPaisePerKg,
  RECENT_SALES_DAYS,
  type Lot,
  type SaleFigures,
} from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recentSalesQuery } from '@/api/endpoints/explore';
import { QueryView } from '@/components/shared/QueryView';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Section } from '@/components/ui/Section';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useLiveLot } from '@/hooks/useLiveLot';
import { exploreHref } from '@/utils/exploreFilters';
import { PerKg } from './PerKg';
import { PriceRange } from './PriceRange';

/** How a lot's price per kg stands against recent sales of its fruit, grade and size. */
export function PriceStanding({ lot }: { lot: Lot }) {
  return lot.grade === 'rejected' ? null : <RecentSales lot={lot} />;
}

function RecentSales({ lot }: { lot: Lot }) {
  const { t } = useTranslation('explore');
  const query = useQuery(recentSalesQuery(lot.id));
  const history = exploreHref('/explore/prices', {
    fruit: lot.fruit,
    size: [lot.size],
    grade: [lot.grade],
  });
  const skeleton = (
    <Skeleton>
      <Bone className="h-36" />
    </Skeleton>
  );
  return (
    <Section title={t('standing.title')}>
      <QueryView query={query} offlineBar={false} skeleton={skeleton}>
        {(recent) => <Standing lot={lot} recent={recent} />}
      </QueryView>
      <Button
        label={t('prices.title')}
        icon="trending-up"
        variant="secondary"
        size="small"
        onPress={() => router.push(history)}
      />
    </Section>
  );
}

function Standing(props: { lot: Lot; recent: SaleFigures }) {
  const { t } = useTranslation('explore');
  const lot = useLiveLot(props.lot);
  const { sales, price } = props.recent;
  const basis = { count: sales, grade: lot.grade, size: lot.size, days: RECENT_SALES_DAYS };
  if (!price) return <Text tone="muted">{t('standing.tooFew', basis)}</Text>;

  const paise = lotPaisePerKg(lot);
  const percent = Math.round((100 * (paise - price.paisePerKg)) / Math.max(price.paisePerKg, 1));
  const side = percent === 0 ? 'level' : percent < 0 ? 'below' : 'above';
  const range = {
    low: formatRupees(price.lowPaisePerKg),
    high: formatRupees(price.highPaisePerKg),
  };
  return (
    <View className="gap-3">
      <Text variant="subheading">{t(`standing.${side}`, { percent: Math.abs(percent) })}</Text>
      <PriceRange price={price} markPaise={paise} />
      <View className="flex-row gap-4">
        <Fact
          label={`● ${t(lot.pricePerCratePaise === null ? 'standing.start' : 'standing.current')}`}
          className="flex-1"
        >
          <PerKg paise={paise} widthShare={0.45} />
        </Fact>
        <Fact label={`| ${t('standing.average')}`} className="flex-1">
          <PerKg paise={price.paisePerKg} widthShare={0.45} />
        </Fact>
      </View>
      <Text variant="caption" tone="muted">
        {t('standing.basis', { ...basis, ...range })}
      </Text>
    </View>
  );
}
