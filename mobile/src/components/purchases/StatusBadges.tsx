import type { Purchase } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';

const paymentTones = { paid: 'success', part_paid: 'warning', due: 'danger' } as const;

export function StatusBadges({ purchase }: { purchase: Pick<Purchase, 'payment' | 'dispatch'> }) {
  const { t } = useTranslation('purchases');
  const { payment, dispatch } = purchase;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge label={t(`payment.${payment}`)} tone={paymentTones[payment]} />
      <Badge
        label={t(`dispatchStatus.${dispatch}`)}
        icon={dispatch === 'dispatched' ? 'truck' : undefined}
      />
    </View>
  );
}
