import type { ServerDependencies } from '@dayline/server/dependencies';
import { users } from '@dayline/server/models/tables/accounts';
import pg from 'pg';
import { seedDatabase } from '../seed/seed-database';

const CONNECT_TIMEOUT_MS = 5000;

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURI(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)}`,
      );
    }
  } catch (cause) {
    // A refusal on both addresses of localhost is an AggregateError with no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at DATABASE_URL (${url.host}) is not usable: ${message || code}`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Uses this machine's timezone, so that the salon is open in the developer's working hours. */
export async function seedDatabaseIfEmpty(
  dependencies: ServerDependencies,
): Promise<void> {
  const userCount = await dependencies.database.$count(users);
  if (userCount > 0) return;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await seedDatabase(dependencies, {
    timezone: timeZone,
    hasLongHistory: true,
  });
}
