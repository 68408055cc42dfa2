import { useCallback, useEffect, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStateListener } from '@/hooks/useAppStateListener';
import { useStoredData } from '@/hooks/useStoredData';
import { updateSettings } from '@/lib/settings/updateSettings';
import type { ReminderPermission } from '@/services/reminders';

/** Why reminders that are turned on cannot arrive. */
export type MissingPermission = Exclude<ReminderPermission, 'granted'>;

/** The permission is read while reminders are on, and again on each foreground. */
export function useReminderPermission() {
  const context = useAppContext();
  const { reminders } = context.services;
  const remindersOn = useStoredData((data) => data.settings.remindersOn);
  const [permission, setPermission] = useState<ReminderPermission | null>(null);

  const refreshPermission = useCallback(() => {
    // A failed read keeps the last known permission.
    if (remindersOn) reminders.permission().then(setPermission, () => {});
  }, [reminders, remindersOn]);

  useEffect(refreshPermission, [refreshPermission]);
  useAppStateListener((status) => status === 'active' && refreshPermission());

  // The setting is saved after a denial too, so a later grant schedules the reminders.
  const enableAction = useAction(async () => {
    setPermission(await reminders.requestPermission());
    await updateSettings(context, { remindersOn: true, reminderOfferDismissed: true });
  });

  const missingPermission = remindersOn && permission !== 'granted' ? permission : null;
  return { missingPermission, enableAction };
}
