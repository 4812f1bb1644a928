import { paragraphSchema, type Review } from '@dayline/core';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { ButtonPair } from '@/app/booking-detail/status/button-pair';
import { Button } from '@/components/controls/button';
import { FoldedText } from '@/components/display/folded-text';
import { RatingStars } from '@/components/display/rating-stars';
import { Text } from '@/components/display/text';
import { TextField } from '@/components/forms/text-field';
import { DiscardSheet } from '@/components/sheets/discard-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useUpdateReview } from '@/hooks/data/reviews';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { RemoveReplySheet } from './remove-reply-sheet';
import { useStyles } from './reply-sheet-styles';

/** More would push the buttons under the keyboard on a small phone. */
const MAX_VISIBLE_LINE_COUNT = 5;

/** The API takes an empty reply as a removal, which the app asks about first. */
const replyFormSchema = z.object({ reply: paragraphSchema.min(1) });

export function ReplySheet({ review }: { review: Review }): ReactNode {
  const styles = useStyles();
  const { openSheet, closeSheet, isCovered } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useUpdateReview(review.id);
  const form = useZodForm(replyFormSchema, { reply: review.reply ?? '' });
  const { isDirty } = form.formState;
  const isEditing = review.reply !== null;

  function confirmDiscard(): void {
    if (!isCovered) openSheet(<DiscardSheet onDiscard={closeSheet} />);
  }

  // A swipe back on iOS would remove the screen, and this sheet with it.
  usePreventRemove(isDirty, confirmDiscard);

  function closeWithToast(message: string): void {
    closeSheet();
    showToast({ kind: 'success', message });
  }

  function submitReply(): void {
    submitForm(form, (request) =>
      save(request, {
        onSuccess: () => closeWithToast('Reply saved'),
        onRetry: submitReply,
      }),
    );
  }

  function confirmRemoval(): void {
    openSheet(
      <RemoveReplySheet
        reviewId={review.id}
        onRemoved={() => closeWithToast('Reply removed')}
      />,
    );
  }

  const submitButton = { isLoading: isSaving, onPress: submitReply };
  return (
    <Sheet
      title={isEditing ? 'Edit your reply' : 'Reply to this review'}
      onDismiss={isDirty ? confirmDiscard : closeSheet}
      // In the footer the field stays above the keyboard, however long the review is.
      footer={
        <View style={styles.form}>
          <TextField
            control={form.control}
            name="reply"
            label="Public reply"
            placeholder={
              review.hidden
                ? 'Shown on your page if you unhide this review'
                : 'Shown under this review on your page'
            }
            multiline
            numberOfLines={MAX_VISIBLE_LINE_COUNT}
            autoFocus
          />
          {isEditing ? (
            <ButtonPair
              size="large"
              leading={{
                variant: 'dangerTinted',
                label: 'Remove',
                isDisabled: isSaving,
                onPress: confirmRemoval,
              }}
              trailing={{ label: 'Save', ...submitButton }}
            />
          ) : (
            <Button label="Post reply" requiresNetwork {...submitButton} />
          )}
        </View>
      }
    >
      <ReviewQuote review={review} />
    </Sheet>
  );
}

function ReviewQuote({ review }: { review: Review }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <View style={styles.quoteTitle}>
        <Text variant="label" numberOfLines={1} style={styles.customerName}>
          {review.customerName}
        </Text>
        <RatingStars rating={review.rating} />
      </View>
      <FoldedText text={review.text} />
    </View>
  );
}
