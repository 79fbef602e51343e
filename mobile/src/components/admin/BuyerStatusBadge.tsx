import type { BuyerStatus } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

const tones = { pending: 'warning', approved: 'success', suspended: 'danger' } as const;

export function BuyerStatusBadge({ status }: { status: BuyerStatus }) {
  const { t } = useTranslation('admin');
  return <Badge label={t(`status.${status}`)} tone={tones[status]} />;
}
