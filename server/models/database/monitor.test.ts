import pg from 'pg';
import { pino } from 'pino';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { sendInParallel } from '../../test/client';
import { startDatabaseProxy } from '../../test/database-proxy';
import { dependencies } from '../../test/test-server';
import { openDatabase, withTransaction } from './index';
import { isConnectionError } from './errors';
import { HEARTBEAT_INTERVAL_MS, MAX_SILENT_INTERVAL_COUNT } from './monitor';

const OUTAGE_INTERVAL_COUNT = MAX_SILENT_INTERVAL_COUNT + 1;
const CANNOT_CONNECT_NOW = '57P03';
const TOO_MANY_CONNECTIONS = '53300';

let proxy;
let pool;
let poolQuery;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  poolQuery = vi.spyOn(pg.Pool.prototype, 'query');
  proxy = await startDatabaseProxy();
  ({ pool } = await openDatabase(proxy.url, pino({ enabled: false })));
  onTestFinished(() => pool.end());
  await waitForHeartbeats();
});

function waitForHeartbeats() {
  return Promise.allSettled(poolQuery.mock.results.map(({ value }) => value));
}

async function runHeartbeats(count) {
  for (let index = 0; index < count; index += 1) {
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await waitForHeartbeats();
  }
}

describe('a PostgreSQL that answers no heartbeat', () => {
  let errors;

  beforeEach(async () => {
    await pool.query('select 1');
    proxy.discardTraffic();
    const pendingErrors = sendInParallel(pool.options.max * 3, () =>
      pool.query('select 1').catch((error) => error),
    );
    vi.advanceTimersByTime(OUTAGE_INTERVAL_COUNT * HEARTBEAT_INTERVAL_MS);
    errors = await pendingErrors;
  });

  it('fails the queries that are sent, connecting or queued', () => {
    expect(errors.filter((error) => !isConnectionError(error))).toEqual([]);
  });

  it('is used again after one answer', async () => {
    proxy.restore();
    await waitForHeartbeats();
    await runHeartbeats(1);

    await expect(pool.query('select 1')).resolves.toMatchObject({
      rowCount: 1,
    });
  });
});

describe('a PostgreSQL that refuses each heartbeat', () => {
  async function refuseHeartbeats(code) {
    poolQuery.mockRejectedValue(
      Object.assign(new pg.DatabaseError(), { code }),
    );
    await runHeartbeats(OUTAGE_INTERVAL_COUNT);
    poolQuery.mockRestore();
  }

  it('counts as unreachable while it starts up', async () => {
    await refuseHeartbeats(CANNOT_CONNECT_NOW);

    await expect(pool.query('select 1')).rejects.toThrow('no heartbeat');
  });

  it('stays in use at its connection limit', async () => {
    await refuseHeartbeats(TOO_MANY_CONNECTIONS);

    await expect(pool.query('select 1')).resolves.toMatchObject({
      rowCount: 1,
    });
  });
});

describe('a statement that waits for a lock', () => {
  /** Resolves to the statement's result, which arrives after `action`. */
  async function runDuringStatement(action) {
    const statement = 'select pg_advisory_xact_lock(1)';
    const client = await pool.connect();
    let result;
    await withTransaction(dependencies.pool, async (transaction) => {
      await transaction.execute(statement);
      result = client.query(statement).finally(() => client.release());
      await action();
    });
    return result;
  }

  it('outlasts the heartbeat timeout', async () => {
    const result = await runDuringStatement(() =>
      runHeartbeats(OUTAGE_INTERVAL_COUNT * 2),
    );

    expect(result.rowCount).toBe(1);
  });

  it("outlasts the loss of the heartbeat's connection", async () => {
    const result = await runDuringStatement(async () => {
      proxy.resetConnections(/select 1/);
      await runHeartbeats(1);
      proxy.restore();
      await runHeartbeats(OUTAGE_INTERVAL_COUNT);
    });

    expect(result.rowCount).toBe(1);
  });
});
