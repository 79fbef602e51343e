import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ledgerQuery, moneyTopics } from '@/api/endpoints/payments';
import { markStale } from '@/api/queries';
import { HeaderButtons } from '@/components/navigation/HeaderButtons';
import { PaymentBanners } from '@/components/payments/PaymentBanners';
import { StatementButton } from '@/components/purchases/StatementButton';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { useCheckoutReturn } from '@/hooks/useCheckout';
import { useCredit } from '@/hooks/useCredit';
import { useFollowedPayment } from '@/hooks/useFollowedPayment';
import { useOnline } from '@/stores/network';
import { Balance } from './Balance';
import { EntryList } from './EntryList';

export function LedgerScreen() {
  const { t } = useTranslation(['payments', 'common']);
  const online = useOnline();
  const availablePaise = useCredit().data?.availablePaise;
  const { followed } = useFollowedPayment();
  useCheckoutReturn();
  return (
    <Screen title={t('common:tabs.ledger')} layout="fixed" actions={<HeaderButtons />}>
      <EntryList
        // A new payment starts the list afresh, so that its banner is in view.
        key={followed?.id}
        queryFor={ledgerQuery}
        onRefresh={() => markStale(...moneyTopics)}
        summary={(ledger) => (
          <>
            <PaymentBanners />
            <Balance ledger={ledger} availablePaise={availablePaise} />
            <View className="gap-2">
              <Button
                label={t('ledger.payNow')}
                disabledReason={
                  online ? ledger.outstandingPaise <= 0 && t('pay.nothingDue') : t('common:offline')
                }
                onPress={() => router.push('/pay')}
              />
              <View className="flex-row flex-wrap gap-2">
                <Button
                  className="grow"
                  variant="secondary"
                  size="small"
                  icon="credit-card"
                  label={t('ledger.myPayments')}
                  onPress={() => router.push('/payments')}
                />
                <StatementButton />
              </View>
            </View>
          </>
        )}
      />
    </Screen>
  );
}
