import { expect, test } from '@playwright/test';

import { chooseFiles, openApp, pressControls } from './support/actions.mjs';

function readEntries(page) {
  return page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('plumlet.entry.'))
      .sort()
      .map((key) => JSON.parse(localStorage[key]).data),
  );
}

async function expectJournalWithPhoto(page) {
  await expect(page.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeVisible();
  await openApp(page, '/journal');
  const thumbnail = page.locator('img[src*="/thumbnails/"]').first();
  await expect.poll(() => thumbnail.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

test('a backup from one device restores the journal on a fresh install', async ({
  page,
  browser,
}) => {
  await openApp(page, '/backup?scenario=week14');
  const download = page.waitForEvent('download');
  await pressControls(page, 'Create backup');

  const freshPage = await browser.newPage();
  await openApp(freshPage, '/');
  await pressControls(freshPage, 'Restore from a backup');
  await chooseFiles(freshPage, 'Choose backup file', await (await download).path());
  await pressControls(freshPage, 'Restore this backup', 'Open my journal');

  await expectJournalWithPhoto(freshPage);
  expect(await readEntries(freshPage)).toEqual(await readEntries(page));
  await freshPage.close();
});

test('a repair brings the journal back after the store was emptied', async ({ page }) => {
  await openApp(page, '/?scenario=emptiedStore');
  await pressControls(page, 'Repair journal', 'Open my journal');
  await expectJournalWithPhoto(page);
});
