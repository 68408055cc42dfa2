import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '@/constants/illustrations';
import { useColors } from '@/hooks/useTheme';

/** An interface drawing by name, or the image module of a size comparison. */
export type IllustrationSource = IllustrationName | number;

interface IllustrationProps {
  source: IllustrationSource;
  size: number;
}

/** Decorative: the text beside a drawing names it. */
export function Illustration({ source, size }: IllustrationProps) {
  return (
    <View aria-hidden>
      <Image
        source={typeof source === 'string' ? ILLUSTRATIONS[source] : source}
        accessibilityLabel=""
        recyclingKey={String(source)}
        contentFit="contain"
        cachePolicy="memory"
        draggable={false}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

/** A drawing on a slightly irregular round background. */
export function IllustrationBadge({ source, size }: IllustrationProps) {
  const shapeStyle = {
    width: size,
    height: size * 0.95,
    backgroundColor: useColors().illustrationBackground,
    borderTopLeftRadius: size * 0.5,
    borderTopRightRadius: size * 0.45,
    borderBottomRightRadius: size * 0.5,
    borderBottomLeftRadius: size * 0.45,
  };
  return (
    <View style={[styles.badge, shapeStyle]}>
      <Illustration source={source} size={size * 0.88} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});
