/** An error whose message is written for the user and can be shown as it is. */
export class UserFacingError extends Error {}

// The native modules report a full disk only in the message: Foundation, errno and SQLite wording.
const DISK_FULL_PATTERN = /(out of|enough|no) space|ENOSPC|SQLITE_FULL|disk is full/i;

export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message);
}

/** Returns the cause in the user's words where it is known, and `fallbackMessage` otherwise. */
export function describeError(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserFacingError) return error.message;
  if (isDiskFullError(error))
    return 'Your phone is out of storage. Free up some space and try again.';
  return fallbackMessage;
}
