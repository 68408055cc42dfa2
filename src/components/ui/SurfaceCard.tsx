import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, type Tone } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';

import { Touchable } from './Touchable';

interface SurfaceCardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label'> {
  tone?: Tone;
  onPress?(): void;
}

export function SurfaceCard({ tone, onPress, style, ...props }: SurfaceCardProps) {
  const styles = useStyles();
  const colors = useColors();
  const tint = tone && colors[`${tone}Container`];
  const cardStyle = [styles.card, tone && { backgroundColor: tint, borderColor: tint }, style];

  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 22px ${colors.shadow}`,
  },
}));
