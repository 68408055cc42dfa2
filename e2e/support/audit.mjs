import { AxeBuilder } from '@axe-core/playwright';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;

/** Returns a list that collects console problems and requests to any other origin. */
export function collectPageProblems(page, baseUrl) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    // The browser logs the 404 response for a photo file that a scenario deleted.
    if (message.location().url.includes('/files/')) return;
    if (['error', 'warning'].includes(message.type())) problems.push(`Console: ${message.text()}`);
  });
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(baseUrl))
      problems.push(`Network request: ${url}`);
  });
  return problems;
}

function findSmallTargets(page) {
  return page
    .locator('body')
    .locator('button, input, textarea, [role=radio], [role=tab], [role=switch], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `Target of ${control.offsetWidth}x${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** WCAG violations, contrast included, and controls smaller than 44 points. */
export async function findAccessibilityProblems(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const violationMessages = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
  );
  return [...violationMessages, ...(await findSmallTargets(page))];
}
