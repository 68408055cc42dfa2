import { readdirSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'artwork');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/illustrations');

export function listSetNames() {
  return readdirSync(SOURCE_DIRECTORY, { withFileTypes: true })
    .filter((item) => item.isDirectory())
    .map((item) => item.name);
}

export function listIllustrationNames(setName) {
  return readdirSync(path.join(SOURCE_DIRECTORY, setName))
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => path.basename(fileName, '.svg'))
    .sort();
}
