import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updatePregnancy } from '@/lib/pregnancy/savePregnancy';

import {
  enterText,
  launchApp,
  launchWithPregnancy,
  pressButton,
  relaunchApp,
  setAppState,
} from '../support/app';
import { addEntry, createPregnancyContext, loadContext } from '../support/builders';
import { setCurrentTime } from '../support/clock';

async function openNewEntry() {
  const context = await launchWithPregnancy();
  await pressButton('Write entry');
  return context;
}

async function openSavedEntry(options) {
  const context = await createPregnancyContext();
  const entry = await addEntry(context, options);
  return launchApp(context.services, `/editor?entryId=${entry.id}`);
}

describe('saving', () => {
  it('returns to the Journal with the entry', async () => {
    await openNewEntry();
    await enterText('Title (optional)', 'First kick');
    await pressButton('Save entry');
    expect(screen.getByRole('button', { name: /First kick/ })).toBeOnTheScreen();
  });

  it('writes the entry once after a double tap', async () => {
    const { services } = await openNewEntry();
    await enterText('Your words', 'Hello');
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');

    const saveButton = screen.getByRole('button', { name: 'Save entry' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByText('Entry saved');

    expect(setItem.mock.calls.filter(([key]) => key.startsWith('plumlet.entry.'))).toHaveLength(1);
  });

  it.each([
    ['Your words', '  \n', 'Write a few words or add a photo first.'],
    ['Your words', 'a'.repeat(5001), 'Please shorten this to 5,000 characters or fewer.'],
    ['Title (optional)', 'a'.repeat(81), 'Please shorten this to 80 characters or fewer.'],
  ])('rejects invalid text in "%s" (case %#)', async (label, text, expectedMessage) => {
    await openNewEntry();
    await enterText(label, text);
    await pressButton('Save entry');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('counts an emoji as one character', async () => {
    const { database } = await openNewEntry();
    await enterText('Title (optional)', '🍋'.repeat(80));
    await pressButton('Save entry');
    expect(database.getData().entries).toMatchObject([{ title: '🍋'.repeat(80) }]);
  });

  it('accepts an entry whose date is now outside the pregnancy', async () => {
    const context = await createPregnancyContext();
    const entry = await addEntry(context, { date: '2026-10-02' });
    await updatePregnancy(context, context.pregnancyId, { lmpDate: '2026-11-01' });
    const { database } = await launchApp(context.services, `/editor?entryId=${entry.id}`);

    await enterText('Your words', 'Edited');
    await pressButton('Save entry');

    expect(database.getData().entries).toMatchObject([{ date: '2026-10-02', body: 'Edited' }]);
  });

  it('clamps the default date to 42 days after the due date', async () => {
    setCurrentTime('2027-12-01T12:00:00');
    await openNewEntry();
    expect(screen.getByRole('button', { name: 'Date: August 19, 2027' })).toBeOnTheScreen();
  });
});

describe('on a full disk', () => {
  let context;
  let setItem;

  beforeEach(async () => {
    context = await openNewEntry();
    setItem = jest
      .spyOn(context.services.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('database or disk is full'));
    await enterText('Your words', 'Hello');
    await pressButton('Save entry');
  });

  it('reports the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved.*out of storage/);
  });

  it('saves the same text once there is space', async () => {
    setItem.mockRestore();
    await pressButton('Save entry');
    expect(context.database.getData().entries).toMatchObject([{ body: 'Hello' }]);
  });
});

describe('a draft', () => {
  it('is stored in full when the app goes to the background', async () => {
    const { services } = await openNewEntry();
    await enterText('Your words', 'Half');
    await enterText('Your words', 'Half a sentence');
    await setAppState('background');
    expect((await loadContext(services)).database.getData().drafts).toMatchObject([
      { body: 'Half a sentence' },
    ]);
  });

  it('is offered after a restart', async () => {
    const { services } = await openNewEntry();
    await enterText('Your words', 'Half a sentence');
    await relaunchApp(services);
    await pressButton('Continue your unfinished entry');
    expect(screen.getByLabelText('Your words')).toHaveDisplayValue('Half a sentence');
  });

  it('does not replace a new entry for another day', async () => {
    const { services } = await openNewEntry();
    await enterText('Your words', 'Half a sentence');
    await relaunchApp(services, '/editor?date=2026-12-24');
    expect(screen.getByRole('button', { name: 'Date: December 24, 2026' })).toBeOnTheScreen();
  });

  it('is not offered after its entry is saved', async () => {
    const { services } = await openNewEntry();
    await enterText('Your words', 'Hello');
    await pressButton('Save entry');
    await relaunchApp(services);
    expect(screen.queryByText('Continue your unfinished entry')).toBeNull();
  });
});

describe('leaving', () => {
  it('does not ask without changes', async () => {
    await openNewEntry();
    await pressButton('Back');
    expect(screen).toHavePathname('/');
  });

  it('keeps the text when the system back action is declined', async () => {
    await openNewEntry();
    await enterText('Your words', 'Hello');
    act(() => router.back());
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Your words')).toHaveDisplayValue('Hello');
  });

  it('leaves the saved entry unchanged when the changes are discarded', async () => {
    const { database } = await openSavedEntry({ body: 'Original' });
    await enterText('Your words', 'Edited');
    await pressButton('Back');
    await pressButton('Discard changes');
    expect(database.getData()).toMatchObject({ entries: [{ body: 'Original' }], drafts: [] });
  });
});

describe('deleting', () => {
  it.each([
    ['Delete', 0],
    ['Keep it', 1],
  ])('answered with "%s" leaves %i entries', async (answer, expectedCount) => {
    const { database } = await openSavedEntry();
    await pressButton('Delete entry');
    await pressButton(answer);
    expect(database.getData().entries).toHaveLength(expectedCount);
  });
});
