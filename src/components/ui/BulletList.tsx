import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, TYPE_SCALE, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function BulletList({ items, tone }: { items: readonly string[]; tone: Tone }) {
  const colors = useColors();
  const lineHeight =
    TYPE_SCALE.body.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Column gap="sm">
      {items.map((item) => (
        <Row key={item} gap="md" align="flex-start">
          <Column justify="center" style={{ height: lineHeight }}>
            <View style={[styles.bullet, { backgroundColor: colors[tone] }]} />
          </Column>
          <AppText>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bullet: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
