import { act } from '@testing-library/react-native';

import { deletePregnancy } from '@/lib/pregnancy/deletePregnancy';
import { setActivePregnancy, updatePregnancy } from '@/lib/pregnancy/savePregnancy';
import { resetData } from '@/lib/recovery/resetData';
import { updateSettings } from '@/lib/settings/updateSettings';

import { flushAsyncWork, launchApp, relaunchApp, setAppState } from '../support/app';
import { addEntry, addPregnancy, buildBirth, createPregnancyContext } from '../support/builders';
import { setCurrentTime, TODAY } from '../support/clock';

let context;
let pregnancyId;
let reminders;
let widgets;

async function launchWithRemindersOn(pregnancyOptions) {
  const seeded = await createPregnancyContext({
    ...pregnancyOptions,
    settings: { remindersOn: true },
  });
  ({ reminders, widgets } = seeded.services);
  pregnancyId = seeded.pregnancyId;
  reminders.currentPermission = 'granted';
  context = await launchApp(seeded.services);
}

async function applyChange(change) {
  await act(change);
  await flushAsyncWork();
}

const setOutcome = (outcome) => updatePregnancy(context, pregnancyId, { outcome });

describe.each([
  ['the baby is born', () => setOutcome(buildBirth())],
  ['the pregnancy has ended', () => setOutcome({ type: 'ended', date: TODAY })],
  ['updates are paused', () => setOutcome({ type: 'paused', date: TODAY })],
  ['the pregnancy is archived', () => setActivePregnancy(context, null)],
  ['the pregnancy is deleted', () => deletePregnancy(context, pregnancyId)],
  ['the data is reset', () => resetData(context)],
])('when %s', (_condition, change) => {
  beforeEach(async () => {
    await launchWithRemindersOn();
    reminders.deliverNext();
    expect(reminders.delivered).toHaveLength(1);
    await applyChange(change);
  });

  it('cancels the scheduled reminders', () => {
    expect(reminders.scheduled).toEqual([]);
  });

  it('dismisses the delivered reminders', () => {
    expect(reminders.delivered).toEqual([]);
  });

  it('makes the widgets neutral', () => {
    expect(widgets.getVisibleProps(TODAY).kind).toBe('neutral');
  });
});

describe('an active pregnancy', () => {
  beforeEach(() => launchWithRemindersOn());

  async function setProOwnership(ownsPro) {
    context.services.billing.account.ownsPro = ownsPro;
    await setAppState('active');
    await flushAsyncWork();
  }

  async function selectAnimals() {
    await setProOwnership(true);
    await applyChange(() => updateSettings(context, { themeId: 'animals' }));
  }

  it('reschedules for a new name', async () => {
    await applyChange(() => updatePregnancy(context, pregnancyId, { babyName: 'Bean' }));
    expect(reminders.scheduled[0].body).toBe('Bean is now the size of an apple — week 15');
  });

  it('reschedules for new dates', async () => {
    await applyChange(() => updatePregnancy(context, pregnancyId, { lmpDate: '2026-10-02' }));
    expect(reminders.scheduled[0].date).toEqual(new Date('2027-01-15T09:00:00Z'));
  });

  it('reschedules for another active pregnancy', async () => {
    await applyChange(() => addPregnancy(context, { lmpDate: '2026-11-10', babyName: 'Bean' }));
    expect(reminders.scheduled[0].body).toBe('Bean is now the size of a cherry — week 9');
  });

  it('reschedules for a new theme', async () => {
    await selectAnimals();
    expect(reminders.scheduled[0].body).toContain('a hummingbird');
  });

  it('reschedules with fruit after a refund', async () => {
    await selectAnimals();
    await setProOwnership(false);
    expect(reminders.scheduled[0].body).toContain('an apple');
  });

  it('reschedules when updates resume', async () => {
    await applyChange(() => setOutcome({ type: 'paused', date: TODAY }));
    await applyChange(() => setOutcome({ type: 'expecting' }));
    expect(reminders.scheduled).toHaveLength(26);
  });

  it('shows a new theme on the widgets', async () => {
    await selectAnimals();
    expect(widgets.getVisibleProps(TODAY).objectName).toBe('a baby hedgehog');
  });

  it.each([
    ['a saved entry', () => addEntry(context)],
    ['an unrelated setting', () => updateSettings(context, { appearance: 'dark' })],
  ])('writes nothing to the device for %s', async (_condition, change) => {
    const writeToDevice = jest.fn();
    reminders.cancelAll = writeToDevice;
    widgets.updateTimeline = writeToDevice;
    await applyChange(change);
    expect(writeToDevice).not.toHaveBeenCalled();
  });
});

describe('a pregnancy from 2026-01-05 in New York', () => {
  function launchOn(date) {
    setCurrentTime(`${date}T12:00:00`, 'America/New_York');
    return launchWithRemindersOn({ lmpDate: '2026-01-05' });
  }

  async function archiveAndRestart() {
    await launchOn('2026-09-14');
    await applyChange(() => setActivePregnancy(context, null));
    await relaunchApp(context.services);
  }

  it('advances the widgets to week 14 on the day after the app was last opened', async () => {
    await launchOn('2026-04-12');
    expect(widgets.getVisibleProps('2026-04-13')).toMatchObject({
      week: 14,
      objectName: 'a lemon',
      daysLeft: 182,
    });
  });

  it('has no reminder after archiving and a restart', async () => {
    await archiveAndRestart();
    expect(reminders.scheduled).toEqual([]);
  });

  it('has neutral widgets after archiving and a restart', async () => {
    await archiveAndRestart();
    expect(widgets.getVisibleProps('2026-09-14').kind).toBe('neutral');
  });
});
