import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import type { Volume } from '@/lib/book/volumes';
import { formatJournalCounts } from '@/lib/journal/journalCounts';

interface VolumePickerProps {
  volumes: Volume[];
  selectedVolume: Volume;
  onSelect(volume: Volume): void;
}

export function VolumePicker({ volumes, selectedVolume, onSelect }: VolumePickerProps) {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label="Book to make" gap="sm">
      {volumes.map((volume) => {
        const isSelected = volume === selectedVolume;
        const counts = formatJournalCounts(volume.entries);
        return (
          <Touchable
            key={volume.name}
            role="radio"
            aria-checked={isSelected}
            aria-label={volume.name}
            accessibilityHint={counts}
            onPress={() => onSelect(volume)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Column fill>
              <AppText variant="label">{volume.name}</AppText>
              <AppText variant="caption" color="textMuted">
                {counts}
              </AppText>
            </Column>
            <Icon
              name={isSelected ? 'check-circle' : 'circle'}
              color={isSelected ? 'teal' : 'textMuted'}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.tealContainer },
}));
