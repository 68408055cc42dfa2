const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_DIRECTORY = 'plugins/android-backup';

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleResources = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(projectRoot, RULES_DIRECTORY), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRuleReferences = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Disables cloud backup and keeps device-to-device transfer. `android.allowBackup` must stay true:
 * before Android 12, false disables the transfer too.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidBackupRules = (config) => withRuleReferences(withRuleResources(config));

module.exports = withAndroidBackupRules;
