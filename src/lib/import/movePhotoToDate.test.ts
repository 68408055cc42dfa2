import { addEntry, addPregnancy, createPregnancyContext } from '../../../test/support/builders';
import { FAULT_MODES, verifyUnderFaults } from '../../../test/support/faults';
import { importPhotos, listPhotoCounts } from '../../../test/support/importPhotos';
import {
  getEntries,
  listPhotoDirectory,
  readPhoto,
  restartContext,
} from '../../../test/support/storage';
import { deleteEntry } from '../journal/deleteEntry';
import { movePhotoToDate } from './movePhotoToDate';

let context;
let photo;
let photoBytes;
beforeEach(async () => {
  context = await createPregnancyContext();
  [{ photo }] = (await importPhotos(context, [{}])).results;
  photoBytes = readPhoto(context, photo);
});

const movePhoto = (targetContext = context) =>
  movePhotoToDate(targetContext, photo.id, '2026-11-05');

async function failBetweenWrites() {
  jest.spyOn(context.services.keyValueStore, 'multiRemove').mockRejectedValueOnce(new Error('EIO'));
  await expect(movePhoto()).rejects.toThrow('EIO');
}

it('deletes a source entry that had only the photo', async () => {
  await movePhoto();
  expect(listPhotoCounts(context)).toEqual([['2026-11-05', 1]]);
});

it('keeps a source entry that has text', async () => {
  const entry = await addEntry(context, { date: '2026-10-20', body: 'First scan', photoCount: 1 });
  await movePhotoToDate(context, entry.photos[0].id, '2027-01-09');
  expect(listPhotoCounts(context)).toEqual([
    ['2026-10-20', 0],
    ['2027-01-09', 2],
  ]);
});

it('leaves one file, named for the new day', async () => {
  const { id } = await movePhoto();
  expect(await listPhotoDirectory(context.services)).toEqual([`2026-11-05_${id}.jpg`]);
});

it('keeps the photo when the date is unchanged', async () => {
  await movePhotoToDate(context, photo.id, '2027-01-09');
  expect(getEntries(context)[0].photos).toEqual([photo]);
});

it('rejects a date outside the pregnancy', async () => {
  await expect(movePhotoToDate(context, photo.id, '2026-09-30')).rejects.toThrow(
    'Choose a day during this pregnancy.',
  );
});

it('rejects a photo of an archived pregnancy', async () => {
  await addPregnancy(context);
  await expect(movePhoto()).rejects.toThrow('This pregnancy is archived.');
});

it('adds no second copy when a failed move is repeated', async () => {
  await failBetweenWrites();
  await movePhoto();
  expect(listPhotoCounts(context)).toEqual([['2026-11-05', 1]]);
});

it('keeps the moved photo when the source entry of a failed move is deleted', async () => {
  await failBetweenWrites();
  const [targetEntry, sourceEntry] = getEntries(context);

  await deleteEntry(context, sourceEntry.id);

  expect(readPhoto(context, targetEntry.photos[0])).toEqual(photoBytes);
});

it.each(FAULT_MODES)('keeps the photo after a fault in any operation: %s', async (mode) => {
  await verifyUnderFaults(context.services, mode, {
    action: movePhoto,
    async verify(services) {
      const restarted = await restartContext(services);
      const storedPhotos = getEntries(restarted).flatMap(({ photos }) => photos);
      expect(storedPhotos.length).toBeGreaterThan(0);
      for (const stored of storedPhotos) expect(readPhoto(restarted, stored)).toEqual(photoBytes);
    },
  });
});
