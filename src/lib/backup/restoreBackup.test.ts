import { strToU8, unzipSync, zipSync } from 'fflate';

import { addEntry, createPregnancyContext, loadContext } from '../../../test/support/builders';
import {
  corruptEveryCopy,
  createBackupBytes,
  createServicesFromSnapshot,
  getEntries,
  getEntryKey,
  markDeletionPending,
  PREGNANCY_LIST_KEY,
  readPhoto,
  repairAndRestart,
  restartContext,
  restoreBackupBytes,
  snapshotStorage,
} from '../../../test/support/storage';
import { createDraft } from '../journal/draftRules';
import { saveDraft } from '../journal/drafts';
import { setActivePregnancy, updatePregnancy } from '../pregnancy/savePregnancy';
import { updateSettings } from '../settings/updateSettings';
import { getPhotoUri, getThumbnailUri } from '../storage/paths';
import { NewerSchemaError } from '../storage/records';
import { TaskAbortedError } from '../taskProgress';

let source;
let entryB;
let bytes;

beforeEach(async () => {
  source = await createPregnancyContext();
  entryB = await addEntry(source, { title: 'B', photoCount: 2 });
  bytes = await createBackupBytes(source);
});

const getPregnancyList = (context) => context.database.getData().pregnancyList;
const editEntryB = (context, changes) => addEntry(context, { ...createDraft(entryB), ...changes });

describe('on a device with another journal', () => {
  let target;
  let entryA;

  beforeEach(async () => {
    target = await createPregnancyContext();
    entryA = await addEntry(target, { title: 'A', date: '2026-12-01', photoCount: 1 });
  });

  it('leaves exactly A and B after restoring B twice', async () => {
    await restoreBackupBytes(target, bytes);
    await restoreBackupBytes(target, bytes);
    expect(getEntries(await restartContext(target.services))).toEqual([entryA, entryB]);
  });

  it('reports what it added', async () => {
    expect(await restoreBackupBytes(target, bytes)).toEqual({
      addedEntryCount: 1,
      updatedEntryCount: 0,
      restoredPhotoCount: 2,
      unavailablePhotoCount: 0,
    });
  });

  it('keeps the active pregnancy of the device', async () => {
    await restoreBackupBytes(target, bytes);
    expect(getPregnancyList(target).activePregnancyId).toBe(target.pregnancyId);
  });

  it('keeps the settings of the device', async () => {
    await updateSettings(target, { units: 'metric' });
    await restoreBackupBytes(target, bytes);
    expect(target.database.getData().settings.units).toBe('metric');
  });

  it('changes nothing when it is aborted after the first photo', async () => {
    const snapshot = snapshotStorage(target.services);
    const controller = new AbortController();
    const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

    await expect(
      restoreBackupBytes(target, bytes, { signal: controller.signal, onProgress }),
    ).rejects.toThrow(TaskAbortedError);

    expect(snapshotStorage(target.services)).toEqual(snapshot);
  });

  it('keeps the repairable entries of an emptied store', async () => {
    target.services.keyValueStore.values.clear();
    const failed = await loadContext(target.services);
    await restoreBackupBytes(failed, bytes);
    expect(getEntries(failed)).toEqual([entryA, entryB]);
  });
});

describe('on a device with the same journal', () => {
  it('keeps the newer text of the device and the photos of the backup', async () => {
    await editEntryB(source, { title: 'Newer', removedPhotoIds: [entryB.photos[1].id] });
    await restoreBackupBytes(source, bytes);
    expect(getEntries(source)).toMatchObject([{ title: 'Newer', photos: entryB.photos }]);
  });

  it('takes the newer text of the backup and keeps the photos of the device', async () => {
    const target = await loadContext(createServicesFromSnapshot(snapshotStorage(source.services)));
    const { photos } = await editEntryB(target, { title: 'Older', photoCount: 1 });
    jest.setSystemTime(new Date('2027-01-10'));
    await editEntryB(source, { title: 'Newer' });

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(getEntries(target)).toMatchObject([{ title: 'Newer', photos }]);
  });

  it.each([
    ['removes a draft that equals its entry', 'B', 0],
    ['keeps a draft with changes', 'Unsaved', 1],
  ])('%s', async (_name, title, expectedDraftCount) => {
    await saveDraft(source, { ...createDraft(entryB), title });
    await restoreBackupBytes(source, bytes);
    expect(source.database.getData().drafts).toHaveLength(expectedDraftCount);
  });

  it('keeps an outcome that was set after the backup', async () => {
    await updatePregnancy(source, source.pregnancyId, {
      outcome: { type: 'ended', date: '2027-01-09' },
    });
    await restoreBackupBytes(source, bytes);
    expect(getPregnancyList(source).pregnancies[0].outcome.type).toBe('ended');
  });

  it('keeps an archived pregnancy archived', async () => {
    await setActivePregnancy(source, null);
    await restoreBackupBytes(source, bytes);
    expect(getPregnancyList(source).activePregnancyId).toBeNull();
  });

  it('cancels the unfinished deletion of a restored pregnancy', async () => {
    await markDeletionPending(source);
    await restoreBackupBytes(source, bytes);
    expect(getEntries(await restartContext(source.services))).toEqual([entryB]);
  });

  it.each([
    ['missing', (fileStore, uri) => fileStore.deleteFile(uri)],
    ['empty', (fileStore, uri) => fileStore.writeText(uri, '')],
  ])('recovers the %s photo file of an unchanged entry', async (_name, corruptFile) => {
    const { fileStore } = source.services;
    const [photo] = entryB.photos;
    const expectedBytes = readPhoto(source, photo);
    await corruptFile(fileStore, getPhotoUri(fileStore, photo.fileName));

    await restoreBackupBytes(source, bytes);

    expect(readPhoto(source, photo)).toEqual(expectedBytes);
  });

  it('returns the photos of a corrupt entry to that entry', async () => {
    corruptEveryCopy(source.services, getEntryKey(entryB));
    const failed = await loadContext(source.services);
    await restoreBackupBytes(failed, bytes);
    expect(getEntries(failed)).toEqual([entryB]);
  });

  it('replaces the placeholder pregnancy of an earlier repair', async () => {
    corruptEveryCopy(source.services, PREGNANCY_LIST_KEY);
    const repaired = await repairAndRestart(source.services);
    await restoreBackupBytes(repaired, bytes);
    expect(getPregnancyList(repaired)).toEqual(getPregnancyList(source));
  });

  it('changes nothing when the stored data has a newer version', async () => {
    source.services.keyValueStore.values.set(PREGNANCY_LIST_KEY, '{"schemaVersion":2}');
    const snapshot = snapshotStorage(source.services);

    await expect(restoreBackupBytes(await loadContext(source.services), bytes)).rejects.toThrow(
      NewerSchemaError,
    );

    expect(snapshotStorage(source.services)).toEqual(snapshot);
  });
});

describe('on a fresh install', () => {
  let target;

  beforeEach(async () => {
    target = await loadContext();
  });

  it('restores a deflated copy inside a directory with __MACOSX entries', async () => {
    const rezippedBytes = zipSync({
      '__MACOSX/Mein Tagebuch ü/._manifest.json': strToU8('resource fork'),
      'Mein Tagebuch ü': { '.DS_Store': strToU8('x'), ...unzipSync(bytes) },
    });
    const reference = await loadContext();
    await restoreBackupBytes(reference, bytes);

    await restoreBackupBytes(target, rezippedBytes);

    expect(snapshotStorage(target.services)).toEqual(snapshotStorage(reference.services));
  });

  it('restores everything but a photo with a wrong CRC, and reports it', async () => {
    bytes[bytes.indexOf(readPhoto(source, entryB.photos[0])) + 100] ^= 1;

    const report = await restoreBackupBytes(target, bytes);

    expect(report.unavailablePhotoCount).toBe(1);
    expect(getEntries(target)).toEqual([{ ...entryB, photos: [entryB.photos[1]] }]);
  });

  it('creates a thumbnail that the backup lacks', async () => {
    const { fileStore } = target.services;
    const { fileName } = entryB.photos[0];
    const files = unzipSync(bytes);
    delete files[`thumbnails/${fileName}`];

    await restoreBackupBytes(target, zipSync(files));

    expect(fileStore.files.has(getThumbnailUri(fileStore, fileName))).toBe(true);
  });
});
