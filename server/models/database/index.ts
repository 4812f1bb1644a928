import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../../migrations-directory';
import { isReadOnlyError, unwrapQueryError } from './errors';
import { startDatabaseMonitor, type DatabaseMonitor } from './monitor';
import { requireKnownSchema } from '../schema-version';

const CONNECT_TIMEOUT_MS = 30_000;
const KEEPALIVE_DELAY_MS = 10_000;

/** The pool closes the others after 10 s without use, and a new one has no prepared queries. */
const MIN_CONNECTION_COUNT = 2;

/** After it PostgreSQL frees the locks of a process that is frozen or cut off. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

/** The pool, or a transaction of `withTransaction`. Every query function takes either. */
export type Database = Omit<NodePgDatabase, 'transaction'>;

interface PooledDatabase {
  database: Database;
  pool: pg.Pool;
}

/** One instance for the life of each connection, so that it keeps its prepared queries. */
const connectionByClient = new WeakMap<pg.PoolClient, Database>();

/**
 * The pool's own `connectionTimeoutMillis` also limits the wait for a free
 * connection, which would fail the requests of a server that is only busy.
 */
class ClientWithConnectTimeout extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  }
}

class MonitoredPool extends pg.Pool {
  private readonly monitor: DatabaseMonitor;

  constructor(databaseUrl: string, monitor: DatabaseMonitor) {
    super({
      connectionString: databaseUrl,
      min: MIN_CONNECTION_COUNT,
      Client: ClientWithConnectTimeout,
      stream: monitor.createSocket,
      // For a connection that is lost while that of `monitor` still works.
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    });
    this.monitor = monitor;
  }

  override async end(): Promise<void> {
    await super.end();
    this.monitor.stop();
  }
}

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * graphile-worker 0.17 releases a connection twice if its LISTEN fails while
 * the runner stops. `pg.Pool` throws for that, which would end the process.
 */
class IdempotentReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    if (!callback) return super.connect();
    super.connect((error, client, releaseClient) => {
      let isAcquired = client !== undefined;
      callback(error, client, (releaseError) => {
        if (isAcquired) releaseClient(releaseError);
        isAcquired = false;
      });
    });
  }
}

/** Connects to `databaseUrl` and applies the pending migrations. */
export async function openDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<PooledDatabase> {
  await applyMigrations(databaseUrl);
  const monitor = startDatabaseMonitor(databaseUrl, logger);
  return wrapPool(new MonitoredPool(databaseUrl, monitor), logger);
}

/** Opens a pool that shares the monitor of `mainPool`, so it must end first. */
export function openSecondaryPool(
  mainPool: pg.Pool,
  logger: Logger,
  maxConnectionCount: number,
): PooledDatabase {
  const pool = new IdempotentReleasePool({
    ...mainPool.options,
    max: maxConnectionCount,
  });
  return wrapPool(pool, logger);
}

/**
 * Runs `work` in a transaction, whose first round trip also takes the advisory
 * locks called `lockNames`. Drizzle's own `transaction` never returns a
 * connection whose BEGIN fails, and reuses one whose ROLLBACK fails.
 */
export async function withTransaction<Result>(
  pool: pg.Pool,
  work: (transaction: Database) => Promise<Result>,
  lockNames: string[] = [],
): Promise<Result> {
  const openingStatements = [
    'begin',
    `set local idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`,
    ...lockNames.map(toLockStatement),
  ];
  const client = await pool.connect();
  try {
    await client.query(openingStatements.join('; '));
    const result = await work(getConnection(client));
    const { command } = await client.query('commit');
    if (command === 'ROLLBACK') {
      throw new Error('COMMIT ended in ROLLBACK: work caught a query error');
    }
    client.release();
    return result;
  } catch (error) {
    // After a failover, only a new connection reaches the new primary.
    const shouldClose = isReadOnlyError(error);
    await client.query('rollback').then(
      () => client.release(shouldClose),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Waits for the lock called `name` and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Database,
  name: string,
): Promise<void> {
  await transaction.execute(toLockStatement(name));
}

function toLockStatement(name: string): string {
  return `select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(name)}, 0))`;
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

function wrapPool(pool: pg.Pool, logger: Logger): PooledDatabase {
  // An error event without a listener would end the process.
  pool.on('connect', (client) =>
    client.on('error', ({ message: reason }) =>
      logger.warn({ reason }, 'database connection lost'),
    ),
  );
  // It repeats the event of an idle client.
  pool.on('error', () => undefined);
  return { database: drizzle({ client: pool, casing: 'snake_case' }), pool };
}

function getConnection(client: pg.PoolClient): Database {
  const connection =
    connectionByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  connectionByClient.set(client, connection);
  return connection;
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
    }).catch((error: Error) => {
      throw new Error(`A migration failed: ${unwrapQueryError(error).message}`);
    });
    await requireKnownSchema(client);
    await migrateJobQueue({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}
