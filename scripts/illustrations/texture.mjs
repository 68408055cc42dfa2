import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { SOURCE_DIRECTORY } from './paths.mjs';

const VIEWBOX_SIZE = 512;
const RASTER_SIZE = 1280;
const DEFAULT_SVG_DENSITY = 72;

const textureFilter = readFileSync(path.join(SOURCE_DIRECTORY, 'texture-filter.svg'), 'utf8');

/** Returns the source SVG with its content wrapped in the gouache filter. */
export function readTexturedSvg(setName, illustrationName) {
  return readFileSync(path.join(SOURCE_DIRECTORY, setName, `${illustrationName}.svg`), 'utf8')
    .replace(
      /<svg[^>]*>/,
      (openingTag) => `${openingTag}${textureFilter}<g filter="url(#gouache)">`,
    )
    .replace(/<\/svg>\s*$/, '</g></svg>');
}

/** Rasterizes at a fixed size, because the filter's grain depends on the resolution. */
export function rasterizeSvg(svg) {
  const density = (DEFAULT_SVG_DENSITY * RASTER_SIZE) / VIEWBOX_SIZE;
  return sharp(Buffer.from(svg), { density }).png({ compressionLevel: 1 }).toBuffer();
}
