import { defineProject } from 'vitest/config';

/** A test starts processes, and can wait through an outage and a job's backoff. */
const TIMEOUT_MS = 180_000;

export default defineProject({
  test: {
    name: 'faults',
    globalSetup: './support/build-server.ts',
    setupFiles: `${import.meta.dirname}/support/disable-keep-alive.ts`,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: TIMEOUT_MS / 2 } },
  },
});
