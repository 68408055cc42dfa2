import {
  addEntry,
  buildEntry,
  createPregnancyContext,
  loadContext,
} from '../../../test/support/builders';
import {
  createServicesFromSnapshot,
  getEntries,
  getEntryKey,
  getLoadFailure,
  listPhotoDirectory,
  PREGNANCY_LIST_KEY,
  putEntries,
  readPhoto,
  restartContext,
  snapshotStorage,
} from '../../../test/support/storage';
import { yieldToEventLoop } from '../files/chunks';
import { deleteEntry } from '../journal/deleteEntry';
import { updateSettings } from '../settings/updateSettings';
import { createDatabase } from './database';
import { getPhotoUri, getReplicaUri } from './paths';
import { runMaintenance } from './runMaintenance';

let context;
let services;
let entry;

beforeEach(async () => {
  context = await createPregnancyContext();
  services = context.services;
  entry = await addEntry(context, { photoCount: 1 });
});

function buildEntries(entryCount, fields) {
  return Array.from({ length: entryCount }, () =>
    buildEntry({ pregnancyId: context.pregnancyId, ...fields }),
  );
}

describe('after the document directory has moved', () => {
  const restartInNewContainer = () =>
    restartContext(createServicesFromSnapshot(snapshotStorage(services), 'file:///container-b/'));

  it('resolves a photo', async () => {
    const moved = await restartInNewContainer();
    expect(readPhoto(moved, getEntries(moved)[0].photos[0])).toBeInstanceOf(Buffer);
  });

  it('deletes a photo with its entry', async () => {
    const moved = await restartInNewContainer();
    await deleteEntry(moved, entry.id);
    expect(
      await moved.services.fileStore.listFileNames('file:///container-b/documents/photos/'),
    ).toEqual([]);
  });
});

describe('load', () => {
  it('reads 150 entries of 5,000 three-byte characters from a store limited to 2 MB a value', async () => {
    const body = '梅'.repeat(5000);
    await putEntries(context, buildEntries(150, { body }));
    const entries = getEntries(await restartContext(services));
    expect(entries.filter((loaded) => loaded.body === body)).toHaveLength(150);
  });

  it.each([
    ['invalid JSON', '{"schemaVer'],
    ['an empty string', ''],
    ['null', 'null'],
    ['an invalid record', '{"schemaVersion":1,"revision":1,"kind":"entry","data":{}}'],
  ])('fails on a value that is %s', async (_name, text) => {
    services.keyValueStore.values.set(getEntryKey(entry), text);
    expect(getLoadFailure(await loadContext(services))).toBe('unreadable');
  });

  it('fails on a record that is stored under the key of another', async () => {
    const { values } = services.keyValueStore;
    values.set(getEntryKey(buildEntry()), values.get(getEntryKey(entry)));
    expect(getLoadFailure(await loadContext(services))).toBe('unreadable');
  });

  it('reports a newer version although an earlier record is invalid', async () => {
    services.keyValueStore.values.set(PREGNANCY_LIST_KEY, '{');
    services.keyValueStore.values.set(getEntryKey(entry), '{"schemaVersion":2}');
    expect(getLoadFailure(await loadContext(services))).toBe('newerVersion');
  });

  it.each([
    ['replicas', getPhotoUri],
    ['photos', getReplicaUri],
  ])('fails on an empty store when only %s exist', async (_name, getDeletedUri) => {
    services.keyValueStore.values.clear();
    await services.fileStore.deleteDirectory(getDeletedUri(services.fileStore));
    expect(getLoadFailure(await loadContext(services))).toBe('missingRecords');
  });

  it('fails when the store has lost the last edit of an entry', async () => {
    const previousText = services.keyValueStore.values.get(getEntryKey(entry));
    await putEntries(context, [{ ...entry, body: 'Edited' }]);
    services.keyValueStore.values.set(getEntryKey(entry), previousText);
    expect(getLoadFailure(await loadContext(services))).toBe('missingRecords');
  });
});

describe('write', () => {
  it('erases nothing when it is requested before a slow load finishes', async () => {
    const keys = await services.keyValueStore.getAllKeys();
    const getAllKeys = () => new Promise((resolve) => setTimeout(() => resolve(keys)));
    const database = createDatabase({
      ...services,
      keyValueStore: { ...services.keyValueStore, getAllKeys },
    });

    await Promise.all([
      database.load(),
      updateSettings({ services, database }, { units: 'metric' }),
    ]);

    expect((await restartContext(services)).database.getData()).toMatchObject({
      settings: { units: 'metric', disclaimerAccepted: true },
      entries: [entry],
    });
  });

  it('changes nothing after a failed load', async () => {
    services.keyValueStore.values.set(PREGNANCY_LIST_KEY, '{');
    const snapshot = snapshotStorage(services);
    const failed = await loadContext(services);

    await Promise.allSettled([updateSettings(failed, { units: 'metric' }), runMaintenance(failed)]);

    expect(snapshotStorage(services)).toEqual(snapshot);
  });

  it('rejects a record that the store could not read back', async () => {
    await expect(putEntries(context, [{ ...entry, body: '梅'.repeat(700_000) }])).rejects.toThrow(
      RangeError,
    );
  });

  it('publishes 500 records as one state change', async () => {
    const listener = jest.fn();
    context.database.store.subscribe(listener);
    await putEntries(context, buildEntries(500));
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('runMaintenance', () => {
  it('deletes a photo file that no record refers to', async () => {
    const { fileStore } = services;
    await fileStore.writeText(getPhotoUri(fileStore, 'unreferenced.jpg'), '');
    await runMaintenance(context);
    expect(await listPhotoDirectory(services)).toEqual([entry.photos[0].fileName]);
  });

  it('writes the missing replicas although an earlier step fails', async () => {
    const { fileStore } = services;
    await fileStore.deleteDirectory(getReplicaUri(fileStore));
    jest.spyOn(fileStore, 'deleteDirectory').mockRejectedValue(new Error('EIO'));

    await expect(runMaintenance(await loadContext(services))).rejects.toThrow('EIO');
    await yieldToEventLoop();

    expect(await fileStore.listFileNames(getReplicaUri(fileStore))).toHaveLength(3);
  });
});
