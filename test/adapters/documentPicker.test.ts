import { getDocumentAsync } from 'expo-document-picker';

import { nativeDocumentPicker } from '@/services/native/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const COPY_URI = 'file:///cache/DocumentPicker/1.zip';

beforeEach(() => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: COPY_URI }] });
});

it('requests a cache copy of a file of any type', async () => {
  await nativeDocumentPicker.pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
});

it('resolves to the URI of the copy', async () => {
  expect(await nativeDocumentPicker.pickFile()).toBe(COPY_URI);
});

it('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeDocumentPicker.pickFile()).toBeNull();
});
