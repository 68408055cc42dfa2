import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { PhotoImage } from '@/components/ui/PhotoImage';
import { SPACING } from '@/constants/theme';
import { useSwipeGesture } from '@/hooks/gallery/useSwipeGesture';
import { useZoomGesture, type SharedZoom } from '@/hooks/gallery/useZoomGesture';
import { formatPhotoLabel, type EntryPhoto } from '@/lib/gallery/galleryPhotos';
import { fitSize } from '@/lib/gallery/viewerGeometry';
import type { Size } from '@/types/common';

const PAGE_GAP = SPACING.lg;

interface PhotoPageProps extends EntryPhoto {
  index: number;
  isCurrent: boolean;
  viewport: Size;
  position: SharedValue<number>;
  zoom: SharedZoom;
}

function PhotoPage({ photo, entry, index, isCurrent, viewport, position, zoom }: PhotoPageProps) {
  const { scale, x, y } = zoom;
  const pageWidth = viewport.width + PAGE_GAP;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - position.get()) * pageWidth + (isCurrent ? x.get() : 0) },
      { translateY: isCurrent ? y.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={formatPhotoLabel(entry)}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, animatedStyle]}
    >
      <PhotoImage
        photo={photo}
        resolution={isCurrent ? 'zoomable' : 'thumbnail'}
        style={fitSize(photo, viewport)}
      />
    </Animated.View>
  );
}

interface PhotoPagerProps {
  photos: EntryPhoto[];
  index: number;
  onIndexChange(index: number): void;
}

/** Mounts the current photo and its two neighbors only. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps) {
  const [height, setHeight] = useState(0);
  const viewport = { width: useSafeAreaFrame().width, height };
  const imageSize = fitSize(photos[index]?.photo ?? viewport, viewport);
  const { gesture: zoomGesture, zoom, resetZoom } = useZoomGesture(imageSize, viewport);
  const { gesture: swipeGesture, position } = useSwipeGesture({
    index,
    pageCount: photos.length,
    pageWidth: viewport.width + PAGE_GAP,
    zoomScale: zoom.scale,
    onIndexChange,
  });
  const firstMountedIndex = Math.max(0, index - 1);

  const handlePageChange = useEffectEvent(resetZoom);
  useLayoutEffect(() => handlePageChange(), [index]);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(swipeGesture, zoomGesture)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.viewport}
      >
        {photos.slice(firstMountedIndex, index + 2).map((item, offset) => (
          <PhotoPage
            key={item.photo.id}
            {...item}
            index={firstMountedIndex + offset}
            isCurrent={firstMountedIndex + offset === index}
            viewport={viewport}
            position={position}
            zoom={zoom}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { alignItems: 'center', justifyContent: 'center' },
});
