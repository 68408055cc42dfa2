import { buildBirth, buildPregnancy, buildView } from '../../../test/support/builders';
import { TODAY } from '../../../test/support/clock';
import { getWeekOfDate, isAppQuiet } from './pregnancyView';

const ENDED = { type: 'ended', date: '2026-12-20' };
const PAUSED = { type: 'paused', date: '2026-12-20' };
const BORN = buildBirth({ date: '2027-06-12' });

it.each([
  ['2026-09-30', { stage: 'notStarted', daysLeft: 281, progress: 0 }],
  ['2027-02-18', { stage: 'counting', daysLeft: 140, progress: 0.5 }],
  ['2027-07-08', { stage: 'dueDateReached', daysLeft: 0, daysPastDue: 0, progress: 1 }],
  ['2027-08-19', { stage: 'dueDateReached', daysPastDue: 42, progress: 1 }],
  ['2027-08-20', { stage: 'archiveSuggested', progress: 1 }],
])('on %s the countdown is %j', (today, expected) => {
  expect(buildView({ today }).countdown).toMatchObject(expected);
});

it('has no countdown when archived', () => {
  expect(buildView({ isArchived: true }).countdown).toBeNull();
});

describe.each([
  [BORN, 36],
  [ENDED, 11],
  [PAUSED, 11],
])('with the outcome %j', (outcome, expectedLastWeek) => {
  const view = buildView({ outcome, today: '2028-03-01' });

  it('has no countdown', () => {
    expect(view.countdown).toBeNull();
  });

  it('ends the timeline in the week of the outcome', () => {
    expect(view.lastTimelineWeek).toBe(expectedLastWeek);
  });

  it('gives a later date no week', () => {
    expect(getWeekOfDate(view, '2027-06-13')).toBeNull();
  });

  it('accepts entries up to today', () => {
    expect(view.entryDateRange.endDate).toBe('2028-03-01');
  });
});

it('stays quiet after an ended pregnancy is archived', () => {
  const list = { pregnancies: [buildPregnancy({ outcome: ENDED })], activePregnancyId: null };
  expect(isAppQuiet(list, TODAY)).toBe(true);
});

it('stops being quiet when another pregnancy is active', () => {
  const pregnancies = [buildPregnancy({ outcome: ENDED }), buildPregnancy({ id: 'second' })];
  expect(isAppQuiet({ pregnancies, activePregnancyId: 'second' }, TODAY)).toBe(false);
});
