import type { LotImage } from '@fruit-auction/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { LotPhoto } from './LotPhoto';
import { PhotoLayer } from './PhotoLayer';
import type { usePhotoRetry } from './PhotoRetry';
import { useZoom, type ZoomControl } from './useZoom';
import type { Size } from './zoomGeometry';

interface ZoomablePhotoProps extends ZoomControl {
  image: LotImage;
  label: string;
  frame: Size;
  /** How many swipes away it is. */
  distance: number;
  /** Watches the sharpest size that is wanted. */
  watcher?: ReturnType<typeof usePhotoRetry>['layer'];
}

export function ZoomablePhoto(props: ZoomablePhotoProps) {
  const { image, frame, distance, watcher, zoomed } = props;
  const { gesture, style } = useZoom(image, frame, props);
  const [wantsFull, setWantsFull] = useState(false);
  if (zoomed && !wantsFull) setWantsFull(true);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} accessible role="img" aria-label={props.label} style={frame}>
        <Animated.View style={[frame, style]}>
          <LotPhoto image={image} fit="contain" />
          {distance <= 1 && (
            <PhotoLayer path={image.galleryUrl} fit="contain" {...(!wantsFull && watcher)} />
          )}
          {distance === 0 && wantsFull && (
            <PhotoLayer path={image.url} fit="contain" {...watcher} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
