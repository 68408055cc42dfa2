import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { enterText, getVisibleText, openApp, pressControls } from './support/actions.mjs';

async function downloadBook(page) {
  await pressControls(page, 'Make my book');
  const download = page.waitForEvent('download');
  await pressControls(page, 'Share or print');
  return download;
}

/** Opens the HTML that a phone would print in a new tab. */
async function openBook(page) {
  const download = await downloadBook(page);
  const bookPage = await page.context().newPage();
  await bookPage.setContent(await readFile(await download.path(), 'utf8'));
  return bookPage;
}

async function openBookOfEntry(page, { title = '', body = '' }) {
  await openApp(page, '/?scenario=emptyJournal');
  await pressControls(page, 'Write entry');
  await enterText(page, 'Title (optional)', title);
  await enterText(page, 'Your words', body);
  await pressControls(page, 'Save entry');
  await getVisibleText(page, '1 entry').waitFor();
  await openApp(page, '/book');
  return openBook(page);
}

async function countPrintedPages(bookPage) {
  const pdf = await bookPage.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('downloads the preview’s book with an .html extension', async ({ page }) => {
  await openApp(page, '/book?scenario=ended');
  expect((await downloadBook(page)).suggestedFilename()).toBe('Pip-Journal.html');
});

for (const paper of ['A4', 'US Letter']) {
  test(`prints a whole pregnancy without an extra page on ${paper}`, async ({ page }) => {
    await openApp(page, '/book?scenario=born');
    await pressControls(page, paper);
    expect(await countPrintedPages(await openBook(page))).toBe(13);
  });
}

const LONG_BODY_SAMPLES = {
  English: 'We walked home under a huge moon, and you woke up and danced. ',
  uppercase: 'WOW, WHAT A MORNING! ',
  Russian: 'Сегодня мы впервые услышали, как бьётся твоё маленькое сердце. ',
  Japanese: '今日、はじめてあなたが動くのを感じました。',
  emoji: '🍋✨',
};

for (const [name, sample] of Object.entries(LONG_BODY_SAMPLES)) {
  test(`fits a long ${name} body on the planned pages`, async ({ page }) => {
    const body = sample.repeat(Math.floor(5000 / sample.length));
    const bookPage = await openBookOfEntry(page, { body });
    await expect(bookPage.locator('.page')).toHaveCount(await countPrintedPages(bookPage));
  });
}

test('prints markup in a title as text', async ({ page }) => {
  const bookPage = await openBookOfEntry(page, { title: '<img src=x onerror=alert(1)>' });
  await expect(bookPage.getByRole('heading', { level: 3 })).toHaveText(
    '<img src=x onerror=alert(1)>',
  );
});

test('sets an Arabic line from right to left beneath an English one', async ({ page }) => {
  const bookPage = await openBookOfEntry(page, { body: 'First kick\nأول حركة' });
  await expect(bookPage.getByText('أول حركة')).toHaveCSS('direction', 'rtl');
});
