import { expect, test } from '@playwright/test';

import {
  chooseFiles,
  enterText,
  getControl,
  getVisibleText,
  openApp,
  pressControls,
  selectDate,
} from './support/actions.mjs';

test('a new user saves an entry with two photos and finds it under week 14 after a restart', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-09T12:00:00') });
  await openApp(page, '/');
  await pressControls(page, 'Continue', 'Last period');
  await selectDate(page, 'First day of your last period', { monthOffset: -3, day: 1 });
  await pressControls(page, 'Start my journal');
  await expect(page.getByRole('heading', { name: 'Week 14 · 14w 2d' })).toBeVisible();

  await pressControls(page, 'Write entry');
  await enterText(page, 'Title (optional)', 'Two photos');
  await chooseFiles(page, 'Add photos', ['dev/samples/photo-01.jpg', 'dev/samples/photo-06.jpg']);
  await pressControls(page, 'Save entry');
  await expect(getVisibleText(page, 'Entry saved')).toBeVisible();

  await openApp(page, '/journal');
  await pressControls(page, 'Week', 'Week 14');
  const images = getControl(page, /Two photos/).locator('img');
  await expect
    .poll(() => images.evaluateAll((elements) => elements.map((image) => image.naturalWidth)))
    .toEqual([480, 640]);
});

test('a swipe across the drawing shows the next week', async ({ page }) => {
  await openApp(page, '/?scenario=emptyJournal');
  await page.mouse.move(280, 250);
  await page.mouse.down();
  await page.mouse.move(110, 250, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Week 15' })).toBeVisible();
});

test('the Journal opens at the current week', async ({ page }) => {
  await openApp(page, '/journal?scenario=week37');
  await expect(page.getByRole('heading', { name: 'Week 37' })).toBeInViewport();
});

test('the Journal shows an entry that was just saved in an earlier week', async ({ page }) => {
  await openApp(page, '/journal?scenario=week37');
  await pressControls(page, 'Add entry');
  await selectDate(page, 'Date', { monthOffset: -4, day: 15 });
  await enterText(page, 'Title (optional)', 'Remembered later');
  await pressControls(page, 'Save entry');
  await expect(getControl(page, /Remembered later/)).toBeInViewport();
});

test('the Journal keeps its position while an entry is open', async ({ page }) => {
  await openApp(page, '/journal?scenario=week37');
  await pressControls(page, /Bag by the door/, 'Back');
  await expect(getControl(page, /Bag by the door/)).toBeInViewport();
});

test('a double tap on Remove removes one photo', async ({ page }) => {
  await openApp(page, '/journal?scenario=week14');
  await pressControls(page, /The jeans have retired/, 'Edit');
  await getControl(page, 'Remove photo 1').dblclick();
  await expect(getVisibleText(page, '1 of 10')).toBeVisible();
});
