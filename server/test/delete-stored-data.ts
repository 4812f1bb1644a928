import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerDependencies } from '../dependencies';

/** Deletes every row, job and photo file. The other tables cascade from these. */
export async function deleteStoredData({
  pool,
  settings,
}: ServerDependencies): Promise<void> {
  await pool.query(`
    delete from shops;
    delete from retired_slugs;
    delete from users;
    delete from sign_in_codes;
    delete from rate_limits;
    delete from worker_heartbeats;
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs;
  `);
  for (const fileName of await readdir(settings.photoDirectory)) {
    await rm(join(settings.photoDirectory, fileName), { force: true });
  }
}
