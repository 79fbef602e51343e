import type { LotImage } from '@fruit-auction/contract';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

const SWIPE_SLOP_PX = 10;
/** How long a flick is taken to carry on at its speed. */
const FLICK_SECONDS = 0.12;

interface PhotoPagerProps {
  images: LotImage[];
  index: number;
  onIndex: (index: number) => void;
  size: { width: number; height: number };
  locked?: boolean;
  children: (image: LotImage, index: number) => ReactNode;
}

/** Leaves upward drags to the page, and two fingers to the pinch. */
function sidewaysOnly(pan: CarouselPanGesture) {
  pan.activeOffsetX([-SWIPE_SLOP_PX, SWIPE_SLOP_PX]).maxPointers(1);
  pan.config.touchAction = 'pan-y';
}

/** The carousel, controlled by `index`. */
export function PhotoPager({ images, index, onIndex, size, locked, children }: PhotoPagerProps) {
  const carousel = useRef<CarouselRef>(null);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() === index) return;
    carousel.current?.scrollTo({ index, animated: false });
  }, [index]);
  return (
    <Carousel
      ref={carousel}
      key={`${size.width} ${images.length}`}
      data={images}
      keyExtractor={({ id }) => id}
      defaultIndex={index}
      loop={false}
      // The default, `page`, springs back from any drag that pauses before the finger lifts.
      snapMode="nearest"
      snapMomentum={FLICK_SECONDS}
      scrollEnabled={!locked && images.length > 1}
      onConfigurePanGesture={sidewaysOnly}
      onSnapToItem={onIndex}
      style={size}
      renderItem={({ item, index: at }) => (
        <View aria-hidden={at !== index} className="overflow-hidden" style={size}>
          {children(item, at)}
        </View>
      )}
    />
  );
}
