/**
 * The current time, and always later than `previousTimestamp`. A restore keeps the newer edit, so
 * `updatedAt` must increase even after the device clock was set back.
 */
export function createTimestamp(previousTimestamp?: string): string {
  const minimumTime = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(Date.now(), minimumTime)).toISOString();
}
