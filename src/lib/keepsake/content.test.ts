import { buildBirth, buildView } from '../../../test/support/builders';
import { buildComparisonContent } from './comparisonContent';
import { buildKeepsakeContent, describeContent } from './content';

function createContext({ themeId = 'fruit', units = 'imperial', ...viewOptions } = {}) {
  return { view: buildView(viewOptions), themeId, units };
}

function getKeepsakeText(scope, options) {
  return describeContent(buildKeepsakeContent(createContext(options), scope));
}

function getComparisonText(pair, options) {
  return describeContent(buildComparisonContent(createContext(options), pair));
}

describe('a week', () => {
  const WEEK_14 = { type: 'week', week: 14 };

  it('has the name, the size object and the measurements', () => {
    expect(getKeepsakeText(WEEK_14)).toBe(
      '14 weeks, of growing Pip, about the size of, a lemon, 3.3 in · 1.5 oz',
    );
  });

  it('uses the selected theme', () => {
    expect(getKeepsakeText(WEEK_14, { themeId: 'animals' })).toContain('a baby hedgehog');
  });

  it('uses the selected units', () => {
    expect(getKeepsakeText(WEEK_14, { units: 'metric' })).toMatch(/ cm · \d+ g$/);
  });

  it('needs no baby name', () => {
    expect(getKeepsakeText(WEEK_14, { babyName: '' })).toContain('of growing our little one');
  });

  it('states that week 2 compares the egg cell', () => {
    expect(getKeepsakeText({ type: 'week', week: 2 })).toBe(
      'Week 2, where it all begins, the egg cell is the size of, a speck of paprika',
    );
  });

  it('uses the future tense for a future week', () => {
    expect(getKeepsakeText({ type: 'week', week: 20 })).toContain(
      'At 20 weeks, Pip, will be the size of, a banana',
    );
  });
});

describe('a trimester', () => {
  const getTrimesterText = (trimester, options) =>
    getKeepsakeText({ type: 'trimester', trimester }, options);

  it('runs from its first week to the last week reached', () => {
    expect(getTrimesterText(2, { today: '2027-02-21' })).toBe(
      'Second trimester, of growing Pip, week 14 to week 20, from a lemon to a banana',
    );
  });

  it('shows one size during its first week', () => {
    expect(getTrimesterText(2)).toContain('about the size of, a lemon');
  });

  it('states that week 1 compares the egg cell', () => {
    expect(getTrimesterText(1)).toContain('week 1 (egg\u00a0cell) to week 13');
  });

  it('is whole while it is in the future', () => {
    expect(getTrimesterText(3)).toContain('still ahead for Pip, week 28 to week 40');
  });

  it('has only the dates of the weeks reached when the pregnancy has ended', () => {
    const outcome = { type: 'ended', date: '2026-12-12' };
    expect(getTrimesterText(1, { outcome })).toBe('First trimester, Pip, Oct 8 – Dec 16, 2026');
  });
});

describe('a birth announcement', () => {
  it('omits the details that were not entered', () => {
    const birth = buildBirth();
    expect(getKeepsakeText({ type: 'birth', birth }, { babyName: '', outcome: birth })).toBe(
      'Welcome to the world, little one, born on, January 9, 2027',
    );
  });
});

describe('a comparison', () => {
  const WEEK_8 = { date: '2026-11-26', week: 8 };

  it.each([
    [WEEK_8, 'on the same day'],
    [{ date: '2026-11-29', week: 8 }, '3 days apart'],
    [{ date: '2026-12-09', week: 9 }, '1 week apart'],
    [{ date: '2027-01-09', week: null }, '6 weeks apart'],
  ])('states the interval to %j as "%s"', (later, expectedText) => {
    expect(getComparisonText([WEEK_8, later])).toContain(`Pip · ${expectedText}`);
  });

  it('states that week 2 compares the egg cell', () => {
    expect(getComparisonText([{ date: '2026-10-15', week: 2 }, WEEK_8])).toContain(
      'Week 2, egg cell: a speck of paprika',
    );
  });
});
