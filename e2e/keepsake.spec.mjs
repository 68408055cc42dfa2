import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { openApp, pressControls, waitForRendering } from './support/actions.mjs';
import { downloadKeepsake } from './support/keepsakes.mjs';

const WEEK_20_URL = '/keepsake?scenario=week20&week=20';

/** The mean difference of two images at thumbnail size, from 0 to 255. */
async function calculateDifference(...images) {
  const [first, second] = await Promise.all(
    images.map((bytes) =>
      sharp(bytes).resize(54, 96, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`Acceptance check 7 at a device scale factor of ${deviceScaleFactor}`, () => {
    test.use({ deviceScaleFactor });

    test('shares a story of week 20 with 1080x1920 pixels', async ({ page }) => {
      await openApp(page, WEEK_20_URL);
      const { bytes } = await downloadKeepsake(page);

      expect(await sharp(bytes).metadata()).toMatchObject({ width: 1080, height: 1920 });
    });
  });
}

test.describe('the exported file', () => {
  test.use({ deviceScaleFactor: 2.625 });

  test('matches the preview', async ({ page }) => {
    await openApp(page, WEEK_20_URL);
    await pressControls(page, 'Garden');
    const { bytes } = await downloadKeepsake(page);
    await waitForRendering(page);
    const preview = page.getByRole('img', { name: /^Preview/ }).locator('> div');

    expect(await calculateDifference(bytes, await preview.screenshot())).toBeLessThan(5);
  });

  test('is painted up to its last pixel', async ({ page }) => {
    await openApp(page, WEEK_20_URL);
    const { bytes } = await downloadKeepsake(page);
    const luminances = await sharp(bytes).grayscale().raw().toBuffer();

    expect(luminances.at(-1)).toBeGreaterThan(180);
  });

  test('is identical in light and dark appearance', async ({ page }) => {
    await openApp(page, WEEK_20_URL);
    const lightFile = await downloadKeepsake(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    const darkFile = await downloadKeepsake(page);

    expect(await calculateDifference(lightFile.bytes, darkFile.bytes)).toBe(0);
  });
});

test('saves a bump comparison with 1080x1350 pixels', async ({ page }) => {
  await openApp(page, '/compare?scenario=week20');
  const { bytes } = await downloadKeepsake(page, 'Save');

  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1080, height: 1350 });
});
