import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { PageHeader } from '@/components/ui/PageHeader';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { ScreenFrame } from '@/components/ui/Screen';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { Tag } from '@/components/ui/Tag';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/dates/formatDate';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Entry, Photo } from '@/types/journal';

import { openEntryEditor } from './journalRoutes';
import { WeekTag } from './WeekTag';

const CELL_PADDING = 6;

function EntryText({ view, entry }: { view: PregnancyView; entry: Entry }) {
  return (
    <SurfaceCard style={styles.textCard}>
      <WeekTag view={view} date={entry.date} />
      <View>
        <AppText variant="caption" color="textMuted">
          {formatDate(entry.date, 'weekdayWithYear')}
        </AppText>
        {entry.title !== '' && (
          <AppText selectable role="heading" variant="title">
            {entry.title}
          </AppText>
        )}
      </View>
      {entry.body !== '' && <AppText selectable>{entry.body}</AppText>}
    </SurfaceCard>
  );
}

interface EntryPhotoProps {
  entry: Entry;
  photo: Photo;
  index: number;
  isFullWidth: boolean;
}

function EntryPhoto({ entry, photo, index, isFullWidth }: EntryPhotoProps) {
  const aspectRatio = isFullWidth ? clamp(photo.width / photo.height, 0.75, 2) : 0.85;
  return (
    <SurfaceCard
      aria-label={`Open photo ${index + 1} of ${entry.photos.length}`}
      onPress={() =>
        router.navigate({ pathname: `/photo/${photo.id}`, params: { entryId: entry.id } })
      }
      style={styles.photoCard}
    >
      <PhotoImage
        photo={photo}
        resolution={isFullWidth ? 'full' : 'thumbnail'}
        style={[styles.photo, { aspectRatio }]}
      />
    </SurfaceCard>
  );
}

export function EntryPage({ view, entry }: { view: PregnancyView; entry: Entry }) {
  const insets = useSafeAreaInsets();
  // With an odd count the first photo spans both columns, so the grid has no empty cell.
  const isFullWidth = (index: number) =>
    entry.photos.length <= 2 || (index === 0 && entry.photos.length % 2 === 1);

  return (
    <ScreenFrame>
      <PageHeader
        title={formatDate(entry.date, 'short')}
        actions={
          view.isArchived ? (
            <Tag label="Read-only" />
          ) : (
            <ActionButton
              label="Edit"
              icon="edit-3"
              variant="tonal"
              size="small"
              onPress={() => openEntryEditor(entry.id)}
            />
          )
        }
      />
      <FlashList
        data={entry.photos}
        numColumns={2}
        keyExtractor={(photo) => photo.id}
        overrideItemLayout={(layout, _photo, index) => {
          layout.span = isFullWidth(index) ? 2 : 1;
        }}
        renderItem={({ item, index }) => (
          <EntryPhoto entry={entry} photo={item} index={index} isFullWidth={isFullWidth(index)} />
        )}
        ListHeaderComponent={<EntryText view={view} entry={entry} />}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_GUTTER - CELL_PADDING,
          paddingBottom: insets.bottom + SPACING.lg,
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  textCard: { margin: CELL_PADDING },
  photoCard: { margin: CELL_PADDING, padding: CELL_PADDING },
  photo: { borderRadius: RADIUS.card - CELL_PADDING },
});
