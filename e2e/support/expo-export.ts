import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** With an empty cache, Metro transforms every module of React Native and the app. */
export const EXPORT_TIMEOUT_MS = 20 * 60_000;

/** Runs `expo export` in `workspace`, in production mode. */
export async function runExpoExport(
  workspace: 'client' | 'dev',
  exportArguments: string[],
): Promise<void> {
  await runExpoCommand(workspace, [
    'export',
    ...exportArguments,
    // Each further worker would load and warm up Babel again.
    '--max-workers=1',
  ]);
}

/** Resolves to the standard output of Expo's CLI. */
export async function runExpoCommand(
  workspace: 'client' | 'dev',
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', ...commandArguments],
    {
      cwd: new URL(`../../${workspace}`, import.meta.url),
      env: {
        ...process.env,
        API_URL: 'https://dayline.example',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        NODE_ENV: 'production',
        // Babel's short-lived syntax trees outgrow V8's default young generation.
        NODE_OPTIONS: '--max-semi-space-size=128 --v8-pool-size=1',
      },
    },
  );
  return stdout;
}
