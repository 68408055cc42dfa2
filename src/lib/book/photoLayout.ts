import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';

import type { Size } from '@/types/common';
import type { Photo } from '@/types/journal';

import { PHOTO_FRAME_WIDTH, PHOTO_GAP } from './pageMetrics';

const MAX_ROW_PHOTO_COUNT = 3;
/** Two 3:2 landscape photos. */
const MAX_ROW_ASPECT_RATIO = 3;

/** The size excludes the frame. */
export interface SizedPhoto extends Size {
  photo: Photo;
}

function getAspectRatio({ width, height }: Photo): number {
  return width / height;
}

/** The length that the frames and gaps of `count` adjacent photos take. */
function calculateSpacing(count: number): number {
  return count * 2 * PHOTO_FRAME_WIDTH + (count - 1) * PHOTO_GAP;
}

/** The densest rows that keep each photo large enough. Pagination reserves space by these. */
export function packPhotoRows(photos: Photo[]): Photo[][] {
  const rows: Photo[][] = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    const fitsInRow =
      row &&
      row.length < MAX_ROW_PHOTO_COUNT &&
      sumBy([...row, photo], getAspectRatio) <= MAX_ROW_ASPECT_RATIO;
    if (fitsInRow) row.push(photo);
    else rows.push([photo]);
  }
  return rows;
}

/** Every division of `photos` into consecutive rows: 256 for the 9 photos that a page can hold. */
function listPartitions(photos: Photo[]): Photo[][][] {
  if (photos.length === 0) return [[]];
  return photos.flatMap((_, index) =>
    listPartitions(photos.slice(index + 1)).map((rows) => [photos.slice(0, index + 1), ...rows]),
  );
}

/** Gives each row the full width, then scales all rows down until they fit the height. */
function fitRows(rows: Photo[][], bounds: Size): SizedPhoto[][] {
  const getFullWidthHeight = (row: Photo[]) =>
    (bounds.width - calculateSpacing(row.length)) / sumBy(row, getAspectRatio);
  const availableHeight = bounds.height - calculateSpacing(rows.length);
  const scale = Math.min(1, availableHeight / sumBy(rows, getFullWidthHeight));

  return rows.map((row) => {
    const height = getFullWidthHeight(row) * scale;
    return row.map((photo) => ({
      photo,
      width: Math.floor(height * getAspectRatio(photo)),
      height: Math.floor(height),
    }));
  });
}

/** Arranges `photos` within `bounds`, in order and uncropped. */
export function arrangePhotos(photos: Photo[], bounds: Size): SizedPhoto[][] {
  const layouts = listPartitions(photos).map((rows) => fitRows(rows, bounds));
  // The logarithm prefers similar sizes to one large photo beside several small ones.
  const getScore = (rows: SizedPhoto[][]) =>
    sumBy(rows.flat(), ({ width, height }) => Math.log(width * height));
  return maxBy(layouts, getScore) ?? [];
}

export function calculateRowsHeight(rows: SizedPhoto[][]): number {
  return sumBy(rows, (row) => row[0]?.height ?? 0) + calculateSpacing(rows.length);
}
