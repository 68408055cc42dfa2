import { View } from 'react-native';

import { ThemeTile } from '@/components/paywall/ThemeTile';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useThemePreview } from '@/hooks/billing/useThemePreview';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStylesHook } from '@/hooks/useTheme';
import type { SizeThemeId } from '@/types/settings';

interface SizeThemeOptionProps {
  themeId: SizeThemeId;
  isSelected: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function SizeThemeOption({ themeId, isSelected, isLocked, onPress }: SizeThemeOptionProps) {
  const styles = useStyles();
  const { name, caption } = useThemePreview(themeId);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${name}, needs Pro` : name}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <ThemeTile themeId={themeId} size={useIsCompactLayout() ? 72 : 84} />
        {(isSelected || isLocked) && (
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <Icon
              name={isSelected ? 'check' : 'lock'}
              color={isSelected ? 'onAccent' : 'textMuted'}
              size={13}
            />
          </View>
        )}
      </View>
      <AppText variant="label" color={isSelected ? 'teal' : 'text'} align="center">
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Two options fit in a row.
  option: { flexGrow: 1, flexBasis: '40%' },
  outline: {
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS.button + 4,
    borderColor: colors.surface,
  },
  selectedOutline: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: 8,
    right: 8,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedBadge: { backgroundColor: colors.accent },
}));
