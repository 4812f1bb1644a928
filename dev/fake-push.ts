import type { PushService, ReceivedPush } from '@/services/dependencies';

/** Stands in for APNs and FCM. A test or a developer fires its events. */
export class FakePush implements PushService {
  /** False refuses the permission, or revokes it. */
  isPermitted = true;
  /** Null until `register`, and after `unregister`. */
  token: string | null = null;
  readonly mutedConversationIds = new Set<string>();
  private readonly pushHandlers = new Set<(push: ReceivedPush) => void>();
  private readonly tokenHandlers = new Set<() => void>();
  private launchPush: ReceivedPush | null = null;

  async register(): Promise<string | null> {
    if (!this.isPermitted) return null;
    this.token ??= createToken();
    return this.token;
  }

  async unregister(): Promise<void> {
    this.token = null;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  onReceive(handler: (push: ReceivedPush) => void): () => void {
    this.pushHandlers.add(handler);
    if (this.launchPush) handler(this.launchPush);
    this.launchPush = null;
    return () => this.pushHandlers.delete(handler);
  }

  onTokenChange(handler: () => void): () => void {
    this.tokenHandlers.add(handler);
    return () => this.tokenHandlers.delete(handler);
  }

  muteConversation(conversationId: string): () => void {
    this.mutedConversationIds.add(conversationId);
    return () => this.mutedConversationIds.delete(conversationId);
  }

  deliverNotification(data: unknown): void {
    this.pushHandlers.forEach((handler) => handler({ data, isTapped: false }));
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification(data: unknown): void {
    const push = { data, isTapped: true };
    if (this.pushHandlers.size === 0) this.launchPush = push;
    this.pushHandlers.forEach((handler) => handler(push));
  }

  rotateToken(): void {
    this.token = createToken();
    this.tokenHandlers.forEach((handler) => handler());
  }
}

/** The server gives a token to one session only, so each phone needs its own. */
function createToken(): string {
  return `fake-${Math.random().toString(36).slice(2)}`;
}
