import { screen } from '@testing-library/react-native';

import { saveDraft } from '@/lib/journal/drafts';

import { launchApp } from '../support/app';
import { createFilledDraft, createPregnancyContext } from '../support/builders';
import { createPickedPhotos } from '../support/images';

async function launchWithPendingResult(pendingPhotoSource, optionsList) {
  const context = await createPregnancyContext();
  const { services } = context;
  await saveDraft(
    context,
    await createFilledDraft(context, { body: 'Unsaved', pendingPhotoSource }),
  );
  const pickedPhotos = await createPickedPhotos(services, optionsList);
  services.photoPicker.getPendingPhotos.mockResolvedValueOnce(pickedPhotos);
  return launchApp(services);
}

describe('a picker result that is pending at launch', () => {
  it('opens the editor with the photos added to the draft that requested them', async () => {
    const { database } = await launchWithPendingResult('library', [{}, {}]);

    expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
    expect(database.getData().drafts).toMatchObject([
      { addedPhotos: [{ source: 'library' }, { source: 'library' }], pendingPhotoSource: null },
    ]);
  });

  it('reports a photo that cannot be added to the draft', async () => {
    await launchWithPendingResult('library', [{ bytes: [] }, {}]);
    expect(await screen.findByText('1 photo couldn’t be added.')).toBeOnTheScreen();
  });

  it('goes to Bulk Import when no draft requested it', async () => {
    await launchWithPendingResult(null, [{}, {}]);
    expect(await screen.findByText('2 imported')).toBeOnTheScreen();
  });

  it('shows an error when it cannot be read', async () => {
    const { services } = await createPregnancyContext();
    services.photoPicker.getPendingPhotos.mockRejectedValueOnce(new Error('Failed to read a file'));

    await launchApp(services);

    expect(await screen.findByText(/^The photos you chose couldn’t be opened/)).toBeOnTheScreen();
  });
});

it('clears a stale pendingPhotoSource at launch', async () => {
  const { database } = await launchWithPendingResult('camera', []);
  expect(database.getData().drafts).toMatchObject([{ body: 'Unsaved', pendingPhotoSource: null }]);
});
