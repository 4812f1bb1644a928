/**
 * Gives each test file a running server on its own database,
 * emptied before each test. Only the clock, the mailer and the site's build are
 * stand-ins, and jobs wait for `runJobs`.
 */
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { inject, onTestFinished } from 'vitest';
import { createApp } from '../app';
import { createDependencies } from '../dependencies';
import { startSocketServer } from '../realtime/socket-server';
import { readSettings } from '../settings';
import { deleteStoredData } from './delete-stored-data';
import { REQUIRED_ENVIRONMENT } from './environment';
import { createTestDatabase } from './test-database';
import { NOW } from './time';

export let dependencies;
export let serverUrl;
export const sentEmails = [];
export const logLines = [];

let nowMs;
let testDatabase;
let mainServer;

export function setClock(timestamp) {
  nowMs = Date.parse(timestamp);
}

export function advanceClock(durationMs) {
  nowMs += durationMs;
}

/** Starts another server on the same database for the current test, and returns its URL. */
export async function startSecondServer(settings = {}) {
  const secondDependencies = await createTestDependencies({
    ...dependencies.settings,
    ...settings,
  });
  const secondServer = await startServer(secondDependencies);
  onTestFinished(secondServer.stop);
  return secondServer.url;
}

export async function executeSql(statement, values) {
  const { rows } = await dependencies.pool.query(statement, values);
  return rows;
}

/** Returns every row of every table, by table name. */
export async function dumpDatabase() {
  const tables = await executeSql(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const dump = {};
  for (const { tablename } of tables) {
    dump[tablename] = await executeSql(
      `select * from ${tablename} order by ${tablename}::text`,
    );
  }
  return dump;
}

export function listPhotoFiles() {
  return readdir(dependencies.settings.photoDirectory);
}

async function createTestDependencies(settings) {
  const logger = pino({}, { write: (line) => logLines.push(line) });
  return {
    ...(await createDependencies(settings, logger)),
    siteDirectory: join(import.meta.dirname, 'site'),
    clock: { getNowMs: () => nowMs },
    mailer: {
      async sendEmail(email) {
        sentEmails.push(email);
      },
    },
  };
}

async function startServer(serverDependencies) {
  const socketServer = await startSocketServer(serverDependencies);
  const server = createApp(serverDependencies).listen(0, '127.0.0.1');
  // After a stall, the idle timeout could reset a connection that a test has just reused.
  server.keepAliveTimeout = 0;
  socketServer.handleUpgrades(server);
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      await Promise.all([once(server.close(), 'close'), socketServer.stop()]);
      await serverDependencies.pool.end();
    },
  };
}

export async function startTestServer() {
  testDatabase = await createTestDatabase(inject('templateName'));
  dependencies = await createTestDependencies(
    readSettings({
      ...REQUIRED_ENVIRONMENT,
      DATABASE_URL: testDatabase.url,
      PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'dayline-photos-')),
      RATE_LIMIT_PER_MINUTE: '1000000',
    }),
  );
  mainServer = await startServer(dependencies);
  serverUrl = mainServer.url;
}

export async function resetTestServer() {
  setClock(NOW);
  sentEmails.length = 0;
  logLines.length = 0;
  await deleteStoredData(dependencies);
}

export async function stopTestServer() {
  await mainServer.stop();
  await testDatabase.drop();
  await rm(dependencies.settings.photoDirectory, { recursive: true });
}
