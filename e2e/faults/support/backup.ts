import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Deployment } from '@dayline/dev/deployment';
import { vi } from 'vitest';
import { WAIT_OPTIONS } from './notifications';

const ROOT_URL = new URL('../../../', import.meta.url);

interface BackupSettings {
  DATABASE_URL: string;
  PHOTO_DIRECTORY: string;
  BACKUP_DIRECTORY: string;
}

interface OwnerRole {
  databaseUrl: string;
  /** Drops the role with its tables, so stop its server processes first. */
  drop(): Promise<void>;
}

/** Runs the first shell block under `heading` in docs/operations.md, and rejects if a command fails. */
export async function runDocumentedCommands(
  heading: string,
  settings: BackupSettings,
): Promise<void> {
  const page = await readFile(new URL('docs/operations.md', ROOT_URL), 'utf8');
  const section = page.split(`\n## ${heading}\n`)[1];
  const commands = section?.match(/```sh\n(.*?)```/s)?.[1];
  if (!commands) throw new Error(`No shell block follows "## ${heading}"`);
  await promisify(execFile)('sh', ['-eu', '-c', commands], {
    cwd: ROOT_URL,
    env: { ...process.env, ...settings },
  });
}

/** Calls `runBackup`, and runs `change` after its pg_dump has taken a snapshot and before it ends. */
export async function changeDuringDump(
  { database }: Deployment,
  runBackup: () => Promise<void>,
  change: () => Promise<void>,
): Promise<void> {
  const client = await database.connect();
  // pg_dump locks every table, and a running server never reads this one.
  await client.query('begin; lock table drizzle.__drizzle_migrations');

  async function isDumpWaiting(): Promise<boolean> {
    const { rows } = await client.query(
      `select from pg_locks
       where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
    );
    return rows.length > 0;
  }

  await Promise.all([
    runBackup(),
    vi
      .waitUntil(isDumpWaiting, WAIT_OPTIONS)
      .then(change)
      // Closing the connection releases the lock.
      .finally(() => client.release(true)),
  ]);
}

/**
 * Makes a new role without special rights the owner of the deployment's database.
 * A user of `DATABASE_URL` who is no superuser is such an owner already.
 */
export async function createOwnerRole({
  database,
  databaseUrl,
}: Deployment): Promise<OwnerRole> {
  const { rows } = await database.query('show is_superuser');
  if (rows[0].is_superuser === 'off') {
    return { databaseUrl, drop: () => Promise.resolve() };
  }

  const url = new URL(databaseUrl);
  const name = url.pathname.slice(1);
  url.username = name;
  url.password = randomBytes(16).toString('hex');
  await database.query(`
    create role ${name} login password '${url.password}';
    alter database ${name} owner to ${name}`);
  return {
    databaseUrl: url.href,
    async drop() {
      await database.query(`
        alter database ${name} owner to current_user;
        drop owned by ${name} cascade;
        drop role ${name}`);
    },
  };
}
