// Every release must pass these tests with the fixture files unchanged.
import { readdirSync, readFileSync } from 'node:fs';
import { extname, sep } from 'node:path';

import { loadContext } from '../../../test/support/builders';
import {
  createServicesFromSnapshot,
  getEntries,
  readPhoto,
  repairAndRestart,
  restartContext,
  restoreBackupBytes,
} from '../../../test/support/storage';

const FIXTURE_DIRECTORY = 'test/fixtures/version-1';

const EXPECTED_JOURNAL = {
  settings: { units: 'metric', disclaimerAccepted: true },
  pregnancyList: {
    activePregnancyId: expect.any(String),
    pregnancies: [
      {
        label: 'Our first',
        lmpDate: '2024-07-23',
        outcome: { type: 'born', date: '2025-04-21', name: 'Pippa', weightG: 3350, lengthCm: 50.5 },
      },
      { babyName: 'Bean', lmpDate: '2026-10-01', outcome: { type: 'expecting' } },
    ],
  },
  entries: [
    {
      date: '2024-12-10',
      title: 'Halfway',
      body: 'Twenty weeks today.',
      photos: [{ takenAt: '2024-12-10T09:30:00' }],
    },
    { date: '2026-12-28', title: 'We saw you wave', body: 'Hello, 小梅 👋\nSee you in July.' },
    { date: '2027-01-05', title: '', body: 'No photo today.', photos: [] },
  ],
};

const readFixture = (path) => readFileSync(`${FIXTURE_DIRECTORY}/${path}`);

function createFixtureServices() {
  const paths = readdirSync(`${FIXTURE_DIRECTORY}/documents`, { recursive: true }).filter(extname);
  return createServicesFromSnapshot({
    values: Object.entries(JSON.parse(readFixture('store.json'))),
    files: paths.map((path) => [path.replaceAll(sep, '/'), readFixture(`documents/${path}`)]),
  });
}

const loadStore = () => restartContext(createFixtureServices());

function repairFromReplicas() {
  const services = createFixtureServices();
  services.keyValueStore.values.clear();
  return repairAndRestart(services);
}

async function restoreFixtureBackup() {
  const context = await loadContext();
  await restoreBackupBytes(context, readFixture('backup.zip'));
  return context;
}

describe.each([
  ['store', loadStore],
  ['replica directory', repairFromReplicas],
  ['backup', restoreFixtureBackup],
])('the version 1 %s', (_name, openFixture) => {
  it('yields the journal', async () => {
    expect((await openFixture()).database.getData()).toMatchObject(EXPECTED_JOURNAL);
  });

  it('yields the three photo files', async () => {
    const context = await openFixture();
    const photos = getEntries(context).flatMap((entry) => entry.photos);
    expect(photos.filter((photo) => readPhoto(context, photo))).toHaveLength(3);
  });
});

it('loads the draft and the entitlement of the version 1 store', async () => {
  expect((await loadStore()).database.getData()).toMatchObject({
    drafts: [{ body: 'Not saved yet' }],
    entitlement: { proUnlocked: true },
  });
});
