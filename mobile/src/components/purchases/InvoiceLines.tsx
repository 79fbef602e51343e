import { formatNumber, formatRupees, type Purchase } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactLine } from '@/components/ui/Fact';
import { Money, type MoneyProps } from '@/components/ui/Money';

function Line({ label, ...money }: { label: string } & MoneyProps) {
  return (
    <FactLine label={label}>
      <Money variant="figureSmall" widthShare={0.55} {...money} />
    </FactLine>
  );
}

export function InvoiceLines({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation('purchases');
  const { crates, pricePerCratePaise, totalPaise, duePaise } = purchase;
  const goods = t('invoice.goods', {
    count: crates,
    number: formatNumber(crates),
    price: formatRupees(pricePerCratePaise),
  });
  return (
    <View className="bg-muted px-4 py-3" testID="invoice">
      <Line label={goods} paise={purchase.amountPaise} />
      <Line label={t('invoice.fee')} paise={purchase.feePaise} />
      <View className="mt-2 border-t border-foreground pt-2">
        <Line label={t('invoice.total')} paise={totalPaise} variant="figure" />
      </View>
      {duePaise < totalPaise && (
        <Line label={t('payment.paid')} paise={totalPaise - duePaise} tone="success" />
      )}
      {duePaise > 0 && <Line label={t('payment.due')} paise={duePaise} tone="danger" />}
    </View>
  );
}
