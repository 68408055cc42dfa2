import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, pressControl, selectDate } from '../support/app';

describe('Acceptance check 1: setup from a last period 100 days ago', () => {
  beforeEach(async () => {
    await launchApp();
    await pressButton('Continue');
    await pressControl('radio', 'Last period');
    await selectDate('First day of your last period', { monthOffset: -3, day: 1 });
    await pressButton('Start my journal');
  });

  it('shows week 14 and 2 days', () => {
    expect(screen.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeOnTheScreen();
  });

  it('shows a due date 280 days after the last period', () => {
    expect(screen.getByText('Due July 8')).toBeOnTheScreen();
  });
});
