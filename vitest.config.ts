import { defineConfig } from 'vitest/config';

/** No result of core/ may depend on the timezone of the process. */
const PROCESS_TIMEZONES = ['UTC', 'America/New_York', 'Australia/Lord_Howe'];

export default defineConfig({
  test: {
    // More workers would exceed PostgreSQL's default of 100 connections.
    maxWorkers: 2,
    projects: [
      ...PROCESS_TIMEZONES.map((timezone) => ({
        test: {
          name: `core ${timezone}`,
          root: 'core',
          env: { TZ: timezone },
          // TZ has no effect in a worker thread.
          pool: 'forks',
          isolate: false,
          // A property test takes seconds, and longer on a busy machine.
          testTimeout: 120_000,
        },
      })),
      'api-client',
      'server',
      'web',
      'dev',
      'e2e/faults',
    ],
  },
});
