import * as fc from 'fast-check';

import { buildPages } from '@/lib/book/buildPages';
import { arrangePhotos } from '@/lib/book/photoLayout';
import { estimateLines, takeLines } from '@/lib/book/textLayout';
import { addDays } from '@/lib/dates/calendarDate';

import { buildEntry } from '../support/builders';
import { buildBookOptions, buildPhotos } from './support';

const photoArbitrary = fc
  .record({
    width: fc.integer({ min: 200, max: 4096 }),
    height: fc.integer({ min: 200, max: 4096 }),
  })
  .map((size) => buildPhotos(1, size)[0]);

const bodyArbitrary = fc
  .string({
    unit: fc.constantFrom('kick', ' ', '. ', '\n', 'W', '胎動', '🍋', 'حركة'),
    maxLength: 600,
    size: 'max',
  })
  .map((body) => body.trim());

const journalArbitrary = fc
  .array(
    fc.record({
      title: fc.string({ maxLength: 80, size: 'max' }),
      body: fc.oneof(fc.constant(''), bodyArbitrary),
      photos: fc.array(photoArbitrary, { maxLength: 10 }),
    }),
    { minLength: 1, maxLength: 6 },
  )
  .map((items) =>
    items.map((fields, index) => buildEntry({ ...fields, date: addDays('2026-12-25', index * 4) })),
  );

/** The blocks of each journal page. */
function layoutEntries(entries) {
  return buildPages(buildBookOptions({ entries }))
    .filter(({ type }) => type === 'journal')
    .map(({ blocks }) => blocks);
}

function listBlockTypes(entries) {
  return layoutEntries(entries).map((blocks) => blocks.map(({ type }) => type));
}

function assertForEachJournal(assertion) {
  fc.assert(fc.property(journalArbitrary, assertion), { seed: 1, numRuns: 50 });
}

describe('pagination', () => {
  it('places every character once, in order', () => {
    assertForEachJournal((entries) => {
      const texts = layoutEntries(entries)
        .flat()
        .map(({ text = '' }) => text);
      expect(texts.join('')).toBe(entries.map(({ body }) => body).join(''));
    });
  });

  it('places every photo once, in order', () => {
    assertForEachJournal((entries) => {
      const sizedPhotos = layoutEntries(entries)
        .flat()
        .flatMap(({ rows = [] }) => rows.flat());
      expect(sizedPhotos.map(({ photo }) => photo)).toEqual(
        entries.flatMap(({ photos }) => photos),
      );
    });
  });

  it('keeps the blocks and their gaps within the content height of Letter paper', () => {
    assertForEachJournal((entries) => {
      for (const blocks of layoutEntries(entries)) {
        const blockHeight = blocks.reduce((sum, { height }) => sum + height, 0);
        expect(blockHeight + (blocks.length - 1) * 30).toBeLessThanOrEqual(913);
      }
    });
  });

  it('continues a 5,000-character body on the following pages', () => {
    const entries = [buildEntry({ body: 'You kicked all day. '.repeat(250) })];
    expect(listBlockTypes(entries)).toEqual([['week', 'text'], ['text'], ['text', 'tailpiece']]);
  });

  it('keeps a week heading, a short entry and its photo on one page', () => {
    const entries = ['2026-12-01', '2026-12-08'].map((date) =>
      buildEntry({ date, photos: buildPhotos(1) }),
    );
    expect(listBlockTypes(entries)).toEqual([
      ['week', 'text', 'photoRows'],
      ['week', 'text', 'photoRows'],
    ]);
  });

  it('enlarges the week’s drawing on a page with little text and no photo', () => {
    expect(layoutEntries([buildEntry()])[0][0].variant).toBe('featured');
  });
});

describe('arrangePhotos', () => {
  const BOUNDS = { width: 662, height: 620 };

  it('keeps the aspect ratio of a portrait photo', () => {
    expect(arrangePhotos(buildPhotos(1), BOUNDS)).toMatchObject([[{ width: 450, height: 600 }]]);
  });

  it('fits a panorama to the width', () => {
    const photos = buildPhotos(1, { width: 3000, height: 500 });
    expect(arrangePhotos(photos, BOUNDS)).toMatchObject([[{ width: 642, height: 107 }]]);
  });

  it('puts two portrait photos in one row', () => {
    expect(arrangePhotos(buildPhotos(2), BOUNDS)).toHaveLength(1);
  });

  it('puts two landscape photos in two rows', () => {
    expect(arrangePhotos(buildPhotos(2, { width: 4000, height: 3000 }), BOUNDS)).toHaveLength(2);
  });
});

describe('text layout', () => {
  it('breaks lines between words', () => {
    expect(estimateLines('one day soon', 4)).toEqual(['one day ', 'soon']);
  });

  it('breaks text without spaces between characters', () => {
    expect(estimateLines('はじめての胎動', 5)).toEqual(['はじめて', 'の胎動']);
  });

  it('ends a page after the last complete sentence', () => {
    expect(takeLines(['We saw you ', 'wave. Then we ', 'went home.'], 2)).toBe('We saw you wave. ');
  });

  it('ends a page after a word when no sentence ends nearby', () => {
    expect(takeLines(['and then ', 'we went ', 'home'], 2)).toBe('and then we went ');
  });
});
