import { act, cleanupAsync, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createDatabase } from '@/lib/storage/database';
import { AppProvider } from '@/providers/AppProvider';

import { createPregnancyContext } from './builders';
import { freezeDate } from './clock';
import { createTestServices } from './createTestServices';

// expo-router/testing-library installs Reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

configure({ asyncUtilTimeout: 20_000 });

// The tab navigator updates its state this long after it mounts.
const TAB_TRANSITION_MS = 60;

const appStateListeners = new Set();

/** Lets the promises and the timers that an event started finish. */
export function flushAsyncWork(delayMs = 0) {
  return act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
}

// The automatic cleanup yields to the event loop before it unmounts, so a pending timer or render
// would update the app outside `act`. setup.ts turns it off.
afterEach(async () => {
  await cleanupAsync();
  await flushAsyncWork();
});

/** Starts the whole app on `services` and returns its context. */
export async function launchApp(services = createTestServices(), initialUrl = '/') {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };

  const context = { services, database: createDatabase(services) };
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider context={context}>{children}</AppProvider>,
  });
  // `renderRouter` fakes every timer.
  freezeDate(Date.now());
  await act(() => context.database.load());
  await flushAsyncWork(TAB_TRANSITION_MS);
  return context;
}

/** Starts the app on a new simulated phone with one pregnancy. `options` go to `addPregnancy`. */
export async function launchWithPregnancy(initialUrl, options) {
  const { services } = await createPregnancyContext(options);
  return launchApp(services, initialUrl);
}

export async function relaunchApp(services, initialUrl) {
  screen.unmount();
  return launchApp(services, initialUrl);
}

export async function setAppState(status) {
  AppState.currentState = status;
  act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await flushAsyncWork();
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushAsyncWork();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushAsyncWork();
}

/** Opens the date field `label`, pages the calendar by `monthOffset` and selects `day`. */
export async function selectDate(label, { monthOffset = 0, day }) {
  await pressButton(new RegExp(`^${label}:`));
  for (let step = 0; step < Math.abs(monthOffset); step += 1) {
    await pressButton(monthOffset < 0 ? 'Previous month' : 'Next month');
  }
  await pressButton(new RegExp(`^\\w+day, \\w+ ${day},`));
}
