import type { SizeThemeId, Units } from '@/types/settings';

import type { PregnancyView } from '../pregnancy/pregnancyView';

/** The values that select the wording and the drawings of a keepsake or a book. */
export interface ContentContext {
  view: PregnancyView;
  themeId: SizeThemeId;
  units: Units;
}
