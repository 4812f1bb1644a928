import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Forwards to `databaseUrl` during the current test, so that the test can cause an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  let dropPattern = null;
  let isStalled = false;

  const server = createServer((socket) => {
    const upstream = connect(
      target.port || DEFAULT_POSTGRESQL_PORT,
      target.hostname,
    );
    socket.on('data', (chunk) => {
      if (dropPattern?.test(chunk.toString())) socket.destroy();
      if (isStalled) upstream.unpipe(socket);
    });
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    /** Drops each connection after it has sent a message which matches `pattern`. */
    startOutage(pattern = /./s) {
      dropPattern = pattern;
    },
    endOutage() {
      dropPattern = null;
      isStalled = false;
    },
    /** Keeps each connection open, but forwards no response to its next message. */
    stallResponses() {
      isStalled = true;
    },
  };
}
