import { defineProject } from 'vitest/config';

/** Tests wait on a real PostgreSQL server, which parallel test files share. */
const TIMEOUT_MS = 60_000;

export default defineProject({
  test: {
    name: 'server',
    globalSetup: './test/create-template.ts',
    setupFiles: './test/setup.ts',
    // Loading the server's modules takes longer than the tests of most files.
    isolate: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    restoreMocks: true,
    env: {
      // Far from the test shops' timezone, so that a result that depends on it fails.
      TZ: 'Australia/Lord_Howe',
      // No test crashes PostgreSQL, so a commit need not wait for the disk.
      PGOPTIONS: '-c synchronous_commit=off',
    },
  },
});
