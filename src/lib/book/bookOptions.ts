import type { ContentContext } from '../content/contentContext';
import type { Paper } from './paper';
import type { Volume } from './volumes';

/** Everything that determines the pages of one PDF. */
export interface BookOptions extends ContentContext {
  volume: Volume;
  paper: Paper;
}
