import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { dependencies } from '../test/test-server';
import { NOW } from '../test/time';
import { withTransaction } from './database';
import { definePreparedQuery } from './prepared-query';
import { users } from './tables/accounts';
import { upsertUser } from './accounts/users';

function prepareUserQuery(database) {
  return database
    .select()
    .from(users)
    .where(eq(users.email, sql.placeholder('email')))
    .prepare('select_test_user');
}

describe('definePreparedQuery', () => {
  it('runs inside the transaction that it is given', async () => {
    const getUserQuery = definePreparedQuery(prepareUserQuery);
    const email = 'inside@example.com';
    await getUserQuery(dependencies.database).execute({ email });

    const rows = await withTransaction(
      dependencies.pool,
      async (transaction) => {
        await upsertUser(transaction, email, NOW);
        return getUserQuery(transaction).execute({ email });
      },
    );

    expect(rows).toHaveLength(1);
  });

  it('runs outside an open transaction when it is given the pool', async () => {
    const getUserQuery = definePreparedQuery(prepareUserQuery);
    const email = 'outside@example.com';

    const rows = await withTransaction(
      dependencies.pool,
      async (transaction) => {
        await upsertUser(transaction, email, NOW);
        await getUserQuery(transaction).execute({ email });
        return getUserQuery(dependencies.database).execute({ email });
      },
    );

    expect(rows).toEqual([]);
  });

  it('builds the query at most once for each connection', async () => {
    const prepare = vi.fn(prepareUserQuery);
    const getUserQuery = definePreparedQuery(prepare);
    const { pool } = dependencies;

    for (let index = 0; index < 20; index++) {
      await withTransaction(pool, async (transaction) =>
        getUserQuery(transaction),
      );
    }

    expect(prepare.mock.calls.length).toBeLessThanOrEqual(pool.totalCount);
  });
});
