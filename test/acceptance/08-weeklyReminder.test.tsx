import { waitFor } from '@testing-library/react-native';

import { launchApp, pressControl } from '../support/app';
import { createPregnancyContext } from '../support/builders';

describe('Acceptance check 8: reminders on, with the baby name Pip', () => {
  let nextReminder;

  beforeEach(async () => {
    const { services } = await createPregnancyContext({ babyName: 'Pip' });
    await launchApp(services, '/settings');
    await pressControl('switch', 'Weekly reminders');
    await waitFor(() => expect(services.reminders.scheduled).not.toEqual([]));
    [nextReminder] = services.reminders.scheduled;
  });

  it('schedules the next reminder on the next week start', () => {
    expect(nextReminder.date).toEqual(new Date('2027-01-14T09:00:00Z'));
  });

  it('names Pip in the next reminder', () => {
    expect(nextReminder.body).toBe('Pip is now the size of an apple — week 15');
  });
});
