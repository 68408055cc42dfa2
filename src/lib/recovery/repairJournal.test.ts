import {
  addEntry,
  addPregnancy,
  buildEntry,
  createFilledDraft,
  createPregnancyContext,
  loadContext,
} from '../../../test/support/builders';
import { createJpeg } from '../../../test/support/images';
import {
  corruptEveryCopy,
  getEntries,
  getEntryKey,
  getLoadFailure,
  PREGNANCY_LIST_KEY,
  putEntries,
  readPhoto,
  repairAndRestart,
  snapshotStorage,
} from '../../../test/support/storage';
import { getPhotoUri, getQuarantineUri, getReplicaUri, getThumbnailUri } from '../storage/paths';
import { NewerSchemaError } from '../storage/records';
import { repairJournal } from './repairJournal';

let context;
let services;
let fileStore;
let entry;

beforeEach(async () => {
  context = await createPregnancyContext();
  services = context.services;
  fileStore = services.fileStore;
  entry = await addEntry(context, { date: '2026-12-01', photoCount: 2 });
});

it('recovers an emptied store unchanged', async () => {
  services.keyValueStore.values.clear();
  const repaired = await repairAndRestart(services);
  expect(repaired.database.getData()).toEqual(context.database.getData());
});

it('recovers all 300 entries when one record is corrupt', async () => {
  const { pregnancyId } = context;
  await putEntries(
    context,
    Array.from({ length: 299 }, () => buildEntry({ pregnancyId })),
  );
  services.keyValueStore.values.set(getEntryKey(getEntries(context)[150]), '{"schemaVer');

  const repaired = await repairAndRestart(services);

  expect(repaired.report).toMatchObject({ entryCount: 300, lostEntryCount: 0 });
  expect(getEntries(repaired)).toEqual(getEntries(context));
});

it('replaces a value that the store cannot read', async () => {
  services.keyValueStore.values.set(getEntryKey(entry), 'x'.repeat(3_000_000));
  expect(getEntries(await repairAndRestart(services))).toEqual([entry]);
});

it('prefers a replica that is newer than the record in the store', async () => {
  const previousText = services.keyValueStore.values.get(getEntryKey(entry));
  await putEntries(context, [{ ...entry, body: 'Edited' }]);
  services.keyValueStore.values.set(getEntryKey(entry), previousText);
  expect(getEntries(await repairAndRestart(services))).toMatchObject([{ body: 'Edited' }]);
});

it('keeps an unsaved draft with its photo', async () => {
  const draft = await createFilledDraft(context, { photoCount: 1 });
  services.keyValueStore.values.set(PREGNANCY_LIST_KEY, '{');
  expect((await repairAndRestart(services)).database.getData()).toMatchObject({
    drafts: [draft],
    entries: [entry],
  });
});

it('drops and reports a reference to a missing file', async () => {
  await fileStore.deleteFile(getPhotoUri(fileStore, entry.photos[0].fileName));
  services.keyValueStore.values.clear();

  const repaired = await repairAndRestart(services);

  expect(getEntries(repaired)[0].photos).toEqual([entry.photos[1]]);
  expect(repaired.report.missingPhotoCount).toBe(1);
});

it('leaves the database failed until it is loaded again', async () => {
  services.keyValueStore.values.clear();
  const failed = await loadContext(services);
  await repairJournal(failed);
  expect(getLoadFailure(failed)).toBe('missingRecords');
});

it('changes nothing when a replica has a newer version', async () => {
  corruptEveryCopy(services, getEntryKey(entry), '{"schemaVersion":2}');
  services.keyValueStore.values.clear();
  const snapshot = snapshotStorage(services);

  await expect(repairAndRestart(services)).rejects.toThrow(NewerSchemaError);

  expect(snapshotStorage(services)).toEqual(snapshot);
});

describe('when every copy of an entry is corrupt', () => {
  beforeEach(() => corruptEveryCopy(services, getEntryKey(entry), '{"body":"Half a sente'));

  it('reports the entry and its photos', async () => {
    expect((await repairAndRestart(services)).report).toEqual({
      entryCount: 1,
      photoCount: 2,
      lostEntryCount: 1,
      adoptedPhotoCount: 2,
      missingPhotoCount: 0,
      placeholderPregnancyCount: 0,
    });
  });

  it('keeps the photo files through maintenance', async () => {
    await repairAndRestart(services);
    expect(entry.photos.filter((photo) => readPhoto(context, photo))).toHaveLength(2);
  });

  it('keeps both raw values in files', async () => {
    await repairAndRestart(services);
    const fileNames = await fileStore.listFileNames(getQuarantineUri(fileStore));
    const texts = fileNames.map((name) =>
      String(fileStore.readFile(getQuarantineUri(fileStore, name))),
    );
    expect(texts).toEqual(['{"body":"Half a sente', '{"body":"Half a sente']);
  });
});

describe('an unreferenced photo', () => {
  const fileName = '2025-03-04_00000000-0000-4000-8000-00000000000a.jpg';

  async function repairWithPhotoFile(bytes) {
    await fileStore.appendBytes(getPhotoUri(fileStore, fileName), bytes);
    services.keyValueStore.values.clear();
    return repairAndRestart(services);
  }

  it('joins the pregnancy that covers its capture day', async () => {
    const pregnancyId = await addPregnancy(context, { lmpDate: '2025-01-01' });
    await addPregnancy(context);
    expect(getEntries(await repairWithPhotoFile(await createJpeg()))[0]).toMatchObject({
      pregnancyId,
      date: '2025-03-04',
      title: 'Recovered photos',
      photos: [{ fileName, width: 60, height: 80 }],
    });
  });

  it('gets a thumbnail', async () => {
    await repairWithPhotoFile(await createJpeg());
    expect(fileStore.files.has(getThumbnailUri(fileStore, fileName))).toBe(true);
  });

  it('is kept although it cannot be decoded', async () => {
    await repairWithPhotoFile(Buffer.from('not a JPEG'));
    expect(String(readPhoto(context, { fileName }))).toBe('not a JPEG');
  });
});

describe('when the pregnancy is unreadable', () => {
  it('keeps the entries in an active, paused placeholder', async () => {
    corruptEveryCopy(services, PREGNANCY_LIST_KEY);
    expect((await repairAndRestart(services)).database.getData()).toMatchObject({
      entries: [entry],
      pregnancyList: {
        activePregnancyId: context.pregnancyId,
        pregnancies: [
          { label: 'Recovered journal', lmpDate: '2026-11-03', outcome: { type: 'paused' } },
        ],
      },
    });
  });

  it('builds a journal from the photo files alone', async () => {
    services.keyValueStore.values.clear();
    await fileStore.deleteDirectory(getReplicaUri(fileStore));
    expect((await repairAndRestart(services)).database.getData()).toMatchObject({
      settings: { disclaimerAccepted: true },
      pregnancyList: { pregnancies: [{ label: 'Recovered journal' }] },
      entries: [{ title: 'Recovered photos', photos: [{}, {}] }],
    });
  });
});
