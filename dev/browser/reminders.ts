import type { Reminders } from '@/services/reminders';

import { createFakeReminders } from '../fakes/reminders';
import { renderScheduledReminders } from './devControls';
import { getDevOption } from './devOptions';

export function createBrowserReminders(): Reminders {
  const getPermission = async () => getDevOption('notifications');
  return {
    ...createFakeReminders(renderScheduledReminders),
    permission: getPermission,
    requestPermission: getPermission,
  };
}
