import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { nativeDevice } from '@/services/native/device';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

// How expo-asset treats an image in an Android release build (Asset.ts and AssetModule.kt).
jest.mock('expo-asset', () => ({
  Asset: class Asset {
    constructor(fields) {
      Object.assign(this, fields);
    }

    static fromModule() {
      const uri = 'assets_plum';
      return new Asset({ type: 'webp', hash: 'a1', uri, localUri: uri, downloaded: true });
    }

    downloadAsync() {
      if (!this.downloaded) this.localUri = `file:///cache/${this.hash}.${this.type}`;
      return Promise.resolve(this);
    }
  },
}));

function getPreferences({ measurementSystem = null, firstWeekday = null, uses24hourClock = null }) {
  getLocales.mockReturnValue([{ measurementSystem }]);
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock }]);
  return nativeDevice.getLocalePreferences();
}

describe('getLocalePreferences', () => {
  it.each([
    ['us', 'imperial'],
    ['uk', 'metric'],
    ['metric', 'metric'],
    [null, 'metric'],
  ])('maps measurementSystem %s to %s', (measurementSystem, expectedUnits) => {
    expect(getPreferences({ measurementSystem }).units).toBe(expectedUnits);
  });

  it.each([
    [1, 0],
    [2, 1],
    [7, 6],
    [null, 0],
  ])('maps firstWeekday %s to %i', (firstWeekday, expectedDay) => {
    expect(getPreferences({ firstWeekday }).firstDayOfWeek).toBe(expectedDay);
  });

  it.each([
    [true, true],
    [null, false],
  ])('maps uses24hourClock %s to %s', (uses24hourClock, expectedValue) => {
    expect(getPreferences({ uses24hourClock }).uses24HourClock).toBe(expectedValue);
  });
});

describe('getAssetUri', () => {
  it('copies an Android drawable resource to a file', async () => {
    expect(await nativeDevice.getAssetUri(1)).toBe('file:///cache/a1.webp');
  });
});

describe('setAppearance', () => {
  it.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ])('maps %s to %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
    nativeDevice.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
