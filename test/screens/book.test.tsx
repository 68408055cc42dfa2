import { screen, waitFor } from '@testing-library/react-native';

import { deletePhotoFiles } from '@/lib/photos/photoFiles';

import { flushAsyncWork, launchApp, pressButton, pressControl } from '../support/app';
import { addEntry, addPregnancy, createPregnancyContext } from '../support/builders';

let context;
let services;

beforeEach(async () => {
  context = await createPregnancyContext();
  services = context.services;
});

async function makeBook() {
  await pressButton('Make my book');
  await screen.findByText('Your book is ready');
}

/** Starts a book whose printing waits for the returned function. */
async function startSuspendedBook() {
  let resolvePrinting;
  services.printer.printToFile.mockReturnValueOnce(
    new Promise((resolve) => (resolvePrinting = resolve)),
  );
  await pressButton('Make my book');
  await waitFor(() => expect(services.printer.printToFile).toHaveBeenCalled());
  return async function finishPrinting() {
    resolvePrinting(services.fileStore.writeCacheFile('PDF'));
    await flushAsyncWork();
  };
}

describe('the book screen of a journal with one entry', () => {
  beforeEach(() => addEntry(context, { photoCount: 1 }));

  it('states the photo limit', async () => {
    await launchApp(services, '/book');
    expect(screen.getByText(/One book holds up to 60 photos/)).toBeOnTheScreen();
  });

  it('shares the PDF under the baby’s name', async () => {
    await launchApp(services, '/book');
    await makeBook();
    await pressButton('Share or print');
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      'file:///container-a/cache/exports/Pip-Journal.pdf',
      'pdf',
    );
  });

  it.each([
    ['US', 'US Letter'],
    ['CA', 'US Letter'],
    ['GB', 'A4'],
    [null, 'A4'],
  ])('selects the paper of region %s', async (regionCode, expectedPaper) => {
    services.printer.getRegionCode.mockReturnValue(regionCode);
    await launchApp(services, '/book');
    expect(screen.getByRole('radio', { name: expectedPaper })).toBeChecked();
  });

  it('prints on the selected paper', async () => {
    await launchApp(services, '/book');
    await pressControl('radio', 'A4');
    await makeBook();
    expect(services.printer.printToFile.mock.calls[0][1]).toEqual({ width: 595, height: 842 });
  });

  it('reports a missing photo', async () => {
    await deletePhotoFiles(services.fileStore, context.database.getData().entries[0].photos);
    await launchApp(services, '/book');
    await makeBook();
    expect(
      screen.getByText('Left out: 1 photo that couldn’t be loaded, from January 9.'),
    ).toBeOnTheScreen();
  });

  it('shows progress while printing', async () => {
    await launchApp(services, '/book');
    await startSuspendedBook();
    expect(screen.getByRole('progressbar', { name: 'Making your book' })).toBeOnTheScreen();
  });

  it('does not offer a canceled book', async () => {
    await launchApp(services, '/book');
    const finishPrinting = await startSuspendedBook();
    await pressButton('Cancel');
    await finishPrinting();
    expect(screen.getByRole('button', { name: 'Make my book' })).toBeEnabled();
  });

  it('reports a full disk', async () => {
    services.printer.printToFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await launchApp(services, '/book');
    await pressButton('Make my book');
    expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  });

  it('makes the book on a retry after a failure', async () => {
    services.printer.printToFile.mockRejectedValueOnce(new Error('PdfWriteException'));
    await launchApp(services, '/book');
    await pressButton('Make my book');
    await pressButton('Try again');
    expect(await screen.findByText('Your book is ready')).toBeOnTheScreen();
  });

  it('reports a failure of the share sheet', async () => {
    services.sharing.shareFile.mockRejectedValueOnce(new Error('SharingFailedException'));
    await launchApp(services, '/book');
    await makeBook();
    await pressButton('Share or print');
    expect(screen.getByText('The book couldn’t be shared. Please try again.')).toBeOnTheScreen();
  });

  it('prints only the entries of the archived pregnancy in pregnancyId', async () => {
    await addPregnancy(context, { babyName: 'Bean' });
    await addEntry(context, { body: 'Other text' });
    await launchApp(services, `/book?pregnancyId=${context.pregnancyId}`);
    await makeBook();
    const [html] = services.printer.printToFile.mock.calls[0];
    expect(html.match(/(Entry|Other) text/g)).toEqual(['Entry text']);
  });
});

describe('the book screen', () => {
  it('prints the selected trimester of a journal past the photo limit', async () => {
    for (let index = 0; index < 6; index += 1)
      await addEntry(context, { date: '2026-12-01', photoCount: 10 });
    await addEntry(context, { photoCount: 1 });
    await launchApp(services, '/book');
    await pressControl('radio', 'Second trimester');
    await makeBook();
    expect(services.printer.printToFile.mock.calls[0][0].match(/<figure>/g)).toHaveLength(1);
  });

  it('has an empty state for a journal without entries', async () => {
    await launchApp(services, '/book');
    expect(screen.getByRole('heading', { name: 'Nothing to print yet' })).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown pregnancyId', async () => {
    await launchApp(services, '/book?pregnancyId=unknown');
    expect(screen.getByRole('heading', { name: 'This page isn’t here' })).toBeOnTheScreen();
  });
});
