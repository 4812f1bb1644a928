/**
 * Detects a PostgreSQL that has gone silent. A timeout on queries or on the
 * pool's queue could not tell that from a slow statement or a busy server.
 */
import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

export const HEARTBEAT_INTERVAL_MS = 1000;
export const MAX_SILENT_INTERVAL_COUNT = 4;

/** The SQLSTATE of a server that is starting, recovering or shutting down. */
const CANNOT_CONNECT_NOW = '57P03';

export interface DatabaseMonitor {
  /** For pg's `stream` option. In an outage an open socket is destroyed, and a new one fails at once. */
  createSocket(): Socket;
  /** Also destroys the sockets that are still open. */
  stop(): void;
}

class RefusedSocket extends Socket {
  override connect(): this {
    return this.destroy(createOutageError());
  }
}

/** Sends a heartbeat query to `databaseUrl` on a connection of its own. */
export function startDatabaseMonitor(
  databaseUrl: string,
  logger: Logger,
): DatabaseMonitor {
  const sockets = new Set<Socket>();
  let isReachable = true;
  // Not elapsed time, which also passes while this process is too busy to read a response.
  let silentIntervalCount = 0;

  const heartbeatPool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'heartbeat',
    max: 1,
    stream: createTrackedSocket,
  });
  // The next heartbeat replaces a lost connection, but an error event needs a listener.
  heartbeatPool.on('error', () => undefined);

  function createTrackedSocket(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    return socket.on('close', () => sockets.delete(socket));
  }

  function sendHeartbeat(): void {
    const isPending = heartbeatPool.totalCount > heartbeatPool.idleCount;
    if (isPending) return;
    heartbeatPool.query('select 1').then(recordResponse, (error) => {
      if (isFromRunningServer(error)) recordResponse();
    });
  }

  function recordResponse(): void {
    if (!isReachable) logger.info('database reachable');
    isReachable = true;
    silentIntervalCount = 0;
  }

  function recordOutage(): void {
    if (isReachable) logger.error('database unreachable');
    isReachable = false;
    silentIntervalCount = 0;
    for (const socket of sockets) socket.destroy(createOutageError());
  }

  sendHeartbeat();
  const timer = setInterval(() => {
    silentIntervalCount += 1;
    if (silentIntervalCount > MAX_SILENT_INTERVAL_COUNT) recordOutage();
    else sendHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    createSocket: () =>
      isReachable ? createTrackedSocket() : new RefusedSocket(),
    stop() {
      clearInterval(timer);
      void heartbeatPool.end();
      for (const socket of sockets) socket.destroy();
    },
  };
}

/** Such as "too many clients", during which the open connections still work. */
function isFromRunningServer(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code !== CANNOT_CONNECT_NOW;
}

/**
 * Worded like pg's own errors for a lost connection. It has no `code`, since
 * graphile-worker waits up to 3 minutes after 57P03, EHOSTUNREACH or ETIMEDOUT.
 */
function createOutageError(): Error {
  return new Error('Connection terminated: PostgreSQL answers no heartbeat');
}
