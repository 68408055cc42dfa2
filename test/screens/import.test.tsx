import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  flushAsyncWork,
  launchWithPregnancy,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/app';
import { buildCaptureOptions, createJpeg, mockPickerSelection } from '../support/images';
import { listPhotoCounts } from '../support/importPhotos';
import { getEntries, listCacheDirectory } from '../support/storage';

const DATED_PHOTOS = ['2026-11-05', '2026-11-06', '2026-11-07'].map((date) =>
  buildCaptureOptions(date),
);

let context;
beforeEach(async () => {
  context = await launchWithPregnancy('/import');
});

async function importSelection(optionsList, buttonName = 'Choose photos') {
  await mockPickerSelection(context.services, optionsList);
  await pressButton(buttonName);
  await screen.findByText('Done');
  await flushAsyncWork();
}

/** Awaits `interceptor` before the second photo is decoded. */
function interceptSecondPhoto(interceptor) {
  const { decodeImage } = context.services.imageProcessor;
  jest
    .spyOn(context.services.imageProcessor, 'decodeImage')
    .mockImplementationOnce(decodeImage)
    .mockImplementationOnce((uri) => interceptor().then(() => decodeImage(uri)));
}

describe('a picker that rejects', () => {
  beforeEach(async () => {
    context.services.photoPicker.pickPhotos.mockRejectedValueOnce(new Error('Download failed'));
    await pressButton('Choose photos');
  });

  it('shows an error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Your photos couldn’t be opened/);
  });

  it('creates no entry', () => {
    expect(getEntries(context)).toEqual([]);
  });

  it('can be retried', async () => {
    await importSelection(DATED_PHOTOS, 'Try again');
    expect(screen.getByText('3 imported')).toBeOnTheScreen();
  });
});

describe('a running import', () => {
  let resumeSecondPhoto;
  beforeEach(async () => {
    const resumption = new Promise((resolve) => (resumeSecondPhoto = resolve));
    interceptSecondPhoto(() => resumption);
    await mockPickerSelection(context.services, DATED_PHOTOS);
    await pressButton('Choose photos');
    await screen.findByText('1 of 3 photos');
  });

  it('stops after the current photo', async () => {
    await pressButton('Stop');
    resumeSecondPhoto();
    expect(await screen.findByText(/Stopped with 1 photo to go/)).toBeOnTheScreen();
  });

  it('continues when leaving is canceled', async () => {
    await pressButton('Back');
    await pressButton('Keep importing');
    resumeSecondPhoto();
    expect(await screen.findByText('3 imported')).toBeOnTheScreen();
  });

  it('keeps the imported photo and deletes the picked files when the user leaves', async () => {
    await pressButton('Back');
    await pressButton('Stop and leave');
    resumeSecondPhoto();

    await waitFor(async () => expect(await listCacheDirectory(context.services)).toEqual([]));
    expect(listPhotoCounts(context)).toEqual([['2026-11-05', 1]]);
  });
});

describe('a disk that becomes full', () => {
  beforeEach(async () => {
    interceptSecondPhoto(async () => {
      jest
        .spyOn(context.services.keyValueStore, 'setItem')
        .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    });
    await importSelection(DATED_PHOTOS);
  });

  it('stops the import with an error', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Your phone is out of storage/);
  });

  it('keeps the earlier photo', () => {
    expect(listPhotoCounts(context)).toEqual([['2026-11-05', 1]]);
  });

  it('resumes from the photo that failed', async () => {
    await pressButton('Import the rest');
    expect(await screen.findByText('3 imported')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('lists a photo from outside the pregnancy with its date', async () => {
    await importSelection([buildCaptureOptions('2025-06-01')]);
    expect(await screen.findByText('Taken Jun 1, 2025')).toBeOnTheScreen();
  });

  it('remains when the next selection is canceled', async () => {
    await importSelection(DATED_PHOTOS);
    await pressButton('Import more');
    expect(screen.getByText('3 imported')).toBeOnTheScreen();
  });
});

describe('Set date', () => {
  beforeEach(() => importSelection(['a.jpg', 'b.jpg', 'c.jpg'].map((fileName) => ({ fileName }))));

  it('moves one photo', async () => {
    await pressButton('Set date: b.jpg');
    await pressButton(/day, January 4,/);
    expect(listPhotoCounts(context)).toEqual([
      ['2027-01-04', 1],
      ['2027-01-09', 2],
    ]);
  });

  it('moves the selected photos', async () => {
    await pressControl('checkbox', 'Select a.jpg');
    await pressControl('checkbox', 'Select c.jpg');
    await pressButton('Set date for 2 photos');
    await pressButton(/day, January 4,/);
    expect(listPhotoCounts(context)).toEqual([
      ['2027-01-04', 2],
      ['2027-01-09', 1],
    ]);
  });

  it('moves every photo that has no date yet', async () => {
    await pressButton('Set date: b.jpg');
    await pressButton(/day, January 4,/);
    await pressButton('Set one date for all 2');
    await pressButton(/day, January 6,/);
    expect(listPhotoCounts(context)).toEqual([
      ['2027-01-04', 1],
      ['2027-01-06', 2],
    ]);
  });

  it('corrects a date that was set', async () => {
    await pressButton('Set date: b.jpg');
    await pressButton(/day, January 4,/);
    await pressButton('Change: b.jpg');
    await pressButton(/day, January 5,/);
    expect(screen.getByText('Now on Jan 5')).toBeOnTheScreen();
  });
});

describe('14 photos from one day, imported twice', () => {
  beforeEach(async () => {
    const files = await Promise.all(Array.from({ length: 14 }, () => createJpeg()));
    const optionsList = files.map((bytes) => ({ ...buildCaptureOptions('2026-11-05'), bytes }));
    await importSelection(optionsList);
    await importSelection(optionsList, 'Import more');
    await screen.findByText('Already in your journal');
  });

  it('make one entry with 14 photos', () => {
    expect(listPhotoCounts(context)).toEqual([['2026-11-05', 14]]);
  });

  it('make an entry that opens and saves', async () => {
    context = await relaunchApp(context.services, `/entry/${getEntries(context)[0].id}`);
    await pressButton('Edit');
    await enterText('Your words', 'Photo shoot');
    await pressButton('Save entry');

    expect(getEntries(context).map(({ body, photos }) => [body, photos.length])).toEqual([
      ['Photo shoot', 14],
    ]);
  });
});
