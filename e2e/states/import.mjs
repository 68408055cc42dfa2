import { chooseFiles, getControl, pressControls, scrollToText } from '../support/actions.mjs';
import { createFile, createPhotoFile, getPastDate, truncateFile } from '../support/photoFiles.mjs';

const IMPORT_URL = '/import?scenario=emptyJournal';

function createDatedFiles(fileCount) {
  return Promise.all(
    Array.from({ length: fileCount }, (_, index) => createPhotoFile(index, getPastDate(index * 5))),
  );
}

async function importFiles(page, files) {
  await chooseFiles(page, 'Choose photos', files);
  await getControl(page, 'Done').waitFor();
}

async function importMixedFiles(page) {
  const datedFiles = await createDatedFiles(4);
  await importFiles(page, [
    ...datedFiles,
    datedFiles[0],
    await createPhotoFile(5, getPastDate(400)),
    truncateFile(await createPhotoFile(6)),
    createFile('Birth plan.jpg', 'Not an image'),
  ]);
}

async function importUndatedFiles(page) {
  await importFiles(page, await Promise.all([0, 1, 2].map((index) => createPhotoFile(index))));
}

/** Interrupts the import at the fourth photo: decoding never ends, or the disk becomes full. */
async function startInterruptedImport(page, interruption) {
  await page.evaluate((type) => {
    const decodeImage = window.createImageBitmap.bind(window);
    let decodeCount = 0;
    window.createImageBitmap = (blob) => {
      decodeCount += 1;
      if (decodeCount === 4 && type === 'pending') return new Promise(() => {});
      if (decodeCount === 4 && type === 'diskFull') localStorage.setItem('dev.disk', 'full');
      return decodeImage(blob);
    };
  }, interruption);
  await chooseFiles(page, 'Choose photos', await createDatedFiles(8));
  await page.getByText(/^3 (of 8|imported)/).waitFor();
}

export default [
  { name: 'import-intro', url: IMPORT_URL },
  {
    name: 'import-picker-error',
    url: `${IMPORT_URL}&picker=rejects`,
    prepare: (page) => pressControls(page, 'Choose photos'),
  },
  {
    name: 'import-progress',
    url: IMPORT_URL,
    prepare: (page) => startInterruptedImport(page, 'pending'),
  },
  {
    name: 'import-disk-full',
    url: IMPORT_URL,
    prepare: (page) => startInterruptedImport(page, 'diskFull'),
  },
  {
    name: 'import-done',
    url: IMPORT_URL,
    prepare: async (page) => importFiles(page, await createDatedFiles(4)),
  },
  { name: 'import-summary', url: IMPORT_URL, prepare: importMixedFiles },
  {
    name: 'import-summary-skipped',
    url: IMPORT_URL,
    async prepare(page) {
      await importMixedFiles(page);
      await scrollToText(page, 'Already in your journal');
    },
  },
  {
    name: 'import-undated',
    url: IMPORT_URL,
    async prepare(page) {
      await importUndatedFiles(page);
      await pressControls(page, 'Select IMG_4100.jpg', 'Select IMG_4102.jpg');
    },
  },
  {
    name: 'import-set-date',
    url: IMPORT_URL,
    async prepare(page) {
      await importUndatedFiles(page);
      await pressControls(page, 'Set one date for all 3');
    },
  },
];
