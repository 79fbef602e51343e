import type { Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { StandingBadge } from '@/components/bidding/StandingBadge';
import { Badge } from '@/components/ui/Badge';
import { useUser } from '@/stores/session';

/** The viewer's standing, or else the status. A mandi's operators see what holds a draft back. */
export function LotStatusBadge({ lot }: { lot: Lot }) {
  const { t } = useTranslation('catalogue');
  const isOwn = useUser().mandiId === lot.mandi.id;
  if (lot.grade === 'rejected') return <Badge label={t('lot.rejected')} tone="danger" />;
  if (lot.status === 'draft' && lot.images.length === 0) {
    return <Badge label={t('lot.needsPhoto')} tone="warning" />;
  }
  if (lot.status === 'draft' && isOwn) return <Badge label={t('lot.draft')} />;
  return <StandingBadge lot={lot} orStatus />;
}
