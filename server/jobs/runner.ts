import { EventEmitter } from 'node:events';
import { run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies';
import {
  releaseWorkerPool,
  type WorkerPoolState,
} from '../services/notifications/job-recovery';
import { createRunnerOptions } from './runner-options';

/** A runner stops at the first result that it cannot record, so only recent jobs can be unrecorded. */
const RECENT_JOB_COUNT = 1000;

/** Runs one task list, with a new graphile-worker pool after each failure of PostgreSQL. */
export class JobRunner {
  /** Set while the pool can hold jobs. */
  workerPool: WorkerPoolState | null = null;
  private readonly dependencies: ServerDependencies;
  private readonly taskList: TaskList;

  constructor(dependencies: ServerDependencies, taskList: TaskList) {
    this.dependencies = dependencies;
    this.taskList = taskList;
  }

  /** Releases the previous pool, then runs jobs until `stopRequest` or a failed query on the queue. */
  async runJobs(stopRequest: Promise<unknown>): Promise<void> {
    const { dependencies, taskList } = this;
    if (this.workerPool) await releaseWorkerPool(dependencies, this.workerPool);
    this.workerPool = null;

    const events: WorkerEvents = new EventEmitter();
    const workerExits: Promise<void>[] = [];
    events.on('worker:create', ({ worker }) =>
      workerExits.push(worker.promise),
    );
    this.trackWorkerPool(events);
    const failure = waitForFailure(events);
    const options = createRunnerOptions(dependencies, taskList);
    const runner = await run({ ...options, events });

    await Promise.race([stopRequest, failure, runner.promise]);
    const exit = Promise.allSettled([runner.stop(), runner.promise]);
    // After several unrecorded results, graphile-worker 0.17 never finishes its exit.
    await Promise.race([exit, failure]);
    await Promise.allSettled(workerExits);
  }

  private trackWorkerPool(events: WorkerEvents): void {
    const succeededJobIds: string[] = [];
    events.on('pool:create', ({ workerPool: { id } }) => {
      this.workerPool = { id, succeededJobIds };
    });
    events.on('job:success', ({ job }) => {
      succeededJobIds.push(job.id);
      if (succeededJobIds.length > RECENT_JOB_COUNT) succeededJobIds.shift();
    });
  }
}

/** Either failure can leave a job locked: its result was not written, or the response that held it was lost. */
function waitForFailure(events: WorkerEvents): Promise<unknown> {
  return new Promise((resolve) => {
    events.on('pool:fatalError', resolve);
    events.on('worker:getJob:error', resolve);
  });
}
