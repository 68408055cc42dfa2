import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setActivePregnancy } from '@/lib/pregnancy/savePregnancy';

import { launchApp, launchWithPregnancy, pressButton, setAppState } from '../support/app';
import { createPregnancyContext } from '../support/builders';
import { setCurrentTime, TODAY } from '../support/clock';

async function launchOnDate(date = TODAY) {
  setCurrentTime(`${date}T12:00:00`);
  return launchWithPregnancy();
}

it.each([
  'Pip is about the size of',
  'a lemon',
  '3.3 in',
  'head to bottom',
  '1.5 oz',
  '180 days to go',
])('shows "%s" in week 14', async (text) => {
  await launchOnDate();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
  ['2026-09-25', 'Counting starts on October 1.'],
  ['2026-10-16', 'The egg cell is about the size of'],
  ['2027-02-18', /length is measured to the heel/],
  ['2027-07-07', '1 day to go'],
  ['2027-07-08', 'Due date reached'],
  ['2027-08-19', '42 days past your due date'],
  ['2027-08-20', 'Archive this pregnancy'],
])('on %s shows "%s"', async (date, text) => {
  await launchOnDate(date);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('browses to the next week with the arrow', async () => {
  await launchOnDate();
  await pressButton('Next week');
  expect(screen.getByText('Jan 14 – Jan 20')).toBeOnTheScreen();
});

it.each([
  [-80, 'Week 15'],
  [80, 'Week 13'],
])('a swipe of %i points shows %s', async (translationX, name) => {
  await launchOnDate();
  act(() =>
    fireGestureHandler(getByGestureTestId('weekSwipe'), [{ translationX: 0 }, { translationX }]),
  );
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

it('returns from browsing to this week', async () => {
  await launchOnDate();
  await pressButton('Previous week');
  await pressButton('Back to this week');
  expect(screen.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeOnTheScreen();
});

it('does not browse past week 40', async () => {
  await launchOnDate('2027-07-08');
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

it('presets the browsed week in a new entry', async () => {
  await launchOnDate();
  await pressButton('Previous week');
  await pressButton('Write entry');
  expect(screen.getByRole('button', { name: 'Date: December 31, 2026' })).toBeOnTheScreen();
});

it('updates the age on foreground', async () => {
  await launchOnDate();
  await setAppState('background');
  setCurrentTime('2027-01-14T08:00:00');
  await setAppState('active');
  expect(screen.getByRole('heading', { name: 'Week 15 · 15w 0d' })).toBeOnTheScreen();
});

it('updates the age at midnight', async () => {
  setCurrentTime(`${TODAY}T23:59:59.900`);
  await launchWithPregnancy();
  setCurrentTime('2027-01-10T00:00:00');
  expect(await screen.findByRole('heading', { name: 'Week 14 · 14w 3d' })).toBeOnTheScreen();
});

it('offers to start a pregnancy when none is active', async () => {
  const context = await createPregnancyContext();
  await setActivePregnancy(context, null);
  await launchApp(context.services);
  expect(screen.getByRole('button', { name: 'Start a pregnancy' })).toBeOnTheScreen();
});
