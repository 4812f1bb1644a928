import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const DEFAULT_POSTGRESQL_PORT = 5432;

/**
 * A fault hits every open and new connection. With a `pattern`, it hits only
 * one that sends matching data, after the proxy has forwarded that data.
 */
export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** As a host does whose service has stopped. */
  resetConnections(pattern?: RegExp): void;
  /** Forwards nothing, not even a connection's end, as a network does that loses all packets. */
  discardTraffic(pattern?: RegExp): void;
  /** Forwards new connections again. Those that lost traffic stay silent. */
  restore(): void;
  close(): Promise<void>;
}

interface Fault {
  applyToSocket(socket: Socket): void;
  pattern?: RegExp;
}

/** Starts a proxy on a free loopback port for the service at `targetUrl`. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const targetPort = Number(target.port || DEFAULT_POSTGRESQL_PORT);
  const sockets = new Set<Socket>();
  const silentSockets = new WeakSet<Socket>();
  let activeFault: Fault | null = null;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    // Every error is followed by `close`.
    socket.on('error', () => undefined);
    return socket.setNoDelay().on('close', () => sockets.delete(socket));
  }

  function handleConnection(downstream: Socket): void {
    if (activeFault && !activeFault.pattern) {
      activeFault.applyToSocket(downstream);
    } else {
      forwardConnection(downstream);
    }
  }

  function forwardConnection(downstream: Socket): void {
    const upstream = trackSocket(
      connect({ host: target.hostname, port: targetPort, allowHalfOpen: true }),
    );
    forwardTraffic(downstream, upstream);
    forwardTraffic(upstream, downstream);
    downstream.on('data', (chunk) => {
      if (activeFault?.pattern?.test(chunk.toString())) {
        activeFault.applyToSocket(downstream);
        // `upstream` stays open, so the target reads `chunk`, but its response is lost.
        upstream.unpipe().resume();
      }
    });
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

  function startFault(fault: Fault): void {
    activeFault = fault;
    if (fault.pattern) return;
    for (const socket of sockets) fault.applyToSocket(socket);
  }

  // By default Node would answer the end of a silent connection with its own.
  const server = createServer({ allowHalfOpen: true }, (socket) =>
    handleConnection(trackSocket(socket)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // The address is a string only for a Unix socket.
  const { port } = server.address() as AddressInfo;
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    resetConnections: (pattern) =>
      startFault({ applyToSocket: resetSocket, pattern }),
    discardTraffic: (pattern) =>
      startFault({ applyToSocket: silenceSocket, pattern }),
    restore() {
      activeFault = null;
    },
    async close() {
      startFault({ applyToSocket: (socket) => socket.destroy() });
      await once(server.close(), 'close');
    },
  };
}
