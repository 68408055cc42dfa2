import type { AppContext } from '../appContext';
import { getToday } from '../dates/calendarDate';
import { findActivePregnancyView } from '../pregnancy/pregnancyView';
import { createStateSync } from '../stateSync';
import { buildReminderSchedule } from './reminderSchedule';

async function readReminderState({ database, services }: AppContext) {
  const data = database.getData();
  const { pregnancyList, settings } = data;
  const view = findActivePregnancyView(pregnancyList, getToday());
  const schedule = buildReminderSchedule(view, data, new Date());
  const canSchedule = schedule.length > 0 && (await services.reminders.permission()) === 'granted';

  return {
    schedule: canSchedule ? schedule : [],
    // A change of either must dismiss delivered reminders, also when none is left to schedule.
    countedPregnancyId: view?.countdown ? view.id : null,
    isDiscreet: settings.discreetReminders,
  };
}

/** Returns the function that synchronizes the device's reminders with the stored data. */
export function createReminderSync(context: AppContext): () => Promise<void> {
  const { reminders } = context.services;
  return createStateSync(
    () => readReminderState(context),
    async ({ schedule }) => {
      await reminders.cancelAll();
      await reminders.dismissDelivered();
      if (schedule.length > 0) await reminders.schedule(schedule);
    },
  );
}
