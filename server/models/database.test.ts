import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import journal from '../migrations/meta/_journal.json';
import { countStatuses, createClient, sendInParallel } from '../test/client';
import { startDatabaseProxy } from '../test/database-proxy';
import { createEmptyShop } from '../test/shops';
import { createTestDatabase } from '../test/test-database';
import { dependencies, startSecondServer } from '../test/test-server';
import { openDatabase } from './database';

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
    const proxy = await startDatabaseProxy(dependencies.settings.databaseUrl);
    proxy.startOutage();

    await expect(openDatabase(proxy.url, logger)).rejects.toThrow(
      'DATABASE_URL',
    );
  });
});

describe('an outage of PostgreSQL', () => {
  async function startServerBehindProxy() {
    const shop = await createEmptyShop();
    const proxy = await startDatabaseProxy(dependencies.settings.databaseUrl);
    const url = await startSecondServer({ databaseUrl: proxy.url });
    const client = createClient({ url, token: shop.owner.token });
    const editShop = () => client.patch(`/shops/${shop.id}`, { name: 'Aura' });
    return { proxy, client, editShop };
  }

  it('fails the health check', async () => {
    const { proxy, client } = await startServerBehindProxy();
    await client.get('/health').expect(200);
    proxy.startOutage();

    const response = await client.get('/health');

    expect(response.body.code).toBe('unavailable');
  });

  describe.each([
    ['at the start of a transaction', /begin/],
    ['inside a transaction', /update "shops"/],
  ])('%s', (_, pattern) => {
    it('is answered with unavailable', async () => {
      const { proxy, editShop } = await startServerBehindProxy();
      proxy.startOutage(pattern);

      const response = await editShop();

      expect(response.body.code).toBe('unavailable');
    });

    it('costs the pool no connection', async () => {
      const { proxy, editShop } = await startServerBehindProxy();
      const poolSize = dependencies.pool.options.max;
      proxy.startOutage(pattern);
      await sendInParallel(poolSize, editShop);
      proxy.endOutage();

      const responses = await sendInParallel(poolSize, editShop);

      expect(countStatuses(responses)).toEqual({ 200: poolSize });
    });
  });
});
