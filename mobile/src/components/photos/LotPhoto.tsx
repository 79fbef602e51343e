import type { LotImage } from '@fruit-auction/contract';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { classes } from '@/utils/classes';
import { PhotoLayer, type PhotoFit } from './PhotoLayer';

interface LotPhotoProps {
  image: LotImage | null | undefined;
  /** The side of a square, in px. Without it the photo fills its parent. */
  size?: number;
  /** Leave it out where the text beside the photo says the same. */
  label?: string;
  fit?: PhotoFit;
}

/** A photo's thumbnail over its blurred placeholder. */
export function LotPhoto({ image, size, label, fit = 'cover' }: LotPhotoProps) {
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label, accessible: true } : {})}
      className={classes(
        'items-center justify-center overflow-hidden',
        fit === 'cover' && 'bg-muted',
        size === undefined && 'absolute inset-0',
      )}
      style={size === undefined ? undefined : { width: size, height: size }}
    >
      {image ? (
        <>
          <PhotoLayer path={image.placeholder} fit={fit} blurred />
          <PhotoLayer path={image.thumbnailUrl} fit={fit} />
        </>
      ) : (
        <Icon name="image" tone="muted" />
      )}
    </View>
  );
}
