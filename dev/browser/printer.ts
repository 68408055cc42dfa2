import type { Printer } from '@/services/printer';

import { writeCacheFile } from './fileStore';

/** A page cannot write a PDF, so the file holds the HTML and downloads with that extension. */
export const browserPrinter: Printer = {
  getRegionCode: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? null,
  printToFile: (html) => writeCacheFile(new Blob([html], { type: 'text/html' })),
};
