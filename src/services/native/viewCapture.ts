import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';

export const nativeViewCapture: ViewCapture = {
  async captureView(view) {
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path without a scheme.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
};
