import type { ServerDependencies } from '../dependencies';

export interface JobWorker {
  /** Resolves when the jobs in progress have finished. */
  stop(): Promise<void>;
}

export async function startJobWorker(
  dependencies: ServerDependencies,
): Promise<JobWorker> {
  void dependencies;
  return { stop: async () => undefined };
}
