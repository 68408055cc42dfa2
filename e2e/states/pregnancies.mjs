import { enterText, pressControls, selectDate } from '../support/actions.mjs';

const LIST_URL = '/pregnancies?scenario=twoPregnancies';

export default [
  { name: 'pregnancies-list', url: LIST_URL },
  { name: 'pregnancies-empty', url: '/pregnancies?scenario=noPregnancy' },
  { name: 'pregnancies-ended', url: '/pregnancies?scenario=ended' },
  { name: 'pregnancies-long-text', url: '/pregnancies?scenario=longText' },
  {
    name: 'pregnancies-archived-journal',
    url: LIST_URL,
    prepare: (page) => pressControls(page, 'Open journal'),
  },
  {
    name: 'pregnancies-delete',
    url: LIST_URL,
    prepare: (page) => pressControls(page, 'Delete', 'Delete pregnancy'),
  },
  {
    name: 'pregnancies-move-entries',
    url: '/pregnancies?scenario=week14',
    async prepare(page) {
      await pressControls(page, 'Edit name and dates');
      await selectDate(page, 'First day of your last period', { monthOffset: -1, day: 1 });
      await pressControls(page, 'Save changes');
    },
  },
  { name: 'outcome-choices', url: '/update-pregnancy?scenario=emptyJournal' },
  { name: 'outcome-choices-ended', url: '/update-pregnancy?scenario=ended' },
  { name: 'outcome-birth-form', url: '/birth?scenario=dueDate' },
  {
    name: 'outcome-birth-invalid',
    url: '/birth?scenario=dueDate',
    async prepare(page) {
      await enterText(page, 'Weight (lb)', '3400');
      await pressControls(page, 'Save');
    },
  },
];
