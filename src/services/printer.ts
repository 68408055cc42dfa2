import type { Size } from '@/types/common';

export interface Printer {
  /** Writes a PDF to the cache and resolves to its URI. `pageSize` is in points. */
  printToFile(html: string, pageSize: Size): Promise<string>;
}
