import { getControl, pressControls } from '../support/actions.mjs';

async function makeBook(page, nextControlName) {
  await pressControls(page, 'Make my book');
  await getControl(page, nextControlName).waitFor();
}

export default [
  { name: 'book-options', url: '/book?scenario=week37' },
  { name: 'book-long-name', url: '/book?scenario=longText' },
  { name: 'book-ended', url: '/book?scenario=ended' },
  { name: 'book-empty', url: '/book?scenario=emptyJournal' },
  { name: 'book-volumes', url: '/book?scenario=manyPhotos' },
  {
    name: 'book-progress',
    url: '/book?scenario=week14',
    async prepare(page) {
      // The first photo never finishes decoding.
      await page.evaluate(() => {
        window.createImageBitmap = () => new Promise(() => {});
      });
      await makeBook(page, 'Cancel');
    },
  },
  {
    name: 'book-failed',
    url: '/book?scenario=week14',
    async prepare(page) {
      await page.evaluate(() => localStorage.setItem('dev.disk', 'full'));
      await makeBook(page, 'Try again');
    },
  },
  {
    name: 'book-done',
    url: '/book?scenario=born',
    prepare: (page) => makeBook(page, 'Share or print'),
  },
  {
    name: 'book-missing-photo',
    url: '/book?scenario=missingPhoto',
    prepare: (page) => makeBook(page, 'Share or print'),
  },
];
