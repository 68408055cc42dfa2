import { expect, test } from '@playwright/test';

import { waitForRendering } from './support/actions.mjs';
import { collectPageProblems, findAccessibilityProblems } from './support/audit.mjs';
import { openScreenState, SCREEN_STATES } from './support/screenStates.mjs';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no accessibility, console or network problem`, async ({
    page,
    baseURL,
  }) => {
    const problems = collectPageProblems(page, baseURL);
    await openScreenState(page, state);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await waitForRendering(page);
      problems.push(...(await findAccessibilityProblems(page)));
    }
    expect(problems).toEqual([]);
  });
}
