import { useTranslation } from 'react-i18next';
import { useLink } from '@/api/live/socket';
import { NetworkBar } from '@/components/shared/OfflineBar';
import { useOnline } from '@/stores/network';

/** For screens with live prices. `unlessOffline` leaves the word to the screen's offline bar. */
export function ReconnectingBar({ unlessOffline = false }: { unlessOffline?: boolean }) {
  const { t } = useTranslation('bidding');
  const isDown = useLink(({ status }) => status === 'reconnecting');
  const online = useOnline();
  if (!isDown || (unlessOffline && !online)) return null;
  return <NetworkBar testID="reconnecting-bar" text={t('waiting.reconnecting')} />;
}
