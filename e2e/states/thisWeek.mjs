import { pressControls, scrollToText } from '../support/actions.mjs';

export default [
  { name: 'week-current', url: '/?scenario=emptyJournal' },
  {
    name: 'week-details',
    url: '/?scenario=emptyJournal',
    prepare: (page) => scrollToText(page, 'Did you know?'),
  },
  {
    name: 'week-links',
    url: '/?scenario=emptyJournal',
    prepare: (page) => scrollToText(page, 'Update my pregnancy'),
  },
  {
    name: 'week-browsing',
    url: '/?scenario=emptyJournal',
    prepare: (page) => pressControls(page, ...Array(6).fill('Next week')),
  },
  { name: 'week-no-pregnancy', url: '/?scenario=noPregnancy' },
  { name: 'week-before-week-1', url: '/?scenario=beforeWeek1' },
  { name: 'week-due-date', url: '/?scenario=dueDate' },
  { name: 'week-past-due', url: '/?scenario=pastDue' },
  { name: 'week-archive-offer', url: '/?scenario=archiveSuggested' },
  { name: 'week-long-name', url: '/?scenario=longText' },
  { name: 'week-born', url: '/?scenario=born' },
  { name: 'week-ended', url: '/?scenario=ended' },
  { name: 'week-paused', url: '/?scenario=paused' },
  { name: 'when-to-call', url: '/when-to-call?scenario=emptyJournal' },
  { name: 'not-found', url: '/unknown?scenario=emptyJournal' },
];
