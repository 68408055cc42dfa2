import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Illustration, type IllustrationSource } from '@/components/ui/Illustration';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, RADIUS, type ColorName } from '@/constants/theme';
import { useSizeComparison } from '@/hooks/content/useSizeComparison';
import { useColors } from '@/hooks/useTheme';
import { formatPhotoLabel, type EntryPhoto } from '@/lib/gallery/galleryPhotos';
import { getTrimester } from '@/lib/pregnancy/gestation';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Trimester } from '@/types/pregnancy';

export const TILE_MARGIN = 4;

const TRIMESTER_COLORS: Record<Trimester, ColorName> = {
  1: 'roseContainer',
  2: 'tealContainer',
  3: 'amberContainer',
};

export const PhotoTile = memo(function PhotoTile({ photo, entry }: EntryPhoto) {
  return (
    <Touchable
      aria-label={formatPhotoLabel(entry)}
      onPress={() => router.navigate(`/photo/${photo.id}`)}
      style={styles.tile}
    >
      <PhotoImage photo={photo} style={styles.photo} />
    </Touchable>
  );
});

interface HeadingTileProps {
  title: string;
  illustration: IllustrationSource;
  illustrationSize: number;
  color: ColorName;
}

function HeadingTile({ title, illustration, illustrationSize, color }: HeadingTileProps) {
  const colors = useColors();
  const colorStyle = { backgroundColor: colors[color], borderColor: colors.outline };
  return (
    <View style={[styles.tile, styles.heading, colorStyle]}>
      <Illustration source={illustration} size={illustrationSize} />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </AppText>
    </View>
  );
}

interface SectionTileProps {
  view: PregnancyView;
  illustrationSize: number;
}

export function WeekTile({ view, week, illustrationSize }: SectionTileProps & { week: number }) {
  const { illustration } = useSizeComparison(week);
  return (
    <HeadingTile
      title={`Week ${week}`}
      illustration={view.isQuiet ? 'leaf-sprig' : illustration}
      illustrationSize={illustrationSize}
      color={view.isQuiet ? 'surface' : TRIMESTER_COLORS[getTrimester(week)]}
    />
  );
}

/** Precedes the photos from after the week count stopped. */
export function UncountedTile({ view, illustrationSize }: SectionTileProps) {
  return (
    <HeadingTile
      title={view.birth ? 'Since birth' : 'Since then'}
      illustration={view.birth ? 'baby-booties' : 'leaf-sprig'}
      illustrationSize={illustrationSize}
      color="surface"
    />
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, margin: TILE_MARGIN, borderRadius: RADIUS.button },
  photo: { flex: 1, borderRadius: RADIUS.button },
  heading: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
