import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { formatOptionTime, type PhotoOption } from '@/lib/keepsake/photoOptions';

const BADGE_SIZE = 22;

export interface PhotoChoiceProps {
  options: PhotoOption[];
  selection: PhotoOption[];
  isDisabled(option: PhotoOption): boolean;
  onPress(option: PhotoOption): void;
}

interface PhotoOptionTileProps extends PhotoChoiceProps {
  option: PhotoOption;
  index: number;
}

/** A square thumbnail. A selected one shows its position in the keepsake. */
export function PhotoOptionTile(props: PhotoOptionTileProps) {
  const { option, index, options, selection, isDisabled, onPress } = props;
  const styles = useStyles();
  const selectionIndex = selection.findIndex(({ photo }) => photo.id === option.photo.id);
  const isSelected = selectionIndex >= 0;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Photo ${index + 1} of ${options.length}, ${formatOptionTime(option)}`}
      disabled={isDisabled(option)}
      onPress={() => onPress(option)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <PhotoImage photo={option.photo} style={styles.photo} />
      {isSelected && (
        <View style={styles.badge}>
          <AppText variant="smallLabel" color="onAccent" maxFontSizeMultiplier={1}>
            {selectionIndex + 1}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: '100%',
    aspectRatio: 1,
    padding: 2,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTile: { borderColor: colors.accent },
  photo: { flex: 1, borderRadius: RADIUS.tile },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
