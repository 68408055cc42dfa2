import sharp from 'sharp';

import { createBook } from '@/lib/book/createBook';
import { inlinePhoto } from '@/lib/book/inlinePhoto';
import { calculatePhotoByteLimit } from '@/lib/book/photoByteLimit';
import { getPhotoUri } from '@/lib/storage/paths';

import { addEntry, buildEntry, createPregnancyContext } from '../support/builders';
import { recordBitmapEvents } from '../support/images';
import { listCacheDirectory } from '../support/storage';
import { buildBookOptions, buildPhotos } from './support';

const ASSET_URI = 'file:///bundle/asset';

let services;
let entry;
let controller;

beforeEach(async () => {
  const context = await createPregnancyContext();
  await addEntry(context, { photoCount: 2 });
  [entry] = context.database.getData().entries;
  services = context.services;
  services.fileStore.files.set(ASSET_URI, Buffer.from('asset'));
  services.device.getAssetUri = async () => ASSET_URI;
  controller = new AbortController();
});

function runJob(onProgress = () => {}) {
  return createBook(services, buildBookOptions({ entries: [entry] }), {
    signal: controller.signal,
    onProgress,
  });
}

async function readPrintedHtml() {
  return services.fileStore.readText((await runJob()).uri);
}

function getFirstPhotoUri() {
  return getPhotoUri(services.fileStore, entry.photos[0].fileName);
}

describe('createBook', () => {
  it('leaves only the PDF in the cache', async () => {
    await runJob();
    expect(await listCacheDirectory(services)).toEqual(['exports/Pip-Journal.pdf']);
  });

  it('inlines each photo', async () => {
    expect((await readPrintedHtml()).match(/src="data:image\/jpeg;base64,/g)).toHaveLength(2);
  });

  it('inlines both fonts', async () => {
    expect((await readPrintedHtml()).match(/data:font\/ttf;base64,/g)).toHaveLength(2);
  });

  it('inlines each drawing that appears exactly once', async () => {
    const [head, body] = (await readPrintedHtml()).split('<body>');
    expect(head.match(/drawing-[\w-]+/g)).toEqual([...new Set(body.match(/drawing-[\w-]+/g))]);
  });

  it('releases each photo before it decodes the next', async () => {
    const events = recordBitmapEvents(services);
    await runJob();
    expect(events).toEqual(['decode', 'release', 'decode', 'release']);
  });

  it('reports progress at the start and after each photo', async () => {
    const counts = [];
    await runJob(({ completedCount }) => counts.push(completedCount));
    expect(counts).toEqual([0, 1, 2]);
  });

  it('reports the date of a missing photo', async () => {
    await services.fileStore.deleteFile(getFirstPhotoUri());
    expect((await runJob()).missingPhotoDates).toEqual(['2027-01-09']);
  });

  it('prints no frame for a missing photo', async () => {
    await services.fileStore.deleteFile(getFirstPhotoUri());
    expect((await readPrintedHtml()).match(/<figure>/g)).toHaveLength(1);
  });

  it('does not print after an abort', async () => {
    await runJob(() => controller.abort());
    expect(services.printer.printToFile).not.toHaveBeenCalled();
  });

  it('deletes the PDF after an abort during printing', async () => {
    services.printer.printToFile.mockImplementation(async (html) => {
      controller.abort();
      return services.fileStore.writeCacheFile(html);
    });
    await runJob();
    expect(await listCacheDirectory(services)).toEqual([]);
  });
});

describe('the byte limit of a photo', () => {
  it('is an equal share of what the assets and the text leave', () => {
    const entries = [buildEntry({ body: 'a'.repeat(5000), photos: buildPhotos(60) })];
    expect(calculatePhotoByteLimit(entries)).toBe(191_400);
  });

  it('is met by downscaling a detailed photo', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const image = sharp({ create: { width: 1200, height: 1600, channels: 3, noise } });
    services.fileStore.files.set(getFirstPhotoUri(), await image.jpeg().toBuffer());

    const [, base64] = (await inlinePhoto(services, entry.photos[0], 190_000)).split(',');
    expect(base64.length).toBeLessThanOrEqual(190_000);
  });
});
