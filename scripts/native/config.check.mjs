// Asserts on the native configuration after all config plugins, listed or not, have run.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { runTool } from './project.mjs';

const config = JSON.parse(runTool('expo', ['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;

describe('app configuration', () => {
  it('targets iOS and Android only', () => {
    assert.deepEqual(config.platforms, ['ios', 'android']);
  });

  it('is named Plumlet', () => {
    assert.equal(config.name, 'Plumlet');
  });

  it('opens plumlet:// links', () => {
    assert.equal(config.scheme, 'plumlet');
  });
});

describe('iOS configuration', () => {
  const { entitlements, infoPlist } = ios;
  // expo-dev-client adds the local network key and removes it from release builds.
  const purposeKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();

  it('declares purposes for the camera, Face ID and photos only', () => {
    assert.deepEqual(purposeKeys, [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  for (const purposeKey of purposeKeys) {
    it(`replaces the default text of ${purposeKey}`, () => {
      assert.match(infoPlist[purposeKey], /^Plumlet .+\.$/);
    });
  }

  it('has no push entitlement', () => {
    assert.equal(entitlements['aps-environment'], undefined);
  });

  it('shares one app group with the widget extension', () => {
    assert.deepEqual(entitlements['com.apple.security.application-groups'], ['group.app.plumlet']);
  });

  it('has no background modes', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  it('includes AsyncStorage in backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  it('is portrait only', () => {
    assert.deepEqual(infoPlist.UISupportedInterfaceOrientations, [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('follows the system appearance', () => {
    assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
  });

  it('adopts the scene life cycle that the iOS 27 SDK requires', () => {
    assert.ok(infoPlist.UIApplicationSceneManifest);
  });
});

describe('Android configuration', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = manifest['uses-permission'].map((element) => element.$);
  const getName = (attributes) => attributes['android:name'];
  const isBlocked = (attributes) => attributes['tools:node'] === 'remove';

  it('requests only the permissions that the app uses', () => {
    const requestedNames = permissions.filter((permission) => !isBlocked(permission)).map(getName);
    assert.deepEqual(requestedNames.sort(), [
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.android.vending.BILLING',
    ]);
  });

  for (const permissionName of [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_AUDIO',
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VIDEO',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_EXACT_ALARM',
    'com.google.android.c2dm.permission.RECEIVE',
  ]) {
    it(`blocks libraries from adding ${permissionName}`, () => {
      assert.ok(permissions.filter(isBlocked).map(getName).includes(permissionName));
    });
  }

  it('limits the storage write permission to Android 12 and earlier', () => {
    const writePermission = permissions.find(
      (permission) => getName(permission) === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    assert.equal(writePermission['android:maxSdkVersion'], '32');
  });

  it('keeps allowBackup on, which device transfer needs before Android 12', () => {
    assert.equal(application.$['android:allowBackup'], 'true');
  });

  it('references the backup rules for Android 11 and earlier', () => {
    assert.equal(application.$['android:fullBackupContent'], '@xml/backup_rules');
  });

  it('references the backup rules for Android 12 and later', () => {
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
  });

  it('is portrait only', () => {
    const mainActivity = application.activity.find(({ $ }) => getName($) === '.MainActivity');
    assert.equal(mainActivity.$['android:screenOrientation'], 'portrait');
  });

  it('follows the system appearance', () => {
    const interfaceStyle = android.strings.resources.string.find(
      ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
    );
    assert.equal(interfaceStyle._, 'automatic');
  });

  it('declares a provider for each widget', () => {
    assert.deepEqual(
      application.receiver.map(({ $ }) => getName($)),
      ['.widget.ThisWeekSmall', '.widget.ThisWeekMedium'],
    );
  });

  it('sets the icon of local notifications', () => {
    const iconMetadata = application['meta-data'].find(
      ({ $ }) => getName($) === 'expo.modules.notifications.default_notification_icon',
    );
    assert.equal(iconMetadata.$['android:resource'], '@drawable/notification_icon');
  });
});
