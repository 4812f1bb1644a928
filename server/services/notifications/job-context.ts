import type { ServerDependencies } from '../../dependencies';

/** The first parameter of a job. */
export interface JobContext extends ServerDependencies {
  /** Unique to the job, and the same in each of its attempts. */
  jobHash: string;
}
