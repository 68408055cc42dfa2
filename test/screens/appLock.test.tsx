import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { setLockMarker } from '@/lib/lock/lockMarker';

import { enterText, launchApp, pressButton, pressControl, setAppState } from '../support/app';
import { createPregnancyContext } from '../support/builders';

const LOCK_TITLE = 'Plumlet is locked';

let services;

beforeEach(async () => {
  ({ services } = await createPregnancyContext());
  await setLockMarker(services.fileStore, true);
  services.authentication.authenticate.mockResolvedValue('cancelled');
});

function acceptNextPrompt() {
  services.authentication.authenticate.mockResolvedValueOnce('authenticated');
}

async function launchUnlockedApp(initialUrl) {
  acceptNextPrompt();
  await launchApp(services, initialUrl);
}

async function suspendAndResumeApp() {
  await setAppState('background');
  await setAppState('active');
}

function listAccessibleHeadings() {
  return [...new Set(screen.queryAllByRole('heading').map((heading) => heading.props.children))];
}

describe('a locked app', () => {
  it.each(['/', '/journal', '/settings'])('exposes only the lock screen at %s', async (url) => {
    await launchApp(services, url);

    expect(listAccessibleHeadings()).toEqual([LOCK_TITLE]);
  });

  it('covers a deep link that arrives later', async () => {
    await launchApp(services);
    await act(async () => router.navigate('/pregnancies'));

    expect(listAccessibleHeadings()).toEqual([LOCK_TITLE]);
  });

  it.each([
    ['unreadable', (values) => values.set('plumlet.settings', '{')],
    ['empty', (values) => values.clear()],
  ])('covers Recovery when the store is %s', async (_description, corruptStore) => {
    corruptStore(services.keyValueStore.values);
    const { database } = await launchApp(services);

    expect(database.store.getState().status).toBe('failed');
    expect(listAccessibleHeadings()).toEqual([LOCK_TITLE]);
  });

  it('mounts no screen before the marker has been read', async () => {
    services.fileStore.getFileSize = () => new Promise(() => {});
    await launchApp(services);

    expect(screen.queryAllByRole('heading', { includeHiddenElements: true })).toEqual([]);
  });

  if (Platform.OS === 'android') {
    it('exits on Android Back instead of closing the covered screen', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await launchUnlockedApp('/settings');
      await suspendAndResumeApp();
      const [, handleBackPress] = addListener.mock.lastCall;

      expect(handleBackPress()).toBe(true);
      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  }

  it('opens through the Unlock button', async () => {
    await launchApp(services);
    acceptNextPrompt();
    await pressButton('Unlock');

    expect(screen.getByText('a lemon')).toBeOnTheScreen();
  });
});

describe('leaving an unlocked app', () => {
  it('hides the screen in the app switcher', async () => {
    await launchUnlockedApp();
    await setAppState('inactive');

    expect(listAccessibleHeadings()).toEqual([]);
  });

  it('covers an open modal', async () => {
    await launchUnlockedApp('/editor');
    await pressButton(/^Date:/);
    await suspendAndResumeApp();

    expect(listAccessibleHeadings()).toEqual([LOCK_TITLE]);
  });

  it('dismisses the keyboard', async () => {
    await launchUnlockedApp('/editor');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await setAppState('background');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('keeps unsaved input', async () => {
    await launchUnlockedApp('/editor');
    await enterText('Your words', 'Half a sentence');
    await suspendAndResumeApp();
    acceptNextPrompt();
    await pressButton('Unlock');

    expect(screen.getByDisplayValue('Half a sentence')).toBeOnTheScreen();
  });

  it('does not lock for the photo picker', async () => {
    await launchUnlockedApp('/editor');
    services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
    await pressButton('Add photos');
    await suspendAndResumeApp();

    expect(screen.getByLabelText('Your words')).toBeOnTheScreen();
  });
});

describe('the App lock switch', () => {
  it('protects the app switcher only while it is on', async () => {
    await launchUnlockedApp('/settings');
    acceptNextPrompt();
    await pressControl('switch', 'App lock');

    expect(services.authentication.setAppSwitcherProtection.mock.calls).toEqual([[true], [false]]);
  });

  it('explains that the device has no passcode', async () => {
    services.authentication.authenticate.mockResolvedValue('noPasscode');
    await launchApp(services, '/settings');

    expect(screen.getByText(/App lock needs a phone passcode/)).toBeOnTheScreen();
  });
});
