import type { LotImage } from '@fruit-auction/contract';
import { useRef } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { LotPhoto } from './LotPhoto';
import { PhotoLayer } from './PhotoLayer';
import { PhotoRetry, usePhotoRetry } from './PhotoRetry';

const TAP_SLOP_PX = 10;

interface GallerySlideProps {
  image: LotImage;
  label: string;
  /** How many swipes away it is. Only the neighbours load the gallery size. */
  distance: number;
  onOpen: () => void;
}

export function GallerySlide({ image, label, distance, onOpen }: GallerySlideProps) {
  const { failed, retry, layer } = usePhotoRetry();
  const pressedAtX = useRef<number>(undefined);
  // In a browser, a swipe with the mouse ends in a click.
  const openUnlessSwiped = (event?: GestureResponderEvent) => {
    const movedPx = Math.abs((event?.nativeEvent?.pageX ?? NaN) - (pressedAtX.current ?? NaN));
    if (!(movedPx > TAP_SLOP_PX)) onOpen();
  };
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        tabIndex={distance === 0 ? 0 : -1}
        onPressIn={({ nativeEvent }) => (pressedAtX.current = nativeEvent.pageX)}
        onPress={openUnlessSwiped}
        className="flex-1"
      >
        <LotPhoto image={image} />
        {distance <= 1 && <PhotoLayer path={image.galleryUrl} fit="cover" {...layer} />}
      </Pressable>
      {failed && distance === 0 && <PhotoRetry onPress={retry} className="absolute left-2 top-2" />}
    </>
  );
}
