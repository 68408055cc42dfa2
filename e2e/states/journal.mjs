import {
  chooseFiles,
  enterText,
  openApp,
  pressControls,
  scrollToText,
} from '../support/actions.mjs';

const JOURNAL_URL = '/journal?scenario=week14';
const EDITOR_URL = '/editor?scenario=emptyJournal';

async function searchJournal(page, query) {
  await pressControls(page, 'Search');
  await enterText(page, 'Search your journal', query);
}

const writeBody = (page) =>
  enterText(
    page,
    'Your words',
    'Told my best friend today. She guessed before I finished the sentence.',
  );

export default [
  { name: 'journal-timeline', url: JOURNAL_URL },
  { name: 'journal-empty', url: '/journal?scenario=emptyJournal' },
  { name: 'journal-empty-filter', url: JOURNAL_URL, prepare: (page) => pressControls(page, 'T3') },
  { name: 'journal-week-picker', url: JOURNAL_URL, prepare: (page) => pressControls(page, 'Week') },
  {
    name: 'journal-week-filter',
    url: JOURNAL_URL,
    prepare: (page) => pressControls(page, 'Week', 'Week 12'),
  },
  { name: 'journal-search', url: JOURNAL_URL, prepare: (page) => searchJournal(page, 'we') },
  {
    name: 'journal-search-empty',
    url: JOURNAL_URL,
    prepare: (page) => searchJournal(page, 'pickles'),
  },
  { name: 'journal-long-text', url: '/journal?scenario=longText' },
  { name: 'journal-born', url: '/journal?scenario=born' },
  { name: 'journal-ended', url: '/journal?scenario=ended' },
  {
    name: 'journal-draft',
    url: EDITOR_URL,
    async prepare(page) {
      await writeBody(page);
      await openApp(page, '/journal');
    },
  },
  {
    name: 'entry-page',
    url: JOURNAL_URL,
    prepare: (page) => pressControls(page, /The jeans have retired/),
  },
  {
    name: 'entry-long-text',
    url: '/journal?scenario=longText',
    prepare: (page) => pressControls(page, /A title that goes on/),
  },
  { name: 'editor-new', url: EDITOR_URL },
  {
    name: 'editor-existing',
    url: JOURNAL_URL,
    prepare: (page) => pressControls(page, /The jeans have retired/, 'Edit'),
  },
  {
    name: 'editor-delete',
    url: JOURNAL_URL,
    prepare: (page) => pressControls(page, /The jeans have retired/, 'Edit', 'Delete entry'),
  },
  {
    name: 'editor-empty-error',
    url: EDITOR_URL,
    prepare: (page) => pressControls(page, 'Save entry'),
  },
  {
    name: 'editor-discard',
    url: EDITOR_URL,
    async prepare(page) {
      await writeBody(page);
      await pressControls(page, 'Back');
    },
  },
  {
    name: 'editor-full',
    url: '/journal?scenario=longText',
    async prepare(page) {
      await pressControls(page, /A title that goes on/, 'Edit');
      await scrollToText(page, 'This entry is full');
    },
  },
  {
    name: 'editor-camera-denied',
    url: `${EDITOR_URL}&camera=denied`,
    async prepare(page) {
      await pressControls(page, 'Camera');
      await scrollToText(page, 'Enable in system settings');
    },
  },
  {
    name: 'editor-disk-full',
    url: `${EDITOR_URL}&disk=full`,
    async prepare(page) {
      await chooseFiles(page, 'Add photos', 'dev/samples/photo-01.jpg');
      await scrollToText(page, 'out of storage');
    },
  },
];
