import { domToBlob } from 'modern-screenshot';

import type { ViewCapture } from '@/services/viewCapture';

import { writeCacheFile } from './fileStore';

export const browserViewCapture: ViewCapture = {
  async captureView(view) {
    const element = view as unknown as HTMLElement;
    const { width, height } = element.getBoundingClientRect();
    // The `scale` option would round the layout to whole CSS pixels and leave an empty edge.
    const blob = await domToBlob(element, {
      width: Math.round(width * devicePixelRatio),
      height: Math.round(height * devicePixelRatio),
      style: { zoom: String(devicePixelRatio) },
    });
    return writeCacheFile(blob);
  },
};
