import type { Session } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

export function SessionStatusBadge({ session: { status } }: { session: Session }) {
  const { t } = useTranslation('catalogue');
  return <Badge label={t(`status.${status}`)} solid={status === 'live'} />;
}
