import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, it } from 'vitest';
import drizzleConfig from './drizzle.config';
import { MIGRATIONS_DIRECTORY } from './migrations-directory';

async function readLatestSnapshot() {
  const directory = join(MIGRATIONS_DIRECTORY, 'meta');
  const fileNames = await readdir(directory);
  const latestName = fileNames
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  return JSON.parse(await readFile(join(directory, latestName), 'utf8'));
}

it('has a migration for every change to the tables', async () => {
  const tableModules = import.meta.glob('./models/tables/*.ts', {
    eager: true,
  });
  const latestSnapshot = await readLatestSnapshot();
  const currentSnapshot = generateDrizzleJson(
    Object.assign({}, ...Object.values(tableModules)),
    latestSnapshot.id,
    undefined,
    drizzleConfig.casing,
  );

  expect(await generateMigration(latestSnapshot, currentSnapshot)).toEqual([]);
});
