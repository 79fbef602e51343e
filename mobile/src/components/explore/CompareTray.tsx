import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { LotPhoto } from '@/components/photos/LotPhoto';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { compareHref, unpickLot, useComparison } from '@/stores/comparison';

/** The lots picked so far, for a screen's footer. */
export function CompareTray() {
  const { t } = useTranslation('explore');
  const { picked } = useComparison();
  const isReady = picked.length > 1;
  return (
    <View className="flex-row items-center gap-1.5">
      {picked.map((lot) => (
        <Pressable
          key={lot.id}
          role="button"
          aria-label={t('compare.remove', { number: lot.lotNo })}
          onPress={() => unpickLot(lot.id)}
          className="active:opacity-70"
        >
          <LotPhoto image={lot.images[0]} size={44} />
          <View className="absolute right-0 top-0 bg-primary p-0.5">
            <Icon name="x" size={12} tone="inverse" />
          </View>
        </Pressable>
      ))}
      <Button
        label={isReady ? t('compare.open', { count: picked.length }) : t('compare.pickAnother')}
        size="small"
        disabled={!isReady}
        onPress={() => router.push(compareHref(picked))}
        className="ml-1 flex-1"
      />
    </View>
  );
}
