import { expect, type Locator, type Page } from '@playwright/test';
import { SCREENSHOT_DIRECTORY, waitForPaint } from '../capture';
import { captureSitePage } from './pages';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 693 };

/** Returns a function that captures a `state` of `pageName` once `content` is visible. */
export function createStateCapturer(
  pageName: string,
): (content: Locator, state: string) => Promise<void> {
  return async (content, state) => {
    await content.waitFor();
    await captureSitePage(content.page(), pageName, state);
  };
}

/** Also captures `pageName` at 320 px, where it must not scroll sideways. */
export async function captureCrowdedPage(
  page: Page,
  pageName: string,
): Promise<void> {
  const { width } = SMALL_PHONE_VIEWPORT;
  await captureSitePage(page, pageName, 'crowded');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForPaint(page);
  await page.screenshot({
    path: `${SCREENSHOT_DIRECTORY}/site-${pageName}--crowded--${width}-light.png`,
    fullPage: true,
  });
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', width);
}
