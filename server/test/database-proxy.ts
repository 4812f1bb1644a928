import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Forwards to `databaseUrl` during the current test, so that the test can cause an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = [];
  let dropPattern = null;
  let stallPattern = null;

  const server = createServer((socket) => {
    sockets.push(socket);
    const upstream = connect(
      target.port || DEFAULT_POSTGRESQL_PORT,
      target.hostname,
    );
    socket.on('data', (chunk) => {
      if (dropPattern?.test(chunk.toString())) socket.destroy();
      if (stallPattern?.test(chunk.toString())) upstream.unpipe(socket);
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
      stallPattern = null;
    },
    /** Keeps each connection open, but forwards no response after a message which matches `pattern`. */
    stallResponses(pattern = /./s) {
      stallPattern = pattern;
    },
    dropConnections() {
      for (const socket of sockets) socket.destroy();
    },
  };
}
