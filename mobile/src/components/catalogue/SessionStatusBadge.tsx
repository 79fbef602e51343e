import type { Session } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';

export function SessionStatusBadge({ session: { status } }: { session: Session }) {
  const { t } = useTranslation('catalogue');
  const isLive = status === 'live';
  return <Badge label={t(`status.${status}`)} icon={isLive ? 'radio' : undefined} solid={isLive} />;
}
