import type { Reminder, ReminderPermission, Reminders } from '@/services/reminders';

interface FakeReminders extends Reminders {
  scheduled: Reminder[];
  delivered: Reminder[];
  currentPermission: ReminderPermission;
  /** The user's answer to the system prompt. */
  promptResult: ReminderPermission;
  deliverNext(): void;
  tapReminder(): void;
}

export function createFakeReminders(onChange?: (scheduled: Reminder[]) => void): FakeReminders {
  const tapListeners = new Set<() => void>();

  function setScheduled(items: Reminder[]) {
    fake.scheduled = items;
    onChange?.(items);
  }

  const fake: FakeReminders = {
    scheduled: [],
    delivered: [],
    currentPermission: 'undetermined',
    promptResult: 'granted',

    permission: async () => fake.currentPermission,
    async requestPermission() {
      if (fake.currentPermission === 'undetermined') fake.currentPermission = fake.promptResult;
      return fake.currentPermission;
    },
    schedule: async (items) => setScheduled([...fake.scheduled, ...items]),
    cancelAll: async () => setScheduled([]),
    async dismissDelivered() {
      fake.delivered = [];
    },
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },

    deliverNext() {
      fake.delivered.push(...fake.scheduled.slice(0, 1));
      setScheduled(fake.scheduled.slice(1));
    },
    tapReminder: () => tapListeners.forEach((listener) => listener()),
  };
  return fake;
}
