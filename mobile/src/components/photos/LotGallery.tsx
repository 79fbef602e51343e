import type { Lot, LotImage } from '@fruit-auction/contract';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { serverUrl } from '@/constants/server';
import { useAppWidth } from '@/hooks/useContentWidth';
import { GallerySlide } from './GallerySlide';
import { LotPhoto } from './LotPhoto';
import { PhotoCaption } from './PhotoCaption';
import { photoName } from './photoName';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { STRIP_HEIGHT_PX, ThumbnailStrip } from './ThumbnailStrip';

const SHARE_OF_WINDOW = 0.38;
/** Below this, the thumbnails would cost too much of the photo. They remain in full screen. */
const LEAST_HEIGHT_WITH_STRIP_PX = 190;

interface LotGalleryProps {
  lot: Lot & { nextLot?: Lot | null };
  /** Of the photo and its thumbnails together. */
  height?: number;
}

function usePrefetchedCover(cover: LotImage | undefined) {
  const { thumbnailUrl, galleryUrl } = cover ?? {};
  useEffect(() => {
    if (thumbnailUrl && galleryUrl) void Image.prefetch([thumbnailUrl, galleryUrl].map(serverUrl));
  }, [thumbnailUrl, galleryUrl]);
}

export function LotGallery({ lot, height: wantedHeight }: LotGalleryProps) {
  const { t } = useTranslation('photos');
  const width = useAppWidth();
  const windowHeight = useWindowDimensions().height;
  const height = wantedHeight ?? Math.round(windowHeight * SHARE_OF_WINDOW);
  // Held by id, so that the view stays put when the operator reorders and resets for another lot.
  const [shownId, setShownId] = useState<string>();
  const [fullScreen, setFullScreen] = useState(false);
  usePrefetchedCover(lot.nextLot?.images[0]);

  const { images } = lot;
  const index = Math.max(
    0,
    images.findIndex(({ id }) => id === shownId),
  );
  const image = images[index];
  if (!image) {
    return (
      <View style={{ height }}>
        <LotPhoto image={undefined} label={t('none')} />
      </View>
    );
  }
  const paging = { images, index, onIndex: (at: number) => setShownId(images[at]?.id) };
  const hasStrip = images.length > 1 && height >= LEAST_HEIGHT_WITH_STRIP_PX;
  return (
    <View testID="lot-gallery">
      <View>
        <PhotoPager {...paging} size={{ width, height: height - (hasStrip ? STRIP_HEIGHT_PX : 0) }}>
          {(slide, at) => (
            <GallerySlide
              image={slide}
              label={t('openFullScreen', { photo: photoName(slide.label, at, images.length) })}
              distance={Math.abs(at - index)}
              onOpen={() => setFullScreen(true)}
            />
          )}
        </PhotoPager>
        <View className="pointer-events-none absolute inset-x-0 bottom-0 flex-row items-center gap-2 bg-black/60 px-gutter py-1">
          <PhotoCaption image={image} />
          <Text variant="captionStrong" tone="photo">{`${index + 1}/${images.length}`}</Text>
          <Icon name="maximize-2" size={14} tone="photo" />
        </View>
      </View>
      {hasStrip && <ThumbnailStrip {...paging} />}
      {fullScreen && (
        <PhotoViewer lot={lot} image={image} {...paging} onClose={() => setFullScreen(false)} />
      )}
    </View>
  );
}
