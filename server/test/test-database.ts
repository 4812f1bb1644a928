import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/dayline';

export interface TestDatabase {
  name: string;
  url: string;
  /** Drops the database, ending any connection that is still open. */
  drop: () => Promise<void>;
}

/**
 * Creates a uniquely named database on the server of `DATABASE_URL`: an empty
 * one, or a copy of `templateName`, to which nothing may be connected.
 */
export async function createTestDatabase(
  templateName = 'template1',
): Promise<TestDatabase> {
  const name = `dayline_test_${randomBytes(8).toString('hex')}`;
  await executeOnServer(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => executeOnServer(`drop database ${name} with (force)`),
  };
}

function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Connects to `postgres`, since the database that `DATABASE_URL` names may not exist. */
async function executeOnServer(statement: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at DATABASE_URL is not usable: ${cause.message || cause.code}`,
    );
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
