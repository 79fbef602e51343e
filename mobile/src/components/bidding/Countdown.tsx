import type { Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from '@/components/ui/Text';
import { useLiveValue } from '@/hooks/useLiveLot';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';

const CLOSING_SECONDS = 15;

export const liveEnd = (lot: Lot) => (lot.status === 'live' ? lot.endsAt : null);

/** `1:05`, amber near the end. Draws nothing unless the lot is live. */
export function Countdown({ lot, tone, ...text }: { lot: Lot } & TextProps) {
  const { t } = useTranslation('bidding');
  const endsAt = useLiveValue(lot, liveEnd);
  const seconds = useSecondsLeft(endsAt, Number);
  if (!endsAt) return null;
  const isClosing = seconds <= CLOSING_SECONDS && tone !== 'photo';
  return (
    <Text
      variant="figure"
      role="timer"
      aria-label={t('secondsLeft', { count: seconds })}
      tone={isClosing ? 'warning' : tone}
      {...text}
    >
      {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
    </Text>
  );
}
