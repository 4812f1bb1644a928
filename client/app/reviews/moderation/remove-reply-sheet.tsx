import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useUpdateReview } from '@/hooks/data/reviews';

interface RemoveReplySheetProps {
  reviewId: string;
  onRemoved: () => void;
}

export function RemoveReplySheet({
  reviewId,
  onRemoved,
}: RemoveReplySheetProps): ReactNode {
  const { save, isSaving } = useUpdateReview(reviewId);

  function removeReply(): void {
    save(
      { reply: null },
      { onSuccess: onRemoved, failureMessage: "Couldn't remove your reply." },
    );
  }

  return (
    <ConfirmSheet
      title="Remove your reply?"
      message="What you wrote will be deleted. The review stays, and you can reply to it again."
      action={{
        label: 'Remove reply',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: removeReply,
      }}
      cancelLabel="Keep reply"
    />
  );
}
