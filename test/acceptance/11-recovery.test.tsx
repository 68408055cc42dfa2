import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import { PREGNANCY_LIST_KEY } from '../support/storage';

describe('Acceptance check 11: launch with corrupt metadata', () => {
  let services;
  let entry;

  beforeEach(async () => {
    const context = await createPregnancyContext();
    services = context.services;
    entry = await addEntry(context, { photoCount: 2 });
    services.keyValueStore.values.set(PREGNANCY_LIST_KEY, '{"schemaVer');
    await launchApp(services);
  });

  it('shows Recovery', () => {
    expect(screen.getByRole('heading', { name: 'Your journal didn’t open' })).toBeOnTheScreen();
  });

  it('writes every photo to the library', async () => {
    await pressButton('Save all photos to library');

    expect(services.photoLibrary.saveImage.mock.calls.flat()).toEqual(
      entry.photos.map(({ fileName }) => `file:///container-a/documents/photos/${fileName}`).sort(),
    );
  });
});
