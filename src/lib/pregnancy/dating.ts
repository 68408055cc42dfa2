import type { CalendarDate } from '@/types/common';
import type { DateType, Pregnancy } from '@/types/pregnancy';

import { addDays, countDaysBetween } from '../dates/calendarDate';
import { normalizeDigits } from '../text';
import { calculateDueDate, calculateGestationalAge, TERM_DAYS } from './gestation';

const CONCEPTION_DAY = 14;
const MAX_WEEKS_SINCE_LMP = 44;
const MAX_WEEKS_UNTIL_DUE = 42;
const SCAN_WEEK_RANGE = { min: 4, max: 42 };
const SCAN_DAY_RANGE = { min: 0, max: 6 };

export interface DatingInput {
  dateType: DateType;
  enteredDate: CalendarDate | null;
  embryoAgeDays: number;
  scanWeeks: string;
  scanDays: string;
}

type DatingResult =
  | { isValid: true; enteredDate: CalendarDate; lmpDate: CalendarDate }
  | { isValid: false; field: keyof DatingInput; message: string };

const FUTURE_DATE_MESSAGES: Record<Exclude<DateType, 'due'>, string> = {
  lmp: 'Your last period can’t be in the future.',
  conception: 'The conception date can’t be in the future.',
  ivf: 'The transfer date can’t be in the future.',
  scan: 'The scan date can’t be in the future.',
};

/** Empty text counts as 0. */
function parseNumber(text: string): number {
  return Number(normalizeDigits(text));
}

/** The gestational age, in days, on the entered date. */
function getGestationalDays(input: DatingInput): number {
  switch (input.dateType) {
    case 'lmp':
      return 0;
    case 'conception':
      return CONCEPTION_DAY;
    case 'ivf':
      return CONCEPTION_DAY + input.embryoAgeDays;
    case 'scan':
      return parseNumber(input.scanWeeks) * 7 + parseNumber(input.scanDays);
    case 'due':
      return TERM_DAYS;
  }
}

function isIntegerInRange(text: string, { min, max }: { min: number; max: number }): boolean {
  const value = parseNumber(text);
  return Number.isInteger(value) && value >= min && value <= max;
}

function rejectField(field: keyof DatingInput, message: string): DatingResult {
  return { isValid: false, field, message };
}

/** Derives `lmpDate`. The range rules do not apply while `editedPregnancy`'s dates are unchanged. */
export function validateDating(
  input: DatingInput,
  today: CalendarDate,
  editedPregnancy?: Pregnancy,
): DatingResult {
  const { dateType, enteredDate } = input;
  if (enteredDate === null) return rejectField('enteredDate', 'Choose a date to continue.');
  if (dateType === 'scan' && !isIntegerInRange(input.scanWeeks, SCAN_WEEK_RANGE)) {
    return rejectField(
      'scanWeeks',
      `Enter ${SCAN_WEEK_RANGE.min} to ${SCAN_WEEK_RANGE.max} weeks.`,
    );
  }
  if (dateType === 'scan' && !isIntegerInRange(input.scanDays, SCAN_DAY_RANGE)) {
    return rejectField('scanDays', `Enter ${SCAN_DAY_RANGE.min} to ${SCAN_DAY_RANGE.max} days.`);
  }

  const lmpDate = addDays(enteredDate, -getGestationalDays(input));
  const result = { isValid: true, enteredDate, lmpDate } as const;
  if (lmpDate === editedPregnancy?.lmpDate && enteredDate === editedPregnancy.enteredDate)
    return result;

  if (dateType !== 'due' && enteredDate > today)
    return rejectField('enteredDate', FUTURE_DATE_MESSAGES[dateType]);
  if (countDaysBetween(lmpDate, today) > MAX_WEEKS_SINCE_LMP * 7) {
    return rejectField(
      'enteredDate',
      `That would make you more than ${MAX_WEEKS_SINCE_LMP} weeks along. Please check the date.`,
    );
  }
  if (countDaysBetween(today, calculateDueDate(lmpDate)) > MAX_WEEKS_UNTIL_DUE * 7) {
    return rejectField(
      'enteredDate',
      `That due date is more than ${MAX_WEEKS_UNTIL_DUE} weeks away. Please check the date.`,
    );
  }
  return result;
}

/** The input that produced `pregnancy`'s dates, or the defaults for a new pregnancy. */
export function getDatingInput(pregnancy: Pregnancy | undefined): DatingInput {
  const defaults: DatingInput = {
    dateType: 'due',
    enteredDate: null,
    embryoAgeDays: 5,
    scanWeeks: '',
    scanDays: '',
  };
  if (!pregnancy) return defaults;

  const { dateType, enteredDate, lmpDate } = pregnancy;
  const age = calculateGestationalAge(lmpDate, enteredDate);
  const input = { ...defaults, dateType, enteredDate };
  if (dateType === 'ivf') return { ...input, embryoAgeDays: age.totalDays - CONCEPTION_DAY };
  if (dateType === 'scan')
    return { ...input, scanWeeks: String(age.completedWeeks), scanDays: String(age.remainderDays) };
  return input;
}
