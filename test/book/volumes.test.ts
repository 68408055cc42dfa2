import { getBookFileName } from '@/lib/book/bookFileName';
import { listVolumes } from '@/lib/book/volumes';
import { countPhotos } from '@/lib/journal/journalCounts';

import { buildBirth, buildEntry, buildView } from '../support/builders';
import { buildBookOptions, buildPhotos } from './support';

function buildPhotoEntries(photoCountsByDate) {
  return Object.entries(photoCountsByDate).map(([date, photoCount]) =>
    buildEntry({ date, photos: buildPhotos(photoCount) }),
  );
}

/** The name and the photo count of each volume. */
function summarizeVolumes(photoCountsByDate, view = buildView()) {
  return listVolumes(view, buildPhotoEntries(photoCountsByDate)).map(({ name, entries }) => [
    name,
    countPhotos(entries),
  ]);
}

describe('listVolumes', () => {
  it('keeps 60 photos in one volume', () => {
    expect(summarizeVolumes({ '2026-12-01': 30, '2027-01-09': 30 })).toEqual([['', 60]]);
  });

  it('divides 61 photos by trimester', () => {
    expect(summarizeVolumes({ '2026-12-01': 30, '2027-01-09': 31 })).toEqual([
      ['First trimester', 30],
      ['Second trimester', 31],
    ]);
  });

  it('divides a trimester past the limit between entries', () => {
    expect(summarizeVolumes({ '2026-12-01': 25, '2026-12-02': 25, '2026-12-03': 25 })).toEqual([
      ['First trimester, part 1', 50],
      ['First trimester, part 2', 25],
    ]);
  });

  it('divides an entry that is itself past the limit', () => {
    expect(summarizeVolumes({ '2026-12-01': 70 })).toEqual([
      ['First trimester, part 1', 60],
      ['First trimester, part 2', 10],
    ]);
  });

  it('prints the body of a divided entry once', () => {
    const volumes = listVolumes(buildView(), buildPhotoEntries({ '2026-12-01': 70 }));
    expect(volumes.map(({ entries }) => entries[0].body)).toEqual(['Entry text', '']);
  });

  it('gives the entries after the birth a volume', () => {
    const view = buildView({ outcome: buildBirth({ date: '2027-07-01' }), today: '2027-08-01' });
    expect(summarizeVolumes({ '2027-06-30': 40, '2027-07-01': 40 }, view)).toEqual([
      ['Third trimester', 40],
      ['Our first days', 40],
    ]);
  });
});

describe('getBookFileName', () => {
  it.each([
    ['Pip', 'Pip-Journal.pdf'],
    ['', 'Journal.pdf'],
    ['Zoë', 'Zoe-Journal.pdf'],
    ['小梅', 'Journal.pdf'],
    ['../Baby #2?', 'Baby-2-Journal.pdf'],
  ])('converts the name "%s" to %s', (babyName, expectedFileName) => {
    expect(getBookFileName(buildBookOptions({ view: buildView({ babyName }) }))).toBe(
      expectedFileName,
    );
  });

  it('includes the name of the volume', () => {
    const entries = buildPhotoEntries({ '2026-12-01': 70 });
    expect(getBookFileName(buildBookOptions({ entries, volumeIndex: 1 }))).toBe(
      'Pip-Journal-First-trimester-part-2.pdf',
    );
  });
});
