import { fireEvent, screen } from '@testing-library/react-native';

import { getPhotoUri } from '@/lib/storage/paths';

import { flushAsyncWork, launchApp, pressButton, pressControl } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import { createJpeg } from '../support/images';
import {
  completeCapture,
  exportWithButton,
  findCaptureImages,
  readImageSize,
} from '../support/keepsakes';

const MISSING_FILE_MESSAGE =
  'The file of photo 1 is missing from this phone. Please choose another photo.';

let services;
let photoUri;

beforeEach(async () => {
  const context = await createPregnancyContext();
  await addEntry(context, { photoCount: 1 });
  services = context.services;
  photoUri = getPhotoUri(
    services.fileStore,
    context.database.getData().entries[0].photos[0].fileName,
  );
  await launchApp(services, '/keepsake?week=14');
});

describe('Save', () => {
  it.each([
    ['Square', { width: 1080, height: 1080 }],
    ['Post', { width: 1080, height: 1350 }],
  ])('writes a %s of %j to the library', async (formatName, expectedSize) => {
    await pressControl('radio', formatName);
    await exportWithButton('Save');

    const [uri] = services.photoLibrary.saveImage.mock.lastCall;
    expect(await readImageSize(services, uri)).toEqual(expectedSize);
  });

  it('confirms success', async () => {
    await exportWithButton('Save');
    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    services.photoLibrary.requestWritePermission.mockResolvedValue(false);
    await pressButton('Save');
    await pressButton('Enable in system settings');

    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('acts once for a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(button);
    fireEvent.press(button);
    await completeCapture();

    expect(services.photoLibrary.saveImage).toHaveBeenCalledTimes(1);
  });
});

describe('the capture', () => {
  it('draws a downscaled copy of a large photo', async () => {
    services.fileStore.files.set(photoUri, await createJpeg({ width: 3072, height: 4096 }));
    await pressButton('Share');

    const [photoImage] = await findCaptureImages();
    expect(await readImageSize(services, photoImage.props.source.uri)).toEqual({
      width: 648,
      height: 864,
    });
  });

  it('leaves only the exported file', async () => {
    const initialUris = new Set(services.fileStore.files.keys());
    await pressControl('radio', 'Night sky');
    await exportWithButton('Share');

    expect([...services.fileStore.files.keys()].filter((uri) => !initialUris.has(uri))).toEqual([
      'file:///container-a/cache/exports/plumlet-week-14-night-sky-story.jpg',
    ]);
  });

  it('does not happen when the last image fails to load', async () => {
    await pressButton('Share');
    const [photoImage, ...drawingImages] = await findCaptureImages();
    for (const image of drawingImages) fireEvent(image, 'load');
    await flushAsyncWork();
    fireEvent(photoImage, 'error');
    await screen.findByRole('alert');

    expect(services.viewCapture.captureView).not.toHaveBeenCalled();
  });

  it('can be repeated after a failure', async () => {
    services.viewCapture.captureView.mockRejectedValueOnce(
      new Error('The view cannot be captured'),
    );
    await exportWithButton('Share');
    await exportWithButton('Share');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('a failure message', () => {
  it('reports a missing photo file', async () => {
    services.fileStore.files.delete(photoUri);
    await pressButton('Share');

    expect(await screen.findByRole('alert')).toHaveTextContent(MISSING_FILE_MESSAGE);
  });

  it('reports a corrupt photo file', async () => {
    await services.fileStore.writeText(photoUri, 'Not an image');
    await pressButton('Share');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Photo 1 couldn’t be opened/);
  });

  it('reports a full disk', async () => {
    services.photoLibrary.saveImage.mockRejectedValue(new Error('ENOSPC'));
    await exportWithButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Your phone is out of storage/);
  });

  it('disappears when the selection changes', async () => {
    services.fileStore.files.delete(photoUri);
    await pressButton('Share');
    await screen.findByRole('alert');
    await pressControl('checkbox', 'Photo 1 of 1, Week 14');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
