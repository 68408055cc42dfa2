import uniqBy from 'lodash/uniqBy';

import { FONT_ASSETS } from '@/constants/fonts';
import type { Services } from '@/services';

import type { BookPage } from './buildPages';
import type { Drawing } from './drawings';
import type { FilledBlock } from './fillPage';
import { getDrawingClassName } from './html/elements';

function listBlockDrawings(block: FilledBlock): Drawing[] {
  if ('drawing' in block) return [block.drawing];
  return block.type === 'week' && block.summary.size ? [block.summary.size.drawing] : [];
}

function listPageDrawings(page: BookPage): Drawing[] {
  switch (page.type) {
    case 'title':
      return page.decorations.map(({ drawing }) => drawing);
    case 'trimester':
      return [page.drawing, ...page.sizes.map(({ drawing }) => drawing)];
    case 'journal':
      return page.blocks.flatMap(listBlockDrawings);
  }
}

async function readAsset({ device, fileStore }: Services, assetModule: number): Promise<string> {
  return fileStore.readBase64(await device.getAssetUri(assetModule));
}

/** Resolves to CSS rules that hold each font and each drawing of `pages` once, as a data URI. */
export async function inlineAssets(services: Services, pages: BookPage[]): Promise<string> {
  const rules: string[] = [];
  for (const [fontFamily, assetModule] of Object.entries(FONT_ASSETS)) {
    const source = `url(data:font/ttf;base64,${await readAsset(services, assetModule)})`;
    // expo-print does not wait for fonts. With `swap`, a late font cannot leave the text invisible.
    rules.push(`@font-face { font-family: ${fontFamily}; font-display: swap; src: ${source}; }`);
  }
  for (const drawing of uniqBy(pages.flatMap(listPageDrawings), 'id')) {
    const source = `url(data:image/webp;base64,${await readAsset(services, drawing.assetModule)})`;
    rules.push(`.${getDrawingClassName(drawing)} { background-image: ${source}; }`);
  }
  return rules.join('\n');
}
