import type { Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useLiveValue } from '@/hooks/useLiveLot';
import { standingOf, standingTones } from '@/utils/standing';

interface StandingBadgeProps {
  lot: Lot;
  /** Shows the lot's status when the viewer has no standing in it. */
  orStatus?: boolean;
}

/** LEADING, OUTBID, WON or LOST. */
export function StandingBadge({ lot, orStatus }: StandingBadgeProps) {
  const { t } = useTranslation(['bidding', 'common']);
  const standing = useLiveValue(lot, standingOf);
  const status = useLiveValue(lot, (live) => live.status);
  if (standing) {
    const tone = standingTones[standing];
    return <Badge label={t(`standing.${standing}`)} tone={tone} solid={standing !== 'lost'} />;
  }
  if (!orStatus) return null;
  const tone = status === 'withdrawn' ? 'warning' : 'neutral';
  return <Badge label={t(`common:lotStatus.${status}`)} tone={tone} solid={status === 'live'} />;
}
