import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import {
  chooseFiles,
  getControl,
  getVisibleText,
  openApp,
  pressControls,
} from './support/actions.mjs';
import { createFile, createPhotoFile, getPastDate, truncateFile } from './support/photoFiles.mjs';

const getPhotoTiles = (page) => page.getByRole('button', { name: 'Photo from' });
const getViewerImage = (page) =>
  page.getByRole('img', { name: 'Photo from' }).locator('img').last();
const getViewerImageBox = (page) => getViewerImage(page).boundingBox();

async function dragLeft(page) {
  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(40, 420, { steps: 10 });
  await page.mouse.up();
}

test.describe('Bulk Import', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/gallery?scenario=emptyJournal');
    await pressControls(page, 'Import photos');
  });

  test('places real files by their EXIF dates and reports a truncated one', async ({ page }) => {
    const files = await Promise.all(
      [60, 60, 30, 5].map((dayCount, index) => createPhotoFile(index, getPastDate(dayCount))),
    );
    await chooseFiles(page, 'Choose photos', [...files, truncateFile(await createPhotoFile(4))]);
    await expect(getVisibleText(page, "4 imported, 1 couldn't be loaded")).toBeVisible();

    await pressControls(page, 'Done');

    await expect(getControl(page, 'Journal')).toHaveAttribute('aria-selected', 'true');
    await expect(getVisibleText(page, '3 entries · 4 photos')).toBeVisible();
  });

  test('stores a rotated photo upright', async ({ page }) => {
    const { buffer } = await createPhotoFile(0);
    const bytes = await sharp(buffer).resize(600, 450).withMetadata({ orientation: 6 }).toBuffer();
    await chooseFiles(page, 'Choose photos', createFile('rotated.jpg', bytes));
    await pressControls(page, 'Done', 'Gallery');
    await getPhotoTiles(page).click();

    await expect(getViewerImage(page)).toHaveJSProperty('naturalWidth', 450);
    await expect(getViewerImage(page)).toHaveJSProperty('naturalHeight', 600);
  });
});

test.describe('the viewer', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page }) => {
    await openApp(page, '/gallery?scenario=week14');
    await getPhotoTiles(page).first().click();
    await expect.poll(() => getViewerImageBox(page)).toMatchObject({ width: 390 });
  });

  test('shows the next photo after a swipe', async ({ page }) => {
    await dragLeft(page);

    await expect(getVisibleText(page, 'Photo 2 of 4')).toBeVisible();
    await expect.poll(() => getViewerImageBox(page)).toMatchObject({ x: 0 });
  });

  test('zooms with a pinch', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    for (let distance = 20; distance <= 140; distance += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 20 ? 'touchStart' : 'touchMove',
        touchPoints: [-distance, distance].map((offset, id) => ({ id, x: 195 + offset, y: 420 })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(async () => (await getViewerImageBox(page)).width).toBeGreaterThan(780);
  });

  test.describe('after a double tap', () => {
    test.beforeEach(async ({ page }) => {
      await page.mouse.dblclick(195, 420);
      await expect.poll(() => getViewerImageBox(page)).toMatchObject({ width: 975 });
    });

    test('pans the enlarged photo and stays on it', async ({ page }) => {
      await dragLeft(page);

      await expect.poll(async () => (await getViewerImageBox(page)).x).toBeLessThan(-450);
      await expect(getVisibleText(page, 'Photo 1 of 4')).toBeVisible();
    });

    test('shows the next photo at its fitted size', async ({ page }) => {
      await pressControls(page, 'Next photo');
      await expect.poll(() => getViewerImageBox(page)).toMatchObject({ x: 0, width: 390 });
    });
  });
});
