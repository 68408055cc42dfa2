import { printToFileAsync } from 'expo-print';

import { nativePrinter } from '@/services/native/printer';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'CA' }, { regionCode: 'FR' }],
}));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 3 })),
}));

const A4_SIZE = { width: 595, height: 842 };

describe('nativePrinter', () => {
  // PrintOptions.swift defaults to zero margins, and PrintPDFRenderTask.kt sets NO_MARGINS.
  it('requests the page size with a fixed text zoom and no other option', async () => {
    await nativePrinter.printToFile('<p>Pip</p>', A4_SIZE);
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Pip</p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('resolves to the URI of the PDF', async () => {
    expect(await nativePrinter.printToFile('', A4_SIZE)).toBe('file:///cache/Print/1.pdf');
  });

  it('passes on a rejection', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('PdfWriteException'));
    await expect(nativePrinter.printToFile('', A4_SIZE)).rejects.toThrow('PdfWriteException');
  });

  it('reports the region of the first locale', () => {
    expect(nativePrinter.getRegionCode()).toBe('CA');
  });
});
