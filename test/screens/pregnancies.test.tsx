import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '../support/app';
import { addEntry, addPregnancy, createPregnancyContext } from '../support/builders';
import { listPhotoDirectory } from '../support/storage';

async function openPregnancies() {
  const context = await createPregnancyContext();
  await addEntry(context, { photoCount: 2 });
  return launchApp(context.services, '/pregnancies');
}

it('shows the date range', async () => {
  await openPregnancies();
  expect(screen.getByText('Oct 1, 2026 – Jul 8, 2027')).toBeOnTheScreen();
});

it('archives after a confirmation', async () => {
  await openPregnancies();
  await pressButton('Archive');
  await pressButton('Archive pregnancy');
  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

it('switches to an archived pregnancy', async () => {
  const context = await createPregnancyContext();
  await addPregnancy(context, { babyName: 'Bean' });
  const { database } = await launchApp(context.services, '/pregnancies');
  await pressButton('Make active');
  await pressButton('Archive and switch');
  expect(database.getData().pregnancyList.activePregnancyId).toBe(context.pregnancyId);
});

it.each([
  ['Delete forever', 0],
  ['Keep it', 2],
])(
  'the second confirmation answered with "%s" leaves %i photo files',
  async (answer, expectedCount) => {
    const { services } = await openPregnancies();
    await pressButton('Delete');
    await pressButton('Delete pregnancy');
    await pressButton(answer);
    expect(await listPhotoDirectory(services)).toHaveLength(expectedCount);
  },
);
