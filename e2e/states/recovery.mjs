import { enterText, getControl, pressControls, scrollToText } from '../support/actions.mjs';

const CORRUPT_URL = '/?scenario=corruptStore';

/** Deletes the replicas and truncates one entry, so a repair has something to report. */
function corruptEveryCopy(page) {
  return page.evaluate(async () => {
    const [key] = Object.keys(localStorage).filter((name) => localStorage[name].includes('.jpg'));
    localStorage.setItem(key, localStorage[key].slice(0, -40));
    const request = indexedDB.open('plumlet-files');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const directoryUri = '/files/documents/replicas/';
    const store = request.result.transaction('files', 'readwrite').objectStore('files');
    store.delete(IDBKeyRange.bound(directoryUri, `${directoryUri}\uffff`));
  });
}

async function repairJournal(page) {
  await pressControls(page, 'Repair journal');
  await getControl(page, 'Open my journal').waitFor();
}

export default [
  { name: 'recovery-start', url: CORRUPT_URL },
  { name: 'recovery-end', url: CORRUPT_URL, prepare: (page) => scrollToText(page, 'Reset data') },
  { name: 'recovery-newer-version', url: '/?scenario=newerVersion' },
  {
    name: 'recovery-photos-saved',
    url: CORRUPT_URL,
    async prepare(page) {
      await pressControls(page, 'Save all photos to library');
      await scrollToText(page, 'photos saved');
    },
  },
  {
    name: 'recovery-library-denied',
    url: `${CORRUPT_URL}&photoLibrary=denied`,
    async prepare(page) {
      await pressControls(page, 'Save all photos to library');
      await scrollToText(page, 'Enable in system settings');
    },
  },
  {
    name: 'recovery-repair-failed',
    url: `${CORRUPT_URL}&disk=full`,
    prepare: (page) => pressControls(page, 'Repair journal'),
  },
  { name: 'recovery-repaired', url: '/?scenario=emptiedStore', prepare: repairJournal },
  {
    name: 'recovery-repaired-partly',
    url: CORRUPT_URL,
    async prepare(page) {
      await corruptEveryCopy(page);
      await repairJournal(page);
    },
  },
  {
    name: 'recovery-reset',
    url: CORRUPT_URL,
    async prepare(page) {
      await pressControls(page, 'Reset data');
      await enterText(page, 'Type RESET to confirm', 'RESET');
    },
  },
];
