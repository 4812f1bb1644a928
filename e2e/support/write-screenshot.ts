import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots', import.meta.url),
);

export type ColorScheme = 'dark' | 'light';

/** Light is last because it is the fixtures' default, so a capture leaves the page as it found it. */
export const COLOR_SCHEMES: ColorScheme[] = ['dark', 'light'];

/** Writes `screenshots/<screen>--<state>--<colorScheme>.png`, and fails the test on sideways overflow. */
export async function writeScreenshot(
  page: Page,
  screen: string,
  state: string,
  colorScheme: ColorScheme,
): Promise<void> {
  const fileName = `${screen}--${state}--${colorScheme}.png`;
  await page.screenshot({
    path: `${SCREENSHOT_DIRECTORY}/${fileName}`,
    animations: 'disabled',
  });
  const overflows = await page.evaluate(listSidewaysOverflows);
  expect.soft(overflows, `Sideways overflow in ${fileName}`).toEqual([]);
}

/**
 * Runs in the page. The app's root clips its content, so a page width alone
 * would miss text that runs off the screen.
 */
function listSidewaysOverflows(): string[] {
  const { scrollWidth, clientWidth } = document.documentElement;
  // The timeline's headers follow its scroll position by a translation.
  const isScrollableSideways = (element: HTMLElement | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      element.style.transform.includes('translateX') ||
      isScrollableSideways(element.parentElement));

  const clippedTexts = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"]'),
  ]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (left < -1 || right > clientWidth + 1) &&
        element.checkVisibility({ opacityProperty: true }) &&
        !isScrollableSideways(element)
      );
    })
    .map((element) => `Text "${element.textContent}"`);
  return scrollWidth > clientWidth
    ? [`Page width ${scrollWidth} px`, ...clippedTexts]
    : clippedTexts;
}
