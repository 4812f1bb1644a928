import type { ServerDependencies } from '@dayline/server/dependencies';
import { startJobWorker } from '@dayline/server/jobs/worker';
import { expect, test as baseTest, type Page } from '@playwright/test';
import { NOW, startBackend, type Backend } from './backend';
import { withWorkerDependencies } from './worker-dependencies';

/** Those of a phone with a notch and a home bar. */
export const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const EXPECTED_ERROR_PREFIXES = [
  // Chromium logs every refused or aborted request, which tests cause on purpose.
  'Failed to load resource',
  'WebSocket connection to',
  // The action sheet library asks for Android's back button and the native driver on every platform.
  'BackHandler is not supported on web',
  'Animated: `useNativeDriver` is not supported',
];

export interface Fixtures {
  backend: Backend;
  /** A customer's browser at the booking site, sharing no storage with `page`. */
  sitePage: Page;
  /** The start of one more console error that a test causes on purpose. */
  expectedErrorPrefix: string | null;
  /** Without a job worker, the only emails are sign-in codes. */
  hasJobWorker: boolean;
}

export interface WorkerFixtures {
  workerDependencies: ServerDependencies;
}

/** Gives each test its own server and a phone-like page, and fails it on a console error or warning. */
export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  expectedErrorPrefix: [null, { option: true }],
  hasJobWorker: [false, { option: true }],

  workerDependencies: [
    ({}, use) => withWorkerDependencies(use),
    { scope: 'worker' },
  ],

  backend: async ({ workerDependencies, hasJobWorker }, use) => {
    const backend = await startBackend(workerDependencies);
    const jobWorker = hasJobWorker
      ? await startJobWorker(backend.dependencies)
      : null;
    await use(backend);
    await jobWorker?.stop();
    await backend.stop();
  },

  baseURL: ({ backend }, use) => use(backend.url),

  page: async ({ page, context, expectedErrorPrefix }, use) => {
    const errorMessages = collectErrors(page, expectedErrorPrefix);
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    await page.clock.setSystemTime(NOW);

    await use(page);
    expect(errorMessages).toEqual([]);
  },

  sitePage: async ({ browser, backend, expectedErrorPrefix }, use) => {
    const context = await browser.newContext({ baseURL: backend.siteUrl });
    const page = await context.newPage();
    const errorMessages = collectErrors(page, expectedErrorPrefix);
    await page.clock.setSystemTime(NOW);

    await use(page);
    await context.close();
    expect(errorMessages).toEqual([]);
  },
});

/** Returns the array to which each unexpected error or warning of `page` is appended. */
function collectErrors(
  page: Page,
  expectedErrorPrefix: string | null,
): string[] {
  const isExpectedError = (message: string): boolean =>
    [...EXPECTED_ERROR_PREFIXES, expectedErrorPrefix].some(
      (prefix) => prefix !== null && message.startsWith(prefix),
    );
  const errorMessages: string[] = [];
  page.on('pageerror', (error) => errorMessages.push(error.message));
  page.on('console', (message) => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !isExpectedError(message.text())
    ) {
      errorMessages.push(message.text());
    }
  });
  return errorMessages;
}

export { expect };
