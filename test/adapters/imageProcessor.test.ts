import { ImageManipulator } from 'expo-image-manipulator';

import { nativeImageProcessor } from '@/services/native/imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const THUMBNAIL_OPTIONS = { width: 480, height: 640, format: 'jpeg', quality: 0.8 };

const unreleasedObjects = new Set();
const renderImage = jest.fn();
const saveImage = jest.fn();

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createManipulatorContext() {
  let size = { width: 3000, height: 4000 };
  return createSharedObject({
    resize: (targetSize) => (size = targetSize),
    async renderAsync() {
      await renderImage();
      return createSharedObject({ ...size, saveAsync: (options) => saveImage(size, options) });
    },
  });
}

const decodeImage = () => nativeImageProcessor.decodeImage('file:///cache/picked.heic');

beforeEach(() => {
  unreleasedObjects.clear();
  renderImage.mockReset();
  saveImage.mockReset().mockResolvedValue({ uri: 'file:///cache/output.jpg' });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
});

it('reports the size of the decoded image', async () => {
  expect(await decodeImage()).toMatchObject({ width: 3000, height: 4000 });
});

it('resolves to the URI of the saved file', async () => {
  expect(await (await decodeImage()).encode(THUMBNAIL_OPTIONS)).toBe('file:///cache/output.jpg');
});

it.each(['jpeg', 'png'])('saves %s at the requested size and quality', async (format) => {
  await (await decodeImage()).encode({ ...THUMBNAIL_OPTIONS, format });
  expect(saveImage).toHaveBeenCalledWith({ width: 480, height: 640 }, { format, compress: 0.8 });
});

it('renders no second bitmap for the original size', async () => {
  await (await decodeImage()).encode({ ...THUMBNAIL_OPTIONS, width: 3000, height: 4000 });
  expect(renderImage).toHaveBeenCalledTimes(1);
});

it('releases the context when decoding fails', async () => {
  renderImage.mockRejectedValue(new Error('Loading bitmap failed'));
  await expect(decodeImage()).rejects.toThrow('Loading bitmap failed');
  expect(unreleasedObjects.size).toBe(0);
});

it('releases the resized image when saving fails', async () => {
  saveImage.mockRejectedValue(new Error('ENOSPC'));
  const image = await decodeImage();

  await expect(image.encode(THUMBNAIL_OPTIONS)).rejects.toThrow('ENOSPC');
  image.release();

  expect(unreleasedObjects.size).toBe(0);
});
