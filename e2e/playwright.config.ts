import { defineConfig } from '@playwright/test';
import which from 'which';
import { EXPORT_TIMEOUT_MS } from './support/expo-export';

/** The headless shell comes first, because a full Chromium builds a window's interface for every test. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export default defineConfig({
  globalSetup: './support/build-site.ts',
  forbidOnly: true,
  fullyParallel: true,
  // One per core could exceed PostgreSQL's default of 100 connections.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    {
      name: 'preview',
      testMatch: 'export-preview.ts',
      testDir: 'support',
      timeout: EXPORT_TIMEOUT_MS,
    },
    { name: 'site-journeys', testDir: 'journeys/site' },
    {
      name: 'app-journeys',
      testDir: 'journeys',
      testIgnore: 'journeys/site/**',
      dependencies: ['preview'],
    },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      testIgnore: 'coverage.test.ts',
      dependencies: ['preview'],
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'screenshot-coverage',
      testDir: 'screenshots',
      testMatch: 'coverage.test.ts',
      dependencies: ['screenshots'],
    },
  ],
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['camera'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        // Without it the headless shell opens no camera.
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
});
