import type { Printer } from '@/services/printer';

import { writeCacheFile } from './fileStore';

export const browserPrinter: Printer = {
  printToFile: (html) => writeCacheFile(new Blob([html], { type: 'text/html' })),
};
