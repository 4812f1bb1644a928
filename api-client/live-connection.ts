import { SOCKET_PATH, type ClientFrame, type ServerFrame } from '@dayline/core';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;
const PING_INTERVAL_MS = 25_000;
/** How long the handshake, or the answer to a ping, may take. */
const RESPONSE_TIMEOUT_MS = 10_000;

type Socket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'
>;
export type SocketFactory = (url: string) => Socket;

/**
 * The server keeps no frames for a closed socket, so `connected` is the signal
 * to catch up. `disconnected` also follows each failed handshake.
 */
export type ConnectionEvent =
  ServerFrame | { type: 'connected' } | { type: 'disconnected' };
type Listener = (event: ConnectionEvent) => void;

/** The socket of one session. It reopens itself with backoff until `disconnect`. */
export class LiveConnection {
  isConnected = false;
  private readonly baseUrl: string;
  private readonly createSocket: SocketFactory;
  private readonly listeners = new Set<Listener>();
  private token: string | null = null;
  private socket: Socket | null = null;
  private failureCount = 0;
  /** The next reconnect, ping or timeout. At most one of them is due at a time. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    baseUrl: string,
    createSocket: SocketFactory = (url) => new WebSocket(url),
  ) {
    this.baseUrl = baseUrl;
    this.createSocket = createSocket;
  }

  /** Returns the unsubscribe function. */
  subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  connect(token: string): void {
    this.closeSocket();
    this.token = token;
    this.failureCount = 0;
    this.openSocket();
  }

  disconnect(): void {
    this.token = null;
    this.closeSocket();
  }

  /** Pings an open socket, or skips the wait for the next attempt. For a return to the foreground or the network. */
  checkConnection(): void {
    if (this.isConnected) this.sendPing();
    else if (this.token !== null && this.socket === null) this.openSocket();
  }

  /** Drops `frame` unless the socket is open. */
  sendFrame(frame: ClientFrame): void {
    if (this.isConnected) this.socket?.send(JSON.stringify(frame));
  }

  private openSocket(): void {
    const origin = this.baseUrl.replace(/^http/, 'ws');
    this.socket = this.createSocket(
      `${origin}${SOCKET_PATH}?token=${this.token}`,
    );
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = ({ data }) => this.handleFrame(JSON.parse(data));
    this.socket.onclose = () => this.scheduleReconnect();
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private handleOpen(): void {
    this.isConnected = true;
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
    this.emitEvent({ type: 'connected' });
  }

  private handleFrame(frame: ServerFrame): void {
    // Not on open, or a server that accepts and then closes would get no backoff.
    this.failureCount = 0;
    this.setTimer(() => this.sendPing(), PING_INTERVAL_MS);
    this.emitEvent(frame);
  }

  private sendPing(): void {
    this.setTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
    this.sendFrame({ type: 'ping' });
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    // A listener of `disconnected` can have ended the session.
    if (this.token === null) return;
    const maxDelayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads out the clients of a server that restarts.
    this.setTimer(
      () => this.openSocket(),
      maxDelayMs * (0.5 + Math.random() / 2),
    );
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    const { socket } = this;
    if (!socket) return;
    // A dead socket can report its close minutes later.
    socket.onmessage = socket.onclose = null;
    // React Native on Android ignores `close` during the handshake.
    socket.onopen = () => socket.close();
    socket.close();
    this.socket = null;
    this.isConnected = false;
    this.emitEvent({ type: 'disconnected' });
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private emitEvent(event: ConnectionEvent): void {
    // A copy, so that a listener which is added meanwhile does not get this event.
    for (const listener of [...this.listeners]) listener(event);
  }
}
