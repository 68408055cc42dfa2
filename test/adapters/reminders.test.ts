import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeReminders } from '@/services/native/reminders';

import { setCurrentTime } from '../support/clock';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const REMINDER = { id: 'week-9', date: new Date('2026-03-09T13:00:00Z'), body: 'Reminder text' };

beforeEach(() => {
  jest.clearAllMocks();
  setCurrentTime('2026-03-01T12:00:00', 'America/New_York');
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])(
    'maps status %s with canAskAgain %s to %s',
    async (status, canAskAgain, expectedPermission) => {
      notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
      expect(await nativeReminders.permission()).toBe(expectedPermission);
    },
  );
});

describe('schedule', () => {
  it('passes the id and the text', async () => {
    await nativeReminders.schedule([REMINDER]);
    expect(notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'week-9',
      content: { body: 'Reminder text' },
    });
  });

  it('shows a reminder that is due while the app is open', async () => {
    await nativeReminders.schedule([REMINDER]);
    const [handler] = notifications.setNotificationHandler.mock.lastCall;
    expect((await handler.handleNotification()).shouldShowBanner).toBe(true);
  });
});

describe('addTapListener', () => {
  it('returns the function that removes the subscription', () => {
    const remove = jest.fn();
    notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    nativeReminders.addTapListener(() => {})();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('uses a calendar trigger with local components and no time zone', async () => {
    await nativeReminders.schedule([REMINDER]);
    const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({ type: 'calendar', year: 2026, month: 3, day: 9, hour: 9, minute: 0 });
  });

  it('asks for alerts and sounds only', async () => {
    await nativeReminders.requestPermission();
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('uses a date trigger on the reminder channel', async () => {
    await nativeReminders.schedule([REMINDER]);
    const [{ trigger }] = notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toEqual({
      type: 'date',
      date: new Date('2026-03-09T13:00:00Z'),
      channelId: 'weekly-reminders',
    });
  });

  it('creates the channel before it asks for permission', async () => {
    await nativeReminders.requestPermission();
    const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder);
  });

  it('reports a blocked channel as denied', async () => {
    notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
    expect(await nativeReminders.permission()).toBe('denied');
  });
});
