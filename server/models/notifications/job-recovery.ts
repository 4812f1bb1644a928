/** All times are PostgreSQL's, since the clocks of the processes can differ. */
import { lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database';
import { workerHeartbeats } from '../tables/worker-heartbeats';

export async function upsertHeartbeats(
  database: Database,
  workerPoolIds: string[],
): Promise<void> {
  if (workerPoolIds.length === 0) return;
  const updatedAt = sql`now()`;
  await database
    .insert(workerHeartbeats)
    .values(workerPoolIds.map((workerPoolId) => ({ workerPoolId, updatedAt })))
    .onConflictDoUpdate({
      target: workerHeartbeats.workerPoolId,
      set: { updatedAt },
    });
}

export async function deleteExpiredHeartbeats(
  database: Database,
  timeoutMs: number,
): Promise<void> {
  const cutoff = sql`now() - ${toInterval(timeoutMs)}`;
  await database
    .delete(workerHeartbeats)
    .where(lt(workerHeartbeats.updatedAt, cutoff));
}

/** A pool can take a job before its first heartbeat, so a lock newer than `timeoutMs` counts as one. */
export async function selectDeadWorkerPoolIds(
  database: Database,
  timeoutMs: number,
): Promise<string[]> {
  const { rows } = await database.execute<{ id: string }>(sql`
    select locked_by as id
    from graphile_worker.jobs
    where locked_by is not null
      and locked_by not in (select worker_pool_id from ${workerHeartbeats})
    group by locked_by
    having max(locked_at) < now() - ${toInterval(timeoutMs)}`);
  return rows.map(({ id }) => id);
}

/** Frees the jobs that a stopped worker pool still holds, and returns their ids. */
export async function unlockJobs(
  database: Database,
  workerPoolId: string,
): Promise<string[]> {
  const { rows } = await database.execute<{ id: string }>(
    sql`select id from graphile_worker.jobs where locked_by = ${workerPoolId}`,
  );
  await database.execute(
    sql`select graphile_worker.force_unlock_workers(array[${workerPoolId}])`,
  );
  return rows.map(({ id }) => id);
}

/** Skips a locked job. */
export async function deleteJobs(
  database: Database,
  jobIds: string[],
): Promise<void> {
  await database.execute(
    sql`select from graphile_worker.complete_jobs(${sql.param(jobIds)})`,
  );
}

/** Makes each failed job due in `maxDelayMs` at the latest. */
export async function updateRetryTimes(
  database: Database,
  maxDelayMs: number,
): Promise<void> {
  const latestRunAt = sql`now() + ${toInterval(maxDelayMs)}`;
  await database.execute(sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where attempts > 0 and run_at > ${latestRunAt}),
      run_at => ${latestRunAt}
    )`);
}

function toInterval(durationMs: number): SQL {
  return sql`${durationMs} * interval '1 millisecond'`;
}
