import type { PickedPhoto } from '@/services/photoPicker';
import type { CalendarDate } from '@/types/common';
import type { Entry, Photo } from '@/types/journal';

/** The photo is in the journal, in an entry on `date`. */
interface StoredOutcome {
  /** An `undated` photo had no capture date. It is `redated` once the user has set one. */
  status: 'imported' | 'undated' | 'redated' | 'duplicate';
  photo: Photo;
  date: CalendarDate;
}

export type ImportOutcome =
  | StoredOutcome
  | { status: 'outOfRange'; date: CalendarDate; thumbnailUri: string }
  | { status: 'failed'; reason: string };

interface ResultIdentity {
  /** The index in the selection and in `ImportJob.results`. */
  index: number;
  name: string;
}

export type ImportResult = ImportOutcome & ResultIdentity;
export type StoredResult = StoredOutcome & ResultIdentity;

/** Each picked photo is in exactly one of the two lists. */
export interface ImportJob {
  results: ImportResult[];
  remainingPhotos: PickedPhoto[];
}

export function createImportJob(pickedPhotos: PickedPhoto[]): ImportJob {
  return { results: [], remainingPhotos: pickedPhotos };
}

/** Records `outcome` for the first remaining photo. */
export function recordOutcome(job: ImportJob, outcome: ImportOutcome): ImportJob {
  const [picked, ...remainingPhotos] = job.remainingPhotos;
  const index = job.results.length;
  const name = picked?.fileName || `Photo ${index + 1}`;
  return { results: [...job.results, { ...outcome, index, name }], remainingPhotos };
}

export function replaceResult(job: ImportJob, replacement: ImportResult): ImportJob {
  const results = job.results.map((result) =>
    result.index === replacement.index ? replacement : result,
  );
  return { ...job, results };
}

/** The results whose photos this job added to the journal. */
export function listAddedResults(job: ImportJob): StoredResult[] {
  return job.results
    .filter((result) => 'photo' in result)
    .filter((result) => result.status !== 'duplicate');
}

/** `entries` must be ordered by date. */
export function findNewestAddedEntry(job: ImportJob, entries: Entry[]): Entry | undefined {
  const photoIds = new Set(listAddedResults(job).map(({ photo }) => photo.id));
  return entries.findLast((entry) => entry.photos.some(({ id }) => photoIds.has(id)));
}
