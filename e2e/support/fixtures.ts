import { test as baseTest, expect } from '@playwright/test';
import { NOW, startBackend, type Backend } from './backend';

/** Those of a phone with a notch and a home bar. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Chromium logs every refused or aborted request, which tests cause on purpose. */
const FAILED_REQUEST_MESSAGE = 'Failed to load resource';

/** Gives each test its own server and a phone-like page, and fails it on a console error. */
export const test = baseTest.extend<{ backend: Backend }>({
  backend: async ({}, use) => {
    const backend = await startBackend();
    await use(backend);
    await backend.stop();
  },

  baseURL: ({ backend }, use) => use(backend.url),

  page: async ({ page, context }, use) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (
        message.type() === 'error' &&
        !message.text().startsWith(FAILED_REQUEST_MESSAGE)
      ) {
        errorMessages.push(message.text());
      }
    });
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await page.clock.setSystemTime(NOW);

    await use(page);

    expect(errorMessages).toEqual([]);
  },
});

export { expect };
