import { once } from 'node:events';
import { createServer } from 'node:net';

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
