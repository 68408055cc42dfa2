import { formatEntryCount } from '../journal/journalCounts';
import { listRepairNotes } from '../recovery/recoveryMessages';
import { formatCount } from '../text';
import type { RestoreReport } from './restoreBackup';

/** "3 entries added, 1 entry updated, 7 photos restored." */
export function describeRestore(report: RestoreReport): string {
  const { addedEntryCount, updatedEntryCount, restoredPhotoCount } = report;
  const changes = [
    addedEntryCount > 0 && `${formatEntryCount(addedEntryCount)} added`,
    updatedEntryCount > 0 && `${formatEntryCount(updatedEntryCount)} updated`,
    restoredPhotoCount > 0 && `${formatCount(restoredPhotoCount, 'photo')} restored`,
  ].filter(Boolean);
  if (changes.length > 0) return `${changes.join(', ')}.`;
  return 'There were no new entries or photos to add.';
}

/** One sentence for each kind of data that a restore did not recover intact. */
export function listRestoreNotes({ unavailablePhotoCount, repair }: RestoreReport): string[] {
  const notes = repair ? listRepairNotes(repair) : [];
  if (unavailablePhotoCount > 0) {
    notes.push(`${formatCount(unavailablePhotoCount, 'photo')} in the backup couldn’t be read.`);
  }
  return notes;
}
