import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/lib/dates/formatDate';
import { formatCount } from '@/lib/text';
import type { Entry, Photo } from '@/types/journal';

const MAX_PREVIEW_PHOTO_COUNT = 3;
const PREVIEW_ASPECT_RATIOS = [1.35, 2, 2.7];

function PhotoPreview({ photos }: { photos: Photo[] }) {
  const styles = useStyles();
  const previewPhotos = photos.slice(0, MAX_PREVIEW_PHOTO_COUNT);
  const hiddenCount = photos.length - previewPhotos.length;

  return (
    <Row
      accessible
      role="img"
      aria-label={formatCount(photos.length, 'photo')}
      align="stretch"
      style={[styles.photos, { aspectRatio: PREVIEW_ASPECT_RATIOS[previewPhotos.length - 1] }]}
    >
      {previewPhotos.map((photo, index) => (
        // The index is the key, so FlashList can recycle the image views.
        <PhotoImage key={index} photo={photo} style={styles.photo} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <AppText variant="smallLabel">+{hiddenCount}</AppText>
        </View>
      )}
    </Row>
  );
}

export function EntryCard({ entry }: { entry: Entry }) {
  const styles = useStyles();
  const isToday = entry.date === useToday();

  return (
    <SurfaceCard onPress={() => router.navigate(`/entry/${entry.id}`)} style={styles.card}>
      <Column>
        <AppText variant="caption" color="textMuted">
          {isToday ? 'Today' : formatDate(entry.date, 'weekday')}
        </AppText>
        {entry.title !== '' && (
          <AppText variant="heading" numberOfLines={2}>
            {entry.title}
          </AppText>
        )}
        {entry.body !== '' && (
          <AppText color="textMuted" numberOfLines={3}>
            {entry.body.trimStart()}
          </AppText>
        )}
      </Column>
      {entry.photos.length > 0 && <PhotoPreview photos={entry.photos} />}
    </SurfaceCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 14, gap: SPACING.sm, borderRadius: 20 },
  photos: { gap: 6 },
  photo: { flex: 1, borderRadius: RADIUS.tile },
  hiddenCount: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
