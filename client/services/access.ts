/** Ends cached data with the session, the membership or the role that allowed it. */
import type { ChatClient } from '@dayline/api-client';
import {
  ApiError,
  hasErrorCode,
  hasMinimumRole,
  type Member,
  type MembershipSummary,
} from '@dayline/core';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import type { SessionState, SessionStore } from '@/stores/session-store';
import type { ToastStore } from '@/stores/toast-store';
import {
  findCachedMembership,
  getCachedMemberships,
} from './cached-memberships';
import { closeShop, eraseShopData } from './close-shop';
import type { FileService } from './dependencies';
import { describeError } from './error-messages';
import { clearImageCache } from './image-cache';
import { getKeyShopId, MEMBERSHIPS_KEY } from './query-keys';

/** The part of `Runtime` that this module needs. */
interface AccessState {
  chat: ChatClient;
  files: FileService;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  toastStore: ToastStore;
}

export function watchAccess(state: AccessState): void {
  watchSession(state);
  watchOpenShop(state);
  watchClosedShop(state);
  watchMemberships(state);
  watchQueries(state);
  watchMutations(state);
}

/** Tells whether `error` ends the session or the access to a shop. */
export function isAccessError(error: unknown): boolean {
  return (
    hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'forbidden')
  );
}

function watchSession({
  chat,
  files,
  queryClient,
  sessionStore,
}: AccessState): void {
  sessionStore.subscribe(({ token }, previousSession) => {
    if (token === previousSession.token) return;
    // This also cancels the queries in flight, so they report no late 401.
    queryClient.clear();
    chat.eraseThreads();
    files.deletePhotoCopies();
    if (token === null) clearImageCache();
  });
}

/** An error about the previous shop would read as one about the shop that opens. */
function watchOpenShop({ sessionStore, toastStore }: AccessState): void {
  sessionStore.subscribe(({ shopId }, previousSession) => {
    if (shopId === null || shopId === previousSession.shopId) return;
    const { toast, dismissToast } = toastStore.getState();
    if (toast?.kind === 'error') dismissToast(toast);
  });
}

/** Imported and exported files hold a shop's customers. Signing out and a 403 both close the shop. */
function watchClosedShop({ files, sessionStore }: AccessState): void {
  sessionStore.subscribe(({ shopId }, { shopId: previousShopId }) => {
    if (previousShopId !== null && shopId !== previousShopId)
      files.clearCache();
  });
}

function watchMemberships(state: AccessState): void {
  const { queryClient } = state;
  let knownMemberships: MembershipSummary[] = [];
  queryClient.getQueryCache().subscribe(({ query }) => {
    if (!matchQuery({ queryKey: MEMBERSHIPS_KEY }, query)) return;
    const memberships = getCachedMemberships(queryClient);
    if (!memberships || memberships === knownMemberships) return;
    const previousMemberships = knownMemberships;
    knownMemberships = memberships;

    for (const previousMembership of previousMemberships) {
      const { shopId } = previousMembership;
      const membership = findCachedMembership(queryClient, shopId);
      if (!membership) {
        const error = new ApiError('forbidden', `Not a member of ${shopId}`);
        handleError(state, error, shopId);
      } else if (!haveSameVisibility(previousMembership, membership)) {
        eraseShopData(state, shopId);
      }
    }
  });
}

/** Tells whether both members may see the same bookings. */
function haveSameVisibility(first: Member, second: Member): boolean {
  return hasMinimumRole(first, 'manager')
    ? hasMinimumRole(second, 'manager')
    : first.role === second.role && first.staffId === second.staffId;
}

function watchQueries(state: AccessState): void {
  state.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    handleError(state, event.action.error, getKeyShopId(event.query.queryKey));
  });
}

/** A save cannot be cancelled, so it may end in another session or shop than it began in. */
function watchMutations(state: AccessState): void {
  const { queryClient, sessionStore } = state;
  const sessionByMutation = new WeakMap<object, SessionState>();
  queryClient.getMutationCache().subscribe((event) => {
    if (event.type === 'added') {
      sessionByMutation.set(event.mutation, sessionStore.getState());
    }
    if (event.type !== 'updated') return;
    const { action, mutation } = event;
    const session = sessionByMutation.get(mutation);
    if (!session?.token || mutation.state.status === 'pending') return;

    // The save may have written to the cache after that was erased.
    const { token, shopId } = session;
    if (token !== sessionStore.getState().token) {
      void queryClient.resetQueries();
      return;
    }
    if (shopId !== null && !findCachedMembership(queryClient, shopId)) {
      eraseShopData(state, shopId);
    }
    if (action.type === 'error') handleError(state, action.error, shopId);
  });
}

/** `shopId` is the shop that the failed request was for. */
function handleError(
  state: AccessState,
  error: unknown,
  shopId: string | null,
): void {
  const session = state.sessionStore.getState();
  if (session.token === null || !isAccessError(error)) return;
  if (hasErrorCode(error, 'unauthenticated')) {
    void session.endSession();
  } else if (shopId !== null) {
    closeShop(state, shopId);
    if (shopId !== session.shopId) return;
  }
  state.toastStore
    .getState()
    .showToast({ kind: 'error', message: describeError(error) });
}
