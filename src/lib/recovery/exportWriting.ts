import type { FileStore } from '@/services/fileStore';
import type { Entry } from '@/types/journal';

import type { AppContext } from '../appContext';
import { formatDate } from '../dates/formatDate';
import { UserFacingError } from '../errors';
import { listRecordKeys } from '../storage/loadRecords';
import { getExportUri, getQuarantineUri } from '../storage/paths';
import { isJournalKey } from '../storage/records';
import { upsertRecords } from '../storage/storedData';
import { salvageRecords } from './salvageRecords';

function formatWriting(entries: Pick<Entry, 'date' | 'title' | 'body'>[]): string[] {
  return entries
    .filter(({ title, body }) => title || body)
    .map(({ date, title, body }) =>
      [formatDate(date, 'weekdayWithYear'), title, body].filter(Boolean).join('\n'),
    );
}

function formatSection(heading: string, texts: (string | null)[]): string[] {
  const paragraphs = texts.filter(Boolean);
  if (paragraphs.length === 0) return [];
  return [`${heading}\n${'='.repeat(heading.length)}\n\n${paragraphs.join('\n\n* * *\n\n')}\n`];
}

async function readQuarantinedTexts(fileStore: FileStore): Promise<(string | null)[]> {
  const fileNames = await fileStore.listFileNames(getQuarantineUri(fileStore));
  return Promise.all(
    fileNames.map((name) =>
      fileStore.readText(getQuarantineUri(fileStore, name)).catch(() => null),
    ),
  );
}

/** Shares one text file with every valid entry and draft, and the raw text of the invalid ones. */
export async function shareWriting({ database, services }: AppContext): Promise<void> {
  const { fileStore, keyValueStore, sharing } = services;
  // The replicas are readable even when the store does not open.
  const storeKeys = await listRecordKeys(keyValueStore).catch(() => []);
  const { storeRecords, replicaRecords, invalidValues } = await salvageRecords(services, storeKeys);
  const data = upsertRecords(upsertRecords(database.getData(), storeRecords), replicaRecords);

  const sections = [
    ...formatSection('My journal', formatWriting(data.entries)),
    ...formatSection('Unsaved drafts', formatWriting(data.drafts)),
    ...formatSection('Damaged pages, exactly as they were found', [
      ...invalidValues.filter(({ key }) => isJournalKey(key)).map(({ text }) => text),
      ...(await readQuarantinedTexts(fileStore)),
    ]),
  ];
  if (sections.length === 0) throw new UserFacingError('No writing was found on this phone.');

  const uri = getExportUri(fileStore, 'Plumlet-writing.txt');
  await fileStore.writeText(uri, sections.join('\n\n'));
  await sharing.shareFile(uri, 'text');
}
