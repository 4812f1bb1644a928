import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the ephemeral ports, which the system can assign to any other socket. */
let nextPort = randomInt(20_000, 30_000);

/** Returns a port for a child process. It stays free while that process starts or restarts. */
export function findFreePort(): Promise<number> {
  const port = nextPort;
  nextPort += 1;
  return requireFreePort('PORT', port).then(() => port, findFreePort);
}

/** Throws an error that names `settingName` unless a server can listen on `port`. */
export async function requireFreePort(
  settingName: string,
  port: number,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch (cause) {
    throw new Error(
      `${settingName} ${port} is in use or not allowed. Set ${settingName} to a free port.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}
