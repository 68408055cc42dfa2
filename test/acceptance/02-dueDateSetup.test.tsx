import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, selectDate } from '../support/app';

describe('Acceptance check 2: setup from a due date 40 days ahead', () => {
  let context;

  beforeEach(async () => {
    context = await launchApp();
    await pressButton('Continue');
    await selectDate('Your due date', { monthOffset: 1, day: 18 });
    await pressButton('Start my journal');
  });

  it('derives a last period 280 days before the due date', () => {
    expect(context.database.getData().pregnancyList.pregnancies).toMatchObject([
      { enteredDate: '2027-02-18', lmpDate: '2026-05-14' },
    ]);
  });

  it('shows week 34', () => {
    expect(screen.getByRole('heading', { name: 'Week 34 · 34w 2d' })).toBeOnTheScreen();
  });
});
