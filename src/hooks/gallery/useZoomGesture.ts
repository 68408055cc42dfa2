import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import {
  clampZoom,
  DOUBLE_TAP_SCALE,
  INITIAL_ZOOM,
  scaleZoom,
  type Zoom,
} from '@/lib/gallery/viewerGeometry';
import type { Size } from '@/types/common';

const MAX_TAP_DISTANCE = 24;

/** Pinch, double tap and pan for an image of size `image` that is centered in `viewport`. */
export function useZoomGesture(image: Size, viewport: Size) {
  const scale = useSharedValue(INITIAL_ZOOM.scale);
  const x = useSharedValue(INITIAL_ZOOM.x);
  const y = useSharedValue(INITIAL_ZOOM.y);

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  }

  function setZoom(requestedZoom: Zoom, transition: 'immediate' | 'animated') {
    'worklet';
    const zoom = clampZoom(requestedZoom, image, viewport);
    const isAnimated = transition === 'animated';
    scale.set(isAnimated ? withTiming(zoom.scale) : zoom.scale);
    x.set(isAnimated ? withTiming(zoom.x) : zoom.x);
    y.set(isAnimated ? withTiming(zoom.y) : zoom.y);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    setZoom(scaleZoom(getZoom(), scaleChange, { x: focalX, y: focalY }, viewport), 'immediate');
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setZoom({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }, 'immediate');
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((tap) => {
      const enlargedZoom = scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, tap, viewport);
      setZoom(scale.get() > 1 ? INITIAL_ZOOM : enlargedZoom, 'animated');
    });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoom: { scale, x, y },
    resetZoom: () => setZoom(INITIAL_ZOOM, 'immediate'),
  };
}

export type SharedZoom = ReturnType<typeof useZoomGesture>['zoom'];
