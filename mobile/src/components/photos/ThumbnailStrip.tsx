import type { LotImage } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { classes } from '@/utils/classes';
import { LotPhoto } from './LotPhoto';
import { photoName } from './photoName';

export const STRIP_HEIGHT_PX = 48;

interface ThumbnailStripProps {
  images: LotImage[];
  index: number;
  onIndex: (index: number) => void;
}

/** Six thumbnails of 44 px fit between the gutters of a 320 px phone. */
export function ThumbnailStrip({ images, index, onIndex }: ThumbnailStripProps) {
  const { t } = useTranslation('photos');
  return (
    <View role="tablist" aria-label={t('title')} className="flex-row gap-px px-gutter pt-1">
      {images.map((image, at) => (
        <Pressable
          key={image.id}
          role="tab"
          aria-selected={at === index}
          aria-label={photoName(image.label, at, images.length)}
          onPress={() => onIndex(at)}
          className={classes(
            'h-11 w-11 items-center justify-center border-2 active:opacity-70',
            at === index ? 'border-foreground' : 'border-transparent',
          )}
        >
          <LotPhoto image={image} size={38} />
        </Pressable>
      ))}
    </View>
  );
}
