import { defineProject } from 'vitest/config';

/** Tests wait on a real PostgreSQL server, which parallel test files share. */
const TIMEOUT_MS = 60_000;

export default defineProject({
  test: {
    name: 'server',
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    restoreMocks: true,
    // Far from the test shops' timezone, so that a result that depends on it fails.
    env: { TZ: 'Australia/Lord_Howe' },
  },
});
