import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { buildGalleryCells, type EntryPhoto, type GalleryCell } from '@/lib/gallery/galleryPhotos';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { PhotoTile, TILE_MARGIN, UncountedTile, WeekTile } from './GalleryTiles';

const COLUMN_COUNT = 3;
const CELL_ASPECT_RATIO = 0.82;
const GRID_PADDING = SCREEN_GUTTER - TILE_MARGIN;

export function GalleryGrid({ view, photos }: { view: PregnancyView; photos: EntryPhoto[] }) {
  const cells = useMemo(() => buildGalleryCells(view, photos), [view, photos]);
  const cellWidth = (useSafeAreaFrame().width - 2 * GRID_PADDING) / COLUMN_COUNT;
  const cellStyle = { height: Math.round(cellWidth / CELL_ASPECT_RATIO) };
  const sectionProps = { view, illustrationSize: cellWidth * 0.66 };

  function renderTile(cell: GalleryCell) {
    if (cell.type === 'photo') return <PhotoTile photo={cell.photo} entry={cell.entry} />;
    if (cell.week === null) return <UncountedTile {...sectionProps} />;
    return <WeekTile {...sectionProps} week={cell.week} />;
  }

  return (
    <FlashList
      data={cells}
      numColumns={COLUMN_COUNT}
      renderItem={({ item }) => <View style={cellStyle}>{renderTile(item)}</View>}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      // New photos are inserted at the top, where the default would leave them out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GRID_PADDING, paddingBottom: SPACING.md },
});
