import { getVisibleText, pressControls } from '../support/actions.mjs';

const WEEK_URL = '/keepsake?scenario=week14&week=14';
const MANY_PHOTOS_URL = '/keepsake?scenario=longText&week=14';
const COMPARE_URL = '/compare?scenario=week37';

function pressAndWait(controlName, text) {
  return async (page) => {
    await pressControls(page, controlName);
    await getVisibleText(page, text).waitFor();
  };
}

export default [
  { name: 'keepsake-week', url: WEEK_URL },
  {
    name: 'keepsake-trimester',
    url: '/keepsake?scenario=week20&trimester=2',
    prepare: (page) => pressControls(page, 'Night sky', 'Post'),
  },
  {
    name: 'keepsake-birth',
    url: '/keepsake?scenario=born&birth=true',
    prepare: (page) => pressControls(page, 'Garden', 'Square'),
  },
  { name: 'keepsake-quiet', url: '/keepsake?scenario=ended&week=9' },
  { name: 'keepsake-scope', url: WEEK_URL, prepare: (page) => pressControls(page, 'Week 14') },
  { name: 'keepsake-long-text', url: MANY_PHOTOS_URL },
  {
    name: 'keepsake-all-photos',
    url: MANY_PHOTOS_URL,
    prepare: (page) => pressControls(page, 'Choose photos'),
  },
  { name: 'keepsake-saved', url: WEEK_URL, prepare: pressAndWait('Save', 'Saved to your photos') },
  {
    name: 'keepsake-denied',
    url: `${WEEK_URL}&photoLibrary=denied`,
    prepare: pressAndWait('Save', 'Enable in system settings'),
  },
  {
    name: 'keepsake-missing-photo',
    url: '/keepsake?scenario=missingPhoto&week=14',
    prepare: pressAndWait('Share', 'is missing from this phone'),
  },
  { name: 'compare-pair', url: COMPARE_URL },
  {
    name: 'compare-choose',
    url: COMPARE_URL,
    prepare: (page) => pressControls(page, /^Change the left photo/),
  },
  { name: 'compare-empty', url: '/compare?scenario=emptyJournal' },
];
