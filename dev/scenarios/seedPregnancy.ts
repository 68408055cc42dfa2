import type { AppContext } from '@/lib/appContext';
import { addDays, getToday } from '@/lib/dates/calendarDate';
import { addPhotoToDraft } from '@/lib/journal/drafts';
import { getDraftForNewEntry } from '@/lib/journal/findDraft';
import { saveEntry } from '@/lib/journal/saveEntry';
import { createPregnancy, updatePregnancy } from '@/lib/pregnancy/savePregnancy';
import { updateSettings } from '@/lib/settings/updateSettings';
import type { PickedPhoto } from '@/services/photoPicker';
import type { CalendarDate } from '@/types/common';
import type { Outcome } from '@/types/pregnancy';

import { readBlob, writeCacheFile } from '../browser/fileStore';
import { SAMPLE_ENTRIES, type SampleEntry } from './sampleJournal';

interface SeedOptions {
  /** The gestational age today, in days. */
  elapsedDays: number;
  babyName?: string;
  label?: string;
  /** Only those that are not in the future are saved. */
  entries?: SampleEntry[];
  outcome?: Outcome;
}

async function pickSamplePhoto(
  { services }: AppContext,
  asset: number,
  date: CalendarDate,
): Promise<PickedPhoto> {
  const blob = await readBlob(await services.device.getAssetUri(asset));
  const { width, height } = await createImageBitmap(blob);
  const exif = { DateTimeOriginal: `${date.replaceAll('-', ':')} 12:00:00` };
  return { uri: await writeCacheFile(blob), fileName: null, width, height, exif };
}

async function seedEntry(
  context: AppContext,
  { title, body, photoAssets }: SampleEntry,
  date: CalendarDate,
) {
  const draft = getDraftForNewEntry(context, date);
  if (!draft) throw new Error('seedEntry requires an active pregnancy');
  for (const asset of photoAssets) {
    const picked = await pickSamplePhoto(context, asset, date);
    draft.addedPhotos.push(await addPhotoToDraft(context, draft, picked, 'library'));
  }
  await saveEntry(context, { ...draft, title, body });
}

/** Creates an active pregnancy and its journal through the app's own use cases. */
export async function seedPregnancy(context: AppContext, options: SeedOptions): Promise<void> {
  const { elapsedDays, babyName = 'Pip', label = '', entries = SAMPLE_ENTRIES, outcome } = options;
  const lmpDate = addDays(getToday(), -elapsedDays);
  await updateSettings(context, { disclaimerAccepted: true });
  await createPregnancy(context, {
    dateType: 'lmp',
    enteredDate: lmpDate,
    lmpDate,
    babyName,
    label,
  });

  for (const entry of entries.filter(({ gestationalDay }) => gestationalDay <= elapsedDays)) {
    await seedEntry(context, entry, addDays(lmpDate, entry.gestationalDay));
  }
  const { activePregnancyId } = context.database.getData().pregnancyList;
  if (outcome && activePregnancyId) await updatePregnancy(context, activePregnancyId, { outcome });
}
