import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export default async function buildServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], {
    cwd: new URL('../../..', import.meta.url),
    // Vitest sets it to "test", for which Vite would bundle React's development build.
    env: { ...process.env, NODE_ENV: 'production' },
  });
}
