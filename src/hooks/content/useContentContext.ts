import { useMemo } from 'react';

import { useStoredData } from '@/hooks/useStoredData';
import { getEffectiveThemeId } from '@/lib/content/sizeComparison';
import type { ContentContext } from '@/lib/keepsake/content';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

export function useContentContext(view: PregnancyView): ContentContext {
  const themeId = useStoredData(getEffectiveThemeId);
  const units = useStoredData((data) => data.settings.units);
  return useMemo(() => ({ view, themeId, units }), [view, themeId, units]);
}
