import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { buildSite } from '@dayline/dev/runner/site';

/** Builds the app's browser preview and the booking site once per run, under `BUILD_DIRECTORY`. Returns the teardown. */
export default async function buildApps(): Promise<() => Promise<void>> {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'dayline-build-'));
  await Promise.all([
    exportPreview(join(buildDirectory, 'preview')),
    buildSite(join(buildDirectory, 'site')),
  ]);
  process.env.BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}

async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: new URL('../../dev', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}
