// Renders each SVG in sources/ to a JPEG of the same name in this directory.
// Usage: node dev/samples/renderPhotos.mjs
import { readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = import.meta.dirname;
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sources');
const MAX_DIMENSION = 1600;

const sourceFileNames = readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.svg'));
for (const fileName of sourceFileNames) {
  await sharp(path.join(SOURCE_DIRECTORY, fileName))
    .resize(MAX_DIMENSION, MAX_DIMENSION, { fit: 'inside' })
    .jpeg({ quality: 80, mozjpeg: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${path.basename(fileName, '.svg')}.jpg`));
}
