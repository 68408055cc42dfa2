import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekTag } from '@/components/journal/WeekTag';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { PageHeader } from '@/components/ui/PageHeader';
import { ScreenFooter, ScreenFrame } from '@/components/ui/Screen';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatDate } from '@/lib/dates/formatDate';
import type { EntryPhoto } from '@/lib/gallery/galleryPhotos';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import { ColorSchemeContext } from '@/providers/AppProvider';

import { PhotoPager } from './PhotoPager';

// From iOS 26, a swipe anywhere on the screen goes back by default, which conflicts with paging.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface PhotoViewerProps {
  view: PregnancyView;
  photos: EntryPhoto[];
  initialPhotoId: string;
  onOpenEntry(entryId: string): void;
}

/** Dark in both appearances. */
export function PhotoViewer({ view, photos, initialPhotoId, onOpenEntry }: PhotoViewerProps) {
  const isFocused = useIsFocused();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const index = photos.findIndex(({ photo }) => photo.id === photoId);
  const entry = photos[index]?.entry;
  const positionText = entry && `Photo ${index + 1} of ${photos.length}`;
  useAnnouncement(positionText);

  if (!entry) return <NotFoundScreen />;

  const showPhoto = (targetIndex: number) => setPhotoId(photos[targetIndex]?.photo.id ?? photoId);

  return (
    <ColorSchemeContext value="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" />}
      <ScreenFrame>
        <PageHeader
          navigation="close"
          caption={positionText}
          title={formatDate(entry.date, 'short')}
          actions={
            <View>
              <WeekTag view={view} date={entry.date} />
            </View>
          }
        />
        <PhotoPager photos={photos} index={index} onIndexChange={showPhoto} />
        <ScreenFooter>
          <AppText
            variant="heading"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {entry.title || entry.body.trim() || formatDate(entry.date, 'weekdayWithYear')}
          </AppText>
          <Row gap="md">
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              disabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <ActionButton
              label="Open entry"
              icon="book-open"
              variant="tonal"
              size="small"
              onPress={() => onOpenEntry(entry.id)}
              style={styles.entryButton}
            />
            <IconButton
              icon="chevron-right"
              label="Next photo"
              disabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </Row>
        </ScreenFooter>
      </ScreenFrame>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ entryButton: { flex: 1 } });
