import { addPhotoToDraft } from '@/lib/journal/drafts';
import { getDraftForNewEntry } from '@/lib/journal/findDraft';
import { saveEntry } from '@/lib/journal/saveEntry';
import { buildPregnancyView } from '@/lib/pregnancy/pregnancyView';
import { createPregnancy, updatePregnancy } from '@/lib/pregnancy/savePregnancy';
import { updateSettings } from '@/lib/settings/updateSettings';
import { createDatabase } from '@/lib/storage/database';

import { TODAY } from './clock';
import { createTestServices } from './createTestServices';
import { createPickedPhoto } from './images';

/** 100 days before `TODAY`: 14w 2d, due on 2027-07-08. */
export const LMP_DATE = '2026-10-01';

const TIMESTAMP = '2026-11-01T00:00:00.000Z';
const PREGNANCY_ID = '00000000-0000-4000-8000-000000000001';

// The `build` functions return plain values. The `add` functions store through the use cases.

export function buildPregnancy({ lmpDate = LMP_DATE, ...overrides } = {}) {
  return {
    id: PREGNANCY_ID,
    label: '',
    babyName: 'Pip',
    dateType: 'lmp',
    enteredDate: lmpDate,
    lmpDate,
    outcome: { type: 'expecting' },
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildBirth(overrides = {}) {
  return { type: 'born', date: TODAY, name: '', weightG: null, lengthCm: null, ...overrides };
}

export function buildView({ today = TODAY, isArchived = false, ...overrides } = {}) {
  const pregnancy = buildPregnancy(overrides);
  return buildPregnancyView(pregnancy, isArchived ? null : pregnancy.id, today);
}

export function buildEntry(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    pregnancyId: PREGNANCY_ID,
    date: TODAY,
    title: '',
    body: 'Entry text',
    photos: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Loads the stored data of `services`, as a launch does. */
export async function loadContext(services = createTestServices()) {
  const context = { services, database: createDatabase(services) };
  await context.database.load();
  return context;
}

/** Accepts the disclaimer, applies `settings`, creates an active pregnancy and returns its id. */
export async function addPregnancy(
  context,
  { lmpDate = LMP_DATE, babyName = 'Pip', label = '', outcome, settings } = {},
) {
  await updateSettings(context, { disclaimerAccepted: true, ...settings });
  await createPregnancy(context, {
    dateType: 'lmp',
    enteredDate: lmpDate,
    lmpDate,
    babyName,
    label,
  });
  const pregnancyId = context.database.getData().pregnancyList.activePregnancyId;
  if (outcome) await updatePregnancy(context, pregnancyId, { outcome });
  return pregnancyId;
}

/** A loaded context on a new simulated phone, with one active pregnancy. */
export async function createPregnancyContext(options) {
  const context = await loadContext();
  return { ...context, pregnancyId: await addPregnancy(context, options) };
}

/** An unsaved new entry of the active pregnancy. Its photos are stored. */
export async function createFilledDraft(context, { photoCount = 0, ...fields } = {}) {
  const draft = { ...getDraftForNewEntry(context), body: 'Entry text', ...fields };
  for (let index = 0; index < photoCount; index += 1) {
    const picked = await createPickedPhoto(context.services);
    draft.addedPhotos.push(await addPhotoToDraft(context, draft, picked, 'library'));
  }
  return draft;
}

export async function addEntry(context, options) {
  return saveEntry(context, await createFilledDraft(context, options));
}
