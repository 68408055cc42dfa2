import type { AppContext } from '../appContext';
import { deleteJournalRecords } from '../journal/deleteEntry';

/** Removes the entries, drafts and photos of each pregnancy that is marked as deleted. */
export function completePendingDeletions({ database }: AppContext): Promise<void> {
  return database.write(async (writer, { pregnancyList, entries, drafts }) => {
    const { pendingDeletionIds } = pregnancyList;
    if (pendingDeletionIds.length === 0) return;
    const isDeleted = (item: { pregnancyId: string }) =>
      pendingDeletionIds.includes(item.pregnancyId);

    await deleteJournalRecords(writer, {
      entries: entries.filter(isDeleted),
      drafts: drafts.filter(isDeleted),
    });
    await writer.putRecord({
      kind: 'pregnancyList',
      data: { ...pregnancyList, pendingDeletionIds: [] },
    });
  });
}

export async function deletePregnancy(context: AppContext, pregnancyId: string): Promise<void> {
  await context.database.write((writer, { pregnancyList: list }) =>
    writer.putRecord({
      kind: 'pregnancyList',
      data: {
        pregnancies: list.pregnancies.filter(({ id }) => id !== pregnancyId),
        activePregnancyId: list.activePregnancyId === pregnancyId ? null : list.activePregnancyId,
        pendingDeletionIds: [...list.pendingDeletionIds, pregnancyId],
      },
    }),
  );
  // The mark has committed the deletion. `runMaintenance` retries the rest at the next launch.
  await completePendingDeletions(context).catch(() => {});
}
