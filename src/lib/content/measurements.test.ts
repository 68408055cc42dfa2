import { formatLength, formatWeight } from './measurements';

it.each([
  [null, 'imperial', 'too small to weigh'],
  [1, 'imperial', 'under 0.1 oz'],
  [43, 'imperial', '1.5 oz'],
  [453, 'imperial', '1 lb'],
  [3619, 'imperial', '7 lb 15.7 oz'],
  [3628, 'imperial', '8 lb'],
  [3619, 'metric', '3,619 g'],
])('%s g in %s units reads "%s"', (weightG, units, expected) => {
  expect(formatWeight(weightG, units)).toBe(expected);
});

it.each([
  [null, 'metric', 'too small to measure'],
  [0.1, 'imperial', 'under 0.1 in'],
  [8.4, 'imperial', '3.3 in'],
  [51, 'metric', '51.0 cm'],
])('%s cm in %s units reads "%s"', (lengthCm, units, expected) => {
  expect(formatLength(lengthCm, units)).toBe(expected);
});
