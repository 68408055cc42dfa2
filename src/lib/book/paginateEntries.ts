import sumBy from 'lodash/sumBy';

import type { Size } from '@/types/common';
import type { Entry, Photo } from '@/types/journal';

import {
  BLOCK_GAP,
  BODY_TEXT,
  DATE_TEXT,
  MIN_PHOTO_ROW_HEIGHT,
  TITLE_TEXT,
  WEEK_HEADING_HEIGHTS,
} from './pageMetrics';
import { packPhotoRows } from './photoLayout';
import { estimateLines, takeLines } from './textLayout';
import type { WeekSummary } from './weekSummary';

/** A body of up to this many lines stays on one page with its headings and first photos. */
const MAX_UNBROKEN_LINE_COUNT = 6;

export interface WeekBlock {
  type: 'week';
  height: number;
  summary: WeekSummary;
  variant: keyof typeof WEEK_HEADING_HEIGHTS;
}

export interface TextBlock {
  type: 'text';
  height: number;
  entry: Entry;
  /** The part of the body that is on this page. */
  text: string;
  isContinuation: boolean;
}

interface PhotoBlock {
  type: 'photos';
  /** The minimum. The photos grow into the free space of their page. */
  height: number;
  photos: Photo[];
}

export type Block = WeekBlock | TextBlock | PhotoBlock;

export interface EntryGroup {
  /** `null` for entries that belong to no week. */
  summary: WeekSummary | null;
  entries: Entry[];
}

/** The height that remains for one more block after `blocks`. */
export function calculateFreeHeight(blocks: { height: number }[], contentSize: Size): number {
  return contentSize.height - sumBy(blocks, ({ height }) => height + BLOCK_GAP);
}

function createWeekBlock(summary: WeekSummary): WeekBlock {
  const variant = summary.size ? 'illustrated' : 'plain';
  return { type: 'week', height: WEEK_HEADING_HEIGHTS[variant], summary, variant };
}

/** Distributes the entries over pages, and returns the blocks of each page. */
export function paginateEntries(groups: EntryGroup[], contentSize: Size): Block[][] {
  const pages: Block[][] = [];
  let page: Block[] = [];

  const getFreeHeight = () => calculateFreeHeight(page, contentSize);
  const estimateBodyLines = (text: string) =>
    estimateLines(text, contentSize.width / BODY_TEXT.fontSize);

  function estimateHeadingHeight(title: string): number {
    const lines = estimateLines(title, contentSize.width / TITLE_TEXT.fontSize);
    return DATE_TEXT.lineHeight + lines.length * TITLE_TEXT.lineHeight;
  }

  /** The height of the start of `entry`, which no page break may divide. */
  function estimateUnbrokenHeight({ title, body, photos }: Entry): number {
    const lineCount = estimateBodyLines(body).length;
    const includesPhotos = photos.length > 0 && lineCount <= MAX_UNBROKEN_LINE_COUNT;
    return (
      estimateHeadingHeight(title) +
      Math.min(lineCount, MAX_UNBROKEN_LINE_COUNT) * BODY_TEXT.lineHeight +
      (includesPhotos ? BLOCK_GAP + MIN_PHOTO_ROW_HEIGHT : 0)
    );
  }

  function endPage() {
    if (page.length > 0) pages.push(page);
    page = [];
  }

  function addText(entry: Entry, remainingText: string, isContinuation: boolean) {
    const headingHeight = estimateHeadingHeight(isContinuation ? '' : entry.title);
    const lineCount = Math.floor((getFreeHeight() - headingHeight) / BODY_TEXT.lineHeight);
    const text = takeLines(estimateBodyLines(remainingText), Math.max(1, lineCount));
    const height = headingHeight + estimateBodyLines(text).length * BODY_TEXT.lineHeight;
    page.push({ type: 'text', height, entry, text, isContinuation });
    if (text !== remainingText) continueOnNextPage(entry, remainingText.slice(text.length));
  }

  function continueOnNextPage(entry: Entry, remainingText: string) {
    endPage();
    addText(entry, remainingText, true);
  }

  function addPhotoRow(entry: Entry, photos: Photo[]) {
    if (getFreeHeight() < MIN_PHOTO_ROW_HEIGHT) continueOnNextPage(entry, '');
    const lastBlock = page.at(-1);
    if (lastBlock?.type === 'photos') {
      lastBlock.photos.push(...photos);
      lastBlock.height += BLOCK_GAP + MIN_PHOTO_ROW_HEIGHT;
    } else {
      page.push({ type: 'photos', height: MIN_PHOTO_ROW_HEIGHT, photos });
    }
  }

  for (const { summary, entries } of groups) {
    for (const [index, entry] of entries.entries()) {
      const weekBlocks = summary && index === 0 ? [createWeekBlock(summary)] : [];
      const freeHeight = calculateFreeHeight([...page, ...weekBlocks], contentSize);
      if (freeHeight < estimateUnbrokenHeight(entry)) endPage();
      page.push(...weekBlocks);
      addText(entry, entry.body.trimEnd(), false);
      for (const photos of packPhotoRows(entry.photos)) addPhotoRow(entry, photos);
    }
  }
  endPage();
  return pages;
}
