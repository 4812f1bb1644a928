import type { ServerFrame } from '@dayline/core';
import type { WebSocket } from 'ws';
import type { ServerDependencies } from '../dependencies';
import { hasSession } from '../services/access';
import { handleFrame } from './frames';
import type { SocketSession } from './session';

export const PING_INTERVAL_MS = 30_000;

/** Output that the operating system has not taken yet, beyond which the reader counts as too slow. */
const MAX_BUFFERED_BYTES = 256 * 1024;

const CLOSE_CODE_BY_REASON = {
  shutdown: 1001,
  unauthenticated: 1008,
  unavailable: 1013,
};
export type CloseReason = keyof typeof CLOSE_CODE_BY_REASON;

/** The server's end of one socket. */
export class ClientSocket {
  readonly session: SocketSession;
  /** Resolves once the socket is closed and its last frame is handled. */
  readonly finished: Promise<void>;
  private readonly dependencies: ServerDependencies;
  private readonly webSocket: WebSocket;
  private lastTask: Promise<void>;
  private pendingFrameCount = 0;
  private isResponsive = true;
  private isClosedByServer = false;

  constructor(
    dependencies: ServerDependencies,
    webSocket: WebSocket,
    session: SocketSession,
  ) {
    this.dependencies = { ...dependencies, logger: session.logger };
    this.webSocket = webSocket;
    this.session = session;
    this.lastTask = this.checkSession();

    // ws closes the socket itself, with code 1009 for a frame over the limit.
    webSocket.on('error', ({ code }: NodeJS.ErrnoException) =>
      session.logger.info({ errorCode: code }, 'frame failed'),
    );
    webSocket.on('pong', () => {
      this.isResponsive = true;
    });
    webSocket.on('message', (data, isBinary) =>
      this.enqueueFrame(isBinary ? null : data.toString()),
    );
    const pingTimer = setInterval(() => this.sendPing(), PING_INTERVAL_MS);
    this.finished = new Promise((resolve) => {
      webSocket.on('close', () => {
        clearInterval(pingTimer);
        resolve(this.lastTask);
      });
    });
  }

  sendFrame(frame: ServerFrame): void {
    if (this.webSocket.readyState !== this.webSocket.OPEN) return;
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.webSocket.terminate();
    } else {
      this.webSocket.send(JSON.stringify(frame));
    }
  }

  /** Also discards the pending frames. The client sends again what was not acknowledged. */
  close(reason: CloseReason): void {
    this.isClosedByServer = true;
    this.webSocket.close(CLOSE_CODE_BY_REASON[reason], reason);
  }

  /** A `session.ended` event during the upgrade found no socket to close. */
  private async checkSession(): Promise<void> {
    const { database } = this.dependencies;
    try {
      const isActive = await hasSession(database, this.session.tokenHash);
      if (!isActive) this.close('unauthenticated');
    } catch {
      this.close('unavailable');
    }
  }

  /** Reading pauses until the queue is empty, so TCP holds back a client that sends too fast. */
  private enqueueFrame(text: string | null): void {
    // A pong can be waiting behind the frames that have not been read.
    this.isResponsive = true;
    this.pendingFrameCount += 1;
    this.webSocket.pause();
    this.lastTask = this.lastTask.then(async () => {
      if (!this.isClosedByServer) {
        const answer = await handleFrame(this.dependencies, this.session, text);
        if (answer) this.sendFrame(answer);
      }
      this.pendingFrameCount -= 1;
      if (this.pendingFrameCount === 0) this.webSocket.resume();
    });
  }

  /** Drops the socket instead if it has sent nothing since the previous ping. */
  private sendPing(): void {
    if (this.isResponsive) this.webSocket.ping();
    else this.webSocket.terminate();
    this.isResponsive = false;
  }
}
