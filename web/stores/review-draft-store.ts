import type { CreateReviewRequest } from '@dayline/core';
import { createDraftStore } from './draft-stores';

type ReviewDraft = Partial<CreateReviewRequest>;

const useDraftStore = createDraftStore<ReviewDraft>('review-drafts');

export function getReviewDraft(bookingId: string): ReviewDraft | undefined {
  return useDraftStore.getState()[bookingId];
}

export function storeReviewDraft(bookingId: string, draft: ReviewDraft): void {
  useDraftStore.setState({ [bookingId]: draft });
}

export function eraseReviewDraft(bookingId: string): void {
  useDraftStore.setState({ [bookingId]: undefined });
}
