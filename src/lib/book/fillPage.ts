import type { Size } from '@/types/common';

import type { Drawing } from './drawings';
import { BLOCK_GAP, ORNAMENT_SIZES, WEEK_HEADING_HEIGHTS } from './pageMetrics';
import { calculateFreeHeight, type Block, type TextBlock, type WeekBlock } from './paginateEntries';
import { arrangePhotos, calculateRowsHeight, type SizedPhoto } from './photoLayout';

const MIN_VIGNETTE_FREE_FRACTION = 0.65;

export interface Ornaments {
  /** A large drawing above the text of an almost empty page. */
  vignette: Drawing;
  /** A small drawing beneath the last block. */
  tailpiece: Drawing;
}

export type FilledBlock =
  | WeekBlock
  | TextBlock
  | { type: 'photoRows'; height: number; rows: SizedPhoto[][] }
  | { type: keyof Ornaments; height: number; drawing: Drawing };

/** How much the existing `blocks` can grow. */
function calculateUnusedHeight(blocks: { height: number }[], contentSize: Size): number {
  return Math.max(0, calculateFreeHeight(blocks, contentSize) + BLOCK_GAP);
}

function enlargePhotos(blocks: Block[], contentSize: Size): FilledBlock[] {
  const unusedHeight = calculateUnusedHeight(blocks, contentSize);
  const photoBlockCount = blocks.filter(({ type }) => type === 'photos').length;
  return blocks.map((block) => {
    if (block.type !== 'photos') return block;
    const height = block.height + unusedHeight / photoBlockCount;
    const rows = arrangePhotos(block.photos, { width: contentSize.width, height });
    return { type: 'photoRows', height: calculateRowsHeight(rows), rows };
  });
}

function enlargeWeekDrawing(blocks: FilledBlock[], contentSize: Size): FilledBlock[] {
  const [firstBlock, ...otherBlocks] = blocks;
  if (firstBlock?.type !== 'week' || firstBlock.variant !== 'illustrated') return blocks;
  const height = WEEK_HEADING_HEIGHTS.featured;
  const hasOtherWeeks = otherBlocks.some(({ type }) => type === 'week');
  if (hasOtherWeeks || calculateFreeHeight(otherBlocks, contentSize) < height) return blocks;
  return [{ ...firstBlock, variant: 'featured', height }, ...otherBlocks];
}

function addOrnament(
  blocks: FilledBlock[],
  contentSize: Size,
  ornaments: Ornaments,
): FilledBlock[] {
  const freeHeight = calculateFreeHeight(blocks, contentSize);
  const hasOnlyWholeText = blocks.every((block) => block.type === 'text' && !block.isContinuation);
  const createBlock = (type: keyof Ornaments) => ({
    type,
    height: ORNAMENT_SIZES[type],
    drawing: ornaments[type],
  });

  if (hasOnlyWholeText && freeHeight >= contentSize.height * MIN_VIGNETTE_FREE_FRACTION)
    return [createBlock('vignette'), ...blocks];
  return freeHeight >= ORNAMENT_SIZES.tailpiece ? [...blocks, createBlock('tailpiece')] : blocks;
}

/** Gives the free space of a page to its photos, then to its week's drawing, then to an ornament. */
export function fillPage(blocks: Block[], contentSize: Size, ornaments: Ornaments): FilledBlock[] {
  const enlargedBlocks = enlargeWeekDrawing(enlargePhotos(blocks, contentSize), contentSize);
  return addOrnament(enlargedBlocks, contentSize, ornaments);
}
