import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchWithPregnancy,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import { setCurrentTime } from '../support/clock';

let services;

async function chooseOutcome(choice, confirmation) {
  await pressButton('Update my pregnancy');
  await pressButton(choice);
  await pressButton(confirmation);
}

beforeEach(async () => {
  setCurrentTime('2027-06-12T12:00:00');
  ({ services } = await launchWithPregnancy());
});

describe.each([
  ['The baby has arrived', 'Save'],
  ['The pregnancy has ended', 'Stop updates'],
  ['Pause updates', 'Pause now'],
])('after "%s" in week 36', (choice, confirmation) => {
  beforeEach(() => chooseOutcome(choice, confirmation));

  it('This Week shows neither a size nor a countdown', () => {
    expect(screen).toHavePathname('/');
    expect(screen.queryByText(/size of|days to go/)).toBeNull();
  });

  it('the Journal ends with week 36', async () => {
    await pressControl('tab', 'Journal');
    expect(screen.getByText(/^Week (3[6-9]|40)$/)).toHaveTextContent('Week 36');
  });

  it('Pregnancies ends the date range on that day', async () => {
    await relaunchApp(services, '/pregnancies');
    expect(screen.getByText('Oct 1, 2026 – Jun 12, 2027')).toBeOnTheScreen();
  });

  it('an entry can still be written a year later', async () => {
    setCurrentTime('2028-06-12T12:00:00');
    const { database } = await relaunchApp(services, '/editor');
    await enterText('Your words', 'One year on');
    await pressButton('Save entry');
    expect(database.getData().entries).toMatchObject([{ date: '2028-06-12' }]);
  });

  it('the weekly guide can be resumed', async () => {
    await chooseOutcome('Resume weekly updates', 'Resume now');
    expect(screen.getByRole('heading', { name: 'Week 36 · 36w 2d' })).toBeOnTheScreen();
  });
});

it('shows the entered weight on the birth card', async () => {
  await pressButton('Update my pregnancy');
  await pressButton('The baby has arrived');
  await enterText('Weight (lb)', '6');
  await enterText('Ounces', '3');
  await pressButton('Save');
  expect(screen.getByText('6 lb 3.0 oz')).toBeOnTheScreen();
});

it('does not invite a new pregnancy after an ended one is archived', async () => {
  await chooseOutcome('The pregnancy has ended', 'Stop updates');
  await relaunchApp(services, '/pregnancies');
  await pressButton('Archive');
  await pressButton('Archive pregnancy');
  await pressButton('Back');
  expect(screen.getByText('Safely put away')).toBeOnTheScreen();
  expect(screen.queryByText('Start a pregnancy')).toBeNull();
});

describe('after a birth with the name Pippa', () => {
  beforeEach(async () => {
    await pressButton('Update my pregnancy');
    await pressButton('The baby has arrived');
    await enterText('Name (optional)', 'Pippa');
    await pressButton('Save');
  });

  it('pausing keeps the birth details', async () => {
    await chooseOutcome('Pause updates', 'Pause now');
    await relaunchApp(services, '/birth');
    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Pippa');
  });

  it('Setup changes the displayed name', async () => {
    await pressButton('Update my pregnancy');
    await pressButton('Edit name and dates');
    await enterText('Baby’s name or nickname (optional)', 'Philippa');
    await pressButton('Save changes');
    expect(screen.getByText('Philippa')).toBeOnTheScreen();
  });
});
