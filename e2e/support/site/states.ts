import type { Locator, Page } from '@playwright/test';
import { SMALL_PHONE_VIEWPORT, waitForPaint } from '../capture';
import { writeScreenshot } from '../write-screenshot';
import { captureSitePage } from './pages';

/** Returns a function that captures a `state` of `pageName` once `content` is visible. */
export function createStateCapturer(
  pageName: string,
): (content: Locator, state: string) => Promise<void> {
  return async (content, state) => {
    await content.waitFor();
    await captureSitePage(content.page(), pageName, state);
  };
}

/** Also captures `pageName` at 320 px. */
export async function captureCrowdedPage(
  page: Page,
  pageName: string,
  options = { fullPage: false },
): Promise<void> {
  await captureSitePage(page, pageName, 'crowded', options);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForPaint(page);
  await writeScreenshot(page, `site-${pageName}`, 'crowded-narrow', 'light');
}
