import { useId, useRef, useState } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useAppContext } from '@/hooks/useAppContext';
import { isUnintendedTap, type Tap } from '@/lib/doubleTap';

const TransitionPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;
const DISABLED_OPACITY = 0.45;
const TRANSITION_DURATION_MS = 110;

// The two halves of a double tap can reach different controls, so all of them share this.
let lastHandledTap: Tap | undefined;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: it scales down while pressed and plays a light haptic. */
export function Touchable({ style, onPress, disabled, ...props }: TouchableProps) {
  const { device } = useAppContext().services;
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  const controlId = useId();
  const tapRef = useRef<Tap>(undefined);

  function handlePressIn({ nativeEvent, timeStamp }: GestureResponderEvent) {
    tapRef.current = { controlId, x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp };
    setIsPressed(true);
  }

  function handlePress() {
    if (tapRef.current && isUnintendedTap(tapRef.current, lastHandledTap)) return;
    lastHandledTap = tapRef.current;
    device.playPressHaptic();
    onPress();
  }

  return (
    <TransitionPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={handlePressIn}
      onPressOut={() => setIsPressed(false)}
      onPress={handlePress}
      style={[
        style,
        {
          opacity: disabled ? DISABLED_OPACITY : enabledOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: 'transform',
          transitionDuration: TRANSITION_DURATION_MS,
        },
      ]}
    />
  );
}
