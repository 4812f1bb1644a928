import { setTimeout } from 'node:timers/promises';
import type { ServerDependencies } from '../dependencies';
import { describeError } from '../services/errors';
import {
  subscribeToLiveEvents,
  type Subscription,
} from '../services/live-events';
import type { SocketRegistry } from './socket-registry';

const RECONNECT_DELAY_MS = 500;

export interface EventListener {
  isListening(): boolean;
  stop(): Promise<void>;
}

/**
 * Delivers live events to the sockets of `registry`. PostgreSQL keeps no events
 * for a lost connection, so a failure closes them all: their clients reconnect
 * and catch up over REST.
 */
export async function startEventListener(
  dependencies: ServerDependencies,
  registry: SocketRegistry,
): Promise<EventListener> {
  const abortController = new AbortController();
  const { signal } = abortController;
  let subscription: Subscription | null = await subscribeToLiveEvents(
    dependencies,
    signal,
  );

  async function deliverEvents(): Promise<void> {
    if (!subscription) {
      await setTimeout(RECONNECT_DELAY_MS, undefined, { signal });
      subscription = await subscribeToLiveEvents(dependencies, signal);
      dependencies.logger.info('live events restored');
    }
    await subscription.deliverEvents(registry);
  }

  async function closeSubscription(error: Error): Promise<void> {
    if (!subscription) return;
    const { close } = subscription;
    subscription = null;
    if (!signal.aborted) {
      const reason = describeError(error);
      dependencies.logger.warn({ reason }, 'live events interrupted');
      void registry.closeSockets('unavailable');
    }
    await close();
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) await deliverEvents().catch(closeSubscription);
  }

  const stopped = listenUntilStopped();
  return {
    isListening: () => subscription !== null && !signal.aborted,
    stop() {
      abortController.abort();
      return stopped;
    },
  };
}
