// Writes an unlabelled contact sheet per set: light and dark backgrounds, each with a 48 px strip.
// Usage: npm run illustrations:sheets -- [setName ...]
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { listIllustrationNames, listSetNames, OUTPUT_DIRECTORY, ROOT_DIRECTORY } from './paths.mjs';

const SHEET_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');
const SHEET_WIDTH = 1600;
const CELL_SIZES = [160, 48];
const BACKGROUND_COLORS = ['#FBF1DC', '#5E5340'];

/** Size themes are listed in week order, other sets alphabetically. */
function listOrderedNames(setName) {
  const themePath = path.join(ROOT_DIRECTORY, `src/constants/content/themes/${setName}.json`);
  if (!existsSync(themePath)) return listIllustrationNames(setName);
  return JSON.parse(readFileSync(themePath, 'utf8')).map((item) => item.illustrationAsset);
}

async function renderGrid(imagePaths, cellSize, background) {
  const columnCount = Math.floor(SHEET_WIDTH / cellSize);
  const height = Math.ceil(imagePaths.length / columnCount) * cellSize;
  const cells = await Promise.all(
    imagePaths.map(async (imagePath, index) => ({
      input: await sharp(imagePath).resize(cellSize).png().toBuffer(),
      left: (index % columnCount) * cellSize,
      top: Math.floor(index / columnCount) * cellSize,
    })),
  );
  const input = await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background } })
    .composite(cells)
    .png()
    .toBuffer();
  return { input, height };
}

async function writeContactSheet(setName) {
  const imagePaths = listOrderedNames(setName).map((name) =>
    path.join(OUTPUT_DIRECTORY, setName, `${name}.webp`),
  );
  const grids = [];
  let height = 0;
  for (const background of BACKGROUND_COLORS) {
    for (const cellSize of CELL_SIZES) {
      const grid = await renderGrid(imagePaths, cellSize, background);
      grids.push({ input: grid.input, left: 0, top: height });
      height += grid.height;
    }
  }
  await sharp({ create: { width: SHEET_WIDTH, height, channels: 3, background: '#FFFFFF' } })
    .composite(grids)
    .jpeg({ quality: 82 })
    .toFile(path.join(SHEET_DIRECTORY, `illustrations-${setName}.jpg`));
}

mkdirSync(SHEET_DIRECTORY, { recursive: true });
const requestedSetNames = process.argv.slice(2);
for (const setName of requestedSetNames.length > 0 ? requestedSetNames : listSetNames()) {
  await writeContactSheet(setName);
}
