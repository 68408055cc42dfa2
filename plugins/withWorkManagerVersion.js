const { withAppBuildGradle } = require('expo/config-plugins');

const DEPENDENCY = 'androidx.work:work-runtime-ktx:2.8.1';

/**
 * react-native-android-widget depends on work-runtime 2.8.1, and expo-widgets, through Glance, on
 * work-runtime-ktx 2.7.1. The two contain the same classes, which fails the Android build unless
 * their versions match.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withWorkManagerVersion = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(DEPENDENCY)) {
      modConfig.modResults.contents += `\ndependencies {\n    implementation("${DEPENDENCY}")\n}\n`;
    }
    return modConfig;
  });

module.exports = withWorkManagerVersion;
