import { expect, type Page } from '@playwright/test';
import { darkColors, lightColors } from '../../client/theme/colors';
import { MAX_FONT_SCALE } from '../../client/theme/metrics';
import { pressControl } from './app';
import {
  COLOR_SCHEMES,
  writeScreenshot,
  type ColorScheme,
} from './write-screenshot';

export const SMALL_PHONE_VIEWPORT = { width: 320, height: 693 };

/** Writes `screenshots/<screen>--<state>--<light|dark>.png`. Wait for the state before calling it. */
export async function captureScreen(
  page: Page,
  screen: string,
  state: string,
): Promise<void> {
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility(),
    ),
  );
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await writeScreenshot(page, screen, state, colorScheme);
  }
}

/** Opens the menu of the button `buttonName` once per color scheme, because an open menu keeps its colors. */
export async function captureActionMenu(
  page: Page,
  screen: string,
  state: string,
  buttonName: string,
): Promise<void> {
  const closeAction = page.getByRole('button', { name: 'Close', exact: true });
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await pressControl(page, buttonName);
    // A trial click waits for the menu to stop sliding.
    await closeAction.click({ trial: true });
    await writeScreenshot(page, screen, state, colorScheme);
    await closeAction.click();
    await closeAction.waitFor({ state: 'hidden' });
  }
}

/** Captures `screen` at 320 pt with the largest system text size. The page stays that way. */
export async function captureCrowdedScreen(
  page: Page,
  screen: string,
  state = 'crowded',
): Promise<void> {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForPaint(page);
  await page.evaluate(enlargeText, MAX_FONT_SCALE);
  await captureScreen(page, screen, state);
}

/** Runs in the page. A browser has no system text size, so this scales text as a phone would. */
function enlargeText(maxFontScale: typeof MAX_FONT_SCALE): void {
  const textElements = document.querySelectorAll<HTMLElement>(
    '[dir="auto"], [dir="auto"] > span, input, textarea',
  );
  for (const element of textElements) {
    if (
      element.dataset.enlarged ||
      element.closest('[aria-hidden="true"], [role="tablist"]')
    )
      continue;
    const scale =
      element.dataset.testid === 'dense-text'
        ? maxFontScale.dense
        : maxFontScale.default;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.enlarged = 'true';
  }
}

/** Retries, because the app can miss the media query's change event while it renders. */
async function setColorScheme(
  page: Page,
  colorScheme: ColorScheme,
): Promise<void> {
  const isDark = colorScheme === 'dark';
  const { background } = isDark ? darkColors : lightColors;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
    await waitForPaint(page);
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    expect(await page.evaluate(hasBackgroundColor, background)).toBe(true);
  }).toPass();
}

/** Runs in the page. */
function hasBackgroundColor(color: string): boolean {
  const { style } = document.createElement('div');
  // A style converts `color` to the notation of computed values.
  style.backgroundColor = color;
  return [...document.querySelectorAll('div')].some(
    (element) =>
      getComputedStyle(element).backgroundColor === style.backgroundColor,
  );
}

export async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve));
    await new Promise(requestAnimationFrame);
  });
}
