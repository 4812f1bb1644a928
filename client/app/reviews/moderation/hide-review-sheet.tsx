import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useUpdateReview } from '@/hooks/data/reviews';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';

export function HideReviewSheet({ reviewId }: { reviewId: string }): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useUpdateReview(reviewId);

  function hideReview(): void {
    save(
      { hidden: true },
      {
        onSuccess() {
          closeSheet();
          showToast({ kind: 'success', message: 'Review hidden' });
        },
        failureMessage: "Couldn't hide this review.",
      },
    );
  }

  return (
    <ConfirmSheet
      title="Hide this review?"
      message="It will come off your page and stop counting toward your rating. It stays in your reviews, and you can unhide it at any time."
      action={{
        variant: 'primary',
        label: 'Hide review',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: hideReview,
      }}
      cancelLabel="Keep showing it"
    />
  );
}
