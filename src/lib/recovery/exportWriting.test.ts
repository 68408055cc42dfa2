import {
  addEntry,
  createFilledDraft,
  createPregnancyContext,
  loadContext,
} from '../../../test/support/builders';
import {
  corruptEveryCopy,
  getEntryKey,
  PREGNANCY_LIST_KEY,
  repairAndRestart,
} from '../../../test/support/storage';
import { saveDraft } from '../journal/drafts';
import { shareWriting } from './exportWriting';

let context;
let services;
let entry;

beforeEach(async () => {
  context = await createPregnancyContext();
  services = context.services;
  entry = await addEntry(context, { title: 'First kick', body: 'At breakfast 🥐' });
  services.keyValueStore.values.set(PREGNANCY_LIST_KEY, '{');
});

async function getSharedText() {
  await shareWriting(await loadContext(services));
  return services.fileStore.readText(services.sharing.shareFile.mock.lastCall[0]);
}

it('lists the entries by date', async () => {
  await addEntry(context, { date: '2026-12-24', body: 'We told the family.' });
  expect(await getSharedText()).toBe(
    'My journal\n==========\n\nThursday, December 24, 2026\nWe told the family.\n\n* * *\n\n' +
      'Saturday, January 9, 2027\nFirst kick\nAt breakfast 🥐\n',
  );
});

it('reads the replicas when the store does not open', async () => {
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('Database Error'));
  expect(await getSharedText()).toContain('At breakfast 🥐');
});

it('includes an unsaved draft', async () => {
  await saveDraft(context, await createFilledDraft(context, { body: 'Not saved yet' }));
  expect(await getSharedText()).toContain('Not saved yet');
});

it('includes the raw text of a corrupt entry', async () => {
  corruptEveryCopy(services, getEntryKey(entry), '{"body":"At breakf');
  expect(await getSharedText()).toContain('{"body":"At breakf');
});

it('includes the raw text that a repair quarantined', async () => {
  corruptEveryCopy(services, getEntryKey(entry), '{"body":"At breakf');
  await repairAndRestart(services);
  expect(await getSharedText()).toContain('{"body":"At breakf');
});

it('rejects when there is no writing', async () => {
  await expect(shareWriting(await loadContext())).rejects.toThrow(
    'No writing was found on this phone.',
  );
});
