import type { SizeThemeId, Units } from '@/types/settings';

import type { PregnancyView } from '../pregnancy/pregnancyView';
import type { Paper } from './paper';
import type { Volume } from './volumes';

/** Everything that determines the pages of one PDF. */
export interface BookOptions {
  view: PregnancyView;
  volume: Volume;
  paper: Paper;
  themeId: SizeThemeId;
  units: Units;
}
