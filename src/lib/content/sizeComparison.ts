import { FREE_THEME_ID, SIZE_THEMES } from '@/constants/sizeThemes';
import type { SizeComparison } from '@/types/content';
import type { Entitlement, Settings, SizeThemeId } from '@/types/settings';

import { isolateText } from '../text';

const LAST_EGG_CELL_WEEK = 2;

export function getSizeComparison(themeId: SizeThemeId, week: number): SizeComparison {
  const { objects, illustrations } = SIZE_THEMES[themeId];
  const object = objects[week - 1];
  const illustration = object && illustrations[object.illustrationAsset];
  if (!object || illustration === undefined) {
    throw new RangeError(`No size comparison exists for themeId ${themeId} and week ${week}`);
  }
  return { ...object, illustration, comparesEggCell: week <= LAST_EGG_CELL_WEEK };
}

/** The selected theme, or the free one when Pro is locked. */
export function getEffectiveThemeId(data: {
  settings: Settings;
  entitlement: Entitlement;
}): SizeThemeId {
  return data.entitlement.proUnlocked ? data.settings.themeId : FREE_THEME_ID;
}

/** The start of a sentence such as "… is about the size of a lemon". */
export function getComparisonSubject(comparison: SizeComparison, babyName: string): string {
  if (comparison.comparesEggCell) return 'The egg cell';
  return isolateText(babyName) || 'Your baby';
}
