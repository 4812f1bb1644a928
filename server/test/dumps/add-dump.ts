/** Migrates the newest dump, runs the SQL on standard input, and writes the result as a new dump. */
import { readdir } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { pino } from 'pino';
import { MIGRATIONS_DIRECTORY } from '../../migrations-directory';
import { openDatabase } from '../../models/database';
import { createTestDatabase } from '../test-database';
import {
  getPhotoDirectory,
  listDumpNames,
  loadDump,
  writeDump,
} from './dump-files';

async function getLastMigrationNumber() {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const sqlNames = fileNames.filter((fileName) => fileName.endsWith('.sql'));
  return sqlNames.sort().at(-1).split('_')[0];
}

const previousName = (await listDumpNames()).at(-1);
const dumpName = await getLastMigrationNumber();
if (dumpName === previousName) throw new Error(`Dump ${dumpName} exists`);

const { url: databaseUrl, drop } = await createTestDatabase();
try {
  await loadDump(previousName, databaseUrl);
  const { pool } = await openDatabase(databaseUrl, pino());
  await pool.query(await text(process.stdin)).finally(() => pool.end());
  const photoDirectory = getPhotoDirectory(previousName);
  await writeDump(dumpName, { databaseUrl, photoDirectory });
} finally {
  await drop();
}
