export interface Tap {
  controlId: string;
  x: number;
  y: number;
  timeMs: number;
}

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 24;

/**
 * Whether `tap` is the second half of a double tap whose first half put another control under the
 * finger, such as a confirm button or the next photo's Remove button.
 */
export function isUnintendedTap(tap: Tap, previousTap: Tap | undefined): boolean {
  return (
    previousTap !== undefined &&
    tap.controlId !== previousTap.controlId &&
    tap.timeMs - previousTap.timeMs < MAX_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < MAX_DISTANCE
  );
}
