const DOUBLE_TAP_INTERVAL_MS = 350;
const CONTROL_ROLES = ['button', 'radio', 'tab', 'switch', 'checkbox'];

/** The last match belongs to the topmost screen or modal. */
export function getControl(page, name) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .last();
}

export function getVisibleText(page, text) {
  return page.locator('body').getByText(text).filter({ visible: true }).last();
}

export async function openApp(page, url) {
  await page.goto(url);
  await page.getByRole('button').first().waitFor();
}

let lastPress = { name: null, timeMs: -Infinity };

/** Waits between different controls, since the app ignores the second half of a double tap. */
export async function pressControls(page, ...names) {
  for (const name of names) {
    const remainingMs = lastPress.timeMs + DOUBLE_TAP_INTERVAL_MS - performance.now();
    if (name !== lastPress.name && remainingMs > 0) await page.waitForTimeout(remainingMs);
    await getControl(page, name).click();
    lastPress = { name, timeMs: performance.now() };
  }
}

export function enterText(page, label, text) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

/** Presses the control `name` and answers the file chooser that it opens. */
export async function chooseFiles(page, name, files) {
  const chooser = page.waitForEvent('filechooser');
  await pressControls(page, name);
  await (await chooser).setFiles(files);
}

/** Opens the date field `label`, pages the calendar by `monthOffset` and selects `day`. */
export async function selectDate(page, label, { monthOffset = 0, day }) {
  const pageButtons = Array(Math.abs(monthOffset)).fill(
    monthOffset < 0 ? 'Previous month' : 'Next month',
  );
  await pressControls(
    page,
    new RegExp(`^${label}:`),
    ...pageButtons,
    new RegExp(`^\\w+day, \\w+ ${day},`),
  );
}

export function scrollToText(page, text) {
  return getVisibleText(page, text).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}

/** Waits for the layout, the visible images and every finite animation. */
export async function waitForRendering(page) {
  await page.waitForTimeout(250);
  await page.waitForFunction(() => {
    const isLoading = (image) =>
      !image.complete &&
      image.checkVisibility() &&
      image.getBoundingClientRect().top < window.innerHeight;
    const isAnimating = (animation) =>
      animation.playState === 'running' && animation.effect.getTiming().iterations !== Infinity;
    return ![...document.images].some(isLoading) && !document.getAnimations().some(isAnimating);
  });
}
