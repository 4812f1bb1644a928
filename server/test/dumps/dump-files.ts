/** A dump is a directory beside this file, named for its last migration. */
import { execFile } from 'node:child_process';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

/** Comments, psql's meta-commands, and a parameter that PostgreSQL 15 and 16 lack. */
const OMITTED_LINES =
  /^(--.*|\\(un)?restrict .*|SET transaction_timeout .*)\n+/gm;

/** Oldest first. */
export async function listDumpNames() {
  const fileNames = await readdir(import.meta.dirname);
  return fileNames.filter((fileName) => /^\d+$/.test(fileName)).sort();
}

export function getPhotoDirectory(dumpName) {
  return join(import.meta.dirname, dumpName, 'photos');
}

function getSqlPath(dumpName) {
  return join(import.meta.dirname, dumpName, 'database.sql');
}

/** Uses a connection of its own, since a dump empties the session's `search_path`. */
export async function loadDump(dumpName, databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(getSqlPath(dumpName), 'utf8'));
  } finally {
    await client.end();
  }
}

export async function writeDump(dumpName, { databaseUrl, photoDirectory }) {
  const { stdout } = await promisify(execFile)('pg_dump', [
    '--no-owner',
    '--no-privileges',
    '--column-inserts',
    '--rows-per-insert=1000',
    databaseUrl,
  ]);
  await cp(photoDirectory, getPhotoDirectory(dumpName), { recursive: true });
  await writeFile(getSqlPath(dumpName), stdout.replace(OMITTED_LINES, ''));
}
