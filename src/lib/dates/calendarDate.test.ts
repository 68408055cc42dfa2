import { getMonthStart } from './calendarDate';

it.each([
  ['2027-01-31', 0, '2027-01-01'],
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-31', -1, '2026-12-01'],
])('the month of %s offset by %i starts on %s', (date, monthOffset, expected) => {
  expect(getMonthStart(date, monthOffset)).toBe(expected);
});
