import type { Services } from '@/services';
import type { CalendarDate } from '@/types/common';

import { getJournalTitle } from '../pregnancy/pregnancyTitles';
import { getExportUri } from '../storage/paths';
import type { TaskOptions } from '../taskProgress';
import { getBookFileName } from './bookFileName';
import type { BookOptions } from './bookOptions';
import { buildPages } from './buildPages';
import { renderDocument } from './html/renderDocument';
import type { PhotoSources } from './html/renderJournalPage';
import { inlineAssets } from './inlineAssets';
import { inlinePhoto } from './inlinePhoto';
import { PAPER_SIZES } from './paper';
import { calculatePhotoByteLimit } from './photoByteLimit';
import type { Volume } from './volumes';

export interface BookFile {
  uri: string;
  pageCount: number;
  /** The entry date of each photo that could not be loaded. */
  missingPhotoDates: CalendarDate[];
}

/** Decodes one photo at a time, which bounds the memory. */
async function inlinePhotos(
  services: Services,
  { entries }: Volume,
  { signal, onProgress }: Required<TaskOptions>,
): Promise<PhotoSources> {
  const photos = entries.flatMap((entry) => entry.photos);
  const maxByteCount = calculatePhotoByteLimit(entries);
  const photoSources: PhotoSources = new Map();

  onProgress({ completedCount: 0, totalCount: photos.length });
  for (const [index, photo] of photos.entries()) {
    const source = await inlinePhoto(services, photo, maxByteCount);
    if (signal.aborted) break;
    if (source) photoSources.set(photo.id, source);
    onProgress({ completedCount: index + 1, totalCount: photos.length });
  }
  return photoSources;
}

function removeMissingPhotos(volume: Volume, photoSources: PhotoSources): Volume {
  const entries = volume.entries.map((entry) => ({
    ...entry,
    photos: entry.photos.filter(({ id }) => photoSources.has(id)),
  }));
  return { ...volume, entries };
}

function listMissingPhotoDates({ entries }: Volume, photoSources: PhotoSources): CalendarDate[] {
  return entries.flatMap(({ date, photos }) =>
    photos.filter(({ id }) => !photoSources.has(id)).map(() => date),
  );
}

/**
 * Writes the PDF to the export directory. Progress counts photos, and printing follows the last.
 * Resolves to `null`, leaving no file, when aborted.
 */
export async function createBook(
  services: Services,
  options: BookOptions,
  taskOptions: Required<TaskOptions>,
): Promise<BookFile | null> {
  const { fileStore, printer } = services;
  const { view, volume, paper } = options;

  const photoSources = await inlinePhotos(services, volume, taskOptions);
  if (taskOptions.signal.aborted) return null;

  const pages = buildPages({ ...options, volume: removeMissingPhotos(volume, photoSources) });
  const assetStyles = await inlineAssets(services, pages);
  if (taskOptions.signal.aborted) return null;

  const title = getJournalTitle(view);
  const html = renderDocument({ title, paper, pages, assetStyles, photoSources });
  // The printer cannot be interrupted, so an abort takes effect when it has finished.
  const printedUri = await printer.printToFile(html, PAPER_SIZES[paper]);
  try {
    if (taskOptions.signal.aborted) return null;
    const uri = getExportUri(fileStore, getBookFileName(options));
    await fileStore.moveFile(printedUri, uri);
    const missingPhotoDates = listMissingPhotoDates(volume, photoSources);
    return { uri, pageCount: pages.length, missingPhotoDates };
  } finally {
    await fileStore.deleteFile(printedUri);
  }
}
