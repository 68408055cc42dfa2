import * as fc from 'fast-check';

import { setCurrentTime } from '../../../test/support/clock';
import { addDays, countDaysBetween, getToday } from '../dates/calendarDate';
import {
  calculateDueDate,
  calculateGestationalAge,
  formatLongAge,
  formatShortAge,
  getTrimester,
  getWeekDateRange,
} from './gestation';

const PROPERTY_OPTIONS = { seed: 280, numRuns: 500 };
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const dateArbitrary = fc
  .integer({ min: 0, max: 7300 })
  .map((dayCount) => addDays('2020-01-01', dayCount));

describe('calculateGestationalAge', () => {
  it.each([
    ['2025-12-01', '0w 0d', 1],
    ['2026-01-05', '0w 0d', 1],
    ['2026-01-18', '1w 6d', 1],
    ['2026-01-19', '2w 0d', 2],
    ['2026-04-15', '14w 2d', 14],
    ['2026-10-12', '40w 0d', 40],
    ['2026-10-27', '42w 1d', 40],
  ])('on %s is %s, shown as week %i', (date, expectedAge, expectedWeek) => {
    const age = calculateGestationalAge('2026-01-05', date);
    expect([formatShortAge(age), age.week]).toEqual([expectedAge, expectedWeek]);
  });

  it('counts a whole day across the start of daylight saving time', () => {
    setCurrentTime('2026-03-09T00:00:00', 'America/New_York');
    expect(new Date().toISOString()).toBe('2026-03-09T04:00:00.000Z');
    expect(formatShortAge(calculateGestationalAge('2026-01-05', getToday()))).toBe('9w 0d');
  });
});

it.each([
  [1, 1],
  [13, 1],
  [14, 2],
  [27, 2],
  [28, 3],
  [40, 3],
])('week %i is in trimester %i', (week, expected) => {
  expect(getTrimester(week)).toBe(expected);
});

it.each([
  ['2026-01-06', '1 day'],
  ['2026-01-12', '1 week'],
  ['2026-04-15', '14 weeks and 2 days'],
])('the age on %s reads "%s"', (date, expected) => {
  expect(formatLongAge(calculateGestationalAge('2026-01-05', date))).toBe(expected);
});

describe('for any last period', () => {
  it('the due date is 280 days later', () => {
    fc.assert(
      fc.property(dateArbitrary, (lmpDate) => {
        expect(countDaysBetween(lmpDate, calculateDueDate(lmpDate))).toBe(280);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('both ends of a week belong to that week', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 1, max: 40 }), (lmpDate, week) => {
        const { startDate, endDate } = getWeekDateRange(lmpDate, week);
        expect(
          [startDate, endDate].map((date) =>
            formatShortAge(calculateGestationalAge(lmpDate, date)),
          ),
        ).toEqual([`${week}w 0d`, `${week}w 6d`]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('the age depends on neither the time zone nor the time of day', () => {
    const timeArbitrary = fc.constantFrom('00:00:00', '02:30:00', '23:59:59');
    fc.assert(
      fc.property(
        dateArbitrary,
        fc.nat(322),
        timeArbitrary,
        fc.constantFrom(...TIME_ZONES),
        (lmpDate, dayCount, time, timeZone) => {
          setCurrentTime(`${addDays(lmpDate, dayCount)}T${time}`, timeZone);
          expect(calculateGestationalAge(lmpDate, getToday()).totalDays).toBe(dayCount);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
