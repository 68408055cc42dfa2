import { addEntry, createPregnancyContext } from '../../../test/support/builders';
import { deleteEntry } from '../journal/deleteEntry';
import { createDraft } from '../journal/draftRules';
import { saveDraft } from '../journal/drafts';
import { saveEntry } from '../journal/saveEntry';
import { setActivePregnancy, updatePregnancy } from './savePregnancy';

it.each([
  ['saveEntry', (context, entry) => saveEntry(context, createDraft(entry))],
  ['saveDraft', (context, entry) => saveDraft(context, createDraft(entry))],
  ['deleteEntry', (context, entry) => deleteEntry(context, entry.id)],
  [
    'updatePregnancy',
    (context, entry) =>
      updatePregnancy(context, entry.pregnancyId, { outcome: { type: 'expecting' } }),
  ],
])('%s rejects for an archived pregnancy', async (_name, runUseCase) => {
  const context = await createPregnancyContext();
  const entry = await addEntry(context);
  await setActivePregnancy(context, null);

  await expect(runUseCase(context, entry)).rejects.toThrow('This pregnancy is archived.');
});
