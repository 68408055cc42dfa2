import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressButton, pressControl } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';

const listTitles = () =>
  screen.queryAllByText(/^(Café day|The scan)$/).map((title) => title.props.children);

beforeEach(async () => {
  const context = await createPregnancyContext();
  await addEntry(context, { date: '2026-12-28', title: 'The scan' });
  await addEntry(context, { date: '2027-01-08', title: 'Café day' });
  await launchApp(context.services, '/journal');
});

it('filters by one week', async () => {
  await pressControl('radio', 'Week');
  await pressControl('radio', 'Week 12');
  expect(listTitles()).toEqual(['The scan']);
});

it('names the filter in its empty state', async () => {
  await pressControl('radio', 'T3');
  expect(screen.getByText('No entries in the third trimester')).toBeOnTheScreen();
});

it('searches without regard to case and accents', async () => {
  await pressButton('Search');
  await enterText('Search your journal', 'CAFE');
  expect(listTitles()).toEqual(['Café day']);
});

it('shows an empty state for a search without results', async () => {
  await pressButton('Search');
  await enterText('Search your journal', 'pickles');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

it('clears a filter that would hide the entry just saved', async () => {
  await pressControl('radio', 'T3');
  await pressButton('Add entry');
  await enterText('Your words', 'Written today');
  await pressButton('Save entry');
  expect(screen.getByText('Written today')).toBeOnTheScreen();
});
