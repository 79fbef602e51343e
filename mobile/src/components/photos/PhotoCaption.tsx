import type { LotImage } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatWhen } from '@/utils/dates';

/** What the photo shows and how old it is, in white. */
export function PhotoCaption({ image }: { image: LotImage }) {
  const { t } = useTranslation('photos');
  return (
    <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
      {image.label && (
        <Text variant="label" tone="photo">
          {t(`labels.${image.label}`)}
        </Text>
      )}
      <Text variant="caption" tone="photo">
        {formatWhen(image.createdAt)}
      </Text>
    </View>
  );
}
