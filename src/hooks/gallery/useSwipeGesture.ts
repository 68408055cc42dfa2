import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSwipeTargetIndex } from '@/lib/gallery/viewerGeometry';

const ACTIVATION_DISTANCE = 10;
const PAGE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface SwipeOptions {
  index: number;
  pageCount: number;
  pageWidth: number;
  /** A drag pans an enlarged photo and does not change the page. */
  zoomScale: SharedValue<number>;
  onIndexChange(index: number): void;
}

/** `position` is the fractional index of the page in the center of the viewport. */
export function useSwipeGesture({ zoomScale, onIndexChange, ...pager }: SwipeOptions) {
  const { index, pageWidth } = pager;
  const position = useSharedValue(index);

  useEffect(() => position.set(withTiming(index, PAGE_TIMING)), [position, index]);

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      if (zoomScale.get() === 1) position.set(position.get() - changeX / pageWidth);
    })
    .onEnd((swipe, isCompleted) => {
      const canChangePage = isCompleted && zoomScale.get() === 1;
      const targetIndex = canChangePage ? getSwipeTargetIndex(swipe, pager) : index;
      position.set(withTiming(targetIndex, PAGE_TIMING));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    });

  return { gesture, position };
}
