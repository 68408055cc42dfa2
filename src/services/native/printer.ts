import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';

export const nativePrinter: Printer = {
  printToFile: async (html, pageSize) => (await printToFileAsync({ html, ...pageSize })).uri,
};
