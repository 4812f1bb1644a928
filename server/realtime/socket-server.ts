import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { ApiError, MAX_FRAME_BYTES } from '@dayline/core';
import { WebSocketServer } from 'ws';
import type { ServerDependencies } from '../dependencies';
import { ClientSocket } from './client-socket';
import { startEventListener } from './event-listener';
import { SocketRegistry } from './socket-registry';
import { authenticateUpgrade, ignoreUpgrade, isSocketRequest } from './upgrade';
import { addHandshakeListeners, sendUpgradeError } from './upgrade-response';

const SERVER_OPTIONS = {
  noServer: true,
  clientTracking: false,
  maxPayload: MAX_FRAME_BYTES,
  // One frame per turn of the event loop, so that a burst cannot hold up other sockets.
  allowSynchronousEvents: false,
  // In ms. A client that never answers the close frame must not delay a shutdown.
  closeTimeout: 1000,
};

export interface SocketServer {
  /** Handles the upgrade requests of `httpServer`. */
  handleUpgrades(httpServer: Server): void;
  /** Closes every socket and the LISTEN connection. */
  stop(): Promise<void>;
}

export async function startSocketServer(
  dependencies: ServerDependencies,
): Promise<SocketServer> {
  const server = new WebSocketServer(SERVER_OPTIONS);
  addHandshakeListeners(dependencies, server);
  const registry = new SocketRegistry();
  const listener = await startEventListener(dependencies, registry);

  async function acceptUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    const session = await authenticateUpgrade(dependencies, request);
    if (!listener.isListening()) {
      throw new ApiError(
        'unavailable',
        'The LISTEN connection to PostgreSQL is closed',
      );
    }
    server.handleUpgrade(request, stream, head, (webSocket) =>
      registry.addSocket(new ClientSocket(dependencies, webSocket, session)),
    );
  }

  function handleSocketRequest(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): void {
    // Node has removed its own listener, and an unhandled reset would end the process.
    stream.on('error', () => stream.destroy());
    acceptUpgrade(request, stream, head).catch((error: Error) =>
      sendUpgradeError(dependencies, request, error),
    );
  }

  return {
    handleUpgrades(httpServer) {
      httpServer.on('upgrade', (request, stream, head) => {
        if (isSocketRequest(request)) {
          handleSocketRequest(request, stream, head);
        } else {
          ignoreUpgrade(httpServer, request, stream, head);
        }
      });
    },
    async stop() {
      await Promise.all([listener.stop(), registry.closeSockets('shutdown')]);
    },
  };
}
