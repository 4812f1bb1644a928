import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildSite } from '@dayline/dev/runner/site';

/** Creates `BUILD_DIRECTORY` with the booking site in it, once per run. Returns the teardown. */
export default async function createBuildDirectory(): Promise<
  () => Promise<void>
> {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'dayline-build-'));
  await buildSite(join(buildDirectory, 'site'));
  process.env.BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}
