import { useStoredData } from '@/hooks/useStoredData';
import { getEffectiveThemeId, getSizeComparison } from '@/lib/content/sizeComparison';
import type { SizeComparison } from '@/types/content';

export function useSizeComparison(week: number): SizeComparison {
  return getSizeComparison(useStoredData(getEffectiveThemeId), week);
}
