/** The servers of one worker use the same database and pool in turn, since new ones cost more than most tests. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDependencies,
  type ServerDependencies,
} from '@dayline/server/dependencies';
import { readSettings } from '@dayline/server/settings';
import { deleteStoredData } from '@dayline/server/test/delete-stored-data';
import { REQUIRED_ENVIRONMENT } from '@dayline/server/test/environment';
import { createTestDatabase } from '@dayline/server/test/test-database';
import { expect } from '@playwright/test';
import { pino } from 'pino';

export async function withWorkerDependencies(
  work: (dependencies: ServerDependencies) => Promise<void>,
): Promise<void> {
  const testDatabase = await createTestDatabase();
  const settings = readSettings({
    ...REQUIRED_ENVIRONMENT,
    DATABASE_URL: testDatabase.url,
    MAIL_FROM: 'Dayline <hello@dayline.example>',
    PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'dayline-photos-')),
  });
  const dependencies = await createDependencies(
    settings,
    pino({ level: 'error' }),
  );

  await work(dependencies);
  await dependencies.pool.end();
  await testDatabase.drop();
  await rm(settings.photoDirectory, { recursive: true });
}

/** Deletes what the previous server stored. That server must have stopped. */
export async function resetWorkerDependencies(
  dependencies: ServerDependencies,
): Promise<void> {
  const { pool } = dependencies;
  // A request's handler outlives its connection.
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  await deleteStoredData(dependencies);
}
