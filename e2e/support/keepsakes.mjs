import { readFile } from 'node:fs/promises';

import { getControl, pressControls } from './actions.mjs';

/** Presses Share or Save, and returns the file that the browser's stand-in downloads. */
export async function downloadKeepsake(page, buttonName = 'Share') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControls(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Replaces the builder's selection with the photos at `indexes`. It needs five or more photos. */
export async function selectPhotos(page, indexes) {
  await pressControls(page, 'Choose photos');
  if (await getControl(page, 'Clear').isEnabled()) await pressControls(page, 'Clear');
  const photoNames = indexes.map((index) => new RegExp(`^Photo ${index + 1} of`));
  await pressControls(page, ...photoNames, 'Done');
}
