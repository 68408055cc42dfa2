import { SIZE_THEMES } from '@/constants/sizeThemes';
import type { SizeThemeId } from '@/types/settings';

import { getSizeComparison } from '../content/sizeComparison';
import type { PregnancyView } from '../pregnancy/pregnancyView';

const SAMPLE_WEEK = 14;

export interface ThemePreview {
  name: string;
  illustration: number;
  caption: string;
}

/** The theme's comparison for the current week, or for a sample week when no weeks are counting. */
export function getThemePreview(themeId: SizeThemeId, view: PregnancyView | null): ThemePreview {
  const currentWeek = view?.countdown?.age.week;
  const comparison = getSizeComparison(themeId, currentWeek ?? SAMPLE_WEEK);
  const weekLabel = currentWeek ? 'This week' : `Week ${SAMPLE_WEEK}`;
  const label = comparison.comparesEggCell ? 'The egg cell this week' : weekLabel;
  return {
    name: SIZE_THEMES[themeId].name,
    illustration: comparison.illustration,
    caption: `${label}: ${comparison.objectName}`,
  };
}
