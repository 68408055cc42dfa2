import type { Size } from '@/types/common';

import type { Drawing } from './drawings';
import { BLOCK_GAP, ORNAMENT_SIZE, WEEK_HEADING_HEIGHTS } from './pageMetrics';
import { calculateFreeHeight, type Block, type TextBlock, type WeekBlock } from './paginateEntries';
import { arrangePhotos, calculateRowsHeight, type SizedPhoto } from './photoLayout';

export type FilledBlock =
  | WeekBlock
  | TextBlock
  | { type: 'photoRows'; height: number; rows: SizedPhoto[][] }
  | { type: 'ornament'; height: number; drawing: Drawing };

/** How much the existing `blocks` can grow. */
function calculateSpareHeight(blocks: { height: number }[], contentSize: Size): number {
  return Math.max(0, calculateFreeHeight(blocks, contentSize) + BLOCK_GAP);
}

function enlargePhotos(blocks: Block[], contentSize: Size): FilledBlock[] {
  const spareHeight = calculateSpareHeight(blocks, contentSize);
  const photoBlockCount = blocks.filter(({ type }) => type === 'photos').length;
  return blocks.map((block) => {
    if (block.type !== 'photos') return block;
    const height = block.height + spareHeight / photoBlockCount;
    const rows = arrangePhotos(block.photos, { width: contentSize.width, height });
    return { type: 'photoRows', height: calculateRowsHeight(rows), rows };
  });
}

function enlargeWeekDrawing(blocks: FilledBlock[], contentSize: Size): FilledBlock[] {
  const [firstBlock, ...otherBlocks] = blocks;
  if (firstBlock?.type !== 'week' || firstBlock.variant !== 'illustrated') return blocks;
  const height = WEEK_HEADING_HEIGHTS.featured;
  if (calculateFreeHeight(otherBlocks, contentSize) < height) return blocks;
  return [{ ...firstBlock, variant: 'featured', height }, ...otherBlocks];
}

/** Gives the free space of a page to its photos, then to its week's drawing, then to `ornament`. */
export function fillPage(blocks: Block[], contentSize: Size, ornament: Drawing): FilledBlock[] {
  const filledBlocks = enlargeWeekDrawing(enlargePhotos(blocks, contentSize), contentSize);
  if (calculateFreeHeight(filledBlocks, contentSize) < ORNAMENT_SIZE) return filledBlocks;
  return [...filledBlocks, { type: 'ornament', height: ORNAMENT_SIZE, drawing: ornament }];
}
