import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';

import type { PhotoLayer, Scene } from '@/lib/keepsake/scene/types';

import { getBoxStyle } from './getBoxStyle';
import { ScenePhotoFrame, SceneShapes, SceneText } from './SceneLayers';

interface SceneViewProps {
  scene: Scene;
  /** Points per scene pixel. */
  scale: number;
  renderPhoto(layer: PhotoLayer, index: number): ReactNode;
  getDrawingHandlers?(index: number): Pick<ImageProps, 'onLoad' | 'onError'>;
}

/** Draws a scene, for both the preview and the capture. */
export function SceneView({ scene, scale, renderPhoto, getDrawingHandlers }: SceneViewProps) {
  return (
    <View
      aria-hidden
      style={{
        width: scene.width * scale,
        height: scene.height * scale,
        backgroundColor: scene.gradient[0],
        overflow: 'hidden',
        // A right-to-left locale would otherwise mirror the views but not the SVG shapes.
        direction: 'ltr',
      }}
    >
      <LinearGradient colors={scene.gradient} style={StyleSheet.absoluteFill} />
      <SceneShapes shapes={scene.backShapes} size={scene} />
      {scene.photos.map((layer, index) => (
        <ScenePhotoFrame key={layer.photo.id} layer={layer} scale={scale}>
          {renderPhoto(layer, index)}
        </ScenePhotoFrame>
      ))}
      <SceneShapes shapes={scene.frontShapes} size={scene} />
      {scene.drawings.map(({ illustration, box, isMirrored }, index) => (
        <Image
          key={index}
          source={illustration}
          fadeDuration={0}
          style={getBoxStyle(box, scale, isMirrored)}
          {...getDrawingHandlers?.(index)}
        />
      ))}
      {scene.texts.map((layer, index) => (
        <SceneText key={index} layer={layer} scale={scale} />
      ))}
    </View>
  );
}
