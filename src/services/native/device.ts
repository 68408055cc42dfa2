import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { Device } from '../device';

export const nativeDevice: Device = {
  createId: () => randomUUID(),

  getLocalePreferences() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      units: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
      // expo-localization numbers Sunday as 1.
      firstDayOfWeek: (calendar.firstWeekday ?? 1) - 1,
      uses24HourClock: calendar.uses24hourClock ?? false,
    };
  },

  async getAssetUri(assetModule) {
    // In an Android release build, `fromModule` marks an image as downloaded although its URI is
    // only a drawable resource name. A new `Asset` copies the resource to a file.
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
    return asset.localUri ?? asset.uri;
  },

  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },

  playPressHaptic() {
    // Rejects on a device without a vibrator.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },

  openSystemSettings() {
    void Linking.openSettings();
  },
};
