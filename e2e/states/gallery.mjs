import { pressControls } from '../support/actions.mjs';

const GALLERY_URL = '/gallery?scenario=week37';

const openPhoto = (index) => (page) =>
  page.getByRole('button', { name: 'Photo from' }).nth(index).click();

export default [
  { name: 'gallery-grid', url: GALLERY_URL },
  { name: 'gallery-empty', url: '/gallery?scenario=emptyJournal' },
  {
    name: 'gallery-empty-filter',
    url: '/gallery?scenario=week14',
    prepare: (page) => pressControls(page, 'T3'),
  },
  { name: 'gallery-ended', url: '/gallery?scenario=ended' },
  { name: 'gallery-missing-photo', url: '/gallery?scenario=missingPhoto' },
  { name: 'viewer-photo', url: GALLERY_URL, prepare: openPhoto(1) },
  { name: 'viewer-long-text', url: '/gallery?scenario=longText', prepare: openPhoto(0) },
  {
    name: 'viewer-missing-photo',
    url: '/gallery?scenario=missingPhoto',
    prepare: (page) => page.getByText('Photo missing').click(),
  },
];
