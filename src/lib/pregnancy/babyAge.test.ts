import { formatBabyAge } from './babyAge';

it.each([
  ['2027-01-01', 'Born today'],
  ['2027-01-02', '1 day old'],
  ['2027-01-15', '2 weeks old'],
  ['2027-04-01', '3 months old'],
  ['2029-01-01', '2 years old'],
])('on %s a baby born on 2027-01-01 reads "%s"', (today, expected) => {
  expect(formatBabyAge('2027-01-01', today)).toBe(expected);
});
