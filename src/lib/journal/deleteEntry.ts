import type { AppContext } from '../appContext';
import { getWritablePregnancy } from '../pregnancy/getWritablePregnancy';
import type { RecordWriter } from '../storage/recordWriter';
import { findEntry, listReferencedPhotos, type StoredData } from '../storage/storedData';

/** Deletes the records before their files, so no record points to a missing file. */
export async function deleteJournalRecords(
  writer: RecordWriter,
  { entries, drafts }: Pick<StoredData, 'entries' | 'drafts'>,
): Promise<void> {
  await writer.deleteRecords([
    ...drafts.map((data) => ({ kind: 'draft' as const, data })),
    ...entries.map((data) => ({ kind: 'entry' as const, data })),
  ]);
  const photos = listReferencedPhotos({ entries, drafts });
  await writer.deleteUnreferencedPhotos(photos);
}

export function deleteEntry({ database }: AppContext, entryId: string): Promise<void> {
  return database.write(async (writer, data) => {
    const entry = findEntry(data, entryId);
    if (!entry) return;
    getWritablePregnancy(data.pregnancyList, entry.pregnancyId);
    await deleteJournalRecords(writer, {
      entries: [entry],
      drafts: data.drafts.filter((draft) => draft.entryId === entryId),
    });
  });
}
