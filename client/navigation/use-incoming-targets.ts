import { pushDataSchema } from '@dayline/core';
import { useEffect } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import type { ReceivedPush } from '@/services/dependencies';
import { refreshQueries } from '@/services/query-client';
import { getShopKey, MEMBERSHIPS_KEY } from '@/services/query-keys';
import type { Runtime } from '@/services/runtime';

const OPEN_URL_PATTERN = /^dayline:\/\/open\/?\?([^#]*)/;
/** No socket event announces a review. */
const REVIEW_QUERY_NAMES = ['review-summary', 'review-pages'];

/** Stores the target of each tapped notification and `dayline://open` URL, for `TargetOpener`. */
export function useIncomingTargets(): void {
  const runtime = useRuntime();

  useEffect(
    () => runtime.push.onReceive((push) => handlePush(runtime, push)),
    [runtime],
  );

  useEffect(
    () =>
      runtime.links.onReceive((url) =>
        handlePush(runtime, { data: parseOpenUrl(url), isTapped: true }),
      ),
    [runtime],
  );

  // Otherwise leaving a shop that fails to load would select it again.
  useEffect(
    () =>
      runtime.sessionStore.subscribe(({ shopId }, previousSession) => {
        if (shopId === null && previousSession.shopId !== null) {
          runtime.targetStore.getState().setTarget(null);
        }
      }),
    [runtime],
  );
}

function handlePush(
  { queryClient, targetStore }: Runtime,
  { data, isTapped }: ReceivedPush,
): void {
  const target = pushDataSchema.safeParse(data).data;
  if (!target) return;
  if (target.subject === 'review') {
    for (const name of REVIEW_QUERY_NAMES) {
      const queryKey = getShopKey(target.shopId, name);
      void refreshQueries(queryClient, { queryKey });
    }
  }
  if (!isTapped) return;
  // The user may have joined the target's shop on another phone.
  void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
  targetStore.getState().setTarget(target);
}

/** Returns the query parameters of a `dayline://open` URL, and none for any other `url`. */
function parseOpenUrl(url: string): Record<string, string> {
  const query = OPEN_URL_PATTERN.exec(url)?.[1] ?? '';
  return Object.fromEntries(new URLSearchParams(query));
}
