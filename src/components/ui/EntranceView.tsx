import type { ReactNode } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const STAGGER_DELAY_MS = 80;

const ENTRANCE_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 18 }] } },
  animationDuration: 320,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
} satisfies CSSAnimationProperties;

/** Fades and moves its children in on mount. `index` staggers siblings. */
export function EntranceView({ index = 0, children }: { index?: number; children: ReactNode }) {
  const animation = { ...ENTRANCE_ANIMATION, animationDelay: index * STAGGER_DELAY_MS };
  return (
    <Animated.View style={useReducedMotion() ? undefined : animation}>{children}</Animated.View>
  );
}
