import { photoLabels, type Lot, type PhotoLabel } from '@fruit-auction/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LotPhoto } from '@/components/photos/LotPhoto';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Columns } from './Columns';
import { NoPhoto } from './NoPhoto';

/** The same shot of every lot, so that cut fruit is judged against cut fruit. */
export function ComparePhotos({ lots }: { lots: Lot[] }) {
  const { t } = useTranslation(['explore', 'photos']);
  const [shown, setShown] = useState<PhotoLabel>();
  const shotOf = ({ images }: Lot, label: PhotoLabel | undefined) =>
    label ? images.find((image) => image.label === label) : images[0];
  const labels = photoLabels.filter((label) => lots.some((lot) => shotOf(lot, label)));
  const nameOf = (label: PhotoLabel | undefined) =>
    label ? t(`photos:labels.${label}`) : t('compare.cover');

  return (
    <View className="gap-3 pt-1">
      {labels.length > 0 && (
        <ChipStrip>
          {[undefined, ...labels].map((label) => (
            <Chip
              key={label ?? 'cover'}
              exclusive
              label={nameOf(label)}
              selected={label === shown}
              onPress={() => setShown(label)}
            />
          ))}
        </ChipStrip>
      )}
      <Columns lots={lots} className="px-gutter">
        {(lot) => {
          const image = shotOf(lot, shown);
          return (
            <View className="aspect-square">
              {image ? (
                <LotPhoto image={image} label={`${nameOf(shown)}, ${lot.variety}`} />
              ) : (
                <NoPhoto reason={t('compare.noSuchPhoto')} />
              )}
            </View>
          );
        }}
      </Columns>
    </View>
  );
}
