import { once } from 'node:events';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { postBooking } from '../../test/fixtures/bookings';
import { countStatuses, createClient, sendInParallel } from '../../test/client';
import { startDatabaseProxy } from '../../test/database-proxy';
import { createEmptyShop, createShop } from '../../test/fixtures/shops';
import { createTestDatabase } from '../../test/test-database';
import { dependencies, startSecondServer } from '../../test/test-server';
import { openDatabase, withTransaction } from './index';

const logger = pino({ enabled: false });

describe('openDatabase', () => {
  it('applies each migration once when servers start together', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);

    const databases = await Promise.all(
      Array.from({ length: 5 }, () => openDatabase(url, logger)),
    );
    onTestFinished(() => Promise.all(databases.map(({ pool }) => pool.end())));

    const { rows } = await databases[0].pool.query(
      'select * from drizzle.__drizzle_migrations',
    );
    expect(rows).toHaveLength(journal.entries.length);
  });

  it('names DATABASE_URL when it cannot connect', async () => {
    const proxy = await startDatabaseProxy();
    proxy.resetConnections();

    await expect(openDatabase(proxy.url, logger)).rejects.toThrow(
      'DATABASE_URL',
    );
  });
});

describe('withTransaction', () => {
  async function openPool() {
    const { pool } = await openDatabase(
      dependencies.settings.databaseUrl,
      logger,
    );
    onTestFinished(() => pool.end());
    return pool;
  }

  it('rejects if its work catches a failed statement, which aborts the transaction', async () => {
    const transaction = withTransaction(dependencies.pool, (database) =>
      database.execute('select 1 / 0').catch(() => undefined),
    );

    await expect(transaction).rejects.toThrow('ROLLBACK');
  });

  it('closes a connection whose ROLLBACK fails', async () => {
    const pool = await openPool();
    const acquisition = once(pool, 'acquire');

    const transaction = withTransaction(pool, async () => {
      const [client] = await acquisition;
      vi.spyOn(client, 'query').mockRejectedValue(new Error('out of memory'));
      throw new Error('Refused');
    });

    await expect(transaction).rejects.toThrow('Refused');
    expect(pool.totalCount).toBe(0);
  });

  it('closes a read-only connection, so that the next one reaches the new primary', async () => {
    const pool = await openPool();
    await pool.query('set default_transaction_read_only = on');
    const deleteShops = () =>
      withTransaction(pool, (database) =>
        database.execute('delete from shops'),
      );
    await expect(deleteShops()).rejects.toThrow();

    await expect(deleteShops()).resolves.toMatchObject({ command: 'DELETE' });
  });
});

describe('a booking whose COMMIT gets no response', () => {
  it('is found by its retry', async () => {
    const shop = await createShop({ capacity: 2 });
    const proxy = await startDatabaseProxy();
    const client = createClient({
      url: await startSecondServer({ databaseUrl: proxy.url }),
      token: shop.owner.token,
      basePath: `/shops/${shop.id}`,
    });
    proxy.resetConnections(/\bcommit\b/);
    await postBooking(shop, { clientId: 'draft-1' }, client).expect(503);
    proxy.restore();

    const response = await postBooking(shop, { clientId: 'draft-1' }, client);

    expect(response.status).toBe(200);
  });
});

describe('an outage of PostgreSQL', () => {
  async function startServerBehindProxy() {
    const shop = await createEmptyShop();
    const proxy = await startDatabaseProxy();
    const url = await startSecondServer({ databaseUrl: proxy.url });
    const client = createClient({ url, token: shop.owner.token });
    const editShop = () => client.patch(`/shops/${shop.id}`, { name: 'Aura' });
    return { proxy, editShop };
  }

  describe.each([
    ['at the start of a transaction', /begin/],
    ['inside a transaction', /update "shops"/],
  ])('%s', (_, pattern) => {
    it('is answered with unavailable', async () => {
      const { proxy, editShop } = await startServerBehindProxy();
      proxy.resetConnections(pattern);

      const response = await editShop();

      expect(response.body.code).toBe('unavailable');
    });

    it('costs the pool no connection', async () => {
      const { proxy, editShop } = await startServerBehindProxy();
      const poolSize = dependencies.pool.options.max;
      proxy.resetConnections(pattern);
      await sendInParallel(poolSize, editShop);
      proxy.restore();

      const responses = await sendInParallel(poolSize, editShop);

      expect(countStatuses(responses)).toEqual({ 200: poolSize });
    });
  });
});
