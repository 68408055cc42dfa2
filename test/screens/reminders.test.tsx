import { act, screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  flushAsyncWork,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  setAppState,
} from '../support/app';
import { createPregnancyContext } from '../support/builders';

const OFFER_TITLE = 'Never miss a week';

async function launchWithReminderState(
  initialUrl,
  { settings = {}, reminders = {}, lmpDate } = {},
) {
  const context = await createPregnancyContext({ lmpDate, settings });
  Object.assign(context.services.reminders, reminders);
  await launchApp(context.services, initialUrl);
  return context.services;
}

function launchWithRemindersOn(initialUrl, currentPermission = 'granted') {
  return launchWithReminderState(initialUrl, {
    settings: { remindersOn: true },
    reminders: { currentPermission },
  });
}

describe('the offer on This Week', () => {
  it('does not ask for permission by itself', async () => {
    const { reminders } = await launchWithReminderState('/');
    expect(reminders.currentPermission).toBe('undetermined');
  });

  it('schedules reminders when accepted', async () => {
    const { reminders } = await launchWithReminderState('/');
    await pressButton('Remind me');
    await waitFor(() => expect(reminders.scheduled).toHaveLength(26));
  });

  it('confirms the day and the time', async () => {
    await launchWithReminderState('/');
    await pressButton('Remind me');
    expect(screen.getByText(/See you every Thursday at 9:00 AM/)).toBeOnTheScreen();
  });

  it('links to the system settings after a refusal', async () => {
    await launchWithReminderState('/', { reminders: { promptResult: 'denied' } });
    await pressButton('Remind me');
    expect(screen.getByRole('button', { name: 'Enable in system settings' })).toBeOnTheScreen();
  });

  it.each(['Remind me', 'No thanks'])('does not return after "%s" and a restart', async (label) => {
    const services = await launchWithReminderState('/');
    await pressButton(label);
    await relaunchApp(services);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is absent after the due date', async () => {
    await launchWithReminderState('/', { lmpDate: '2026-04-01' });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('reminder settings', () => {
  it('cancels the reminders when turned off', async () => {
    const { reminders } = await launchWithRemindersOn('/settings');
    await waitFor(() => expect(reminders.scheduled).toHaveLength(26));
    await pressControl('switch', 'Weekly reminders');
    await waitFor(() => expect(reminders.scheduled).toEqual([]));
  });

  it('moves the reminders to the chosen time', async () => {
    const { reminders } = await launchWithRemindersOn('/settings');
    await pressButton('Reminder time');
    for (const name of ['7 o’clock', 'PM', ':30']) await pressControl('radio', name);
    await pressButton('Set time');
    await waitFor(() =>
      expect(reminders.scheduled[0].date).toEqual(new Date('2027-01-14T19:30:00Z')),
    );
  });

  it('offers 24 hours on a phone with a 24-hour clock', async () => {
    const services = await launchWithRemindersOn('/');
    const preferences = { ...services.device.getLocalePreferences(), uses24HourClock: true };
    services.device.getLocalePreferences = () => preferences;
    await relaunchApp(services, '/settings');
    await pressButton('Reminder time');
    await pressControl('radio', '21 o’clock');
    await pressButton('Set time');
    expect(screen.getByText('21:00')).toBeOnTheScreen();
  });

  it('rewrites the reminders when discreet is turned on', async () => {
    const { reminders } = await launchWithRemindersOn('/settings');
    await pressControl('switch', 'Discreet reminders');
    await waitFor(() =>
      expect(reminders.scheduled[0].body).toBe('There’s something new for you in Plumlet.'),
    );
  });

  it('opens the system settings when permission is denied', async () => {
    const { device } = await launchWithRemindersOn('/settings', 'denied');
    await pressButton('Enable in system settings');
    expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('asks for permission on a phone that reminders were restored to', async () => {
    const { reminders } = await launchWithRemindersOn('/settings', 'undetermined');
    await pressButton('Allow notifications');
    await waitFor(() => expect(reminders.scheduled).toHaveLength(26));
  });
});

describe('returning from the system settings with permission', () => {
  let reminders;

  beforeEach(async () => {
    ({ reminders } = await launchWithRemindersOn('/settings', 'denied'));
    await setAppState('background');
    reminders.currentPermission = 'granted';
    await setAppState('active');
  });

  it('removes the link', () => {
    expect(screen.queryByText('Enable in system settings')).toBeNull();
  });

  it('schedules the reminders', () => {
    expect(reminders.scheduled).toHaveLength(26);
  });
});

describe('a tap on a reminder', () => {
  it.each(['/', '/journal', '/settings'])('opens This Week from %s', async (initialUrl) => {
    const { reminders } = await launchWithRemindersOn(initialUrl);
    act(reminders.tapReminder);
    await flushAsyncWork();
    expect(screen.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeOnTheScreen();
  });

  it('asks before it leaves unsaved writing', async () => {
    const { reminders } = await launchWithRemindersOn('/');
    await pressButton('Write entry');
    await enterText(/^Title/, 'First kick');
    act(reminders.tapReminder);
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
