import type { ServerFrame } from '@dayline/core';
import { refreshQueries } from '@/services/query-client';
import { getKeyName, MEMBERSHIPS_KEY } from '@/services/query-keys';
import type { Runtime } from '@/services/runtime';
import { createBatchQueue } from './batch-queue';
import { refreshBookings } from './booking-updates';
import { refreshSchedule } from './schedule-updates';

/** Keeps the query cache in step with the socket. Returns the function that stops it. */
export function startLiveUpdates(runtime: Runtime): () => void {
  const { connection, queryClient } = runtime;
  const frameQueue = createBatchQueue<ServerFrame>((frames) =>
    applyFrames(runtime, frames),
  );
  const shopIdQueue = createBatchQueue<string>(async (shopIds) => {
    await Promise.all(
      [...new Set(shopIds)].map((id) => refreshSchedule(queryClient, id)),
    );
  });

  const unsubscribe = connection.subscribe((event) => {
    switch (event.type) {
      case 'connected':
        void refreshQueries(queryClient, {});
        break;
      case 'disconnected':
        // A closed socket gives no reason. This request gets the 401 of an ended session.
        // Each failed reconnect repeats the event, so it must not cancel a slow response.
        void queryClient.invalidateQueries(
          { queryKey: MEMBERSHIPS_KEY },
          { cancelRefetch: false },
        );
        break;
      case 'schedule.updated':
        shopIdQueue.addItem(event.data.shopId);
        break;
      case 'booking.updated':
      case 'message.new':
      case 'message.read':
        frameQueue.addItem(event);
    }
  });

  return () => {
    unsubscribe();
    frameQueue.clearItems();
    shopIdQueue.clearItems();
  };
}

/** Each of these frames can change a badge or a conversation. */
async function applyFrames(
  runtime: Runtime,
  frames: ServerFrame[],
): Promise<void> {
  const { queryClient } = runtime;
  await Promise.all([
    refreshQueries(queryClient, { queryKey: MEMBERSHIPS_KEY }),
    refreshQueries(queryClient, {
      predicate: ({ queryKey }) => getKeyName(queryKey) === 'conversations',
    }),
    ...[...groupBookingIds(frames)].map(([shopId, bookingIds]) =>
      refreshBookings(runtime, shopId, [...bookingIds]),
    ),
  ]);
}

function groupBookingIds(frames: ServerFrame[]): Map<string, Set<string>> {
  const bookingIdsByShopId = new Map<string, Set<string>>();
  for (const frame of frames) {
    if (frame.type !== 'booking.updated') continue;
    const { shopId, bookingId } = frame.data;
    const bookingIds = bookingIdsByShopId.get(shopId) ?? new Set();
    bookingIdsByShopId.set(shopId, bookingIds.add(bookingId));
  }
  return bookingIdsByShopId;
}
