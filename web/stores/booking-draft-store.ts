import { createClientId } from '@/services/client-id';
import { createDraftStore } from './draft-stores';

export interface TypedDetails {
  customerName: string;
  customerPhone?: string | null;
  note?: string;
  email: string;
}

interface BookingDraft {
  details?: TypedDetails;
  /** Of the open attempt: one that was sent, and whose outcome the customer has not seen. */
  clientId?: string;
  /** The start of the last booking that this tab made. */
  bookedStartAt?: string;
}

/** What a booking needs beyond its address, by shop id. It lasts as long as the tab. */
const useDraftStore = createDraftStore<BookingDraft>('booking-drafts');

function updateDraft(shopId: string, changes: BookingDraft): void {
  useDraftStore.setState((drafts) => ({
    [shopId]: { ...drafts[shopId], ...changes },
  }));
}

export function getTypedDetails(shopId: string): TypedDetails | undefined {
  return useDraftStore.getState()[shopId]?.details;
}

export function storeTypedDetails(shopId: string, details: TypedDetails): void {
  updateDraft(shopId, { details });
}

export function hasOpenAttempt(shopId: string): boolean {
  return useDraftStore.getState()[shopId]?.clientId !== undefined;
}

export function useHasOpenAttempt(shopId: string): boolean {
  return useDraftStore(() => hasOpenAttempt(shopId));
}

/** Returns the `clientId` of the open attempt, which it starts if there is none. */
export function openAttempt(shopId: string): string {
  const clientId =
    useDraftStore.getState()[shopId]?.clientId ?? createClientId();
  updateDraft(shopId, { clientId });
  return clientId;
}

export function closeAttempt(shopId: string): void {
  updateDraft(shopId, { clientId: undefined });
}

/** Clears the details and the attempt of a draft that became a booking. */
export function completeDraft(shopId: string, bookedStartAt: string): void {
  useDraftStore.setState({ [shopId]: { bookedStartAt } });
}

export function useBookedStartAt(shopId: string): string | undefined {
  return useDraftStore((drafts) => drafts[shopId]?.bookedStartAt);
}
