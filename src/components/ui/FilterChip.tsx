import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  trailingIcon?: IconName;
  onPress(): void;
}

export function FilterChip({
  label,
  accessibilityLabel = label,
  isSelected,
  trailingIcon,
  onPress,
}: FilterChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="controlLabel" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
