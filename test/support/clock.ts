/** The date at the start of every test. */
export const TODAY = '2027-01-09';

const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Fixes `Date` at `time`. Timers stay real, because the image processor does real I/O. */
export function freezeDate(time) {
  jest.useFakeTimers({ now: time, doNotFake: REAL_TIMER_APIS });
}

/** Sets the device's time zone, and its clock to `localTime` in that zone. */
export function setCurrentTime(localTime, timeZone = 'UTC') {
  globalThis.setTimeZone(timeZone);
  freezeDate(new Date(localTime).getTime());
}
