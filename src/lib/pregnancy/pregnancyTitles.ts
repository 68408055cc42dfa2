import { isolateText } from '../text';
import type { PregnancyView } from './pregnancyView';

export function getJournalTitle({ babyName }: PregnancyView): string {
  return babyName ? `${isolateText(babyName)}’s journal` : 'My journal';
}

export function getPregnancyTitle({ pregnancy, babyName, dateRange }: PregnancyView): string {
  return pregnancy.label || babyName || `${dateRange.endDate.slice(0, 4)} pregnancy`;
}
