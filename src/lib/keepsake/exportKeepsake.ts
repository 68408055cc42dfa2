import type { Services } from '@/services';
import type { Size } from '@/types/common';

import { UserFacingError } from '../errors';
import { deleteCacheFiles } from '../files/fileOperations';
import { encodeJpeg, encodeJpegAtSize } from '../photos/imageEncoding';
import { getExportUri, getPhotoUri } from '../storage/paths';
import type { FormatId } from './formats';
import { getCoverBox } from './scene/geometry';
import type { PhotoLayer, Scene } from './scene/types';
import { TEMPLATES, type TemplateId } from './templates';

const JPEG_QUALITY = 0.95;

/** Draws the scene with one file for each of its photos, and resolves to the URI of the capture. */
type SceneCapture = (photoUris: string[]) => Promise<string>;

/** "plumlet-week-20-night-sky-story.jpg" */
export function buildFileName(subject: string, templateId: TemplateId, formatId: FormatId): string {
  const words = `plumlet ${subject} ${TEMPLATES[templateId].name} ${formatId}`;
  return `${words.toLowerCase().replaceAll(' ', '-')}.jpg`;
}

/** Writes a copy of the photo that has only the pixels its frame needs. */
async function resizePhoto(
  { device, fileStore, imageProcessor }: Services,
  { photo, clipBox }: PhotoLayer,
  photoNumber: number,
): Promise<string> {
  const uri = getPhotoUri(fileStore, photo.fileName);
  if ((await fileStore.getFileSize(uri)) === null) {
    throw new UserFacingError(
      `The file of photo ${photoNumber} is missing from this phone. Please choose another photo.`,
    );
  }
  const image = await imageProcessor.decodeImage(uri).catch((cause: unknown) => {
    const message = `Photo ${photoNumber} couldn’t be opened. Please choose another photo.`;
    throw new UserFacingError(message, { cause });
  });
  try {
    const { width, height } = getCoverBox(image, clipBox);
    const preset = { maxEdge: Math.max(width, height), quality: JPEG_QUALITY };
    // The export directory is emptied at launch, so an interrupted export leaves no copy.
    const resizedUri = getExportUri(fileStore, `${device.createId()}.jpg`);
    await fileStore.moveFile(await encodeJpeg(fileStore, image, preset), resizedUri);
    return resizedUri;
  } finally {
    image.release();
  }
}

/** A capture can differ from `size` by a pixel, because layout rounds to the screen's pixel grid. */
async function encodeCapture({ fileStore, imageProcessor }: Services, uri: string, size: Size) {
  const image = await imageProcessor.decodeImage(uri);
  try {
    return await encodeJpegAtSize(fileStore, image, size, JPEG_QUALITY);
  } finally {
    image.release();
  }
}

/** Writes a JPEG of exactly the size of `scene` to the export directory and resolves to its URI. */
export async function exportKeepsake(
  services: Services,
  { scene, fileName }: { scene: Scene; fileName: string },
  captureScene: SceneCapture,
): Promise<string> {
  const { fileStore } = services;
  const temporaryUris: string[] = [];
  try {
    // Sequential, so at most one full-size bitmap is in memory.
    for (const [index, layer] of scene.photos.entries()) {
      temporaryUris.push(await resizePhoto(services, layer, index + 1));
    }
    const captureUri = await captureScene([...temporaryUris]);
    temporaryUris.push(captureUri);
    const encodedUri = await encodeCapture(services, captureUri, scene);
    temporaryUris.push(encodedUri);
    const exportUri = getExportUri(fileStore, fileName);
    await fileStore.moveFile(encodedUri, exportUri);
    return exportUri;
  } finally {
    await deleteCacheFiles(fileStore, temporaryUris);
  }
}
