import { sql } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../migrations-directory';

const CONNECT_TIMEOUT_MS = 5000;

/** The pool or one of its transactions. Every query function takes either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type DatabasePool = Database & { $client: pg.Pool };

const connectionByClient = new WeakMap<pg.PoolClient, Database>();
const connectionByTransaction = new WeakMap<Database, Database>();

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
): Promise<DatabasePool> {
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

  const database = drizzle({ client: pool, casing: 'snake_case' });
  database.transaction = (work, config) =>
    withConnection(pool, (connection) =>
      connection.transaction((transaction) => {
        connectionByTransaction.set(transaction, connection);
        return work(transaction);
      }, config),
    );
  return database;
}

export async function closeDatabase(database: DatabasePool): Promise<void> {
  await database.$client.end();
}

/** Finds the pooled connection on which `transaction` runs. It outlives the transaction. */
export function findConnection(transaction: Database): Database | undefined {
  return connectionByTransaction.get(transaction);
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

/**
 * Drizzle never returns a pooled connection whose BEGIN fails, so outages would
 * drain the pool for good. Transactions borrow their connection here instead.
 */
async function withConnection<Result>(
  pool: pg.Pool,
  work: (connection: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const connection =
      connectionByClient.get(client) ??
      drizzle({ client, casing: 'snake_case' });
    connectionByClient.set(client, connection);
    return await work(connection);
  } finally {
    client.release();
  }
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
  } finally {
    await client.end();
  }
}
