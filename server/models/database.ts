import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../migrations-directory';

const CONNECT_TIMEOUT_MS = 5000;

/** The pool, or a transaction of `withTransaction`. Every query function takes either. */
export type Database = Omit<NodePgDatabase, 'transaction'>;

/** One instance for the life of each connection, so that it keeps its prepared queries. */
const connectionByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

/**
 * The pool's own `connectionTimeoutMillis` also limits the wait for a free
 * connection, which would fail requests that only queue behind a shop's lock.
 */
class ClientWithConnectTimeout extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  }
}

/** Connects to `databaseUrl` and applies the pending migrations. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<{ database: Database; pool: pg.Pool }> {
  await applyMigrations(databaseUrl);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    Client: ClientWithConnectTimeout,
  });
  // An error event without a listener would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return { database: drizzle({ client: pool, casing: 'snake_case' }), pool };
}

/**
 * Runs `work` in a transaction. Drizzle's own `transaction` on a pool never
 * returns a connection whose BEGIN fails, so outages would drain the pool.
 */
export async function withTransaction<Result>(
  pool: pg.Pool,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const connection =
      connectionByClient.get(client) ??
      drizzle({ client, casing: 'snake_case' });
    connectionByClient.set(client, connection);
    return await connection.transaction(() => work(connection));
  } finally {
    client.release();
  }
}

/** Waits for the lock called `name` and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Database,
  name: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.execute(sql`select 1`);
}

/** Returns the row of a statement that always yields one, such as an insert. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected 1 row, received 0');
  return row;
}

/** Returns the row of a query that yields at most one. */
export function getOptionalRow<Row>([row]: Row[]): Row | undefined {
  return row;
}

async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new ClientWithConnectTimeout({
    connectionString: databaseUrl,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL at DATABASE_URL is not usable: ${cause.message || cause.code}`,
    );
  });
  try {
    // Held until the connection ends, so processes that start together migrate in turn.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
    await migrateJobQueue({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}
