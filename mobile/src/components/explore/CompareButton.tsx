import type { Lot } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MAX_COMPARED_LOTS, pickLot, unpickLot, useComparison } from '@/stores/comparison';
import { toast } from '@/stores/overlays';

/** Puts a lot in the `CompareTray`, or takes it out. */
export function CompareButton({ lot }: { lot: Lot }) {
  const { t } = useTranslation('explore');
  const isPicked = useComparison(({ picked }) => picked.some(({ id }) => id === lot.id));
  const toggle = () => {
    if (isPicked) unpickLot(lot.id);
    else if (!pickLot(lot)) toast({ title: t('compare.full', { most: MAX_COMPARED_LOTS }) });
  };
  return (
    <Button
      label={t(isPicked ? 'compare.added' : 'compare.title')}
      accessibilityLabel={t(isPicked ? 'compare.takeOut' : 'compare.add', { number: lot.lotNo })}
      icon={isPicked ? 'check' : 'plus'}
      variant={isPicked ? 'primary' : 'secondary'}
      size="small"
      onPress={toggle}
    />
  );
}
