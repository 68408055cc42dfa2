import { buildBirth, buildView } from '../../../test/support/builders';
import { setCurrentTime, TODAY } from '../../../test/support/clock';
import { getToday } from '../dates/calendarDate';
import { createEmptyData } from '../storage/storedData';
import { buildReminderSchedule } from './reminderSchedule';

function buildSchedule({ settings = {}, proUnlocked = false, ...viewOptions } = {}) {
  const data = {
    settings: { ...createEmptyData('imperial').settings, remindersOn: true, ...settings },
    entitlement: { proUnlocked, lastVerifiedAt: null },
  };
  return buildReminderSchedule(buildView({ today: getToday(), ...viewOptions }), data, new Date());
}

describe('reminder dates', () => {
  it('has one reminder for each of the 26 remaining weeks', () => {
    expect(buildSchedule()).toHaveLength(26);
  });

  it('ends on the due date', () => {
    expect(buildSchedule().at(-1).date).toEqual(new Date('2027-07-08T09:00:00Z'));
  });

  it('uses the chosen time', () => {
    const [next] = buildSchedule({ settings: { reminderTime: '18:45' } });
    expect(next.date).toEqual(new Date('2027-01-14T18:45:00Z'));
  });

  it.each([
    ['08:59', 'week-15'],
    ['09:00', 'week-16'],
  ])('at %s on the first day of week 15 starts with %s', (time, expectedId) => {
    setCurrentTime(`2027-01-14T${time}:00`);
    expect(buildSchedule()[0].id).toBe(expectedId);
  });

  it('stays at 09:00 in New York across the change to daylight saving time', () => {
    setCurrentTime('2026-03-01T12:00:00', 'America/New_York');
    expect(buildSchedule({ lmpDate: '2026-01-05' }).slice(0, 2)).toMatchObject([
      { id: 'week-8', date: new Date('2026-03-02T09:00:00-05:00') },
      { id: 'week-9', date: new Date('2026-03-09T09:00:00-04:00') },
    ]);
  });

  it.each([
    ['reminders are off', { settings: { remindersOn: false } }],
    ['the due date has passed', { lmpDate: '2026-04-01' }],
    ['the pregnancy is archived', { isArchived: true }],
    ['the baby is born', { outcome: buildBirth() }],
    ['the pregnancy has ended', { outcome: { type: 'ended', date: TODAY } }],
    ['updates are paused', { outcome: { type: 'paused', date: TODAY } }],
  ])('is empty when %s', (_condition, options) => {
    expect(buildSchedule(options)).toEqual([]);
  });
});

describe('reminder text', () => {
  it('has the name, the object with its article and the week', () => {
    expect(buildSchedule()[1].body).toBe('Pip is now the size of an avocado — week 16');
  });

  it('starts with "Your baby" when there is no name', () => {
    expect(buildSchedule({ babyName: '' })[0].body).toBe(
      'Your baby is now the size of an apple — week 15',
    );
  });

  it('compares the egg cell before conception', () => {
    expect(buildSchedule({ lmpDate: '2027-01-01' })[0].body).toBe(
      'The egg cell is now the size of a speck of paprika — week 2',
    );
  });

  it('uses fruit when the selected theme is locked', () => {
    expect(buildSchedule({ settings: { themeId: 'animals' } })[0].body).toContain('an apple');
  });

  it('has no name, size or week when discreet', () => {
    const bodies = buildSchedule({ settings: { discreetReminders: true } }).map(({ body }) => body);
    expect([...new Set(bodies)]).toEqual(['There’s something new for you in Plumlet.']);
  });
});
