import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { findFreePort } from '../runner/ports';

const OUTPUT_TIMEOUT_MS = 100_000;

export async function listenOnFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  return {
    port: server.address().port,
    close: () => once(server.close(), 'close'),
  };
}

/** Runs `start.ts` on free ports, with its output piped as it is outside a terminal. */
export async function startDevCommand(overrides) {
  const settings = {
    PORT: await findFreePort(),
    RCT_METRO_PORT: await findFreePort(),
    PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'dayline-photos-')),
    ...overrides,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', 'start.ts'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, NODE_ENV: 'development', ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }

  // 'close' waits for every process that shares the pipes, Expo included.
  const result = once(child, 'close').then(async ([exitCode]) => {
    await rm(settings.PHOTO_DIRECTORY, { recursive: true });
    return { exitCode, output };
  });

  return {
    apiUrl: `http://localhost:${settings.PORT}`,
    previewUrl: `http://localhost:${settings.RCT_METRO_PORT}`,
    result,
    waitForOutput: (pattern) =>
      vi.waitFor(() => {
        const match = output.match(pattern);
        if (!match) throw new Error(`No match for ${pattern} in:\n${output}`);
        return match;
      }, OUTPUT_TIMEOUT_MS),
    getOutput: () => output,
    stop() {
      child.kill('SIGTERM');
      return result;
    },
  };
}
