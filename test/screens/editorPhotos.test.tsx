import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressButton } from '../support/app';
import { addEntry, createPregnancyContext, loadContext } from '../support/builders';
import { createPickedPhoto, mockPickerSelection } from '../support/images';
import { listPhotoDirectory } from '../support/storage';

async function openEditor(photoCount = 0) {
  const context = await createPregnancyContext();
  const entry = await addEntry(context, { photoCount });
  return launchApp(context.services, `/editor?entryId=${entry.id}`);
}

async function pickPhotos(services, optionsList) {
  await mockPickerSelection(services, optionsList);
  await pressButton('Add photos');
  await screen.findByRole('button', { name: 'Save entry', disabled: false });
}

it('limits the selection to the remaining count', async () => {
  const { services } = await openEditor(3);
  await pressButton('Add photos');
  expect(services.photoPicker.pickPhotos).toHaveBeenCalledWith(7);
});

it('reports a photo past the limit of ten', async () => {
  const { services } = await openEditor(9);
  await pickPhotos(services, [{}, {}]);
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Photo 2 of 2 wasn’t added. An entry holds up to 10 photos.',
  );
});

describe('a selection with an unreadable photo', () => {
  beforeEach(async () => {
    const { services } = await openEditor();
    await pickPhotos(services, [{ bytes: 'not an image' }, {}]);
  });

  it('reports that photo', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Photo 1 of 2 wasn’t added/);
  });

  it('adds the other photo', () => {
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });
});

it('stores the draft before the picker opens', async () => {
  const { services } = await openEditor();
  services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  await enterText('Your words', 'Typed just now');
  await pressButton('Add photos');
  expect((await loadContext(services)).database.getData().drafts).toMatchObject([
    { body: 'Typed just now', pendingPhotoSource: 'library' },
  ]);
});

it('saves a photo from the camera', async () => {
  const { services, database } = await openEditor();
  services.photoPicker.takePhoto.mockResolvedValue([await createPickedPhoto(services)]);
  await pressButton('Camera');
  await pressButton('Save entry');
  expect(database.getData().entries[0].photos).toMatchObject([{ source: 'camera' }]);
});

it('links to the system settings when the camera is denied', async () => {
  const { services } = await openEditor();
  services.photoPicker.requestCameraPermission.mockResolvedValue(false);
  await pressButton('Camera');
  await pressButton('Enable in system settings');
  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('reports a picker that rejects', async () => {
  const { services } = await openEditor();
  services.photoPicker.pickPhotos.mockRejectedValue(new Error('Failed to read picked image'));
  await pressButton('Add photos');
  expect(screen.getByRole('alert')).toHaveTextContent(/check your connection/);
});

it('deletes a removed photo on save', async () => {
  const { services } = await openEditor(2);
  await pressButton('Remove photo 1');
  await pressButton('Save entry');
  expect(await listPhotoDirectory(services)).toHaveLength(1);
});

it('keeps exactly the saved photos when the changes are discarded', async () => {
  const { services } = await openEditor(2);
  const expectedFileNames = await listPhotoDirectory(services);
  await pressButton('Remove photo 1');
  await pickPhotos(services, [{}]);
  await pressButton('Back');
  await pressButton('Discard changes');
  expect(await listPhotoDirectory(services)).toEqual(expectedFileNames);
});
