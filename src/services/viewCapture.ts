import type { View } from 'react-native';

export interface ViewCapture {
  /** Writes the view's pixels to a cache file and resolves to its URI. */
  captureView(view: View): Promise<string>;
}
