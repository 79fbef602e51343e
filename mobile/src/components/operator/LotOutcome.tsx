import type { Lot } from '@fruit-auction/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

/** Under a final lot's row: who bought it, or the way to offer it again. */
export function LotOutcome({ lot, onRelist }: { lot: Lot; onRelist: (lot: Lot) => void }) {
  const { t } = useTranslation('operator');
  if (lot.status === 'sold') {
    return <Text variant="captionStrong">{t('live.soldTo', { name: lot.leaderName })}</Text>;
  }
  return lot.relistedAsId ? (
    <Button
      label={t('relist.seeCopy')}
      size="small"
      variant="ghost"
      icon="corner-down-right"
      onPress={() => router.push(`/lots/${lot.relistedAsId}`)}
    />
  ) : (
    <Button
      label={t('relist.action')}
      accessibilityLabel={t('relist.named', { number: lot.lotNo })}
      size="small"
      variant="secondary"
      icon="rotate-ccw"
      onPress={() => onRelist(lot)}
    />
  );
}
