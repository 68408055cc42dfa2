import { Buffer } from 'node:buffer';
import sharp from 'sharp';

import { createTestServices } from '../../../test/support/createTestServices';
import { createPickedPhoto, truncateBytes } from '../../../test/support/images';
import { describeError } from '../errors';
import { preparePhoto } from './preparePhoto';

let services;
beforeEach(() => {
  services = createTestServices();
});

async function preparePickedPhoto(options) {
  return preparePhoto(services, await createPickedPhoto(services, options), 'library');
}

const readMetadata = (uri) => sharp(services.fileStore.readFile(uri)).metadata();

describe('a 600x450 JPEG with orientation 6 and a location', () => {
  let prepared;
  beforeEach(async () => {
    const bytes = await sharp({
      create: { width: 600, height: 450, channels: 3, background: 'red' },
    })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    prepared = await preparePickedPhoto({ bytes, width: 600, height: 450 });
  });

  it('is encoded upright', async () => {
    expect(await readMetadata(prepared.imageUri)).toMatchObject({ width: 450, height: 600 });
  });

  it('is recorded with its upright size', () => {
    expect(prepared.photo).toMatchObject({ width: 450, height: 600 });
  });

  it('is encoded without EXIF', async () => {
    expect((await readMetadata(prepared.imageUri)).exif).toBeUndefined();
  });
});

describe('stored files', () => {
  it('limits the long edge of the photo to 4096 px', async () => {
    const { imageUri } = await preparePickedPhoto({ width: 8192, height: 512 });
    expect(await readMetadata(imageUri)).toMatchObject({ width: 4096, height: 256 });
  });

  it('limits the long edge of the thumbnail to 640 px', async () => {
    const { thumbnailUri } = await preparePickedPhoto({ width: 960, height: 1280 });
    expect(await readMetadata(thumbnailUri)).toMatchObject({ width: 480, height: 640 });
  });

  it('starts the file name with the capture day', async () => {
    const { photo } = await preparePickedPhoto({ fileName: 'IMG_20261103_030000.jpg' });
    expect(photo.fileName).toBe(`2026-11-03_${photo.id}.jpg`);
  });
});

describe('unusable files', () => {
  it.each([
    ['This photo is larger than 110 megapixels.', 1, { width: 16_320, height: 12_240 }],
    ['This file is larger than 100 MB.', 100_000_001, {}],
    ['This file couldn’t be opened. Try choosing it again.', null, {}],
  ])('rejects before decoding with "%s"', async (message, fileSize, size) => {
    jest.spyOn(services.imageProcessor, 'decodeImage');
    jest.spyOn(services.fileStore, 'getFileSize').mockResolvedValue(fileSize);

    await expect(preparePickedPhoto({ bytes: [0], ...size })).rejects.toThrow(message);
    expect(services.imageProcessor.decodeImage).not.toHaveBeenCalled();
  });

  it('reports a complete JPEG that cannot be decoded as damaged', async () => {
    await expect(
      preparePickedPhoto({ bytes: Buffer.from('ffd8ffda0002ffd9', 'hex') }),
    ).rejects.toThrow('This photo is damaged, or in a format this phone can’t open.');
  });
});

describe.each([
  ['photo', 960],
  ['thumbnail', 480],
])('an encoder that silently truncates the %s', (_name, truncatedWidth) => {
  let release;
  let error;
  beforeEach(async () => {
    const { fileStore, imageProcessor } = services;
    const picked = await createPickedPhoto(services, { width: 960, height: 1280 });
    const image = await imageProcessor.decodeImage(picked.uri);
    async function encode(options) {
      const uri = await image.encode(options);
      if (options.width === truncatedWidth) {
        fileStore.files.set(uri, truncateBytes(fileStore.readFile(uri)));
      }
      return uri;
    }
    release = jest.fn();
    jest.spyOn(imageProcessor, 'decodeImage').mockResolvedValue({ ...image, encode, release });
    error = await preparePhoto(services, picked, 'library').catch((reason) => reason);
    await fileStore.deleteFile(picked.uri);
  });

  it('is reported as a full disk', () => {
    expect(describeError(error, '')).toBe(
      'Your phone is out of storage. Free up some space and try again.',
    );
  });

  it('leaves no cache file', () => {
    expect(services.fileStore.files.size).toBe(0);
  });

  it('releases the bitmap', () => {
    expect(release).toHaveBeenCalledTimes(1);
  });
});
