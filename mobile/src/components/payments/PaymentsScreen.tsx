import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/shared/Screen';
import { PaymentList } from './PaymentList';

export function PaymentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.payments')} back="/ledger" layout="fixed">
      <PaymentList />
    </Screen>
  );
}
