import { randomUUID } from 'node:crypto';

import { buildPages } from '@/lib/book/buildPages';
import { renderDocument } from '@/lib/book/html/renderDocument';
import { listVolumes } from '@/lib/book/volumes';

import { buildEntry, buildView } from '../support/builders';

/** Photo metadata without files. */
export function buildPhotos(count, { width = 3000, height = 4000 } = {}) {
  return Array.from({ length: count }, () => ({ id: randomUUID(), width, height }));
}

export function buildBookOptions({
  view = buildView(),
  entries = [buildEntry()],
  volumeIndex = 0,
  ...overrides
} = {}) {
  const volume = listVolumes(view, entries)[volumeIndex];
  return { view, volume, paper: 'letter', themeId: 'fruit', units: 'imperial', ...overrides };
}

/** The document without its fonts, drawings and photo data. */
export function renderBookHtml(overrides) {
  const pages = buildPages(buildBookOptions(overrides));
  return renderDocument({
    title: '',
    paper: 'letter',
    pages,
    assetStyles: '',
    photoSources: new Map(),
  });
}

/** The visible text of each page, with HTML entities left as they are. */
export function listPageTexts(overrides) {
  return renderBookHtml(overrides)
    .match(/<section.*?<\/section>/gs)
    .map((page) => page.replace(/(<[^>]+>|\s)+/g, ' ').trim());
}
