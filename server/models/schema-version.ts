import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Client } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../migrations-directory';

/**
 * Throws if a newer build has migrated the database. Drizzle accepts that, and
 * this build would then write without the rules of the newer schema.
 */
export async function requireKnownSchema(client: Client): Promise<void> {
  const knownCount = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  }).length;
  const { rows } = await client.query(
    'select id from drizzle.__drizzle_migrations',
  );
  if (rows.length > knownCount) {
    throw new Error(
      `The database at DATABASE_URL has ${rows.length} migrations, and this build only ${knownCount}. ` +
        'Start the newer build, or restore a backup from before the upgrade.',
    );
  }
}
