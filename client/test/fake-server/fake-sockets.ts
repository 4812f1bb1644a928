import { EventEmitter } from 'node:events';

/** The server's end of the app's sockets. It emits each frame of the app under the frame's `type`. */
export class FakeSockets extends EventEmitter {
  /** False makes each new socket close at once. */
  isAccepting = true;
  openSockets = new Set();

  /** The app's `createSocket`. */
  createSocket = () => {
    const socket = {
      send: (text) => queueMicrotask(() => this.receiveFrame(JSON.parse(text))),
      close: () => this.openSockets.delete(socket),
    };
    queueMicrotask(() => {
      if (!this.isAccepting) return socket.onclose?.();
      this.openSockets.add(socket);
      socket.onopen?.();
    });
    return socket;
  };

  sendFrame(type, data) {
    for (const socket of this.openSockets) {
      socket.onmessage?.({ data: JSON.stringify({ type, data }) });
    }
  }

  closeSockets() {
    for (const socket of this.openSockets) socket.onclose?.();
  }

  private receiveFrame({ type, data }) {
    if (type === 'ping') this.sendFrame('pong');
    this.emit(type, data);
  }
}
