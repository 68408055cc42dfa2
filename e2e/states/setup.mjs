import { enterText, pressControls, selectDate } from '../support/actions.mjs';

const SETUP_URL = '/setup?scenario=noPregnancy';
const EARLIER_DATE = { monthOffset: -3, day: 1 };

export default [
  { name: 'welcome', url: '/' },
  { name: 'setup-empty', url: SETUP_URL },
  {
    name: 'setup-calendar',
    url: SETUP_URL,
    prepare: (page) => pressControls(page, /^Your due date/),
  },
  {
    name: 'setup-filled',
    url: SETUP_URL,
    async prepare(page) {
      await pressControls(page, 'Last period');
      await selectDate(page, 'First day of your last period', EARLIER_DATE);
      await enterText(page, 'Baby’s name or nickname (optional)', 'Pip');
    },
  },
  {
    name: 'setup-invalid-date',
    url: SETUP_URL,
    prepare: (page) => selectDate(page, 'Your due date', EARLIER_DATE),
  },
  {
    name: 'setup-ivf',
    url: SETUP_URL,
    async prepare(page) {
      await pressControls(page, 'Use an IVF or scan date', 'IVF transfer');
      await selectDate(page, 'Day of the transfer', EARLIER_DATE);
    },
  },
  {
    name: 'setup-scan',
    url: SETUP_URL,
    async prepare(page) {
      await pressControls(page, 'Use an IVF or scan date', 'Scan result');
      await selectDate(page, 'Day of the scan', EARLIER_DATE);
      await pressControls(page, 'Start my journal');
    },
  },
];
