import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { enterText, launchApp, pressButton } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import {
  corruptEveryCopy,
  getEntryKey,
  PREGNANCY_LIST_KEY,
  snapshotStorage,
} from '../support/storage';

let services;
let entry;

beforeEach(async () => {
  const context = await createPregnancyContext();
  services = context.services;
  entry = await addEntry(context, { title: 'First kick', photoCount: 2 });
  services.keyValueStore.values.clear();
});

const readSharedFile = () =>
  services.fileStore.readFile(services.sharing.shareFile.mock.lastCall[0]);

describe('with an emptied store', () => {
  it('shows Recovery', async () => {
    await launchApp(services, '/journal');

    expect(screen.getByText('2 photos are safe')).toBeOnTheScreen();
  });

  it('writes nothing at launch', async () => {
    const snapshot = snapshotStorage(services);

    await launchApp(services, '/journal');

    expect(snapshotStorage(services)).toEqual(snapshot);
  });

  it('reports a retry that fails', async () => {
    await launchApp(services);
    await pressButton('Try again');
    expect(screen.getByText('Your journal still didn’t open.')).toBeOnTheScreen();
  });
});

it('opens the app when a retry succeeds', async () => {
  ({ services } = await createPregnancyContext());
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('EIO'));
  await launchApp(services);
  await pressButton('Try again');
  expect(screen.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeOnTheScreen();
});

it('offers neither repair nor restore for data of a newer version', async () => {
  services.keyValueStore.values.set(PREGNANCY_LIST_KEY, '{"schemaVersion":2}');
  await launchApp(services);
  expect(screen.getByText('Plumlet needs an update')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Repair|Restore/ })).toBeNull();
});

describe('Repair journal', () => {
  it('shows its report', async () => {
    await launchApp(services);
    await pressButton('Repair journal');
    expect(screen.getByText('Every entry and photo came back.')).toBeOnTheScreen();
  });

  it('opens the app after its report', async () => {
    await launchApp(services);
    await pressButton('Repair journal');

    await pressButton('Open my journal');
    expect(screen.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeOnTheScreen();
  });

  it('reports an unreadable entry', async () => {
    corruptEveryCopy(services, getEntryKey(entry));
    await launchApp(services);
    await pressButton('Repair journal');
    expect(await screen.findByText('1 entry couldn’t be read.')).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await launchApp(services);
    await pressButton('Repair journal');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });
});

describe('saving and exporting', () => {
  beforeEach(() => launchApp(services));

  it('shows the progress of saving', async () => {
    services.photoLibrary.saveImage.mockReturnValue(new Promise(() => {}));
    await pressButton('Save all photos to library');
    expect(screen.getByText('0 of 2 photos')).toBeOnTheScreen();
  });

  it('counts the photos that could not be saved', async () => {
    services.photoLibrary.saveImage.mockRejectedValueOnce(new Error('EIO'));
    await pressButton('Save all photos to library');
    expect(screen.getByText('1 photo saved, 1 couldn’t be saved.')).toBeOnTheScreen();
  });

  it('links to the system settings when the library permission is denied', async () => {
    services.photoLibrary.requestWritePermission.mockResolvedValue(false);
    await pressButton('Save all photos to library');
    expect(screen.getByRole('button', { name: 'Enable in system settings' })).toBeOnTheScreen();
  });

  it('shares the photos as one zip', async () => {
    await pressButton('Export photos');
    expect(Object.keys(unzipSync(readSharedFile()))).toEqual(
      entry.photos.map(({ fileName }) => fileName).sort(),
    );
  });

  it('shares the writing as text', async () => {
    await pressButton('Export writing');
    expect(String(readSharedFile())).toContain('First kick');
  });
});

describe('Reset data', () => {
  beforeEach(async () => {
    await launchApp(services);
    await pressButton('Reset data');
  });

  async function confirmReset() {
    await enterText('Type RESET to confirm', 'RESET');
    await pressButton('Reset data');
  }

  it('is disabled until RESET is typed', async () => {
    await enterText('Type RESET to confirm', 'RESE');
    expect(screen.getByRole('button', { name: 'Reset data' })).toBeDisabled();
  });

  it('leads to Welcome', async () => {
    await confirmReset();
    expect(screen.getByRole('heading', { name: 'Welcome to Plumlet' })).toBeOnTheScreen();
  });

  it('deletes every journal file and no other file of the document directory', async () => {
    await services.fileStore.writeText('file:///container-a/documents/other.txt', '');
    await confirmReset();
    expect([...snapshotStorage(services).files.keys()]).toEqual(['other.txt']);
  });
});
