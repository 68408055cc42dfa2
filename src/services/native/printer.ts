import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';

export const nativePrinter: Printer = {
  getRegionCode: () => getLocales()[0].regionCode,

  async printToFile(html, { width, height }) {
    // Without `textZoom`, Android's WebView applies the system font scale to the document.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },
};
