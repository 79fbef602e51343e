import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DOUBLE_TAP_SCALE, keptInFrame, UNZOOMED, zoomedAbout, type Size } from './zoomGeometry';

const GLIDE = { duration: 200 };
const TAP_SLOP_PX = 16;
/** A pinch that ends below this was meant to go all the way out. */
const LEAST_SCALE = 1.05;

export interface ZoomControl {
  zoomed: boolean;
  onZoomed: (zoomed: boolean) => void;
}

/** Pinch, double-tap and pan. They run on the UI thread, so they keep no bid waiting. */
export function useZoom(photoSize: Size, frame: Size, { zoomed, onZoomed }: ZoomControl) {
  const zoom = useSharedValue(UNZOOMED);
  const glides = useSharedValue(false);
  const { width, height } = photoSize;

  // The zoom button and a change of photo act through `zoomed`.
  useEffect(() => {
    glides.set(true);
    const current = keptInFrame(zoom.get(), { width, height }, frame);
    if (!zoomed) zoom.set(UNZOOMED);
    else zoom.set(current.scale > 1 ? current : { ...UNZOOMED, scale: DOUBLE_TAP_SCALE });
  }, [zoomed, zoom, glides, width, height, frame]);

  const gesture = useMemo(() => {
    const photo = { width, height };
    const pinch = Gesture.Pinch()
      .withTestId('photo-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX, y: focalY };
        glides.set(false);
        zoom.set(zoomedAbout(zoom.get(), zoom.get().scale * scaleChange, focus, photo, frame));
      })
      .onEnd(() => {
        if (zoom.get().scale < LEAST_SCALE) zoom.set(UNZOOMED);
        scheduleOnRN(onZoomed, zoom.get().scale > 1);
      });
    const pan = Gesture.Pan()
      .enabled(zoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = zoom.get();
        glides.set(false);
        zoom.set(keptInFrame({ scale, x: x + changeX, y: y + changeY }, photo, frame));
      });
    const doubleTap = Gesture.Tap()
      .withTestId('photo-double-tap')
      .numberOfTaps(2)
      .maxDistance(TAP_SLOP_PX)
      .onEnd(({ x, y }, succeeded) => {
        if (!succeeded) return;
        const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
        glides.set(true);
        zoom.set(zoomedAbout(zoom.get(), scale, { x, y }, photo, frame));
        scheduleOnRN(onZoomed, scale > 1);
      });
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [zoomed, onZoomed, zoom, glides, width, height, frame]);

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    const to = (value: number) => (glides.get() ? withTiming(value, GLIDE) : value);
    return { transform: [{ translateX: to(x) }, { translateY: to(y) }, { scale: to(scale) }] };
  });
  return { gesture, style };
}
