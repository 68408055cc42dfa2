import { chromium } from '@playwright/test';

import { LAUNCH_OPTIONS } from './chromium.mjs';
import { buildAndServePreview } from './server.mjs';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Launches Chromium for the preview at `serverUrl`. Without one, it builds and serves the preview. */
export async function launchPreviewBrowser(serverUrl) {
  const server = serverUrl ? null : await buildAndServePreview();
  const baseURL = serverUrl ?? server.url;
  const browser = await chromium.launch(LAUNCH_OPTIONS);

  return {
    baseURL,

    /** Each page has its own context, and therefore its own storage. */
    async openPage(contextOptions) {
      const context = await browser.newContext({
        baseURL,
        locale: 'en-US',
        viewport: PHONE_VIEWPORT,
        ...contextOptions,
      });
      const page = await context.newPage();
      // A dev server would otherwise reload the page when a file changes.
      await page.routeWebSocket(/./, () => {});
      return page;
    },

    async close() {
      await browser.close();
      server?.close();
    },
  };
}
