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
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const WIDGET_FONT = 'PatrickHand_400Regular.ttf';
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

function listResourceNames(targetName) {
  const project = configPlugins.IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
  const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey(targetName));
  return files.map(({ comment }) => comment.replace(' in Resources', ''));
}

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

  describe('iOS widget extension', () => {
    it('has the bundle identifier app.plumlet.widgets', () => {
      assert.match(readOutput(XCODE_PROJECT), /IDENTIFIER = "?app\.plumlet\.widgets"?;/);
    });

    it('belongs to the app group', () => {
      const entitlements = readOutput(`ios/${WIDGET_TARGET}/${WIDGET_TARGET}.entitlements`);
      assert.match(entitlements, /<string>group\.app\.plumlet</);
    });

    it('offers the small and the medium family', () => {
      const source = readOutput(`ios/${WIDGET_TARGET}/ThisWeek.swift`);
      assert.ok(source.includes('.supportedFamilies([.systemSmall, .systemMedium])'));
    });

    it('has the font as its only resource', () => {
      assert.deepEqual(listResourceNames(WIDGET_TARGET), [WIDGET_FONT]);
    });

    it('has the font file', () => {
      assert.ok(existsSync(resolveOutput(`ios/${WIDGET_TARGET}/${WIDGET_FONT}`)));
    });

    it('declares the font', () => {
      const infoPlist = readOutput(`ios/${WIDGET_TARGET}/Info.plist`);
      assert.match(infoPlist, /UIAppFonts<\/key>\s*<array><string>PatrickHand_400Regular\.ttf</);
    });
  });

  describe('Android widgets', () => {
    for (const resourceName of ['thisweeksmall', 'thisweekmedium']) {
      it(`updates ${resourceName} every 30 minutes`, () => {
        const provider = readResource(`xml/widgetprovider_${resourceName}.xml`);
        assert.match(provider, /updatePeriodMillis="1800000"/);
      });

      it(`has a preview image for ${resourceName}`, () => {
        assert.ok(
          existsSync(resolveOutput(`${ANDROID_RESOURCES}/drawable/${resourceName}_preview.png`)),
        );
      });
    }

    it('has the font file', () => {
      assert.ok(existsSync(resolveOutput(`android/app/src/main/assets/fonts/${WIDGET_FONT}`)));
    });

    it('pins work-runtime-ktx to the work-runtime version of the widget library', () => {
      const libraryGradle = readOutput(
        'node_modules/react-native-android-widget/android/build.gradle',
      );
      const [, version] = libraryGradle.match(/work-runtime:([\d.]+)/);
      assert.ok(readOutput('android/app/build.gradle').includes(`work-runtime-ktx:${version}"`));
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
