import { createImportJob } from '@/lib/import/importJob';
import { runImport } from '@/lib/import/runImport';

import { createPickedPhotos } from './images';

/** Imports one photo for each `createPickedPhoto` options object into the active pregnancy. */
export async function importPhotos(context, optionsList, importOptions) {
  const job = createImportJob(await createPickedPhotos(context.services, optionsList));
  const pregnancyId = context.database.getData().pregnancyList.activePregnancyId;
  return runImport(context, job, { pregnancyId, ...importOptions });
}

/** `[date, photoCount]` for each entry. */
export function listPhotoCounts({ database }) {
  return database.getData().entries.map(({ date, photos }) => [date, photos.length]);
}
