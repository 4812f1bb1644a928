import {
  formatCount,
  toAssignments,
  type Booking,
  type GroupChoice,
} from '@dayline/core';
import { useState } from 'react';
import { useReassignBookings } from '@/hooks/data/bookings/reassignments';
import { useLatestCallback } from '@/hooks/saving/use-latest-callback';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { UnreachedSheet } from '../classes/actions/unreachable-list';
import { listCoveredBookings, listUnreachableCustomers } from './choices';

interface CoverApplication {
  applyCover: () => void;
  isSaving: boolean;
  hasApplied: boolean;
}

/** After a refusal `useSave` reloads the proposal, so the toast asks for another look. */
export function useApplyCover(choices: GroupChoice[]): CoverApplication {
  const { shop } = useCurrentShop();
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useReassignBookings();
  const [hasApplied, setHasApplied] = useState(false);
  // Retry sends what is on screen by then.
  const retry = useLatestCallback(applyCover);

  function reportSuccess(bookings: Booking[]): void {
    setHasApplied(true);
    const message = `${formatCount(bookings.length, 'booking')} reassigned`;
    const unreachable = listUnreachableCustomers(bookings);
    if (unreachable.some(({ customerPhone }) => customerPhone)) {
      const draft = `Your booking at ${shop.name} is now with another member of our team. The time stays the same.`;
      openSheet(
        <UnreachedSheet title={message} bookings={unreachable} draft={draft} />,
      );
    } else {
      showToast({ kind: 'success', message });
    }
  }

  function reportRefusal(cause: string): void {
    const message = `${cause} Nothing was reassigned. Check the new plan.`;
    showToast({ kind: 'error', message });
  }

  function applyCover(): void {
    const bookings = listCoveredBookings(choices);
    if (bookings.length === 0) return;
    save(toAssignments(choices), {
      onSuccess: () => reportSuccess(bookings),
      onRefusal: {
        slot_taken: () => reportRefusal('A colleague is no longer free.'),
        invalid_transition: () => reportRefusal('A booking has just changed.'),
        not_found: () => reportRefusal('A colleague has been removed.'),
      },
      onRetry: retry,
      failureMessage: "Couldn't reassign. Your choices are still here.",
    });
  }

  return { applyCover, isSaving, hasApplied };
}
