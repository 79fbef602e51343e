import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { operatorsQuery } from '@/api/endpoints/admin';
import { mandisQuery, marketDetailsQuery } from '@/api/endpoints/market';
import { MenuRow } from '@/components/shared/MenuRow';
import { OfflineBar } from '@/components/shared/OfflineBar';
import { Screen } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';

const setUpPages = {
  details: '/admin/market-details',
  mandi: '/admin/mandis',
  operator: '/admin/operators',
} as const;

export function MarketScreen() {
  const { t } = useTranslation(['admin', 'common']);
  const details = useQuery(marketDetailsQuery);
  const mandis = useQuery(mandisQuery).data?.items;
  const operators = useQuery(operatorsQuery).data?.items.filter(({ active }) => active);
  const nextStep =
    (mandis?.length === 0 && 'mandi') ||
    (operators?.length === 0 && 'operator') ||
    (details.data && !(details.data.address && details.data.phone) && 'details');
  return (
    <Screen title={t('common:tabs.market')} layout="bleed">
      <OfflineBar query={details} />
      {nextStep && (
        <Banner
          title={t(`setUp.${nextStep}`)}
          action={{ label: t('setUp.go'), onPress: () => router.push(setUpPages[nextStep]) }}
          className="mx-gutter mb-2"
        />
      )}
      <MenuRow
        icon="map-pin"
        title={t('mandis.title')}
        subtitle={mandis && t('mandis.count', { count: mandis.length })}
        href={setUpPages.mandi}
      />
      <MenuRow
        icon="user-check"
        title={t('operators.title')}
        subtitle={operators && t('operators.count', { count: operators.length })}
        href={setUpPages.operator}
      />
      <MenuRow
        icon="file-text"
        title={t('details.title')}
        subtitle={details.data?.name}
        href={setUpPages.details}
      />
      <MenuRow
        icon="award"
        title={t('gradeGuide.title')}
        subtitle={t('gradeGuide.hint')}
        href="/admin/grade-guide"
      />
      <MenuRow
        icon="clock"
        title={t('activity.title')}
        subtitle={t('activity.hint')}
        href="/admin/activity"
      />
    </Screen>
  );
}
