import { chooseFiles, getControl, pressControls } from '../support/actions.mjs';

const BACKUP_URL = '/backup?scenario=week14';

async function chooseBackup(page) {
  await chooseFiles(page, 'Choose backup file', 'test/fixtures/version-1/backup.zip');
  await getControl(page, 'Restore this backup').waitFor();
}

/** Lets `readCount` file reads finish and leaves the next one pending. */
function suspendFileReads(page, readCount) {
  return page.evaluate((remainingCount) => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function readUnlessSuspended(key) {
      remainingCount -= 1;
      return remainingCount < 0 ? {} : get.call(this, key);
    };
  }, readCount);
}

export default [
  { name: 'backup-start', url: BACKUP_URL },
  {
    name: 'backup-progress',
    url: BACKUP_URL,
    async prepare(page) {
      await suspendFileReads(page, 4);
      await pressControls(page, 'Create backup');
    },
  },
  {
    name: 'backup-missing-photo',
    url: '/backup?scenario=missingPhoto',
    prepare: (page) => pressControls(page, 'Create backup'),
  },
  {
    name: 'backup-disk-full',
    url: `${BACKUP_URL}&disk=full`,
    prepare: (page) => pressControls(page, 'Create backup'),
  },
  { name: 'restore-start', url: '/restore' },
  {
    name: 'restore-wrong-file',
    url: '/restore',
    prepare: (page) => chooseFiles(page, 'Choose backup file', 'dev/samples/photo-01.jpg'),
  },
  { name: 'restore-contents', url: '/restore', prepare: chooseBackup },
  {
    name: 'restore-progress',
    url: '/restore',
    async prepare(page) {
      await chooseBackup(page);
      await suspendFileReads(page, 2);
      await pressControls(page, 'Restore this backup');
    },
  },
  {
    name: 'restore-done',
    url: '/restore',
    async prepare(page) {
      await chooseBackup(page);
      await pressControls(page, 'Restore this backup');
      await getControl(page, 'Open my journal').waitFor();
    },
  },
];
