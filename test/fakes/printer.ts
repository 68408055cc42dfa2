export function createFakePrinter(fileStore) {
  return { printToFile: jest.fn(async (html) => fileStore.writeCacheFile(html)) };
}
