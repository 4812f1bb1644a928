import type { ServerFrame } from '@dayline/core';
import type { Subscribers } from '../services/live-events';
import type { ClientSocket, CloseReason } from './client-socket';

/** The sockets of this process, by user. It holds no role or membership, so none can go stale. */
export class SocketRegistry implements Subscribers {
  private readonly socketsByUserId = new Map<string, Set<ClientSocket>>();

  /** Holds `socket` until it has finished. */
  addSocket(socket: ClientSocket): void {
    const userId = socket.session.user.id;
    const sockets = this.socketsByUserId.get(userId) ?? new Set();
    this.socketsByUserId.set(userId, sockets.add(socket));
    void socket.finished.then(() => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUserId.delete(userId);
    });
  }

  isEmpty(): boolean {
    return this.socketsByUserId.size === 0;
  }

  listTokenHashes(userId: string): string[] {
    const sockets = this.listSockets([userId]);
    return [...new Set(sockets.map(({ session }) => session.tokenHash))];
  }

  sendFrame(userIds: string[], frame: ServerFrame): void {
    for (const socket of this.listSockets(userIds)) socket.sendFrame(frame);
  }

  closeSession(userId: string, tokenHash: string): void {
    for (const socket of this.listSockets([userId])) {
      if (socket.session.tokenHash !== tokenHash) continue;
      socket.close('unauthenticated');
    }
  }

  /** Resolves once each of them has finished. */
  async closeSockets(reason: CloseReason): Promise<void> {
    const sockets = this.listSockets([...this.socketsByUserId.keys()]);
    for (const socket of sockets) socket.close(reason);
    await Promise.all(sockets.map(({ finished }) => finished));
  }

  private listSockets(userIds: string[]): ClientSocket[] {
    return userIds.flatMap((id) => [...(this.socketsByUserId.get(id) ?? [])]);
  }
}
