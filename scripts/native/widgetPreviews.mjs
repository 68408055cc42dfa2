// Captures the images for Android's widget picker from the app's Widgets screen.
// Usage: node scripts/native/widgetPreviews.mjs [--url DEV_SERVER_URL]
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';

import { openApp, waitForRendering } from '../../e2e/support/actions.mjs';
import { launchPreviewBrowser } from '../preview/browser.mjs';

const OUTPUT_DIRECTORY = 'assets/widgets';
const PREVIEW_SELECTOR = '[aria-label^="Preview of"]';
// Leaves the corners of each image transparent.
const ISOLATION_STYLE = `
  #root { visibility: hidden }
  ${PREVIEW_SELECTOR} { visibility: visible; box-shadow: none !important }
`;

const { values } = parseArgs({ options: { url: { type: 'string' } } });
const browser = await launchPreviewBrowser(values.url);
const page = await browser.openPage({ deviceScaleFactor: 3 });
await openApp(page, '/widgets?scenario=emptyJournal');
await waitForRendering(page);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const family of ['small', 'medium']) {
  const image = await page
    .getByLabel(`Preview of the ${family} widget`)
    .screenshot({ omitBackground: true, style: ISOLATION_STYLE });
  await sharp(image).png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/${family}.png`);
}
await browser.close();
