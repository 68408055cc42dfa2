import { useEffect, useRef, useState } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import type { CaptureRequest } from '@/hooks/keepsake/useKeepsakeExport';
import { getCoverBox } from '@/lib/keepsake/scene/geometry';

import { getBoxStyle } from './getBoxStyle';
import { SceneView } from './SceneView';

const IMAGE_LOAD_TIMEOUT_MS = 30_000;

/** Draws the scene at one screen pixel per scene pixel, and reports when every image has loaded. */
export function CaptureView({ scene, photoUris, onReady, onError }: CaptureRequest) {
  const viewRef = useRef<View>(null);
  const loadedImageKeys = useRef(new Set<string>());
  const [isLoaded, setIsLoaded] = useState(false);
  const scale = 1 / PixelRatio.get();

  useEffect(() => {
    const timer = setTimeout(
      () => onError(new Error(`The images did not load within ${IMAGE_LOAD_TIMEOUT_MS} ms`)),
      IMAGE_LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [onError]);

  useEffect(() => {
    if (!isLoaded) return;
    // A load event precedes the frame that draws the image.
    const frameId = requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [isLoaded, onReady]);

  function getImageHandlers(imageKey: string) {
    return {
      onLoad() {
        loadedImageKeys.current.add(imageKey);
        setIsLoaded(loadedImageKeys.current.size === scene.photos.length + scene.drawings.length);
      },
      onError: () => onError(new Error(`The image with key ${imageKey} failed to load`)),
    };
  }

  return (
    <View ref={viewRef} testID="keepsake-capture" collapsable={false} style={styles.view}>
      <SceneView
        scene={scene}
        scale={scale}
        getDrawingHandlers={(index) => getImageHandlers(`drawing-${index}`)}
        renderPhoto={({ photo, clipBox }, index) => (
          <Image
            source={{ uri: photoUris[index] }}
            fadeDuration={0}
            style={getBoxStyle(getCoverBox(photo, clipBox), scale)}
            {...getImageHandlers(`photo-${index}`)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', top: 0, left: 0 },
});
