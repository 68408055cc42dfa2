import deburr from 'lodash/deburr';

import type { BookOptions } from './bookOptions';

/** "Pip-Journal-First-trimester.pdf". It is ASCII, so it needs no encoding in a file URI. */
export function getBookFileName({ view, volume }: BookOptions): string {
  const words = deburr(`${view.babyName} Journal ${volume.name}`).split(/[^A-Za-z0-9]+/);
  return `${words.filter(Boolean).join('-')}.pdf`;
}
