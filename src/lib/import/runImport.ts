import type { PickedPhoto } from '@/services/photoPicker';

import { trackEvent } from '../analytics/trackEvent';
import type { AppContext } from '../appContext';
import { describeError, isDiskFullError } from '../errors';
import { deleteCacheFiles } from '../files/fileOperations';
import { recordOutcome, type ImportJob, type ImportOutcome } from './importJob';
import { importPhoto } from './importPhoto';

interface ImportOptions {
  pregnancyId: string;
  /** Checked before each photo. */
  signal?: AbortSignal;
  onProgress?(job: ImportJob): void;
}

function toFailedOutcome(error: unknown): ImportOutcome {
  if (isDiskFullError(error)) throw error;
  const reason = describeError(error, 'This photo couldn’t be saved. Try choosing it again.');
  return { status: 'failed', reason };
}

export function deletePickedFiles({ services }: AppContext, photos: PickedPhoto[]): Promise<void> {
  const uris = photos.map((photo) => photo.uri);
  return deleteCacheFiles(services.fileStore, uris);
}

/**
 * Imports the remaining photos one at a time, so only one bitmap is in memory. Rejects when the disk
 * is full. The picked files of unprocessed photos are kept, so the last reported job can run again.
 */
export async function runImport(
  context: AppContext,
  initialJob: ImportJob,
  { pregnancyId, signal, onProgress }: ImportOptions,
): Promise<ImportJob> {
  let job = initialJob;
  for (const picked of initialJob.remainingPhotos) {
    if (signal?.aborted) return job;
    const outcome = await importPhoto(context, pregnancyId, picked).catch(toFailedOutcome);
    await deletePickedFiles(context, [picked]);
    job = recordOutcome(job, outcome);
    onProgress?.(job);
  }
  trackEvent(context, 'import_done');
  return job;
}
