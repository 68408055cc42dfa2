import { buildBirth, buildEntry, buildView } from '../../../test/support/builders';
import { getDefaultPair, getDefaultSelection, listScopePhotoOptions } from './photoOptions';

const createOption = (id, week = 14) => ({ photo: { id }, week });
const getIds = (options) => options.map(({ photo }) => photo.id);

describe('listScopePhotoOptions', () => {
  const entries = [
    buildEntry({ date: '2026-11-26', photos: [{ id: 'week8' }] }),
    buildEntry({ date: '2027-01-06', photos: [{ id: 'week13' }] }),
    buildEntry({ date: '2027-01-09', photos: [{ id: 'today' }] }),
  ];

  it('lists only the photos of the trimester', () => {
    const options = listScopePhotoOptions(buildView(), entries, {
      type: 'trimester',
      trimester: 1,
    });
    expect(getIds(options)).toEqual(['week8', 'week13']);
  });

  it('lists the photos since the birth first', () => {
    const birth = buildBirth();
    const options = listScopePhotoOptions(buildView({ outcome: birth }), entries, {
      type: 'birth',
      birth,
    });
    expect(getIds(options)).toEqual(['today', 'week13', 'week8']);
  });
});

describe('getDefaultSelection', () => {
  it.each([
    [0, []],
    [1, [0]],
    [3, [0, 1, 2]],
    [10, [0, 3, 6, 9]],
  ])('selects evenly from %i photos', (photoCount, expectedIds) => {
    const options = Array.from({ length: photoCount }, (_, index) => createOption(index));
    expect(getIds(getDefaultSelection(options, { type: 'week', week: 14 }))).toEqual(expectedIds);
  });

  it('selects no photo from before the birth for an announcement', () => {
    expect(getDefaultSelection([createOption(0)], { type: 'birth' })).toEqual([]);
  });
});

describe('getDefaultPair', () => {
  it('ends with the last photo before the birth', () => {
    const options = [
      createOption(0, 8),
      createOption(1, 20),
      createOption(2, 38),
      createOption(3, null),
    ];
    expect(getIds(getDefaultPair(options))).toEqual([0, 2]);
  });
});
