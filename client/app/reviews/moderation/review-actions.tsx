import { getCustomerLabel, type Review } from '@dayline/core';
import type { ReactNode } from 'react';
import { ButtonPair } from '@/components/controls/button-pair';
import type { ButtonProps } from '@/components/controls/button';
import { useUpdateReview } from '@/hooks/data/reviews';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { HideReviewSheet } from './hide-review-sheet';
import { ReplySheet } from './reply-sheet';

export function ReviewActions({ review }: { review: Review }): ReactNode {
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useUpdateReview(review.id);
  const customerLabel = getCustomerLabel(review);

  function unhideReview(): void {
    save(
      { hidden: false },
      {
        onSuccess: () =>
          showToast({
            kind: 'success',
            message: 'Review is back on your page',
          }),
        failureMessage: "Couldn't unhide this review.",
      },
    );
  }

  function openReplySheet(): void {
    openSheet(<ReplySheet review={review} />);
  }

  const hideButton: ButtonProps = {
    variant: 'outline',
    icon: 'eye-off',
    label: 'Hide',
    accessibilityLabel: `Hide review by ${customerLabel}`,
    onPress: () => openSheet(<HideReviewSheet reviewId={review.id} />),
  };
  const unhideButton: ButtonProps = {
    variant: 'outline',
    icon: 'eye',
    label: 'Unhide',
    accessibilityLabel: `Unhide review by ${customerLabel}`,
    isLoading: isSaving,
    onPress: unhideReview,
  };
  const replyButton: ButtonProps = {
    variant: review.hidden ? 'outline' : 'tinted',
    icon: 'corner-up-left',
    label: 'Reply',
    accessibilityLabel: `Reply to ${customerLabel}`,
    onPress: openReplySheet,
  };
  const editButton: ButtonProps = {
    variant: 'outline',
    icon: 'edit-2',
    label: 'Edit reply',
    accessibilityLabel: `Edit reply to ${customerLabel}`,
    onPress: openReplySheet,
  };
  return (
    <ButtonPair
      size="small"
      leading={review.hidden ? unhideButton : hideButton}
      trailing={review.reply === null ? replyButton : editButton}
    />
  );
}
