import { setCurrentTime } from '../../../test/support/clock';
import { formatRecurrence, formatTime, parseTime, serializeTime } from './reminderTime';

describe('formatTime', () => {
  it.each([
    ['00:00', '12:00 AM'],
    ['09:15', '9:15 AM'],
    ['12:00', '12:00 PM'],
    ['23:45', '11:45 PM'],
  ])('shows %s as %s on a 12-hour clock', (time, expectedText) => {
    expect(formatTime(parseTime(time), false)).toBe(expectedText);
  });

  it('shows midnight as 00:00 on a 24-hour clock', () => {
    expect(formatTime({ hour: 0, minute: 0 }, true)).toBe('00:00');
  });
});

describe('serializeTime', () => {
  it('pads the hour and the minute', () => {
    expect(serializeTime({ hour: 7, minute: 0 })).toBe('07:00');
  });
});

describe('formatRecurrence', () => {
  it.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
    'names the weekday of lmpDate in %s',
    (timeZone) => {
      setCurrentTime('2027-01-09T12:00:00', timeZone);
      expect(formatRecurrence('2026-10-01')).toBe('every Thursday');
    },
  );
});
