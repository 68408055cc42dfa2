import { addEntry, addPregnancy, createPregnancyContext } from '../../../test/support/builders';
import { setCurrentTime } from '../../../test/support/clock';
import { FAULT_MODES, verifyUnderFaults } from '../../../test/support/faults';
import {
  buildCaptureOptions,
  createJpeg,
  createNoiseImage,
  recordBitmapEvents,
  truncateBytes,
} from '../../../test/support/images';
import { importPhotos, listPhotoCounts } from '../../../test/support/importPhotos';
import {
  getEntries,
  getLoadFailure,
  listCacheDirectory,
  readPhoto,
  restartContext,
} from '../../../test/support/storage';
import { deletePhotoFiles } from '../photos/photoFiles';
import { calculateGestationalAge, formatShortAge, getTrimester } from '../pregnancy/gestation';
import { updateSettings } from '../settings/updateSettings';

const NOVEMBER_PHOTO = buildCaptureOptions('2026-11-05');
const DECEMBER_PHOTO = buildCaptureOptions('2026-12-05');

const listStatuses = (job) => job.results.map(({ status }) => status);

let context;
beforeEach(async () => {
  context = await createPregnancyContext();
});

describe('placement', () => {
  it.each(['UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'uses the day of the EXIF text in device zone %s',
    async (timeZone) => {
      setCurrentTime('2026-01-10T12:00:00', timeZone);
      context = await createPregnancyContext({ lmpDate: '2025-08-25' });
      const exif = { DateTimeOriginal: '2025:11:30 16:43:51', OffsetTimeOriginal: '+09:00' };

      await importPhotos(context, [{ exif }]);

      const [{ date }] = getEntries(context);
      const age = calculateGestationalAge('2025-08-25', date);
      expect([date, formatShortAge(age), getTrimester(age.week)]).toEqual([
        '2025-11-30',
        '13w 6d',
        1,
      ]);
    },
  );

  it('places a WhatsApp photo without EXIF by its name', async () => {
    setCurrentTime('2022-03-01T12:00:00');
    context = await createPregnancyContext({ lmpDate: '2021-10-01' });

    await importPhotos(context, [{ fileName: 'IMG-20220121-WA0004.jpg' }]);

    expect(calculateGestationalAge('2021-10-01', getEntries(context)[0].date).week).toBe(16);
  });

  it('places an undated photo on today', async () => {
    const job = await importPhotos(context, [{ fileName: '1000012345.jpg' }]);
    expect(job.results).toMatchObject([{ status: 'undated', date: '2027-01-09' }]);
  });

  it('places an undated photo on the last valid day when today is after it', async () => {
    setCurrentTime('2027-12-01T12:00:00');
    await importPhotos(context, [{}]);
    expect(listPhotoCounts(context)).toEqual([['2027-08-19', 1]]);
  });

  it('accepts the days from the last period to 42 days after the due date', async () => {
    const dates = ['2026-09-30', '2026-10-01', '2027-08-19', '2027-08-20'];
    const job = await importPhotos(
      context,
      dates.map((date) => buildCaptureOptions(date)),
    );
    expect(listStatuses(job)).toEqual(['outOfRange', 'imported', 'imported', 'outOfRange']);
  });

  it('adds to the oldest entry of the day and keeps its text', async () => {
    await addEntry(context, { date: '2026-11-05', body: 'Older' });
    setCurrentTime('2027-01-09T13:00:00');
    await addEntry(context, { date: '2026-11-05', body: 'Newer' });

    await importPhotos(context, [NOVEMBER_PHOTO]);

    expect(getEntries(context)).toMatchObject([
      { body: 'Older', photos: [{ source: 'import' }] },
      { body: 'Newer', photos: [] },
    ]);
  });

  it('adds nothing to an archived pregnancy', async () => {
    await addPregnancy(context);
    await importPhotos(context, [NOVEMBER_PHOTO], { pregnancyId: context.pregnancyId });
    expect(getEntries(context)).toEqual([]);
  });
});

describe('duplicates', () => {
  let photoOptions;
  beforeEach(async () => {
    photoOptions = { ...NOVEMBER_PHOTO, bytes: await createJpeg() };
  });

  it('skips the second copy in one selection', async () => {
    const job = await importPhotos(context, [photoOptions, photoOptions]);
    expect(listStatuses(job)).toEqual(['imported', 'duplicate']);
  });

  it('ignores the photos of another pregnancy', async () => {
    await importPhotos(context, [photoOptions]);
    await addPregnancy(context);
    expect(listStatuses(await importPhotos(context, [photoOptions]))).toEqual(['imported']);
  });

  it('restores the missing file of a photo that is in the journal', async () => {
    const [{ photo }] = (await importPhotos(context, [photoOptions])).results;
    await deletePhotoFiles(context.services.fileStore, [photo]);

    await importPhotos(context, [photoOptions]);

    expect(readPhoto(context, photo)).toBeDefined();
  });
});

describe('failures', () => {
  it('reports empty, truncated and non-image files and imports the rest', async () => {
    const job = await importPhotos(context, [
      { fileName: 'empty.jpg', bytes: [] },
      { fileName: 'truncated.jpg', bytes: truncateBytes(await createNoiseImage('jpeg')) },
      { bytes: 'Not an image', width: -1, height: -1 },
      NOVEMBER_PHOTO,
    ]);

    expect(job.results).toMatchObject([
      { name: 'empty.jpg', reason: 'This file is empty.' },
      {
        name: 'truncated.jpg',
        reason: 'Part of this photo is missing. It may not have fully downloaded.',
      },
      { name: 'Photo 3', reason: 'This file isn’t a photo that this phone can open.' },
      { status: 'imported' },
    ]);
  });

  it.each(FAULT_MODES)('keeps every photo reported as imported after a fault: %s', async (mode) => {
    let reportedPhotos;
    await verifyUnderFaults(context.services, mode, {
      async action(faultyContext) {
        const job = await importPhotos(faultyContext, [NOVEMBER_PHOTO, DECEMBER_PHOTO]);
        reportedPhotos = job.results.flatMap(({ photo }) => photo ?? []);
      },
      async verify(services) {
        const restarted = await restartContext(services);
        const storedPhotos = getEntries(restarted).flatMap(({ photos }) => photos);
        expect(getLoadFailure(restarted)).toBeNull();
        expect(storedPhotos).toEqual(expect.arrayContaining(reportedPhotos));
        expect(storedPhotos.filter((photo) => !readPhoto(restarted, photo))).toEqual([]);
      },
    });
  });
});

describe('resources', () => {
  it('releases each bitmap before decoding the next', async () => {
    const events = recordBitmapEvents(context.services);

    await importPhotos(context, [NOVEMBER_PHOTO, DECEMBER_PHOTO]);

    expect(events).toEqual(['decode', 'release', 'decode', 'release']);
  });

  it('leaves no cache file for imported, duplicate and failed photos', async () => {
    const bytes = await createJpeg();
    await importPhotos(context, [{ bytes }, { bytes }, { bytes: 'Not an image' }]);
    expect(await listCacheDirectory(context.services)).toEqual([]);
  });
});

it('tracks import_done once for a selection', async () => {
  await updateSettings(context, { analyticsOn: true });
  await importPhotos(context, [NOVEMBER_PHOTO, DECEMBER_PHOTO]);
  expect(context.services.analytics.events).toEqual(['import_done']);
});
