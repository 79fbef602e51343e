import { formatRupees } from '@fruit-auction/contract';
import { useWindowDimensions } from 'react-native';
import { textVariants } from '@/constants/typography';
import { useContentWidth } from '@/hooks/useContentWidth';
import { Text, type TextProps } from './Text';

/** The width of a tabular digit in Space Grotesk bold, as a share of the font size. */
const DIGIT_EM = 0.6;
const MIN_SIZE_PX = 12;

export interface MoneyProps extends Omit<TextProps, 'children'> {
  paise: number;
  /** Put before the amount, such as "+" or "−". */
  sign?: string;
  /** How much of the width between the gutters it may take. */
  widthShare?: number;
}

/** An amount is never wrapped or cut: a long one is set smaller. */
export function Money(props: MoneyProps) {
  const { paise, sign = '', widthShare = 1, variant = 'figure', style, ...rest } = props;
  const amount = sign + formatRupees(paise);
  const { size, maxScale, tracking = 0 } = textVariants[variant];
  const scale = Math.min(useWindowDimensions().fontScale, maxScale);
  const fittingSize = (useContentWidth() * widthShare) / (amount.length * DIGIT_EM * scale);
  const fontSize = Math.max(MIN_SIZE_PX, Math.min(size, Math.floor(fittingSize)));
  return (
    <Text
      variant={variant}
      style={[{ fontSize, letterSpacing: (tracking * fontSize) / size }, style]}
      {...rest}
    >
      {amount}
    </Text>
  );
}
