// Exports keepsakes through the app's Share button and joins the files into contact sheets.
// Each template gets a sheet with a column for each case and a row for each format.
// Usage: npm run keepsakes:sheets -- [sheetName ...] [--url DEV_SERVER_URL]
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';

import { openApp, pressControls } from '../e2e/support/actions.mjs';
import { downloadKeepsake, selectPhotos } from '../e2e/support/keepsakes.mjs';
import { launchPreviewBrowser } from './preview/browser.mjs';

const OUTPUT_DIRECTORY = 'screenshots/keepsakes';
const TEMPLATE_NAMES = ['Scrapbook', 'Garden', 'Night sky'];
const FORMAT_NAMES = ['Story', 'Post', 'Square'];
const BACKGROUND_COLOR = '#D9CFBE';
const CELL_WIDTH = 300;
const GAP = 12;

const BIRTH_URL = '/keepsake?scenario=born&birth=true';

/** `counts` has 0 to 4 photos and the comparison. `photoIndexes` replaces the default selection. */
const CASES_BY_SHEET = {
  counts: [
    { url: '/keepsake?scenario=week37&week=32' },
    { url: '/keepsake?scenario=week37&week=37' },
    { url: '/keepsake?scenario=week37&week=14' },
    { url: '/keepsake?scenario=week37&week=29' },
    { url: '/keepsake?scenario=week37&trimester=2' },
    { url: '/compare?scenario=week37' },
  ],
  cases: [
    { url: BIRTH_URL },
    { url: BIRTH_URL, photoIndexes: [3] },
    { url: '/keepsake?scenario=emptyJournal&trimester=1' },
    { url: '/keepsake?scenario=week14&trimester=1' },
    { url: '/keepsake?scenario=ended&week=9' },
    { url: '/keepsake?scenario=longText&week=14', photoIndexes: [1] },
    { url: '/compare?scenario=paused' },
  ],
};

/** Returns the path of each exported file, by template and then by format. */
async function exportCase(browser, caseName, { url, photoIndexes }) {
  const page = await browser.openPage({ reducedMotion: 'reduce' });
  page.setDefaultTimeout(120_000);
  await openApp(page, url);
  if (photoIndexes) await selectPhotos(page, photoIndexes);

  const pathsByTemplate = {};
  for (const templateName of TEMPLATE_NAMES) {
    await pressControls(page, templateName);
    pathsByTemplate[templateName] = [];
    for (const formatName of FORMAT_NAMES) {
      await pressControls(page, formatName);
      const { fileName, bytes } = await downloadKeepsake(page);
      const path = `${OUTPUT_DIRECTORY}/${caseName}-${fileName}`;
      writeFileSync(path, bytes);
      pathsByTemplate[templateName].push(path);
    }
  }
  await page.context().close();
  return pathsByTemplate;
}

/** `columns` holds a list of image paths for each column. */
async function writeSheet(columns, outputPath) {
  const cells = [];
  let top = GAP;
  for (const [columnIndex, paths] of columns.entries()) {
    top = GAP;
    for (const path of paths) {
      const { data, info } = await sharp(path)
        .resize(CELL_WIDTH)
        .png()
        .toBuffer({ resolveWithObject: true });
      cells.push({ input: data, left: GAP + columnIndex * (CELL_WIDTH + GAP), top });
      top += info.height + GAP;
    }
  }
  const width = GAP + columns.length * (CELL_WIDTH + GAP);
  await sharp({ create: { width, height: top, channels: 3, background: BACKGROUND_COLOR } })
    .composite(cells)
    .jpeg({ quality: 82 })
    .toFile(outputPath);
  console.log(outputPath);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { url: { type: 'string' } },
});
const browser = await launchPreviewBrowser(values.url);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const sheetName of positionals.length > 0 ? positionals : Object.keys(CASES_BY_SHEET)) {
  const exportedCases = await Promise.all(
    CASES_BY_SHEET[sheetName].map((sheetCase, index) =>
      exportCase(browser, `${sheetName}-${index}`, sheetCase),
    ),
  );
  for (const templateName of TEMPLATE_NAMES) {
    const directory = sheetName === 'counts' ? 'docs/images' : OUTPUT_DIRECTORY;
    const fileName = `keepsakes-${templateName.toLowerCase().replace(' ', '-')}.jpg`;
    const columns = exportedCases.map((pathsByTemplate) => pathsByTemplate[templateName]);
    await writeSheet(columns, `${directory}/${fileName}`);
  }
}
await browser.close();
