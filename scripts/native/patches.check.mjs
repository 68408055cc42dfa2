// Asserts that the postinstall script has applied patches/ to node_modules.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { PROJECT_ROOT } from './project.mjs';

const MEDIA_HANDLER_PATH = 'node_modules/expo-image-picker/ios/MediaHandler.swift';

describe('expo-image-picker patch', () => {
  it('checks mediaTypes before the Live Photo call that crashes on iOS 27.1', () => {
    const livePhotoConditions = readFileSync(path.join(PROJECT_ROOT, MEDIA_HANDLER_PATH), 'utf8')
      .split('\n')
      .filter((line) => line.includes('canLoadObject(ofClass: PHLivePhoto.self)'))
      .map((line) => line.trim());

    assert.deepEqual(livePhotoConditions, [
      'if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject(ofClass: PHLivePhoto.self) {',
    ]);
  });
});
