import { getVisibleText, pressControls, scrollToText } from '../support/actions.mjs';

const SETTINGS_URL = '/settings?scenario=emptyJournal';

async function enableReminders(page) {
  await pressControls(page, 'Weekly reminders');
  await scrollToText(page, 'Reminder time');
}

export default [
  {
    name: 'reminders-offer',
    url: '/?scenario=emptyJournal',
    prepare: (page) => scrollToText(page, 'Never miss a week'),
  },
  {
    name: 'reminders-offer-accepted',
    url: '/?scenario=emptyJournal',
    async prepare(page) {
      await pressControls(page, 'Remind me');
      await scrollToText(page, 'You’re all set');
    },
  },
  {
    name: 'reminders-offer-denied',
    url: '/?scenario=emptyJournal&notifications=denied',
    async prepare(page) {
      await pressControls(page, 'Remind me');
      await scrollToText(page, 'Enable in system settings');
    },
  },
  { name: 'reminders-on', url: SETTINGS_URL, prepare: enableReminders },
  {
    name: 'reminders-denied',
    url: `${SETTINGS_URL}&notifications=denied`,
    prepare: enableReminders,
  },
  {
    name: 'reminders-time',
    url: SETTINGS_URL,
    async prepare(page) {
      await pressControls(page, 'Weekly reminders', 'Reminder time');
      await getVisibleText(page, 'Set time').waitFor();
    },
  },
];
