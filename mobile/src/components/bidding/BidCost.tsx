import { formatRupees, invoiceFor, paisePerKg, type Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FactLine } from '@/components/ui/Fact';
import { Money } from '@/components/ui/Money';

interface BidCostProps {
  lot: Lot;
  pricePaise: number;
  creditLeftPaise: number | null;
}

/** What winning at this price would cost. */
export function BidCost({ lot, pricePaise, creditLeftPaise }: BidCostProps) {
  const { t } = useTranslation(['bidding', 'common']);
  const { amountPaise, feePaise, totalPaise } = invoiceFor(pricePaise, lot.crates);
  const line = (label: string, paise: number) => (
    <FactLine label={label}>
      <Money paise={paise} variant="figureSmall" widthShare={0.6} />
    </FactLine>
  );
  return (
    <View className="-mt-2">
      {line(t('cost.perKg'), paisePerKg(amountPaise, lot.netWeightKg))}
      {line(
        `${t('common:crates', { count: lot.crates })} × ${formatRupees(pricePaise)}`,
        amountPaise,
      )}
      {line(t('cost.fee'), feePaise)}
      <FactLine label={t('cost.total')} className="mt-1 border-t border-border">
        <Money paise={totalPaise} variant="figureLarge" widthShare={0.55} />
      </FactLine>
      {creditLeftPaise !== null && line(t('cost.creditLeft'), creditLeftPaise)}
    </View>
  );
}
