import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';
import type { AuthenticationResult } from '@/services/authentication';

import { hasLockMarker, setLockMarker } from './lockMarker';

/** How long the app stays unlocked in the background while a system sheet is open. */
const SYSTEM_SHEET_TIMEOUT_MS = 2 * 60 * 1000;

export interface AppLockState {
  status: 'loading' | 'disabled' | 'locked' | 'unlocked';
  /** Whether the app is in the background or in the app switcher. */
  isSuspended: boolean;
  lastResult: AuthenticationResult | null;
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  load(): Promise<void>;
  requestUnlock(): Promise<void>;
  /** Authenticates first, and changes nothing when that does not succeed. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** `appState` is a React Native `AppStateStatus`. */
  handleAppStateChange(appState: string): void;
  /** Exempts a system sheet from the lock. On Android, a sheet moves the app to the background. */
  runSystemSheet<Result>(openSheet: () => Promise<Result>): Promise<Result>;
}

export function isLockEnabled({ status }: AppLockState): boolean {
  return status === 'locked' || status === 'unlocked';
}

export function isAppCovered({ status, isSuspended }: AppLockState): boolean {
  return status === 'locked' || (status === 'unlocked' && isSuspended);
}

/** Removing a device passcode requires that passcode, so only the owner causes `noPasscode`. */
function isAccessGranted(result: AuthenticationResult): boolean {
  return result === 'authenticated' || result === 'noPasscode';
}

/** A negative duration means that the device clock was set back. */
function hasExemptionExpired(startTime: number): boolean {
  const durationMs = Date.now() - startTime;
  return durationMs < 0 || durationMs > SYSTEM_SHEET_TIMEOUT_MS;
}

export function createAppLock({
  authentication,
  fileStore,
}: Pick<Services, 'authentication' | 'fileStore'>): AppLock {
  const store = createStore<AppLockState>(() => ({
    status: 'loading',
    isSuspended: false,
    lastResult: null,
  }));
  let isActive = false;
  let openSheetCount = 0;
  let exemptionStartTime: number | null = null;
  // Closing the prompt makes the app active, so prompting on every activation would loop.
  let isPromptPending = false;

  async function runSystemSheet<Result>(openSheet: () => Promise<Result>): Promise<Result> {
    openSheetCount += 1;
    try {
      return await openSheet();
    } finally {
      openSheetCount -= 1;
    }
  }

  async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    store.setState({ lastResult: null });
    const lastResult = await runSystemSheet(() => authentication.authenticate(promptMessage));
    store.setState({ lastResult });
    // Android's passcode screen can report success before the app is active again.
    if (lastResult === 'authenticated' && exemptionStartTime !== null) {
      exemptionStartTime = Date.now();
    }
    return lastResult;
  }

  async function requestUnlock() {
    const result = await authenticateOwner('Unlock Plumlet');
    if (isAccessGranted(result)) store.setState({ status: 'unlocked' });
  }

  function lockApp() {
    if (!isLockEnabled(store.getState())) return;
    store.setState({ status: 'locked', lastResult: null });
    isPromptPending = true;
  }

  function showPendingPrompt() {
    if (!isPromptPending || !isActive) return;
    isPromptPending = false;
    void requestUnlock();
  }

  function handleBackground() {
    if (openSheetCount > 0) exemptionStartTime ??= Date.now();
    else lockApp();
  }

  function handleForeground() {
    if (exemptionStartTime !== null && hasExemptionExpired(exemptionStartTime)) lockApp();
    exemptionStartTime = null;
    showPendingPrompt();
  }

  return {
    store,
    requestUnlock,
    runSystemSheet,

    async load() {
      const isEnabled = await hasLockMarker(fileStore);
      store.setState({ status: isEnabled ? 'locked' : 'disabled' });
      isPromptPending = isEnabled;
      showPendingPrompt();
    },

    async setEnabled(isEnabled) {
      const result = await authenticateOwner(isEnabled ? 'Turn on app lock' : 'Turn off app lock');
      const isAllowed = isEnabled ? result === 'authenticated' : isAccessGranted(result);
      if (!isAllowed) return;
      await setLockMarker(fileStore, isEnabled);
      store.setState({ status: isEnabled ? 'unlocked' : 'disabled' });
    },

    handleAppStateChange(appState) {
      isActive = appState === 'active';
      if (appState === 'background') handleBackground();
      if (isActive) handleForeground();
      // On iOS, `inactive` is the app switcher unless a system sheet caused it.
      const isInAppSwitcher = appState === 'inactive' && openSheetCount === 0;
      store.setState({ isSuspended: appState === 'background' || isInAppSwitcher });
    },
  };
}
