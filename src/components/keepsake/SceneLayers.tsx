import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/theme';
import { createBox, getCenter } from '@/lib/keepsake/scene/geometry';
import type { PhotoLayer, ShapeLayer, TextLayer } from '@/lib/keepsake/scene/types';
import type { Size } from '@/types/common';

import { getBoxStyle } from './getBoxStyle';

// A text view is larger than its estimated extent, so no script is clipped or truncated.
const TEXT_VIEW_WIDTH_FACTOR = 2;
const TEXT_VIEW_LINE_HEIGHT = 1.7;

export function SceneShapes({ shapes, size }: { shapes: ShapeLayer[]; size: Size }) {
  return (
    // `Svg` truncates numeric dimensions to whole points, which would misalign it with the photos.
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${size.width} ${size.height}`}
      style={StyleSheet.absoluteFill}
    >
      {shapes.map((shape, index) => (
        <Path key={index} fill="none" strokeLinecap="round" strokeLinejoin="round" {...shape} />
      ))}
    </Svg>
  );
}

export function SceneText({ layer, scale }: { layer: TextLayer; scale: number }) {
  const { text, font, fontSize, color, align, box } = layer;
  const center = getCenter(box);
  const width = box.width * TEXT_VIEW_WIDTH_FACTOR;
  const height = fontSize * TEXT_VIEW_LINE_HEIGHT;
  const x = align === 'left' ? box.x : center.x - width / 2;
  return (
    <Text
      allowFontScaling={false}
      style={{
        ...getBoxStyle(createBox(x, center.y - height / 2, width, height), scale),
        fontFamily: FONT_FAMILIES[font],
        fontSize: fontSize * scale,
        lineHeight: height * scale,
        includeFontPadding: false,
        textAlign: align,
        color,
      }}
    >
      {text}
    </Text>
  );
}

export function ScenePhotoFrame({
  layer,
  scale,
  children,
}: {
  layer: PhotoLayer;
  scale: number;
  children: ReactNode;
}) {
  const { box, clipBox, border, cornerRadii } = layer;
  const [topLeft, topRight, bottomRight, bottomLeft] = cornerRadii;
  const borderStyle = border && {
    backgroundColor: border.color,
    boxShadow: `0 ${8 * scale}px ${22 * scale}px ${border.shadowColor}`,
  };
  return (
    <View style={[getBoxStyle(box, scale), borderStyle]}>
      <View
        style={{
          ...getBoxStyle(clipBox, scale),
          overflow: 'hidden',
          borderTopLeftRadius: topLeft * scale,
          borderTopRightRadius: topRight * scale,
          borderBottomRightRadius: bottomRight * scale,
          borderBottomLeftRadius: bottomLeft * scale,
        }}
      >
        {children}
      </View>
    </View>
  );
}
