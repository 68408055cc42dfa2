import { Image } from 'expo-image';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PhotoImage } from '@/components/ui/PhotoImage';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { ImportResult } from '@/lib/import/importJob';

const THUMBNAIL_SIZE = 60;

export function ResultThumbnail({ result }: { result: ImportResult }) {
  const styles = useStyles();
  if (result.status === 'failed') {
    return (
      <View style={[styles.thumbnail, styles.placeholder]}>
        <Icon name="file" size={24} color="textMuted" />
      </View>
    );
  }
  if (result.status === 'outOfRange') {
    return (
      <Image
        source={{ uri: result.thumbnailUri }}
        accessibilityLabel=""
        recyclingKey={result.thumbnailUri}
        cachePolicy="memory"
        style={styles.thumbnail}
      />
    );
  }
  return <PhotoImage photo={result.photo} style={styles.thumbnail} />;
}

interface SelectableThumbnailProps {
  result: ImportResult;
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

export function SelectableThumbnail({ result, isSelected, onChange }: SelectableThumbnailProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`Select ${result.name}`}
      onPress={() => onChange(!isSelected)}
    >
      <ResultThumbnail result={result} />
      <View style={[styles.checkbox, isSelected && styles.selectedCheckbox]}>
        {isSelected && <Icon name="check" size={14} color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.tile },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.track },
  checkbox: {
    position: 'absolute',
    top: -5,
    left: -5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  selectedCheckbox: { backgroundColor: colors.accent },
}));
