import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { ServerDependencies } from '../dependencies';

export interface SocketServer {
  /** The listener for an HTTP server's `upgrade` event. */
  handleUpgrade: (
    request: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ) => void;
  /** Closes every socket and the LISTEN connection. */
  stop(): Promise<void>;
}

export async function startSocketServer(
  dependencies: ServerDependencies,
): Promise<SocketServer> {
  void dependencies;
  const server = new WebSocketServer({ noServer: true });
  return {
    handleUpgrade: (request, socket, head) =>
      server.handleUpgrade(request, socket, head, () => undefined),
    stop: async () => server.clients.forEach((socket) => socket.terminate()),
  };
}
