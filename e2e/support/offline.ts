import { existsSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { getBuildPath } from './build-path';

/** Five days after `NOW`, which caches Jan 8 to Jan 15. */
export const NEXT_WEDNESDAY = '2027-01-13T10:42:00-08:00';

/** Matches the API's routes that a launch calls. */
export const LAUNCH_PATHS = /^\/(me|memberships|shops)\b/;

/** The user, the memberships, the shop's profile and six lists, two weeks of time blocks and eight days. */
const STORED_QUERY_COUNT = 19;

/** Waits until the open shop's offline data is stored. In a browser, AsyncStorage is `localStorage`. */
export async function waitForOfflineData(page: Page): Promise<void> {
  await page.waitForFunction(
    (expectedCount) =>
      Object.keys(localStorage).filter((key) => key.startsWith('offline:'))
        .length >= expectedCount,
    STORED_QUERY_COUNT,
  );
}

/** Restarts the app with no network. Its own files load from disk, as on a phone. */
export async function reloadOffline(page: Page): Promise<void> {
  await page.route(
    (url) => existsSync(getPreviewPath(url)),
    (route, request) =>
      route.fulfill({ path: getPreviewPath(new URL(request.url())) }),
  );
  await page.context().setOffline(true);
  // Chromium's emulation keeps blocking requests after a reload, but `onLine` is true again.
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', {
      value: false,
      configurable: true,
    });
  });
  await page.reload();
}

/** Restores the network after `reloadOffline`. */
export async function restoreNetwork(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.evaluate(() => {
    Reflect.deleteProperty(navigator, 'onLine');
    dispatchEvent(new Event('online'));
  });
}

function getPreviewPath({ pathname }: URL): string {
  return getBuildPath('preview', pathname === '/' ? 'index.html' : pathname);
}
