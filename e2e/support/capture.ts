import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { MAX_FONT_SCALE } from '../../client/theme/metrics';

const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots', import.meta.url),
);
const SMALL_PHONE_VIEWPORT = { width: 320, height: 693 };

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
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${screen}--${state}--${colorScheme}.png`,
      animations: 'disabled',
    });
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

async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve));
    await new Promise(requestAnimationFrame);
  });
}
