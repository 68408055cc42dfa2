import { shareAsync } from 'expo-sharing';

import { nativeSharing } from '@/services/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('shareFile', () => {
  it.each([
    ['jpeg', 'image/jpeg', 'public.jpeg'],
    ['pdf', 'application/pdf', 'com.adobe.pdf'],
    ['zip', 'application/zip', 'public.zip-archive'],
    ['text', 'text/plain', 'public.plain-text'],
  ])('declares a %s file as %s and %s', async (fileType, mimeType, UTI) => {
    await nativeSharing.shareFile('file:///cache/exports/file', fileType);
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/file', { mimeType, UTI });
  });
});
