import { useActivePregnancyView } from '@/hooks/pregnancy/usePregnancyView';
import { getThemePreview, type ThemePreview } from '@/lib/billing/themePreview';
import type { SizeThemeId } from '@/types/settings';

export function useThemePreview(themeId: SizeThemeId): ThemePreview {
  return getThemePreview(themeId, useActivePregnancyView());
}
