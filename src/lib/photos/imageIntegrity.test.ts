import * as fc from 'fast-check';
import { Buffer } from 'node:buffer';

import { createJpeg, createNoiseImage, truncateBytes } from '../../../test/support/images';
import { checkImageIntegrity } from './imageIntegrity';

function checkBytes(bytes) {
  return checkImageIntegrity({
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  });
}

/** Inserts an APP1 segment after the start marker. */
function insertSegment(jpeg, payload) {
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}

describe.each([
  ['a baseline JPEG', 'jpeg', {}],
  ['a progressive JPEG', 'jpeg', { progressive: true }],
  ['a PNG', 'png', {}],
  ['a WebP', 'webp', {}],
  ['an AVIF', 'avif', { effort: 0 }],
])('%s', (_name, format, formatOptions) => {
  let bytes;
  beforeAll(async () => {
    bytes = await createNoiseImage(format, formatOptions);
  });

  it('is complete as encoded', async () => {
    expect(await checkBytes(bytes)).toBe('complete');
  });

  it('is complete with trailing data, as in a motion photo', async () => {
    expect(await checkBytes(Buffer.concat([bytes, Buffer.alloc(200_000, 'mp4')]))).toBe('complete');
  });

  it('is truncated without its second half', async () => {
    expect(await checkBytes(truncateBytes(bytes))).toBe('truncated');
  });
});

describe('JPEG structure', () => {
  it('accepts an embedded thumbnail', async () => {
    expect(await checkBytes(insertSegment(await createJpeg(), await createJpeg()))).toBe(
      'complete',
    );
  });

  it('detects truncation at every length of a file with an embedded thumbnail', async () => {
    const bytes = insertSegment(await createJpeg(), await createJpeg());
    for (let length = 3; length < bytes.length; length += 1) {
      expect(await checkBytes(bytes.subarray(0, length))).toBe('truncated');
    }
  });

  it('accepts metadata that is longer than one chunk', async () => {
    const payload = Buffer.alloc(60_000);
    const bytes = insertSegment(insertSegment(await createJpeg(), payload), payload);
    expect(await checkBytes(bytes)).toBe('complete');
  });

  it('accepts fill bytes before a marker', async () => {
    const jpeg = await createJpeg();
    const bytes = Buffer.concat([jpeg.subarray(0, 2), Buffer.alloc(3, 0xff), jpeg.subarray(2)]);
    expect(await checkBytes(bytes)).toBe('complete');
  });

  it('finds an end marker that spans two chunks', async () => {
    const bytes = Buffer.concat([await createJpeg(), Buffer.alloc(65_535)]);
    expect(await checkBytes(bytes)).toBe('complete');
  });
});

it('reports an unknown format for text', async () => {
  expect(await checkBytes(Buffer.from('Not an image'))).toBe('unknownFormat');
});

it('resolves for arbitrary bytes after a known signature', async () => {
  const signatures = fc.constantFrom(
    '\xff\xd8\xff',
    '\x89PNG',
    '\0\0\0\x08ftyp',
    'RIFF\0\0\0\0WEBP',
  );
  await fc.assert(
    fc.asyncProperty(
      signatures,
      fc.uint8Array({ maxLength: 64, size: 'max' }),
      async (signature, suffix) => {
        const bytes = Buffer.concat([Buffer.from(signature, 'latin1'), suffix]);
        expect(['complete', 'truncated']).toContain(await checkBytes(bytes));
      },
    ),
    { seed: 1 },
  );
});
