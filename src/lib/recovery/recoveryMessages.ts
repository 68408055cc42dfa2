import { describeError } from '../errors';
import { formatEntryCount } from '../journal/journalCounts';
import { NewerSchemaError } from '../storage/records';
import { formatCount } from '../text';
import { ADOPTED_ENTRY_TITLE } from './adoptPhotos';
import type { PhotoExportResult } from './exportPhotos';
import { PLACEHOLDER_LABEL } from './placeholderPregnancies';
import type { RepairReport } from './repairJournal';

export const NEWER_DATA_MESSAGE =
  'Your journal was saved by a newer version of Plumlet. Update the app to open it. Nothing has been changed.';

export function describeStorageError(error: unknown, fallbackMessage: string): string {
  if (error instanceof NewerSchemaError) return NEWER_DATA_MESSAGE;
  return describeError(error, fallbackMessage);
}

/** "11 photos saved, 1 couldn’t be saved." */
export function describePhotoExport(
  { totalCount, failedCount }: PhotoExportResult,
  verb: 'saved' | 'exported',
): string {
  const summary = `${formatCount(totalCount - failedCount, 'photo')} ${verb}`;
  return failedCount === 0 ? `${summary}.` : `${summary}, ${failedCount} couldn’t be ${verb}.`;
}

/** One sentence for each kind of data that a repair did not recover intact. */
export function listRepairNotes(report: RepairReport): string[] {
  const { lostEntryCount, adoptedPhotoCount, missingPhotoCount, placeholderPregnancyCount } =
    report;
  const notes: string[] = [];
  if (lostEntryCount > 0) {
    notes.push(`${formatEntryCount(lostEntryCount)} couldn’t be read.`);
  }
  if (adoptedPhotoCount > 0) {
    notes.push(
      `${formatCount(adoptedPhotoCount, 'photo')} had no entry. Look for “${ADOPTED_ENTRY_TITLE}” in your journal.`,
    );
  }
  if (missingPhotoCount > 0) {
    notes.push(`${formatCount(missingPhotoCount, 'photo')} couldn’t be found on this phone.`);
  }
  if (placeholderPregnancyCount > 0) {
    notes.push(
      `Your pregnancy dates couldn’t be read, so weekly updates are paused. Set the dates of “${PLACEHOLDER_LABEL}” in Settings, under Pregnancies.`,
    );
  }
  return notes;
}
