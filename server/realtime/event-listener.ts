import { setTimeout } from 'node:timers/promises';
import type { ServerDependencies } from '../dependencies';
import { describeError } from '../services/errors';
import {
  subscribeToLiveEvents,
  type Subscription,
} from '../services/live-events';
import type { SocketRegistry } from './socket-registry';

const RECONNECT_DELAY_MS = 1000;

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
  const { logger } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  let subscription: Subscription | null = await subscribeToLiveEvents(
    dependencies,
    signal,
  );

  function handleFailure(error: Error): void {
    subscription = null;
    if (signal.aborted) return;
    logger.warn({ reason: describeError(error) }, 'LISTEN interrupted');
    void registry.closeSockets('unavailable');
  }

  async function renewSubscription(): Promise<void> {
    await setTimeout(RECONNECT_DELAY_MS, undefined, { signal });
    subscription = await subscribeToLiveEvents(dependencies, signal);
    logger.info('LISTEN restored');
  }

  function logRenewalFailure(error: Error): void {
    if (signal.aborted) return;
    logger.warn({ reason: describeError(error) }, 'LISTEN failed');
  }

  async function listenUntilStopped(): Promise<void> {
    while (subscription) {
      const { deliverEvents, close } = subscription;
      await deliverEvents(registry).catch(handleFailure);
      await close();
      while (!subscription && !signal.aborted) {
        await renewSubscription().catch(logRenewalFailure);
      }
    }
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
