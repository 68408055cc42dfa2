import { screen } from '@testing-library/react-native';

import { flushAsyncWork, launchApp, pressButton } from '../support/app';
import { addEntry, createPregnancyContext } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { createBackupBytes } from '../support/storage';

let source;

beforeEach(async () => {
  source = await createPregnancyContext({ label: 'Our first' });
  await addEntry(source, { photoCount: 2 });
});

async function chooseFile(services, bytes) {
  const uri = services.fileStore.writeCacheFile(bytes);
  services.documentPicker.pickFile.mockResolvedValueOnce(uri);
  await pressButton('Restore from a backup');
  await pressButton('Choose backup file');
  return uri;
}

describe('Create backup', () => {
  beforeEach(() => launchApp(source.services, '/backup'));

  it('shares one zip named by the date', async () => {
    await pressButton('Create backup');
    expect(source.services.sharing.shareFile.mock.calls).toEqual([
      ['file:///container-a/cache/exports/Plumlet-backup-2027-01-09.zip', 'zip'],
    ]);
  });

  it('shares nothing after Cancel', async () => {
    let resolveRead;
    jest
      .spyOn(source.services.fileStore, 'readBytes')
      .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
    await pressButton('Create backup');

    await pressButton('Cancel');
    resolveRead(new Uint8Array());
    await flushAsyncWork();

    expect(screen.getByRole('button', { name: 'Create backup' })).toBeEnabled();
    expect(source.services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('reports a full disk', async () => {
    jest.spyOn(source.services.fileStore, 'appendBytes').mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Create backup');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });
});

describe('Restore from Welcome', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    await launchApp(services);
  });

  it('lists the contents of the backup before it changes anything', async () => {
    await chooseFile(services, await createBackupBytes(source));
    expect(await screen.findByText('Our first')).toBeOnTheScreen();
    expect(services.keyValueStore.values.has('plumlet.pregnancyList')).toBe(false);
  });

  it('reports what it restored', async () => {
    await chooseFile(services, await createBackupBytes(source));
    await pressButton('Restore this backup');
    expect(await screen.findByText('1 entry added, 2 photos restored.')).toBeOnTheScreen();
  });

  it('reports the cause when the file is not a backup', async () => {
    await chooseFile(services, '{}');
    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a Plumlet backup/);
  });

  it('deletes the picked copy when the screen closes', async () => {
    const uri = await chooseFile(services, '{}');
    await screen.findByRole('alert');
    await pressButton('Back');
    expect(services.fileStore.files.has(uri)).toBe(false);
  });
});

async function createEmptiedServices() {
  const { services } = await createPregnancyContext();
  services.keyValueStore.values.clear();
  return services;
}

it.each([
  ['Welcome', '/', async () => createTestServices()],
  ['Recovery', '/', createEmptiedServices],
  ['Backup', '/backup', async () => source.services],
])('ends in the app after a restore from %s', async (_name, initialUrl, createServices) => {
  const services = await createServices();
  await launchApp(services, initialUrl);
  await chooseFile(services, await createBackupBytes(source));
  await pressButton('Restore this backup');
  await pressButton('Open my journal');
  expect(screen.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeOnTheScreen();
});
