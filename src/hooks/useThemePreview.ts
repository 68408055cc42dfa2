import { getThemePreview, type ThemePreview } from '@/lib/billing/themePreview';
import type { SizeThemeId } from '@/types/settings';

import { useActivePregnancyView } from './usePregnancy';

export function useThemePreview(themeId: SizeThemeId): ThemePreview {
  return getThemePreview(themeId, useActivePregnancyView());
}
