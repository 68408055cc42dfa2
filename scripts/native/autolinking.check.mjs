// Asserts on the module list that CocoaPods and Gradle receive from Expo's autolinking.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { runTool } from './project.mjs';

function resolveAutolinking(platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runTool('expo-modules-autolinking', args));
}

function findBillingPackage({ modules }) {
  return modules.find(({ packageName }) => packageName === 'store-billing');
}

describe('iOS autolinking', () => {
  const resolution = resolveAutolinking('apple');

  it('links the billing pod', () => {
    assert.equal(findBillingPackage(resolution).pods[0].podName, 'StoreBilling');
  });

  it('registers the billing module class', () => {
    assert.equal(findBillingPackage(resolution).modules[0].class, 'StoreBillingModule');
  });

  it('builds expo-image-picker from its patched source', () => {
    assert.ok(resolution.configuration.buildFromSource.includes('expo-image-picker'));
  });
});

describe('Android autolinking', () => {
  it('registers the billing module class', () => {
    const [project] = findBillingPackage(resolveAutolinking('android')).projects;
    assert.equal(project.modules[0].classifier, 'app.plumlet.storebilling.StoreBillingModule');
  });
});
