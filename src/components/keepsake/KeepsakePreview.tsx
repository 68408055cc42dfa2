import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/ui/PhotoImage';
import { RADIUS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { Scene } from '@/lib/keepsake/scene/types';
import type { Size } from '@/types/common';

import { SceneView } from './SceneView';

const MIN_HEIGHT = 200;

/** The scene with thumbnails for photos, as large as the remaining space allows. */
export const KeepsakePreview = memo(function KeepsakePreview({
  scene,
  description,
}: {
  scene: Scene;
  description: string;
}) {
  const styles = useStyles();
  const [area, setArea] = useState<Size | null>(null);

  return (
    <View
      accessible
      role="img"
      aria-label={`Preview: ${description}`}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      style={styles.area}
    >
      {area && (
        <View style={styles.card}>
          <SceneView
            scene={scene}
            scale={Math.min(area.width / scene.width, area.height / scene.height)}
            renderPhoto={({ photo }) => (
              <PhotoImage photo={photo} style={StyleSheet.absoluteFill} />
            )}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so the size of the card never affects the measured area.
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    boxShadow: `0 7px 14px ${colors.floatingShadow}`,
  },
}));
