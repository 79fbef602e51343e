import { formatRupees, invoiceFor, minimumBidPaise, type Lot } from '@fruit-auction/contract';
import { useIsFocused } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { solidFillOf } from '@/constants/tones';
import { useLiveLot } from '@/hooks/useLiveLot';
import { buzz } from '@/lib/haptics';
import { classes } from '@/utils/classes';
import { formatWhen } from '@/utils/dates';
import { standingOf, standingTones, type Standing } from '@/utils/standing';

function detailOf(lot: Lot, t: TFunction<['bidding', 'common']>): string {
  const isContested = lot.highBidderNo !== null;
  const liveKey = isContested ? 'ledBy' : 'noBids';
  const key = standingOf(lot) ?? (lot.status === 'live' ? liveKey : lot.status);
  return t(`strip.${key}`, {
    minimum: formatRupees(minimumBidPaise(lot)),
    total: formatRupees(invoiceFor(lot.pricePerCratePaise ?? 0, lot.crates).totalPaise),
    mine: formatRupees(lot.myTopPricePaise ?? 0),
    bidder: t('history.bidder', { number: lot.highBidderNo }),
    when: formatWhen(lot.startsAt),
  });
}

/** A change of standing is felt and spoken, for eyes that are on the fruit and not the phone. */
function useAnnouncement(standing: Standing | null, words: string): void {
  const announced = useRef(standing);
  const focused = useIsFocused();
  useEffect(() => {
    if (announced.current === standing) return;
    announced.current = standing;
    if (!standing || !focused) return;
    buzz(standingTones[standing]);
    AccessibilityInfo.announceForAccessibility(words);
  }, [standing, words, focused]);
}

export function StandingStrip({ lot: fetched }: { lot: Lot }) {
  const { t } = useTranslation(['bidding', 'common']);
  const lot = useLiveLot(fetched);
  const standing = standingOf(lot);
  const word = standing ? t(`standing.${standing}`) : t(`common:lotStatus.${lot.status}`);
  const detail = detailOf(lot, t);
  useAnnouncement(standing, `${word}. ${detail}`);

  const withdrawn = lot.status === 'withdrawn' ? 'warning' : undefined;
  const fill = standing ? standingTones[standing] : withdrawn;
  const tone = fill ? 'inverse' : 'neutral';
  return (
    <View
      testID="standing"
      className={classes(
        'min-h-11 flex-row items-center justify-between gap-3 px-gutter py-1',
        fill ? solidFillOf[fill] : 'bg-muted',
      )}
    >
      {/* Browsers have no announcement call, only live regions. */}
      <Text variant="heading" tone={tone} aria-live={Platform.OS === 'web' ? 'assertive' : 'off'}>
        {word}
      </Text>
      <Text variant="captionStrong" tone={tone} className="shrink text-right">
        {detail}
      </Text>
    </View>
  );
}
