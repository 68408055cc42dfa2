import { useMemo } from 'react';

import { useStoredData } from '@/hooks/useStoredData';
import type { ContentContext } from '@/lib/content/contentContext';
import { getEffectiveThemeId } from '@/lib/content/sizeComparison';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

export function useContentContext(view: PregnancyView): ContentContext {
  const themeId = useStoredData(getEffectiveThemeId);
  const units = useStoredData((data) => data.settings.units);
  return useMemo(() => ({ view, themeId, units }), [view, themeId, units]);
}
