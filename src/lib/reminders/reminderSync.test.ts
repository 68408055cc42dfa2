import { createPregnancyContext } from '../../../test/support/builders';
import { setCurrentTime } from '../../../test/support/clock';
import { setActivePregnancy } from '../pregnancy/savePregnancy';
import { updateSettings } from '../settings/updateSettings';
import { createReminderSync } from './reminderSync';

let context;
let reminders;
let syncReminders;

beforeEach(async () => {
  context = await createPregnancyContext();
  reminders = context.services.reminders;
  reminders.currentPermission = 'granted';
  await updateSettings(context, { remindersOn: true });
  syncReminders = createReminderSync(context);
});

describe('createReminderSync', () => {
  it('leaves one set, with the last time, after overlapping changes', async () => {
    const { schedule } = reminders;
    reminders.schedule = (items) => new Promise(setImmediate).then(() => schedule(items));
    const syncs = [];
    for (const reminderTime of ['10:00', '11:00', '20:00']) {
      await updateSettings(context, { reminderTime });
      syncs.push(syncReminders());
    }
    await Promise.all(syncs);
    expect(reminders.scheduled.map(({ date }) => date.getHours())).toEqual(Array(26).fill(20));
  });

  it('schedules nothing without permission', async () => {
    reminders.currentPermission = 'denied';
    await syncReminders();
    expect(reminders.scheduled).toEqual([]);
  });

  it('reschedules after the time zone changes', async () => {
    await syncReminders();
    setCurrentTime('2027-01-09T21:00:00', 'Asia/Tokyo');
    await syncReminders();
    expect(reminders.scheduled[0].date).toEqual(new Date('2027-01-14T09:00:00+09:00'));
  });

  it.each([
    ['archiving', () => setActivePregnancy(context, null)],
    ['turning on discreet reminders', () => updateSettings(context, { discreetReminders: true })],
  ])('dismisses the delivered week 40 reminder after %s', async (_change, applyChange) => {
    setCurrentTime('2027-07-08T08:00:00');
    await syncReminders();
    setCurrentTime('2027-07-08T09:00:00');
    const [lastReminder] = reminders.scheduled;
    await syncReminders();
    reminders.delivered = [lastReminder];

    await applyChange();
    await syncReminders();
    expect(reminders.delivered).toEqual([]);
  });
});
