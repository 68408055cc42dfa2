import * as fc from 'fast-check';

import { buildPregnancy } from '../../../test/support/builders';
import { addDays } from '../dates/calendarDate';
import { getDatingInput, validateDating } from './dating';
import { calculateDueDate } from './gestation';

const TODAY = '2026-06-01';

function validateInput(input, editedPregnancy) {
  return validateDating({ ...getDatingInput(undefined), ...input }, TODAY, editedPregnancy);
}

it.each([
  [{ dateType: 'due', enteredDate: '2026-11-26' }, '2026-11-26'],
  [{ dateType: 'lmp', enteredDate: '2026-03-10' }, '2026-12-15'],
  [{ dateType: 'conception', enteredDate: '2026-03-10' }, '2026-12-01'],
  [{ dateType: 'ivf', enteredDate: '2026-03-10', embryoAgeDays: 3 }, '2026-11-28'],
  [{ dateType: 'ivf', enteredDate: '2026-03-10', embryoAgeDays: 5 }, '2026-11-26'],
  [{ dateType: 'scan', enteredDate: '2026-03-10', scanWeeks: '12', scanDays: '3' }, '2026-09-19'],
  [{ dateType: 'scan', enteredDate: '2026-03-10', scanWeeks: '12', scanDays: '' }, '2026-09-22'],
])('%j is due on %s', (input, expectedDueDate) => {
  expect(calculateDueDate(validateInput(input).lmpDate)).toBe(expectedDueDate);
});

it.each([
  ['a last period today', { dateType: 'lmp', enteredDate: TODAY }],
  ['a last period exactly 44 weeks ago', { dateType: 'lmp', enteredDate: '2025-07-28' }],
  ['a due date exactly 42 weeks ahead', { dateType: 'due', enteredDate: '2027-03-22' }],
])('accepts %s', (_description, input) => {
  expect(validateInput(input).isValid).toBe(true);
});

it.each([
  [{ enteredDate: null }, 'Choose a date to continue.'],
  [{ dateType: 'lmp', enteredDate: '2026-06-02' }, 'Your last period can’t be in the future.'],
  [
    { dateType: 'conception', enteredDate: '2026-06-02' },
    'The conception date can’t be in the future.',
  ],
  [{ dateType: 'ivf', enteredDate: '2026-06-02' }, 'The transfer date can’t be in the future.'],
  [
    { dateType: 'lmp', enteredDate: '2025-07-27' },
    'That would make you more than 44 weeks along. Please check the date.',
  ],
  [
    { dateType: 'due', enteredDate: '2027-03-23' },
    'That due date is more than 42 weeks away. Please check the date.',
  ],
  [{ dateType: 'scan', enteredDate: TODAY, scanWeeks: '12.5' }, 'Enter 4 to 42 weeks.'],
  [{ dateType: 'scan', enteredDate: TODAY, scanWeeks: '12', scanDays: '7' }, 'Enter 0 to 6 days.'],
])('rejects %j', (input, expectedMessage) => {
  expect(validateInput(input)).toMatchObject({ isValid: false, message: expectedMessage });
});

it('accepts the unchanged date of a pregnancy that began more than 44 weeks ago', () => {
  const pregnancy = buildPregnancy({ lmpDate: '2024-01-01' });
  expect(validateInput(getDatingInput(pregnancy), pregnancy).isValid).toBe(true);
});

it('reopens any saved pregnancy with the input that gives the same dates', () => {
  const inputArbitrary = fc.record({
    dateType: fc.constantFrom('lmp', 'conception', 'ivf', 'scan', 'due'),
    enteredDate: fc.nat(28).map((dayCount) => addDays(TODAY, -dayCount)),
    embryoAgeDays: fc.constantFrom(3, 5),
    scanWeeks: fc.integer({ min: 4, max: 39 }).map(String),
    scanDays: fc.nat(6).map(String),
  });
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { lmpDate } = validateInput(input);
      const pregnancy = buildPregnancy({
        lmpDate,
        dateType: input.dateType,
        enteredDate: input.enteredDate,
      });
      expect(validateInput(getDatingInput(pregnancy))).toMatchObject({ isValid: true, lmpDate });
    }),
    { seed: 280 },
  );
});
