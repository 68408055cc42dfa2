import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { RADIUS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

const THUMB_OFFSET = 20;
const TRANSITION_DURATION_MS = 150;

/** Shows the state only. The whole `SwitchRow` is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn && styles.thumbOn,
          {
            transform: [{ translateX: isOn ? THUMB_OFFSET : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onAccent },
}));
