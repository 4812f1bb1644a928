import { formatCount, toAssignments, type GroupChoice } from '@dayline/core';
import { useLayoutEffect, useRef, useState } from 'react';
import { useReassignBookings } from '@/hooks/data/reassignments';
import { useShowToast } from '@/hooks/use-show-toast';
import { listCoveredBookings } from './choices';

interface CoverApplication {
  applyCover: () => void;
  isSaving: boolean;
  hasApplied: boolean;
}

/** After a refusal `useSave` reloads the proposal, so the toast asks for another look. */
export function useApplyCover(choices: GroupChoice[]): CoverApplication {
  const showToast = useShowToast();
  const { save, isSaving } = useReassignBookings();
  const [hasApplied, setHasApplied] = useState(false);
  // Retry sends what is on screen by then.
  const choicesRef = useRef(choices);
  useLayoutEffect(() => {
    choicesRef.current = choices;
  }, [choices]);

  function reportRefusal(cause: string): void {
    const message = `${cause} Nothing was reassigned. Check the new plan.`;
    showToast({ kind: 'error', message });
  }

  function applyCover(): void {
    const bookingCount = listCoveredBookings(choicesRef.current).length;
    if (bookingCount === 0) return;
    save(toAssignments(choicesRef.current), {
      onSuccess: () => {
        setHasApplied(true);
        const message = `${formatCount(bookingCount, 'booking')} reassigned`;
        showToast({ kind: 'success', message });
      },
      onRefusal: {
        slot_taken: () => reportRefusal('A colleague is no longer free.'),
        invalid_transition: () => reportRefusal('A booking has just changed.'),
        not_found: () => reportRefusal('A colleague has been removed.'),
      },
      onRetry: applyCover,
      failureMessage: "Couldn't reassign. Your choices are still here.",
    });
  }

  return { applyCover, isSaving, hasApplied };
}
