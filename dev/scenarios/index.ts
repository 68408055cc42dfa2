import type { AppContext } from '@/lib/appContext';
import { addDays, countDaysBetween, getToday } from '@/lib/dates/calendarDate';
import { deletePhotoFiles } from '@/lib/photos/photoFiles';
import { updateSettings } from '@/lib/settings/updateSettings';
import { createDatabase } from '@/lib/storage/database';
import { listRecordKeys } from '@/lib/storage/loadRecords';
import type { Services } from '@/services';
import type { Birth } from '@/types/pregnancy';

import { setDevOption } from '../browser/devOptions';
import { LONG_TEXT_ENTRIES } from './sampleJournal';
import { seedBulkJournal } from './seedBulkJournal';
import { seedPregnancy } from './seedPregnancy';

const PREGNANCY_LIST_KEY = 'plumlet.pregnancyList';

function createBirth(daysAgo: number, name: string): Birth {
  return { type: 'born', date: addDays(getToday(), -daysAgo), name, weightG: 3350, lengthCm: 50.5 };
}

export const SCENARIOS: Record<string, (context: AppContext) => Promise<void>> = {
  freshInstall: async () => {},
  noPregnancy: (context) => updateSettings(context, { disclaimerAccepted: true }),
  emptyJournal: (context) => seedPregnancy(context, { elapsedDays: 100, entries: [] }),
  beforeWeek1: (context) => seedPregnancy(context, { elapsedDays: -6 }),
  week14: (context) => seedPregnancy(context, { elapsedDays: 100 }),
  week20: (context) => seedPregnancy(context, { elapsedDays: 143 }),
  week37: (context) => seedPregnancy(context, { elapsedDays: 263 }),
  dueDate: (context) => seedPregnancy(context, { elapsedDays: 280, entries: [] }),
  pastDue: (context) => seedPregnancy(context, { elapsedDays: 285, entries: [] }),
  archiveSuggested: (context) => seedPregnancy(context, { elapsedDays: 330, entries: [] }),
  born: (context) => seedPregnancy(context, { elapsedDays: 281, outcome: createBirth(9, 'Pippa') }),
  ended: (context) =>
    seedPregnancy(context, {
      elapsedDays: 85,
      outcome: { type: 'ended', date: addDays(getToday(), -9) },
    }),
  paused: (context) =>
    seedPregnancy(context, { elapsedDays: 100, outcome: { type: 'paused', date: getToday() } }),
  longText: (context) =>
    seedPregnancy(context, {
      elapsedDays: 100,
      babyName: 'Our Very Small And Very Loved Plumlet 小梅',
      label: 'The one we waited such a long time for',
      entries: LONG_TEXT_ENTRIES,
    }),
  manyPhotos: (context) => seedBulkJournal(context, 40, 200),
  usualJournal: (context) => seedBulkJournal(context, 200, 500),
  largeJournal: (context) => seedBulkJournal(context, 2000, 5000),
  async twoPregnancies(context) {
    await seedPregnancy(context, {
      elapsedDays: 900,
      label: 'Our first',
      outcome: createBirth(628, 'Pippa'),
    });
    await seedPregnancy(context, { elapsedDays: 65, babyName: 'Bean', entries: [] });
  },
  async pro(context) {
    await seedPregnancy(context, { elapsedDays: 100 });
    setDevOption('ownsPro', 'yes');
    await context.database.write((writer) =>
      writer.putRecord({ kind: 'entitlement', data: { proUnlocked: true, lastVerifiedAt: null } }),
    );
    await updateSettings(context, { themeId: 'animals' });
  },
  async missingPhoto(context) {
    await seedPregnancy(context, { elapsedDays: 100 });
    const photos = context.database.getData().entries.flatMap((entry) => entry.photos);
    await deletePhotoFiles(context.services.fileStore, photos.slice(-1));
  },
  async corruptStore(context) {
    await seedPregnancy(context, { elapsedDays: 100 });
    await context.services.keyValueStore.setItem(PREGNANCY_LIST_KEY, '{"schemaVersion":1,"rev');
  },
  async emptiedStore(context) {
    await seedPregnancy(context, { elapsedDays: 100 });
    const { keyValueStore } = context.services;
    await keyValueStore.multiRemove(await listRecordKeys(keyValueStore));
  },
  async newerVersion(context) {
    await seedPregnancy(context, { elapsedDays: 100 });
    await context.services.keyValueStore.setItem(PREGNANCY_LIST_KEY, '{"schemaVersion":999}');
  },
};

/** Seeds an empty store from `?scenario=NAME` or `?lmp=YYYY-MM-DD`. */
export async function seedRequestedScenario(
  services: Services,
  query: URLSearchParams,
): Promise<void> {
  const scenarioName = query.get('scenario');
  const lmpDate = query.get('lmp');
  if (!scenarioName && !lmpDate) return;
  if ((await listRecordKeys(services.keyValueStore)).length > 0) return;

  const context = { services, database: createDatabase(services) };
  await context.database.load();
  if (lmpDate) {
    return seedPregnancy(context, {
      elapsedDays: countDaysBetween(lmpDate, getToday()),
      babyName: '',
      entries: [],
    });
  }
  const seedScenario = SCENARIOS[scenarioName ?? ''];
  if (!seedScenario)
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`,
    );
  await seedScenario(context);
}
