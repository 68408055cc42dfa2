import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { useDeviceSync } from '@/hooks/useDeviceSync';
import { useStoredData } from '@/hooks/useStoredData';
import { createReminderSync } from '@/lib/reminders/reminderSync';

/** `dismissTo` lets a form with unsaved changes ask first, but it cannot switch between tabs. */
function openThisWeek(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** Keeps the scheduled reminders current, and opens This Week when one is tapped. */
export function useReminderSync(): void {
  const { reminders } = useAppContext().services;
  const remindersOn = useStoredData((data) => data.settings.remindersOn);

  useDeviceSync(createReminderSync);

  // A cold start needs no listener, because the app starts on This Week.
  useEffect(
    () => (remindersOn ? reminders.addTapListener(openThisWeek) : undefined),
    [reminders, remindersOn],
  );
}
