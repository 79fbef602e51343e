import { amountPaise, uuid } from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { creditQuery } from '@/api/endpoints/auction';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { goBack } from '@/components/shared/ScreenHeader';
import { PayForm } from './PayForm';

type PayParams = Partial<Record<'amountPaise' | 'purchaseId' | 'lotId', string>>;

export function PayScreen() {
  const { t } = useTranslation(['payments', 'common']);
  const params = useLocalSearchParams<PayParams>();
  const query = useQuery({ ...creditQuery, staleTime: 0 });
  if (query.data && query.data.outstandingPaise > 0) {
    return (
      <PayForm
        query={query}
        credit={query.data}
        wantedPaise={amountPaise.safeParse(Number(params.amountPaise)).data}
        purchaseId={uuid.safeParse(params.purchaseId).data}
        lotId={uuid.safeParse(params.lotId).data}
      />
    );
  }
  return (
    <Screen title={t('pay.title')} back="/ledger" layout="bleed">
      <QueryView
        query={query}
        empty={{
          when: () => true,
          icon: 'check-circle',
          title: t('pay.nothingDue'),
          message: t('pay.nothingDueMessage'),
          action: { label: t('common:done'), onPress: () => goBack('/ledger') },
        }}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
