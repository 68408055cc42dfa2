import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import {
  addEntry,
  buildBirth,
  buildEntry,
  createPregnancyContext,
  loadContext,
} from '../../../test/support/builders';
import { journalArbitrary } from '../../../test/support/journalArbitrary';
import {
  createBackupBytes,
  markDeletionPending,
  putEntries,
  readManifest,
  restartContext,
  restoreBackupBytes,
  snapshotStorage,
} from '../../../test/support/storage';
import { getExportUri, getPhotoUri, getThumbnailUri } from '../storage/paths';
import { TaskAbortedError } from '../taskProgress';
import { createBackup } from './createBackup';

async function restoreOnNewPhone(source) {
  const target = await loadContext();
  await restoreBackupBytes(target, await createBackupBytes(source));
  return restartContext(target.services);
}

async function storeJournal({ pregnancyList, settings, entries, photoFiles }) {
  const context = await loadContext();
  const { fileStore } = context.services;
  await context.database.write((writer) =>
    writer.putRecords([
      { kind: 'pregnancyList', data: pregnancyList },
      { kind: 'settings', data: settings },
    ]),
  );
  await putEntries(context, entries);
  for (const { fileName, bytes } of photoFiles) {
    await fileStore.appendBytes(getPhotoUri(fileStore, fileName), bytes);
    await fileStore.appendBytes(getThumbnailUri(fileStore, fileName), bytes.subarray(0, 10));
  }
  return context;
}

async function readJournalPage(context) {
  return strFromU8(unzipSync(await createBackupBytes(context))['journal.html']);
}

describe('backup and restore', () => {
  it('leave any journal unchanged', () =>
    fc.assert(
      fc.asyncProperty(journalArbitrary, async (journal) => {
        const source = await storeJournal(journal);
        const target = await restoreOnNewPhone(source);
        expect(snapshotStorage(target.services)).toEqual(snapshotStorage(source.services));
      }),
      { seed: 20270109, numRuns: 100 },
    ));

  it.each([
    { type: 'expecting' },
    buildBirth({ name: 'Pippa', weightG: 3350, lengthCm: 50.5 }),
    { type: 'ended', date: '2026-12-20' },
    { type: 'paused', date: '2026-12-20' },
  ])('keep the outcome $type', async (outcome) => {
    const target = await restoreOnNewPhone(await createPregnancyContext({ outcome }));
    expect(target.database.getData().pregnancyList.pregnancies[0].outcome).toEqual(outcome);
  });
});

describe('createBackup', () => {
  let context;
  let fileStore;
  let entry;

  beforeEach(async () => {
    context = await createPregnancyContext();
    fileStore = context.services.fileStore;
    entry = await addEntry(context, { photoCount: 2 });
  });

  it('omits the entitlement from the manifest', async () => {
    expect(Object.keys(readManifest(await createBackupBytes(context)))).toEqual([
      'format',
      'formatVersion',
      'createdAt',
      'settings',
      'pregnancies',
      'activePregnancyId',
      'entries',
    ]);
  });

  it('omits the entries of a pregnancy whose deletion is unfinished', async () => {
    await markDeletionPending(context);
    expect(readManifest(await createBackupBytes(context)).entries).toEqual([]);
  });

  it('reports progress for each photo', async () => {
    const onProgress = jest.fn();
    await createBackup(context, { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
      { completedCount: 2, totalCount: 2 },
    ]);
  });

  it('leaves no file when it is aborted', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(createBackup(context, options)).rejects.toThrow(TaskAbortedError);
    expect(await fileStore.listFileNames(getExportUri(fileStore))).toEqual([]);
  });

  it('counts a missing photo file', async () => {
    await fileStore.deleteFile(getPhotoUri(fileStore, entry.photos[0].fileName));
    expect(await createBackup(context)).toMatchObject({ missingPhotoCount: 1 });
  });
});

describe('the readable journal', () => {
  it('shows markup in an entry as text', async () => {
    const context = await createPregnancyContext();
    await addEntry(context, { body: '<script>1 & "2"</script>' });
    expect(await readJournalPage(context)).toContain(
      '&lt;script&gt;1 &amp; &quot;2&quot;&lt;/script&gt;',
    );
  });

  it('shows markup in a name as text', async () => {
    const context = await createPregnancyContext({ babyName: '<b>Pip' });
    expect(await readJournalPage(context)).toContain('>&lt;b&gt;Pip</h1>');
  });

  it('links each photo by its path in the archive', async () => {
    const context = await createPregnancyContext();
    const { photos } = await addEntry(context, { photoCount: 1 });
    expect(await readJournalPage(context)).toContain(`src="photos/${photos[0].fileName}"`);
  });

  it.each(['ended', 'paused'])(
    'omits the due date and later weeks when the outcome is %s',
    async (type) => {
      const context = await createPregnancyContext({ outcome: { type, date: '2026-12-20' } });
      await putEntries(context, [buildEntry({ pregnancyId: context.pregnancyId })]);
      expect(await readJournalPage(context)).not.toMatch(/July 8|Week 14/);
    },
  );
});
