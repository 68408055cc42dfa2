import weeks from '@/constants/content/weeks.json';
import type { WeekContent } from '@/types/content';

/** Length is crown-rump before this week and crown-heel from it. */
export const FIRST_CROWN_HEEL_WEEK = 20;

export function getWeekContent(week: number): WeekContent {
  const content = weeks[week - 1];
  if (!content) throw new RangeError(`week must be an integer from 1 to 40, received ${week}`);
  return content;
}

export function getLengthLabel(week: number): string {
  return week < FIRST_CROWN_HEEL_WEEK ? 'head to bottom' : 'head to heel';
}
