import type { ViewCapture } from '@/services/viewCapture';

import { writeCacheFile } from './fileStore';

export const browserViewCapture: ViewCapture = {
  async captureView(view) {
    const { domToBlob } = await import('modern-screenshot');
    return writeCacheFile(
      await domToBlob(view as unknown as HTMLElement, { scale: devicePixelRatio }),
    );
  },
};
