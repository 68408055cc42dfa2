import { getControl, pressControls, scrollToText } from '../support/actions.mjs';

const SETTINGS_URL = '/settings?scenario=emptyJournal';

async function enableAppLock(page) {
  await pressControls(page, 'App lock');
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();
}

function moveAppToBackground(page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export default [
  { name: 'settings-free', url: SETTINGS_URL },
  { name: 'settings-pro', url: '/settings?scenario=pro' },
  { name: 'settings-quiet', url: '/settings?scenario=ended' },
  { name: 'settings-no-pregnancy', url: '/settings?scenario=noPregnancy' },
  {
    name: 'settings-nothing-to-restore',
    url: SETTINGS_URL,
    async prepare(page) {
      await pressControls(page, 'Restore purchase');
      await scrollToText(page, 'No purchase was found');
    },
  },
  { name: 'settings-display', url: SETTINGS_URL, prepare: (page) => scrollToText(page, 'System') },
  { name: 'settings-version', url: SETTINGS_URL, prepare: (page) => scrollToText(page, 'Version') },
  { name: 'settings-privacy-statement', url: '/about?scenario=emptyJournal' },
  { name: 'settings-sources', url: '/about?scenario=emptyJournal&section=sources' },
  {
    name: 'lock-no-passcode',
    url: `${SETTINGS_URL}&authentication=noPasscode`,
    async prepare(page) {
      await pressControls(page, 'App lock');
      await scrollToText(page, 'Good to know');
    },
  },
  {
    name: 'lock-locked',
    url: SETTINGS_URL,
    async prepare(page) {
      await enableAppLock(page);
      await page.goto('/?authentication=fails');
      await getControl(page, 'Unlock').waitFor();
    },
  },
  {
    name: 'lock-over-modal',
    url: SETTINGS_URL,
    async prepare(page) {
      await enableAppLock(page);
      await pressControls(page, 'Back', 'Write entry', /^Date:/);
      await moveAppToBackground(page);
      await getControl(page, 'Unlock').waitFor();
    },
  },
];
