import type { Lot } from '@fruit-auction/contract';
import { Money, type MoneyProps } from '@/components/ui/Money';
import { useLiveValue } from '@/hooks/useLiveLot';

export const shownPrice = (lot: Lot) => lot.pricePerCratePaise ?? lot.startPricePaise;

/** The high bid per crate, or the start price until there is one. */
export function LivePrice({ lot, ...money }: { lot: Lot } & Omit<MoneyProps, 'paise'>) {
  return <Money paise={useLiveValue(lot, shownPrice)} {...money} />;
}
