import { formatRupees, type SaleFigures } from '@fruit-auction/contract';
import i18next from 'i18next';
import { View } from 'react-native';

type Price = NonNullable<SaleFigures['price']>;

export function priceRangeText({ lowPaisePerKg, highPaisePerKg }: Price): string {
  const [low, high] = [lowPaisePerKg, highPaisePerKg].map(formatRupees);
  return i18next.t('prices.range', { ns: 'explore', low, high });
}

interface PriceRangeProps {
  price: Price;
  /** Drawn as a dot. */
  markPaise?: number;
  /** Other prices that the scale must reach, so that several bars can share it. */
  scalePaise?: number[];
}

/** The span of sales as a bar, with a tick at their average. The figures stand beside it in text. */
export function PriceRange({ price, markPaise, scalePaise = [] }: PriceRangeProps) {
  const reach = [
    price.lowPaisePerKg,
    price.highPaisePerKg,
    markPaise ?? price.paisePerKg,
    ...scalePaise,
  ];
  const [least, most] = [Math.min(...reach), Math.max(...reach)];
  const percent = (paise: number) =>
    most === least ? 50 : (100 * (paise - least)) / (most - least);
  const left = (paise: number) => ({ left: `${percent(paise)}%` as const });
  const spanPercent = percent(price.highPaisePerKg) - percent(price.lowPaisePerKg);
  return (
    <View aria-hidden className="mx-2 h-6 justify-center">
      <View className="h-px bg-border" />
      <View
        className="absolute h-2 bg-muted-foreground opacity-40"
        style={[left(price.lowPaisePerKg), { width: `${spanPercent}%` }]}
      />
      <View className="absolute -ml-px h-6 w-0.5 bg-foreground" style={left(price.paisePerKg)} />
      {markPaise !== undefined && (
        <View
          className="absolute -ml-2 h-4 w-4 rounded-full border-2 border-background bg-foreground"
          style={left(markPaise)}
        />
      )}
    </View>
  );
}
