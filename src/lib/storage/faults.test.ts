import {
  addEntry,
  addPregnancy,
  createFilledDraft,
  createPregnancyContext,
  loadContext,
} from '../../../test/support/builders';
import { FAULT_MODES, verifyUnderFaults } from '../../../test/support/faults';
import { createJpeg, createPickedPhoto } from '../../../test/support/images';
import {
  corruptEveryCopy,
  createBackupBytes,
  getEntries,
  getEntryKey,
  getLoadFailure,
  readPhoto,
  repairAndRestart,
  restartContext,
  restoreBackupBytes,
} from '../../../test/support/storage';
import { importPhoto } from '../import/importPhoto';
import { movePhotoToDate } from '../import/movePhotoToDate';
import { deleteEntry } from '../journal/deleteEntry';
import { createDraft } from '../journal/draftRules';
import { discardDraft } from '../journal/drafts';
import { saveEntry } from '../journal/saveEntry';
import { deletePregnancy } from '../pregnancy/deletePregnancy';
import { repairJournal } from '../recovery/repairJournal';
import { resetData } from '../recovery/resetData';
import { getThumbnailUri } from './paths';
import { listReferencedPhotos } from './storedData';

const JPEG_END_MARKER = 'ffd9';

function expectWholePhotos(context) {
  const { fileStore } = context.services;
  for (const photo of listReferencedPhotos(context.database.getData())) {
    const thumbnail = fileStore.readFile(getThumbnailUri(fileStore, photo.fileName));
    expect(readPhoto(context, photo)?.subarray(-2).toString('hex')).toBe(JPEG_END_MARKER);
    expect(thumbnail.subarray(-2).toString('hex')).toBe(JPEG_END_MARKER);
  }
}

/** Each entry as `<title>:<photo count>`. */
function summarizeEntries(context) {
  return getEntries(context).map(({ title, photos }) => `${title}:${photos.length}`);
}

/** After a restart the journal is `expected`, or one of `intermediates` if the action failed. */
function createVerifier({ expected, intermediates }) {
  return async (services, isAcknowledged) => {
    const context = await restartContext(services);
    expect(getLoadFailure(context)).toBeNull();
    expect(isAcknowledged ? [expected] : [expected, ...intermediates]).toContainEqual(
      summarizeEntries(context),
    );
    expectWholePhotos(context);
  };
}

describe.each(FAULT_MODES)('with a fault of mode %s in each operation', (mode) => {
  let initial;
  let entryA;

  beforeEach(async () => {
    initial = await createPregnancyContext();
    entryA = await addEntry(initial, { title: 'A', date: '2026-12-01', photoCount: 2 });
  });

  it('saves a new entry completely or not at all', () =>
    verifyUnderFaults(initial.services, mode, {
      action: (context) => addEntry(context, { title: 'B', photoCount: 2 }),
      verify: createVerifier({ expected: ['A:2', 'B:2'], intermediates: [['A:2']] }),
    }));

  it('leaves no entry without its photos when a failed save is discarded', async () => {
    const draft = await createFilledDraft(initial, { title: 'B', photoCount: 1 });
    await verifyUnderFaults(initial.services, mode, {
      action: (context) =>
        saveEntry(context, draft).finally(() => discardDraft(context, draft.entryId)),
      verify: createVerifier({ expected: ['A:2', 'B:1'], intermediates: [['A:2']] }),
    });
  });

  it('edits an entry completely or not at all', () =>
    verifyUnderFaults(initial.services, mode, {
      action: (context) =>
        addEntry(context, {
          ...createDraft(entryA),
          title: 'Edited',
          removedPhotoIds: [entryA.photos[0].id],
          photoCount: 2,
        }),
      verify: createVerifier({ expected: ['Edited:3'], intermediates: [['A:2']] }),
    }));

  it('deletes an entry completely or not at all', async () => {
    await addEntry(initial, { title: 'B', photoCount: 1 });
    await verifyUnderFaults(initial.services, mode, {
      action: (context) => deleteEntry(context, entryA.id),
      verify: createVerifier({ expected: ['B:1'], intermediates: [['A:2', 'B:1']] }),
    });
  });

  it('deletes a pregnancy completely or not at all', async () => {
    await addPregnancy(initial);
    await addEntry(initial, { title: 'B', photoCount: 1 });
    await verifyUnderFaults(initial.services, mode, {
      action: (context) => deletePregnancy(context, initial.pregnancyId),
      verify: createVerifier({ expected: ['B:1'], intermediates: [['A:2', 'B:1']] }),
    });
  });

  it.each([
    ['an existing entry', '2026:12:01 09:00:00', ['A:3']],
    ['a new entry', '2026:12:02 09:00:00', ['A:2', ':1']],
  ])(
    'imports a photo into %s completely or not at all',
    async (_name, DateTimeOriginal, expected) => {
      const photo = { bytes: await createJpeg(), exif: { DateTimeOriginal } };
      await verifyUnderFaults(initial.services, mode, {
        action: async (context) =>
          importPhoto(
            context,
            initial.pregnancyId,
            await createPickedPhoto(context.services, photo),
          ),
        verify: createVerifier({ expected, intermediates: [['A:2']] }),
      });
    },
  );

  it('keeps a photo in at least one entry while its date is set', () =>
    verifyUnderFaults(initial.services, mode, {
      action: (context) => movePhotoToDate(context, entryA.photos[0].id, '2026-12-24'),
      verify: createVerifier({ expected: ['A:1', ':1'], intermediates: [['A:2'], ['A:2', ':1']] }),
    }));

  it('loses nothing in a repair, which a second repair completes', async () => {
    const entryB = await addEntry(initial, { title: 'B', photoCount: 1 });
    initial.services.keyValueStore.values.clear();
    corruptEveryCopy(initial.services, getEntryKey(entryB));
    await verifyUnderFaults(initial.services, mode, {
      action: repairJournal,
      async verify(services, isAcknowledged) {
        const needsRepair = !isAcknowledged && getLoadFailure(await restartContext(services));
        if (needsRepair) await repairAndRestart(services);
        await createVerifier({ expected: ['A:2', 'Recovered photos:1'] })(services, true);
      },
    });
  });

  it('never opens a partly reset journal', async () => {
    initial.services.keyValueStore.values.set('plumlet.settings', '{');
    await verifyUnderFaults(initial.services, mode, {
      action: resetData,
      verify: async (services) => expect(getEntries(await restartContext(services))).toEqual([]),
    });
  });

  describe('restore', () => {
    let restoreBytes;

    beforeEach(async () => {
      const source = await createPregnancyContext();
      await addEntry(source, { title: 'B', date: '2026-12-02', photoCount: 2 });
      await addEntry(source, { title: 'C', date: '2026-12-03', photoCount: 1 });
      const bytes = await createBackupBytes(source);
      restoreBytes = (context) => restoreBackupBytes(context, bytes);
    });

    it('keeps the entries of the device and adds only whole entries', () =>
      verifyUnderFaults(initial.services, mode, {
        action: restoreBytes,
        verify: createVerifier({
          expected: ['A:2', 'B:2', 'C:1'],
          intermediates: [['A:2'], ['A:2', 'B:2']],
        }),
      }));

    it('never sends a fresh install to Recovery', async () =>
      verifyUnderFaults((await loadContext()).services, mode, {
        action: restoreBytes,
        verify: createVerifier({ expected: ['B:2', 'C:1'], intermediates: [[], ['B:2']] }),
      }));

    it('loses nothing from Recovery, and a second restore completes it', async () => {
      initial.services.keyValueStore.values.clear();
      await verifyUnderFaults(initial.services, mode, {
        action: restoreBytes,
        async verify(services, isAcknowledged) {
          if (!isAcknowledged) await restoreBytes(await restartContext(services));
          await createVerifier({ expected: ['A:2', 'B:2', 'C:1'] })(services, true);
        },
      });
    });
  });
});
