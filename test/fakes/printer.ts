/** The printed file holds the HTML. */
export function createFakePrinter(fileStore) {
  return {
    getRegionCode: jest.fn(() => 'US'),
    printToFile: jest.fn(async (html) => fileStore.writeCacheFile(html)),
  };
}
