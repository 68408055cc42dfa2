import { useState } from 'react';

import { PhotoGridSheet } from '@/components/keepsake/PhotoGridSheet';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import {
  createPhotoPair,
  formatOptionTime,
  type PhotoOption,
  type PhotoPair,
} from '@/lib/keepsake/photoOptions';

const THUMBNAIL_SIZE = 50;

interface PhotoSlotProps {
  side: 'left' | 'right';
  pair: PhotoPair;
  options: PhotoOption[];
  onChange(pair: PhotoPair): void;
}

/** Shows one photo of the pair and lets the user replace it. */
export function PhotoSlot({ side, pair, options, onChange }: PhotoSlotProps) {
  const styles = useStyles();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [current, other] = side === 'left' ? pair : [pair[1], pair[0]];

  function selectOption(option: PhotoOption) {
    setIsGridOpen(false);
    onChange(side === 'left' ? createPhotoPair(option, other) : createPhotoPair(other, option));
  }

  return (
    <Column fill>
      <Touchable
        aria-label={`Change the ${side} photo, ${formatOptionTime(current)}`}
        onPress={() => setIsGridOpen(true)}
        style={styles.button}
      >
        <PhotoImage photo={current.photo} style={styles.thumbnail} />
        <Column fill>
          <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {formatOptionTime(current)}
          </AppText>
          <AppText variant="smallLabel" color="teal" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Change
          </AppText>
        </Column>
      </Touchable>
      {isGridOpen && (
        <PhotoGridSheet
          title="Choose a photo"
          options={options}
          selection={pair}
          isDisabled={({ photo }) => photo.id === other.photo.id}
          onPress={selectOption}
          onClose={() => setIsGridOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.tile },
}));
