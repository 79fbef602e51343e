import { formatNumber, formatRupees, type Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradeBadge } from '@/components/explore/GradeBadge';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { useIsTablet } from '@/hooks/useContentWidth';
import { classes } from '@/utils/classes';

export function LotFacts({ lot }: { lot: Lot }) {
  const { t } = useTranslation(['bidding', 'common']);
  const isTablet = useIsTablet();
  const kg = (weight: number) => t('common:kg', { weight: formatNumber(weight) });
  const facts = [
    [t('lot.variety'), lot.variety],
    [t('lot.mandi'), `${lot.mandi.name}, ${lot.mandi.city}`],
    [t('lot.netWeight'), kg(lot.netWeightKg)],
    [t('lot.perCrate'), kg(Math.round((lot.netWeightKg / lot.crates) * 100) / 100)],
    [t('price.start'), formatRupees(lot.startPricePaise)],
    [t('lot.increment'), formatRupees(lot.minIncrementPaise)],
  ] as const;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-2">
        <GradeBadge fruit={lot.fruit} grade={lot.grade} size={lot.size} />
        <Text variant="figure">{t('common:crates', { count: lot.crates })}</Text>
      </View>
      <View className="flex-row flex-wrap">
        {facts.map(([label, value]) => (
          <Fact
            key={label}
            label={label}
            value={value}
            className={classes('border-t border-border py-3 pr-2', isTablet ? 'w-1/3' : 'w-1/2')}
          />
        ))}
      </View>
      {lot.notes ? (
        <Fact label={t('lot.notes')} className="bg-muted p-4">
          <Text>{lot.notes}</Text>
        </Fact>
      ) : null}
    </View>
  );
}
