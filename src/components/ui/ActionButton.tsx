import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'tonal' | 'neutral' | 'text' | 'destructive';

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: 'onAccent', background: 'accent' },
  tonal: { foreground: 'teal', background: 'tealContainer' },
  neutral: { foreground: 'text', background: 'track' },
  text: { foreground: 'teal' },
  destructive: { foreground: 'error', background: 'errorContainer' },
};

const MIN_HEIGHTS = { small: MIN_TARGET_SIZE, regular: 50, large: 58 };

interface ActionButtonProps {
  label: string;
  /** Only where `label` alone is ambiguous. It must contain `label`. */
  accessibilityLabel?: string;
  onPress(): void;
  icon?: IconName;
  variant?: Variant;
  size?: keyof typeof MIN_HEIGHTS;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'filled',
  size = 'regular',
  isLoading = false,
  disabled = false,
  style,
}: ActionButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        size === 'small' && styles.smallButton,
        { minHeight: MIN_HEIGHTS[size], backgroundColor: background && colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} size={18} />}
      <AppText variant={size === 'small' ? 'label' : 'heading'} color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  smallButton: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
});
