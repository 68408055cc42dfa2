import { FREE_THEME_ID } from '@/constants/sizeThemes';
import type { Draft, Entry, Photo } from '@/types/journal';
import type { PregnancyList } from '@/types/pregnancy';
import type { Entitlement, Settings, Units } from '@/types/settings';

import type { DataRecord } from './records';

/** The in-memory copy of every record. */
export interface StoredData {
  pregnancyList: PregnancyList;
  settings: Settings;
  entitlement: Entitlement;
  /** Of all pregnancies, ordered by date and then by creation time. */
  entries: Entry[];
  drafts: Draft[];
}

export function createEmptyData(units: Units): StoredData {
  return {
    pregnancyList: { pregnancies: [], activePregnancyId: null, pendingDeletionIds: [] },
    settings: {
      units,
      themeId: FREE_THEME_ID,
      appearance: 'system',
      remindersOn: false,
      reminderTime: '09:00',
      discreetReminders: false,
      reminderOfferDismissed: false,
      analyticsOn: false,
      disclaimerAccepted: false,
    },
    entitlement: { proUnlocked: false, lastVerifiedAt: null },
    entries: [],
    drafts: [],
  };
}

export function findEntry({ entries }: StoredData, entryId: string): Entry | undefined {
  return entries.find(({ id }) => id === entryId);
}

/** The ids that an entry may refer to, which include those of unfinished deletions. */
export function collectKnownPregnancyIds(list: PregnancyList): Set<string> {
  return new Set([...list.pregnancies.map(({ id }) => id), ...list.pendingDeletionIds]);
}

export function listReferencedPhotos(data: Pick<StoredData, 'entries' | 'drafts'>): Photo[] {
  return [
    ...data.entries.flatMap((entry) => entry.photos),
    ...data.drafts.flatMap((draft) => draft.addedPhotos),
  ];
}

export function collectReferencedFileNames(data: StoredData): Set<string> {
  return new Set(listReferencedPhotos(data).map(({ fileName }) => fileName));
}

/** `first`, followed by the photos of `second` that it lacks. */
export function combinePhotos(first: Photo[], second: Photo[]): Photo[] {
  const fileNames = new Set(first.map(({ fileName }) => fileName));
  return [...first, ...second.filter(({ fileName }) => !fileNames.has(fileName))];
}

function compareEntries(first: Entry, second: Entry): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

function selectEntries(records: DataRecord[]): Entry[] {
  return records.filter((record) => record.kind === 'entry').map((record) => record.data);
}

function selectDrafts(records: DataRecord[]): Draft[] {
  return records.filter((record) => record.kind === 'draft').map((record) => record.data);
}

// Both functions keep the identity of an unchanged `entries` array, so that saving a draft or a
// setting does not rebuild the timeline.

export function removeRecords(data: StoredData, records: DataRecord[]): StoredData {
  const entryIds = new Set(selectEntries(records).map((entry) => entry.id));
  const draftIds = new Set(selectDrafts(records).map((draft) => draft.entryId));
  return {
    ...data,
    entries: entryIds.size > 0 ? data.entries.filter(({ id }) => !entryIds.has(id)) : data.entries,
    drafts: data.drafts.filter(({ entryId }) => !draftIds.has(entryId)),
  };
}

export function upsertRecords(data: StoredData, records: DataRecord[]): StoredData {
  const result = removeRecords(data, records);
  const entries = selectEntries(records);
  if (entries.length > 0) result.entries = [...result.entries, ...entries].sort(compareEntries);
  result.drafts = [...result.drafts, ...selectDrafts(records)];
  for (const record of records) {
    if (record.kind === 'pregnancyList') result.pregnancyList = record.data;
    if (record.kind === 'settings') result.settings = record.data;
    if (record.kind === 'entitlement') result.entitlement = record.data;
  }
  return result;
}
