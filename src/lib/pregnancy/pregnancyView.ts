import type { CalendarDate, DateRange } from '@/types/common';
import type { Birth, Outcome, Pregnancy, PregnancyList, Trimester } from '@/types/pregnancy';

import { addDays, countDaysBetween, getLaterDate } from '../dates/calendarDate';
import {
  calculateDueDate,
  calculateGestationalAge,
  getTrimester,
  LAST_WEEK,
  MAX_DAYS_PAST_DUE,
  TERM_DAYS,
  TRIMESTERS,
  type GestationalAge,
} from './gestation';

export interface Countdown {
  stage: 'notStarted' | 'counting' | 'dueDateReached' | 'archiveSuggested';
  age: GestationalAge;
  daysLeft: number;
  daysPastDue: number;
  /** From 0 to 1. */
  progress: number;
}

/** What every screen, reminder, widget and export may show of a pregnancy on a given day. */
export interface PregnancyView {
  id: string;
  pregnancy: Pregnancy;
  lmpDate: CalendarDate;
  dueDate: CalendarDate;
  /** The name given at birth, else the name from Setup, else an empty string. */
  babyName: string;
  /** Selects wording only. The fields below decide what is visible. */
  phase: Outcome['type'];
  isArchived: boolean;
  /** `null` turns off the weekly guide, the reminders and the widgets. */
  countdown: Countdown | null;
  birth: Birth | null;
  /** Hides sizes, the due date and every invitation to buy or to start again. */
  isQuiet: boolean;
  /** Keeps the advice on the baby's movements visible. Pausing does not hide it. */
  mayBePregnant: boolean;
  /** From `lmpDate` to the due date, or to the day on which the week count stopped. */
  dateRange: DateRange;
  lastReachedWeek: number;
  lastTimelineWeek: number;
  /** Entries from this day on belong to no week. `null` while the weeks still count. */
  firstUncountedDate: CalendarDate | null;
  /** The dates that the editor and the import accept. */
  entryDateRange: DateRange;
}

function getCountdownStage(elapsedDays: number): Countdown['stage'] {
  if (elapsedDays < 0) return 'notStarted';
  if (elapsedDays < TERM_DAYS) return 'counting';
  return elapsedDays <= TERM_DAYS + MAX_DAYS_PAST_DUE ? 'dueDateReached' : 'archiveSuggested';
}

function calculateCountdown(lmpDate: CalendarDate, today: CalendarDate): Countdown {
  const elapsedDays = countDaysBetween(lmpDate, today);
  const age = calculateGestationalAge(lmpDate, today);
  return {
    stage: getCountdownStage(elapsedDays),
    age,
    daysLeft: Math.max(0, TERM_DAYS - elapsedDays),
    daysPastDue: Math.max(0, elapsedDays - TERM_DAYS),
    progress: Math.min(1, age.totalDays / TERM_DAYS),
  };
}

function getFirstUncountedDate(outcome: Outcome): CalendarDate | null {
  if (outcome.type === 'expecting') return null;
  return outcome.type === 'born' ? outcome.date : addDays(outcome.date, 1);
}

/** The only function that interprets `pregnancy.outcome`. */
export function buildPregnancyView(
  pregnancy: Pregnancy,
  activePregnancyId: string | null,
  today: CalendarDate,
): PregnancyView {
  const { id, lmpDate, outcome } = pregnancy;
  const isArchived = id !== activePregnancyId;
  const isExpecting = outcome.type === 'expecting';
  const birth = outcome.type === 'born' ? outcome : null;
  const dueDate = calculateDueDate(lmpDate);
  const lastCountedDate = addDays(dueDate, MAX_DAYS_PAST_DUE);
  const lastReachedWeek = calculateGestationalAge(lmpDate, isExpecting ? today : outcome.date).week;

  return {
    id,
    pregnancy,
    lmpDate,
    dueDate,
    babyName: birth?.name || pregnancy.babyName,
    phase: outcome.type,
    isArchived,
    countdown: isExpecting && !isArchived ? calculateCountdown(lmpDate, today) : null,
    birth,
    isQuiet: outcome.type === 'ended' || outcome.type === 'paused',
    mayBePregnant: isExpecting || outcome.type === 'paused',
    dateRange: {
      startDate: lmpDate,
      endDate: isExpecting ? dueDate : getLaterDate(lmpDate, outcome.date),
    },
    lastReachedWeek,
    lastTimelineWeek: isExpecting ? LAST_WEEK : lastReachedWeek,
    firstUncountedDate: getFirstUncountedDate(outcome),
    entryDateRange: {
      startDate: lmpDate,
      endDate: isExpecting ? lastCountedDate : getLaterDate(lastCountedDate, today),
    },
  };
}

export function findPregnancyView(
  { pregnancies, activePregnancyId }: PregnancyList,
  pregnancyId: string | null | undefined,
  today: CalendarDate,
): PregnancyView | null {
  const pregnancy = pregnancies.find(({ id }) => id === pregnancyId);
  return pregnancy ? buildPregnancyView(pregnancy, activePregnancyId, today) : null;
}

export function findActivePregnancyView(
  list: PregnancyList,
  today: CalendarDate,
): PregnancyView | null {
  return findPregnancyView(list, list.activePregnancyId, today);
}

/** The active pregnancy first, then the others from the most recent. */
export function listPregnancyViews(list: PregnancyList, today: CalendarDate): PregnancyView[] {
  return list.pregnancies
    .map((pregnancy) => buildPregnancyView(pregnancy, list.activePregnancyId, today))
    .sort(
      (first, second) =>
        Number(first.isArchived) - Number(second.isArchived) ||
        countDaysBetween(first.lmpDate, second.lmpDate),
    );
}

export function listTimelineTrimesters({ lastTimelineWeek }: PregnancyView): Trimester[] {
  return TRIMESTERS.filter((trimester) => trimester <= getTrimester(lastTimelineWeek));
}

/** The week that `date` is listed under, or `null` after the week count stopped. */
export function getWeekOfDate(view: PregnancyView, date: CalendarDate): number | null {
  if (view.firstUncountedDate !== null && date >= view.firstUncountedDate) return null;
  return calculateGestationalAge(view.lmpDate, date).week;
}

/**
 * `isQuiet` for screens that belong to no pregnancy. Without an active one it follows the most
 * recently changed, so archiving after a loss does not bring the invitations back.
 */
export function isAppQuiet(list: PregnancyList, today: CalendarDate): boolean {
  const [latest] = [...list.pregnancies].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  return findPregnancyView(list, list.activePregnancyId ?? latest?.id, today)?.isQuiet ?? false;
}
