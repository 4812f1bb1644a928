import { shops } from '@dayline/server/models/tables/shops';
import { users } from '@dayline/server/models/tables/accounts';
import { upsertUser } from '@dayline/server/models/accounts/users';
import { createTestDatabase } from '@dayline/server/test/test-database';
import { expect, it } from 'vitest';
import { withEmptyDatabase } from '../test/seeded-salon';
import { createDatabaseIfMissing, seedDatabaseIfEmpty } from './database';

const NOW = '2027-01-08T18:42:00.000Z';

it('creates a missing database', async () => {
  const testDatabase = await createTestDatabase();
  await testDatabase.drop();

  await createDatabaseIfMissing(testDatabase.url);

  // `drop` fails for a database that does not exist.
  await expect(testDatabase.drop()).resolves.toBeUndefined();
});

it('keeps the rows of an existing database', () =>
  withEmptyDatabase(NOW, async ({ database, settings }) => {
    await upsertUser(database, 'ada@mail.example', NOW);

    await createDatabaseIfMissing(settings.databaseUrl);

    expect(await database.$count(users)).toBe(1);
  }));

it('does not seed a database that has a user', () =>
  withEmptyDatabase(NOW, async (dependencies) => {
    await upsertUser(dependencies.database, 'ada@mail.example', NOW);

    await seedDatabaseIfEmpty(dependencies);

    expect(await dependencies.database.$count(shops)).toBe(0);
  }));
