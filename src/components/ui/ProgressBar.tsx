import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { RADIUS } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/useTheme';

const BAR_HEIGHT = 14;

const FILL_ANIMATION = {
  animationName: { from: { width: '0%' } },
  animationDuration: 700,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Positions from 0 to 1 at which the bar is divided. */
  dividers?: number[];
}

export function ProgressBar({ label, progress, dividers = [] }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const animation = useReducedMotion() ? undefined : FILL_ANIMATION;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { width: `${progress * 100}%` }, animation]} />
      <Svg width="100%" height={BAR_HEIGHT} style={styles.dividers}>
        {dividers.map((position) => (
          <Rect
            key={position}
            x={`${position * 100}%`}
            width={2}
            height={BAR_HEIGHT}
            fill={colors.surface}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.tealContainer,
  },
  fill: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  dividers: { position: 'absolute' },
}));
