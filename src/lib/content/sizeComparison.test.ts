import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { sizeThemeIdSchema } from '@/types/settings';

import { listWeeks } from '../pregnancy/gestation';
import { getComparisonSubject, getSizeComparison } from './sizeComparison';
import { getWeekContent } from './weekContent';

const THEME_IDS = sizeThemeIdSchema.options;

const listComparisons = (themeId) =>
  listWeeks(1, 40).map((week) => getSizeComparison(themeId, week));
const isWithinTolerance = (actual, expected) => Math.abs(actual / expected - 1) <= 0.3;

describe.each(THEME_IDS)('the %s theme', (themeId) => {
  it('is ordered by week', () => {
    expect(listComparisons(themeId).map(({ week }) => week)).toEqual(listWeeks(1, 40));
  });

  it('has 40 different objects', () => {
    expect(new Set(listComparisons(themeId).map(({ objectName }) => objectName)).size).toBe(40);
  });

  it('names each object with its article', () => {
    const names = listComparisons(themeId).map(({ objectName }) => objectName);
    expect(names.filter((name) => !/^(a [^aeiou]|an [aeiou]|the )/i.test(name))).toEqual([]);
  });

  it('is within 30% of the length from week 5, or of the weight from week 20', () => {
    const mismatches = listComparisons(themeId)
      .slice(4)
      .filter(({ week, typicalLengthCm, typicalWeightG }) => {
        const { lengthCm, weightG } = getWeekContent(week);
        return (
          !isWithinTolerance(typicalLengthCm, lengthCm) &&
          !(week >= 20 && isWithinTolerance(typicalWeightG, weightG))
        );
      });
    expect(mismatches).toEqual([]);
  });
});

describe('the drawings', () => {
  const files = THEME_IDS.flatMap((themeId) =>
    listComparisons(themeId).map(({ illustrationAsset }) =>
      readFileSync(`assets/illustrations/${themeId}/${illustrationAsset}.webp`),
    ),
  );

  it('are 160 different files', () => {
    expect(new Set(files.map((bytes) => createHash('sha1').update(bytes).digest('hex'))).size).toBe(
      160,
    );
  });

  it('take less than 7 MB together', () => {
    expect(files.reduce((byteCount, bytes) => byteCount + bytes.length, 0)).toBeLessThan(7_000_000);
  });
});

it.each([
  [2, 'Pip', 'The egg cell'],
  [3, 'Pip', 'Pip'],
  [3, '', 'Your baby'],
])('in week %i with the name "%s" the subject is "%s"', (week, babyName, expected) => {
  expect(getComparisonSubject(getSizeComparison('fruit', week), babyName)).toBe(expected);
});
