import type { Settings, Units } from '@/types/settings';

interface LocalePreferences {
  units: Units;
  /** 0 is Sunday. */
  firstDayOfWeek: number;
  uses24HourClock: boolean;
}

export interface Device {
  createId(): string;
  getLocalePreferences(): LocalePreferences;
  /** Resolves a bundled asset module to a URI that `FileStore` and `ImageProcessor` can read. */
  getAssetUri(assetModule: number): Promise<string>;
  /** Applies the appearance to system views, such as the keyboard and the picker. */
  setAppearance(appearance: Settings['appearance']): void;
  playPressHaptic(): void;
  openSystemSettings(): void;
}
