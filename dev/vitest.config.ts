import { defineProject } from 'vitest/config';

/** Tests wait on a real PostgreSQL server, which parallel test files share. */
const TIMEOUT_MS = 120_000;

export default defineProject({
  test: { name: 'dev', testTimeout: TIMEOUT_MS, hookTimeout: TIMEOUT_MS },
});
