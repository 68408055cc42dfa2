import { Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TYPE_SCALE,
  type ColorName,
  type TextVariant,
} from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_SCALED_FONT_SIZE / TYPE_SCALE[variant].fontSize,
      )}
      {...props}
      style={[
        TYPE_SCALE[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
