// Captures each screen state at both phone sizes, light and dark, into one image a state.
// Usage: npm run screenshots -- [namePrefix ...] [--url DEV_SERVER_URL]
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';

import { waitForRendering } from '../e2e/support/actions.mjs';
import { collectPageProblems, findAccessibilityProblems } from '../e2e/support/audit.mjs';
import { openScreenState, SCREEN_STATES } from '../e2e/support/screenStates.mjs';
import { launchPreviewBrowser, PHONE_VIEWPORT } from './preview/browser.mjs';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];
const COLOR_SCHEMES = ['light', 'dark'];

async function captureState(browser, state) {
  const page = await browser.openPage();
  const problems = collectPageProblems(page, browser.baseURL);
  await openScreenState(page, state).catch((error) => problems.push(error.message));

  const images = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForRendering(page);
      images.push(await page.screenshot());
    }
  }
  problems.push(...(await findAccessibilityProblems(page)));
  await page.context().close();

  const join = { across: images.length, shim: 8, background: '#8A8172', valign: 'top' };
  await sharp(images, { join }).toFile(`${OUTPUT_DIRECTORY}/${state.name}.png`);
  return problems;
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { url: { type: 'string' } },
});
const namePrefixes = positionals.length > 0 ? positionals : [''];
const browser = await launchPreviewBrowser(values.url);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const state of SCREEN_STATES) {
  if (!namePrefixes.some((prefix) => state.name.startsWith(prefix))) continue;
  const problems = await captureState(browser, state);
  console.log([`${OUTPUT_DIRECTORY}/${state.name}.png`, ...problems].join('\n  '));
}
await browser.close();
