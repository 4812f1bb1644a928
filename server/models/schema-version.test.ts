import { expect, it, onTestFinished } from 'vitest';
import { executeSql, startSecondServer } from '../test/test-server';

it('refuses to start on a database that a newer build has migrated', async () => {
  await executeSql(
    `insert into drizzle.__drizzle_migrations (hash, created_at)
     select 'newer', max(created_at) + 1 from drizzle.__drizzle_migrations`,
  );
  onTestFinished(() =>
    executeSql(`delete from drizzle.__drizzle_migrations where hash = 'newer'`),
  );

  await expect(startSecondServer()).rejects.toThrow('Start the newer build');
});
