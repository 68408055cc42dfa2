export interface Reminder {
  id: string;
  date: Date;
  body: string;
}

/** `undetermined` means that the system prompt can still be shown. */
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. */
export interface Reminders {
  /** Never prompts. */
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Adds to the reminders that are already scheduled. */
  schedule(items: Reminder[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Removes delivered reminders from the lock screen and the notification list. */
  dismissDelivered(): Promise<void>;
  /** Returns the function that removes `listener`. */
  addTapListener(listener: () => void): () => void;
}
