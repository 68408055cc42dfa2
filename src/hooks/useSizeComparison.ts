import { getEffectiveThemeId, getSizeComparison } from '@/lib/content/sizeComparison';
import type { SizeComparison } from '@/types/content';

import { useStoredData } from './useStoredData';

export function useSizeComparison(week: number): SizeComparison {
  return getSizeComparison(useStoredData(getEffectiveThemeId), week);
}
