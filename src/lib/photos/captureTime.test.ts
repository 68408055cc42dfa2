import { setCurrentTime } from '../../../test/support/clock';
import { readCaptureTime } from './captureTime';

const EXIF = {
  DateTimeOriginal: '2026:11:01 01:00:00',
  DateTimeDigitized: '2026:11:02 02:00:00',
  DateTime: '2026:11:04 04:00:00',
};
const DATED_FILE_NAME = 'IMG_20261103_030000.jpg';

const readFileNameTime = (fileName) => readCaptureTime({ exif: null, fileName });
const readWithOriginalTag = (DateTimeOriginal) =>
  readCaptureTime({ exif: { ...EXIF, DateTimeOriginal }, fileName: DATED_FILE_NAME });

describe('source precedence', () => {
  it('prefers DateTimeOriginal', () => {
    expect(readCaptureTime({ exif: EXIF, fileName: DATED_FILE_NAME })).toBe('2026-11-01T01:00:00');
  });

  it.each([
    undefined,
    20261101,
    '',
    '    :  :     :  :  ',
    '0000:00:00 00:00:00',
    '1970:01:01 00:00:00',
    '2026:02:29 10:00:00',
    '2026:13:01 10:00:00',
  ])('uses DateTimeDigitized when DateTimeOriginal is %p', (tagValue) => {
    expect(readWithOriginalTag(tagValue)).toBe('2026-11-02T02:00:00');
  });

  it('prefers the file name to DateTime', () => {
    const exif = { DateTime: EXIF.DateTime };
    expect(readCaptureTime({ exif, fileName: DATED_FILE_NAME })).toBe('2026-11-03T03:00:00');
  });

  it('uses DateTime last', () => {
    const exif = { DateTime: EXIF.DateTime };
    expect(readCaptureTime({ exif, fileName: 'IMG_4021.HEIC' })).toBe('2026-11-04T04:00:00');
  });
});

describe('EXIF text', () => {
  it('keeps a valid day whose time is invalid', () => {
    expect(readWithOriginalTag('2026:11:01 24:10:00')).toBe('2026-11-01T12:00:00');
  });

  it('ignores the offset of an ISO 8601 value', () => {
    expect(readWithOriginalTag('2026-11-01T23:30:00-08:00')).toBe('2026-11-01T23:30:00');
  });
});

describe('file names', () => {
  it.each([
    'IMG_20220121_153045.jpg',
    'IMG20220121153045.jpg',
    'PXL_20220121_153045123.MP.jpg',
    '20220121_153045(1).heic',
    '2022-01-21 15.30.45.jpg',
    '00000IMG_00000_BURST20220121153045123_COVER.jpg',
    'Screenshot_20220121-153045.png',
    'Screenshot_2022-01-21-15-30-45-123_com.android.chrome.jpg',
    'Screenshot 2022-01-21 at 3.30.45\u202fPM.png',
    'WhatsApp Image 2022-01-21 at 15.30.45.jpeg',
    'PHOTO-2022-01-21-15-30-45.jpg',
    'signal-2022-01-21-153045_002.jpeg',
    'photo_2022-01-21_15-30-45.jpg',
    'photo_12@21-01-2022_15-30-45.jpg',
    'KakaoTalk_20220121_153045123.jpg',
    'FB_IMG_1642779045123.jpg',
    'mmexport1642779045123.jpg',
  ])('reads the time in %s', (fileName) => {
    expect(readFileNameTime(fileName)).toBe('2022-01-21T15:30:45');
  });

  it('uses noon for a name without a time', () => {
    expect(readFileNameTime('IMG-20220121-WA0004.jpg')).toBe('2022-01-21T12:00:00');
  });

  it('reads 12 AM as hour 0', () => {
    expect(readFileNameTime('Screenshot 2022-01-21 at 12.05.00 AM.png')).toBe(
      '2022-01-21T00:05:00',
    );
  });

  it('converts Unix time to the device time zone', () => {
    setCurrentTime('2022-03-01T12:00:00', 'Asia/Tokyo');
    expect(readFileNameTime('mmexport1642779045123.jpg')).toBe('2022-01-22T00:30:45');
  });

  it.each([
    null,
    '1000012345.jpg',
    '1020220121.jpg',
    'IMG_2022.HEIC',
    'IMG_20221345_153045.jpg',
    'Snapchat-2022012145.jpg',
    'received_2022012115304512.jpeg',
    '20220121-9C1B-4E7A-8F3D-5A6B7C8D9E0F.jpg',
    'scan 01-02-2022.jpg',
  ])('finds no date in %s', (fileName) => {
    expect(readFileNameTime(fileName)).toBeNull();
  });
});
