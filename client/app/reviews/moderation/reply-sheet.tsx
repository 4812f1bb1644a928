import { getCustomerLabel, paragraphSchema, type Review } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { ButtonPair } from '@/components/controls/button-pair';
import { Button } from '@/components/controls/button';
import { FoldedText } from '@/components/display/folded-text';
import { RatingStars } from '@/components/display/rating-stars';
import { Text } from '@/components/display/text';
import { TextField } from '@/components/forms/text-field';
import { Sheet } from '@/components/sheets/sheet';
import { useSheetDiscardGuard } from '@/components/sheets/use-sheet-discard-guard';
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
  const { openSheet, closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useUpdateReview(review.id);
  const form = useZodForm(replyFormSchema, { reply: review.reply ?? '' });
  const dismissSheet = useSheetDiscardGuard(form.formState.isDirty);
  const isEditing = review.reply !== null;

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
      onDismiss={dismissSheet}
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
          {getCustomerLabel(review)}
        </Text>
        <RatingStars rating={review.rating} />
      </View>
      <FoldedText text={review.text} />
    </View>
  );
}
