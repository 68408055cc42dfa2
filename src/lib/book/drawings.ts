import { ILLUSTRATIONS, type IllustrationName } from '@/constants/illustrations';
import type { SizeThemeId } from '@/types/settings';

import { getSizeComparison } from '../content/sizeComparison';

export interface Drawing {
  /** Unique in a book, and valid in a CSS class name. */
  id: string;
  assetModule: number;
}

export function getInterfaceDrawing(name: IllustrationName): Drawing {
  return { id: name, assetModule: ILLUSTRATIONS[name] };
}

export function getWeekDrawing(themeId: SizeThemeId, week: number): Drawing {
  return { id: `week-${week}`, assetModule: getSizeComparison(themeId, week).illustration };
}
