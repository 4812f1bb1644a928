import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { findFreePort } from './runner/ports';

const SERVER_ENTRY = fileURLToPath(
  new URL('../server/dist/index.js', import.meta.url),
);

export interface ServerProcess {
  child: ChildProcess;
  port: number;
  url: string;
  /** Each line of standard output and standard error so far. */
  logLines: string[];
  /** Null if a signal ended the process. */
  exitCode: Promise<number | null>;
}

/**
 * Starts the production build with `settings`, on a free port unless they name
 * one. Resolves when it listens, and rejects with its output if it exits first.
 */
export async function startServerProcess(
  settings: NodeJS.Dict<string>,
): Promise<ServerProcess> {
  const port = Number(settings.PORT ?? (await findFreePort()));
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [SERVER_ENTRY], {
    env: {
      NODE_ENV: 'production',
      PORT: String(port),
      PUBLIC_URL: url,
      MAIL_FROM: 'Dayline <hello@dayline.example>',
      // The limiter still counts every request, but refuses none.
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...settings,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logLines: string[] = [];

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', (line) => {
        logLines.push(line);
        if (line.includes('"listening"')) resolve();
      });
    }
    child.on('close', (code) => {
      const output = logLines.join('\n');
      reject(new Error(`The server exited with code ${code}: ${output}`));
    });
  });
  return { child, port, url, logLines, exitCode };
}

/** Sends `signal` to `server`, and resolves to its exit code. */
export function stopServerProcess(
  server: ServerProcess,
  signal: NodeJS.Signals,
): Promise<number | null> {
  server.child.kill(signal);
  return server.exitCode;
}
