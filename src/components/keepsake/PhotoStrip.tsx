import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { MAX_KEEPSAKE_PHOTO_COUNT } from '@/lib/keepsake/formats';
import { isOptionSelected, toggleOption, type PhotoOption } from '@/lib/keepsake/photoOptions';

import { PhotoGridSheet } from './PhotoGridSheet';
import { PhotoOptionTile } from './PhotoOptionTile';

const TILE_SIZE = 56;
/** More tiles than this leave no room for text beside them. */
const MAX_LABELED_TILE_COUNT = 2;

interface PhotoStripProps {
  options: PhotoOption[];
  selection: PhotoOption[];
  emptyMessage: string;
  onChange(selection: PhotoOption[]): void;
}

/** Shows up to four photos. With more, it shows the selected ones and opens a grid of all. */
export function PhotoStrip({ options, selection, emptyMessage, onChange }: PhotoStripProps) {
  const [isGridOpen, setIsGridOpen] = useState(false);

  if (options.length === 0) {
    return (
      <Row gap="sm" justify="center" style={styles.emptyRow}>
        <Icon name="image" size={16} color="textMuted" />
        <AppText variant="caption" color="textMuted">
          {emptyMessage}
        </AppText>
      </Row>
    );
  }

  const hasGrid = options.length > MAX_KEEPSAKE_PHOTO_COUNT;
  const tiles = hasGrid ? selection : options;
  const hasSpaceForText = tiles.length <= MAX_LABELED_TILE_COUNT;
  const isFull = selection.length === MAX_KEEPSAKE_PHOTO_COUNT;
  const choiceProps = {
    selection,
    isDisabled: (option: PhotoOption) => isFull && !isOptionSelected(selection, option),
    onPress: (option: PhotoOption) => onChange(toggleOption(selection, option)),
  };
  const openGrid = () => setIsGridOpen(true);
  const closeGrid = () => setIsGridOpen(false);

  return (
    <Row gap="xs" style={styles.strip}>
      {tiles.map((option, index) => (
        <View key={option.photo.id} style={styles.cell}>
          <PhotoOptionTile {...choiceProps} options={tiles} option={option} index={index} />
        </View>
      ))}
      <Row fill justify="flex-end">
        {!hasGrid && hasSpaceForText && (
          <AppText variant="caption" color="textMuted" align="right">
            Tap a photo to add or remove it
          </AppText>
        )}
        {hasGrid && hasSpaceForText && (
          <ActionButton
            label="Choose photos"
            icon="grid"
            variant="neutral"
            size="small"
            onPress={openGrid}
            style={styles.button}
          />
        )}
        {hasGrid && !hasSpaceForText && (
          <IconButton icon="grid" label="Choose photos" onPress={openGrid} />
        )}
      </Row>
      {isGridOpen && (
        <PhotoGridSheet
          {...choiceProps}
          options={options}
          title={`Choose up to ${MAX_KEEPSAKE_PHOTO_COUNT} photos`}
          onClose={closeGrid}
        >
          <Row gap="sm">
            <ActionButton
              label="Clear"
              variant="neutral"
              disabled={selection.length === 0}
              onPress={() => onChange([])}
              style={styles.button}
            />
            <ActionButton label="Done" onPress={closeGrid} style={styles.button} />
          </Row>
        </PhotoGridSheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: TILE_SIZE },
  cell: { width: TILE_SIZE },
  button: { flex: 1 },
  emptyRow: { paddingTop: SPACING.sm },
});
