import { parseISO } from 'date-fns/parseISO';

import type { Reminder } from '@/services/reminders';
import type { SizeThemeId } from '@/types/settings';

import {
  getComparisonSubject,
  getEffectiveThemeId,
  getSizeComparison,
} from '../content/sizeComparison';
import { FIRST_WEEK, getWeekDateRange, LAST_WEEK, listWeeks } from '../pregnancy/gestation';
import type { PregnancyView } from '../pregnancy/pregnancyView';
import type { StoredData } from '../storage/storedData';

const DISCREET_BODY = 'There’s something new for you in Plumlet.';

function formatBody(babyName: string, themeId: SizeThemeId, week: number): string {
  const comparison = getSizeComparison(themeId, week);
  const subject = getComparisonSubject(comparison, babyName);
  return `${subject} is now the size of ${comparison.objectName} — week ${week}`;
}

/** One reminder for each week start after `now`, up to the due date, in the device's time zone. */
export function buildReminderSchedule(
  view: PregnancyView | null,
  data: Pick<StoredData, 'settings' | 'entitlement'>,
  now: Date,
): Reminder[] {
  const { remindersOn, reminderTime, discreetReminders } = data.settings;
  if (!remindersOn || !view?.countdown) return [];

  const themeId = getEffectiveThemeId(data);
  return listWeeks(FIRST_WEEK, LAST_WEEK)
    .map((week) => ({
      id: `week-${week}`,
      date: parseISO(`${getWeekDateRange(view.lmpDate, week).startDate}T${reminderTime}`),
      body: discreetReminders ? DISCREET_BODY : formatBody(view.babyName, themeId, week),
    }))
    .filter(({ date }) => date > now);
}

export function hasRemainingWeeks(view: PregnancyView | null): view is PregnancyView {
  return (view?.countdown?.daysLeft ?? 0) > 0;
}
