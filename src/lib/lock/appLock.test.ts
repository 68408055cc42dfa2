import { setCurrentTime } from '../../../test/support/clock';
import { createTestServices } from '../../../test/support/createTestServices';
import { yieldToEventLoop } from '../files/chunks';
import { createAppLock, isAppCovered } from './appLock';
import { exemptSystemSheets } from './exemptSystemSheets';
import { setLockMarker } from './lockMarker';

let services;
let appLock;

beforeEach(() => {
  services = createTestServices();
});

const getStatus = () => appLock.store.getState().status;
const setPromptResult = (result) => services.authentication.authenticate.mockResolvedValue(result);
const createPendingPromise = () => new Promise(() => {});

async function emitAppStates(...appStates) {
  for (const appState of appStates) appLock.handleAppStateChange(appState);
  await yieldToEventLoop();
}

async function startAppLock() {
  appLock = createAppLock(services);
  await appLock.load();
  await emitAppStates('active');
}

/** Every later prompt is cancelled. */
async function startEnabledAppLock(firstPromptResult = 'authenticated') {
  await setLockMarker(services.fileStore, true);
  setPromptResult(firstPromptResult);
  await startAppLock();
  setPromptResult('cancelled');
}

describe('at launch', () => {
  it('is disabled by default', async () => {
    await startAppLock();
    await emitAppStates('background', 'active');

    expect(getStatus()).toBe('disabled');
  });

  it.each([
    ['authenticated', 'unlocked'],
    ['noPasscode', 'unlocked'],
    ['cancelled', 'locked'],
    ['failed', 'locked'],
  ])('the prompt result %s leaves the app %s', async (promptResult, expectedStatus) => {
    await startEnabledAppLock(promptResult);

    expect(getStatus()).toBe(expectedStatus);
  });

  it('locks when the marker cannot be read', async () => {
    jest.spyOn(services.fileStore, 'getFileSize').mockRejectedValue(new Error('EIO'));
    setPromptResult('cancelled');
    await startAppLock();

    expect(getStatus()).toBe('locked');
  });

  it('does not prompt before the app is active', async () => {
    await setLockMarker(services.fileStore, true);
    await createAppLock(services).load();

    expect(services.authentication.authenticate).not.toHaveBeenCalled();
  });
});

describe('setEnabled', () => {
  it.each([
    ['authenticated', 'unlocked'],
    ['noPasscode', 'disabled'],
    ['cancelled', 'disabled'],
    ['failed', 'disabled'],
  ])('enabling with the prompt result %s gives %s', async (promptResult, expectedStatus) => {
    await startAppLock();
    setPromptResult(promptResult);
    await appLock.setEnabled(true);

    expect(getStatus()).toBe(expectedStatus);
  });

  it.each([
    ['authenticated', 'disabled'],
    ['noPasscode', 'disabled'],
    ['cancelled', 'unlocked'],
    ['failed', 'unlocked'],
  ])('disabling with the prompt result %s gives %s', async (promptResult, expectedStatus) => {
    await startEnabledAppLock();
    setPromptResult(promptResult);
    await appLock.setEnabled(false);

    expect(getStatus()).toBe(expectedStatus);
  });

  it('stays disabled when the marker cannot be written', async () => {
    await startAppLock();
    jest.spyOn(services.fileStore, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await expect(appLock.setEnabled(true)).rejects.toThrow('ENOSPC');
    expect(getStatus()).toBe('disabled');
  });
});

describe('app state changes', () => {
  beforeEach(() => startEnabledAppLock());

  it('locks in the background', async () => {
    await emitAppStates('background');

    expect(getStatus()).toBe('locked');
  });

  it('does not lock when the app was only inactive', async () => {
    await emitAppStates('inactive', 'active');

    expect(getStatus()).toBe('unlocked');
  });

  it.each(['inactive', 'background'])(
    'prompts once on return when the prompt itself causes the state %s',
    async (promptAppState) => {
      services.authentication.authenticate.mockClear();
      await emitAppStates('background', 'active', promptAppState);
      await emitAppStates('active');

      expect(services.authentication.authenticate).toHaveBeenCalledTimes(1);
    },
  );

  it('stays unlocked after a slow passcode entry on a separate system screen', async () => {
    let resolvePrompt;
    setPromptResult(new Promise((resolve) => (resolvePrompt = resolve)));
    await emitAppStates('background', 'active', 'background');
    setPromptResult('cancelled');
    setCurrentTime('2027-01-09T12:05:00');
    resolvePrompt('authenticated');
    await yieldToEventLoop();
    await emitAppStates('active');

    expect(getStatus()).toBe('unlocked');
  });
});

describe('system sheets', () => {
  beforeEach(() => startEnabledAppLock());

  it.each([
    ['billing', 'buy'],
    ['billing', 'restore'],
    ['documentPicker', 'pickFile'],
    ['photoLibrary', 'requestWritePermission'],
    ['photoPicker', 'pickPhotos'],
    ['photoPicker', 'requestCameraPermission'],
    ['photoPicker', 'takePhoto'],
    ['reminders', 'requestPermission'],
    ['sharing', 'shareFile'],
  ])('%s.%s does not lock the app', async (serviceName, methodName) => {
    services[serviceName][methodName] = createPendingPromise;
    void exemptSystemSheets(services, appLock)[serviceName][methodName]();
    await emitAppStates('background', 'active');

    expect(getStatus()).toBe('unlocked');
  });

  it.each([
    ['12:02:00', 'unlocked'],
    ['12:02:01', 'locked'],
    ['11:59:59', 'locked'],
  ])('leaving at 12:00:00 and returning at %s gives %s', async (returnTime, expectedStatus) => {
    void appLock.runSystemSheet(createPendingPromise);
    await emitAppStates('background');
    setCurrentTime(`2027-01-09T${returnTime}`);
    await emitAppStates('active');

    expect(getStatus()).toBe(expectedStatus);
  });

  it('ends the exemption when the sheet rejects', async () => {
    await appLock.runSystemSheet(() => Promise.reject(new Error('No camera'))).catch(() => {});
    await emitAppStates('background');

    expect(getStatus()).toBe('locked');
  });

  it.each([
    ['inactive', false],
    ['background', true],
  ])('isAppCovered in the state %s is %s', async (appState, expectedIsCovered) => {
    void appLock.runSystemSheet(createPendingPromise);
    await emitAppStates(appState);

    expect(isAppCovered(appLock.store.getState())).toBe(expectedIsCovered);
  });
});
