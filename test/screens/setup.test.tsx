import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  selectDate,
} from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import { setCurrentTime } from '../support/clock';

async function openFirstSetup() {
  const context = await launchApp();
  await pressButton('Continue');
  return context;
}

it('shows the notice first, also for a deep link', async () => {
  await launchApp(undefined, '/journal');
  expect(screen.getByRole('heading', { name: 'Not medical advice' })).toBeOnTheScreen();
});

it('previews the age as soon as a date is chosen', async () => {
  await openFirstSetup();
  await selectDate('Your due date', { monthOffset: 1, day: 18 });
  expect(screen.getByText('34 weeks and 2 days')).toBeOnTheScreen();
});

it('explains an invalid date before saving', async () => {
  await openFirstSetup();
  await pressControl('radio', 'Last period');
  await selectDate('First day of your last period', { day: 10 });
  expect(screen.getByRole('alert')).toHaveTextContent('Your last period can’t be in the future.');
});

it('asks for a date when there is none', async () => {
  await openFirstSetup();
  await pressButton('Start my journal');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a date to continue.');
});

it('dates a pregnancy from a day-3 transfer', async () => {
  setCurrentTime('2026-03-20T12:00:00');
  await openFirstSetup();
  await pressButton('Use an IVF or scan date');
  await pressControl('radio', 'IVF transfer');
  await selectDate('Day of the transfer', { day: 10 });
  await pressControl('radio', 'Day 3');
  await pressButton('Start my journal');
  expect(screen.getByText('Due November 28')).toBeOnTheScreen();
});

it('dates a pregnancy from a scan', async () => {
  await openFirstSetup();
  await pressButton('Use an IVF or scan date');
  await pressControl('radio', 'Scan result');
  await selectDate('Day of the scan', { day: 2 });
  await enterText('Weeks it showed', '12');
  await enterText('Plus days', '3');
  await pressButton('Start my journal');
  expect(screen.getByRole('heading', { name: 'Week 13 · 13w 3d' })).toBeOnTheScreen();
});

it.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'keeps a due date saved in Los Angeles when reopened in %s',
  async (timeZone) => {
    setCurrentTime('2027-01-09T22:00:00', 'America/Los_Angeles');
    const { services } = await openFirstSetup();
    await selectDate('Your due date', { monthOffset: 1, day: 25 });
    await pressButton('Start my journal');

    setCurrentTime('2027-01-10T22:00:00', timeZone);
    const { database } = await relaunchApp(services, '/pregnancies');
    await pressButton('Edit name and dates');

    expect(
      screen.getByRole('button', { name: 'Your due date: February 25, 2027' }),
    ).toBeOnTheScreen();
    expect(database.getData().pregnancyList.pregnancies[0].lmpDate).toBe('2026-05-21');
  },
);

it('reports how many entries change week before the dates are saved', async () => {
  const context = await createPregnancyContext();
  await addEntry(context, { date: '2027-01-07' });
  await addEntry(context, { date: '2027-01-09' });
  await launchApp(context.services, `/setup?pregnancyId=${context.pregnancyId}`);

  await selectDate('First day of your last period', { day: 2 });
  await pressButton('Save changes');

  expect(screen.getByText(/^1 entry will move to a different week/)).toBeOnTheScreen();
});
