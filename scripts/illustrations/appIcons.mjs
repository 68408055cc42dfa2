// Renders the launcher, splash and notification icons from artwork/fruit/plum.svg.
// Usage: node scripts/illustrations/appIcons.mjs
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { ROOT_DIRECTORY } from './paths.mjs';
import { rasterizeSvg, readTexturedSvg } from './texture.mjs';

const ICON_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/icons');
const TRANSPARENT = '#00000000';
const WHITE = '#FFFFFF';

/** Keeps the leaf tip inside Android's safe circle, whose diameter is 66 dp of the 108 dp layer. */
const ADAPTIVE_SCALE = 0.48;

/** Minimum grayscale value (0-255) of the plum's highlight and leaf veins. */
const HIGHLIGHT_THRESHOLD = 180;

/** Median filter size in pixels; removes the texture's grain before thresholding. */
const MEDIAN_WINDOW_SIZE = 9;

/** Returns a white silhouette of `image` in which the highlights are transparent. */
async function createSilhouette(image) {
  const denoisedImage = await sharp(image)
    .flatten({ background: WHITE })
    .median(MEDIAN_WINDOW_SIZE)
    .toBuffer();
  const alphaMask = await sharp(denoisedImage)
    .threshold(HIGHLIGHT_THRESHOLD)
    .negate()
    .toColorspace('b-w')
    .toBuffer();
  const { width, height } = await sharp(image).metadata();
  return sharp({ create: { width, height, channels: 3, background: WHITE } })
    .joinChannel(alphaMask)
    .png()
    .toBuffer();
}

/** Centers `image` on a square canvas; `scale` is its longer side as a fraction of `size`. */
async function writeIcon(fileName, image, { size, scale, background = TRANSPARENT }) {
  const imageSize = Math.round(size * scale);
  const input = await sharp(image).resize(imageSize, imageSize, { fit: 'inside' }).toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true, compressionLevel: 9 })
    .toFile(path.join(ICON_DIRECTORY, fileName));
}

const untrimmedPlum = await rasterizeSvg(readTexturedSvg('fruit', 'plum'));
const plum = await sharp(untrimmedPlum).trim().toBuffer();
const silhouette = await createSilhouette(plum);

mkdirSync(ICON_DIRECTORY, { recursive: true });
await writeIcon('icon.png', plum, { size: 1024, scale: 0.76, background: '#FAF4EA' });
// iOS draws its own dark background behind a transparent dark variant.
await writeIcon('icon-dark.png', plum, { size: 1024, scale: 0.76 });
await writeIcon('adaptive-icon.png', plum, { size: 1024, scale: ADAPTIVE_SCALE });
await writeIcon('adaptive-icon-monochrome.png', silhouette, { size: 1024, scale: ADAPTIVE_SCALE });
// Android 12 and later mask the splash image to a circle.
await writeIcon('splash.png', plum, { size: 600, scale: 0.78 });
await writeIcon('notification-icon.png', silhouette, { size: 96, scale: 0.9 });
