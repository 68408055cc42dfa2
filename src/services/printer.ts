import type { Size } from '@/types/common';

export interface Printer {
  /** The ISO 3166-1 code of the device's region, which selects the default paper. */
  getRegionCode(): string | null;
  /** Writes a PDF without margins to the cache. `pageSize` is in whole points. */
  printToFile(html: string, pageSize: Size): Promise<string>;
}
