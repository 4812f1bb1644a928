import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRESQL_PORT = 5432;

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** Resets every open and new connection, as a host does whose service has stopped. */
  resetConnections(): void;
  /**
   * Keeps every open and new connection open but forwards nothing on it, not
   * even its end, as a network does that loses all packets.
   */
  discardTraffic(): void;
  /** Forwards new connections again. Those that lost traffic stay silent. */
  restore(): void;
  close(): Promise<void>;
}

/** Starts a proxy on a free loopback port for the service at `targetUrl`. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const targetPort = Number(target.port || DEFAULT_POSTGRESQL_PORT);
  const sockets = new Set<Socket>();
  const silentSockets = new WeakSet<Socket>();
  let handleConnection = forwardConnection;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    // Every error is followed by `close`.
    socket.on('error', () => undefined);
    return socket.setNoDelay().on('close', () => sockets.delete(socket));
  }

  function forwardConnection(downstream: Socket): void {
    const upstream = trackSocket(
      connect({ host: target.hostname, port: targetPort, allowHalfOpen: true }),
    );
    forwardTraffic(downstream, upstream);
    forwardTraffic(upstream, downstream);
  }

  function forwardTraffic(source: Socket, destination: Socket): void {
    source.pipe(destination);
    source.on('close', () => {
      if (!silentSockets.has(source)) destination.end();
    });
  }

  function silenceSocket(socket: Socket): void {
    silentSockets.add(socket);
    socket.unpipe().resume();
  }

  function resetSocket(socket: Socket): void {
    socket.resetAndDestroy();
  }

  function startFault(applyFault: (socket: Socket) => void): void {
    handleConnection = applyFault;
    for (const socket of sockets) applyFault(socket);
  }

  // By default Node would answer the end of a silent connection with its own.
  const server = createServer({ allowHalfOpen: true }, (socket) =>
    handleConnection(trackSocket(socket)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    resetConnections: () => startFault(resetSocket),
    discardTraffic: () => startFault(silenceSocket),
    restore() {
      handleConnection = forwardConnection;
    },
    async close() {
      startFault((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
