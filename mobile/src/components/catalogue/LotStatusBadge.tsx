import type { Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useUser } from '@/stores/session';

/** Buyers call a draft "Upcoming". Its own mandi's operators see what holds it back. */
export function LotStatusBadge({ lot }: { lot: Lot }) {
  const { t } = useTranslation(['catalogue', 'common']);
  const isOwn = useUser().mandiId === lot.mandi.id;
  if (lot.grade === 'rejected') return <Badge label={t('lot.rejected')} tone="danger" />;
  if (lot.status === 'live') return <Badge label={t('common:lotStatus.live')} icon="radio" solid />;
  if (lot.status === 'draft' && lot.images.length === 0) {
    return <Badge label={t('lot.needsPhoto')} tone="warning" />;
  }
  if (lot.status === 'draft' && isOwn) return <Badge label={t('lot.draft')} />;
  return <Badge label={t(`common:lotStatus.${lot.status}`)} />;
}
