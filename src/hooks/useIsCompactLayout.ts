import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 350;

/** Whether the screen is narrow for the user's text size. */
export function useIsCompactLayout(): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_REGULAR_WIDTH;
}
