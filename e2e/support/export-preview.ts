import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Bundles the browser preview once per run, into `PREVIEW_DIRECTORY`. Returns the teardown. */
export default async function exportPreview(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dayline-preview-'));
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: new URL('../../dev', import.meta.url),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
