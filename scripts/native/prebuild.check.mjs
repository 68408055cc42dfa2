// Generates both native projects in a temporary directory and asserts on the generated files.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import configPlugins from 'expo/config-plugins.js';

import { PROJECT_ROOT, runTool } from './project.mjs';

const INPUT_PATHS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Plumlet/Images.xcassets';
const XCODE_PROJECT = 'ios/Plumlet.xcodeproj/project.pbxproj';
const ALL_BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
  domain,
  path: '.',
}));

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'plumlet-prebuild-'));

const resolveOutput = (relativePath) => path.join(outputDirectory, relativePath);
const readOutput = (relativePath) => readFileSync(resolveOutput(relativePath), 'utf8');
const readResource = (relativePath) => readOutput(`${ANDROID_RESOURCES}/${relativePath}`);
const parseResource = (relativePath) => configPlugins.XML.parseXMLAsync(readResource(relativePath));
const listAttributes = (elements) => elements.map((element) => element.$);

describe('expo prebuild', () => {
  before(() => {
    for (const inputPath of INPUT_PATHS) {
      cpSync(path.join(PROJECT_ROOT, inputPath), resolveOutput(inputPath), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), resolveOutput('node_modules'));
    runTool('expo', ['prebuild', '--no-install', '--platform', 'all'], outputDirectory);
  });

  after(() => rmSync(outputDirectory, { recursive: true }));

  describe('iOS project', () => {
    it('has the bundle identifier app.plumlet', () => {
      assert.match(readOutput(XCODE_PROJECT), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.plumlet"?;/);
    });

    it('targets iPhone only', () => {
      assert.match(readOutput(XCODE_PROJECT), /TARGETED_DEVICE_FAMILY = "?1"?;/);
    });

    it('has no push entitlement', () => {
      assert.doesNotMatch(readOutput('ios/Plumlet/Plumlet.entitlements'), /aps-environment/);
    });

    it('has a dark app icon', () => {
      assert.match(readOutput(`${IOS_ASSETS}/AppIcon.appiconset/Contents.json`), /"dark"/);
    });

    it('has a dark splash background', () => {
      const colorSet = readOutput(`${IOS_ASSETS}/SplashScreenBackground.colorset/Contents.json`);
      assert.match(colorSet, /"dark"/);
    });
  });

  describe('Android project', () => {
    it('has the application id app.plumlet', () => {
      assert.match(readOutput('android/app/build.gradle'), /applicationId 'app\.plumlet'/);
    });

    it('raises the AsyncStorage limit to 256 MB', () => {
      assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
    });

    it('excludes all data from backup on Android 7 and 8', async () => {
      const rules = (await parseResource('xml/backup_rules.xml'))['full-backup-content'];
      assert.deepEqual(listAttributes(rules.exclude), ALL_BACKUP_DOMAINS);
    });

    it('copies files and databases only in a device transfer on Android 9 to 11', async () => {
      const rules = (await parseResource('xml-v28/backup_rules.xml'))['full-backup-content'];
      assert.deepEqual(listAttributes(rules.include), [
        { domain: 'file', path: '.', requireFlags: 'deviceToDeviceTransfer' },
        { domain: 'database', path: '.', requireFlags: 'deviceToDeviceTransfer' },
      ]);
    });

    it('excludes all data from cloud backup on Android 12 and later', async () => {
      const rules = (await parseResource('xml/data_extraction_rules.xml'))['data-extraction-rules'];
      assert.deepEqual(listAttributes(rules['cloud-backup'][0].exclude), ALL_BACKUP_DOMAINS);
    });

    it('copies files and databases in a device transfer on Android 12 and later', async () => {
      const rules = (await parseResource('xml/data_extraction_rules.xml'))['data-extraction-rules'];
      assert.deepEqual(listAttributes(rules['device-transfer'][0].include), [
        { domain: 'file', path: '.' },
        { domain: 'database', path: '.' },
      ]);
    });

    it('has the light splash background', () => {
      assert.match(readResource('values/colors.xml'), /"splashscreen_background">#FAF4EA</);
    });

    it('has the dark splash background', () => {
      assert.match(readResource('values-night/colors.xml'), /"splashscreen_background">#1E1A16</);
    });

    it('has a monochrome launcher icon', () => {
      assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
    });

    it('has the notification icon', () => {
      const iconPath = resolveOutput(`${ANDROID_RESOURCES}/drawable-xxxhdpi/notification_icon.png`);
      assert.ok(existsSync(iconPath));
    });
  });
});
