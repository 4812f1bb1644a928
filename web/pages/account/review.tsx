import {
  createReviewSchema,
  getBookingPath,
  type CustomerBooking,
} from '@dayline/core';
import { useEffect, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Navigate, useParams } from 'react-router';
import { Button } from '@/components/controls/button';
import { TextAreaField } from '@/components/controls/text-field';
import { Avatar } from '@/components/display/avatar';
import { ErrorNotice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { DiscardGuard } from '@/components/layout/discard-guard';
import { Page } from '@/components/layout/page';
import { useBookingQuery, useCreateReview } from '@/hooks/data/bookings';
import { useFormatter } from '@/hooks/use-formatter';
import { useZodForm } from '@/hooks/use-zod-form';
import {
  eraseReviewDraft,
  getReviewDraft,
  storeReviewDraft,
} from '@/stores/review-draft-store';
import { canReview } from './booking-state';
import { RatingInput } from './rating-input';
import styles from './review.module.css';

export default function ReviewPage(): ReactNode {
  const bookingPath = getBookingPath(useParams().bookingId ?? '');
  return (
    <Page title="Write a review" backPath={bookingPath} isNarrow>
      <QueryView
        query={useBookingQuery()}
        subject="your booking"
        skeleton={<ReviewSkeleton />}
      >
        {(booking) =>
          canReview(booking) ? (
            <ReviewForm booking={booking} />
          ) : (
            // The booking's page shows the review, or the status that allows none.
            <Navigate to={bookingPath} replace />
          )
        }
      </QueryView>
    </Page>
  );
}

function ReviewForm({ booking }: { booking: CustomerBooking }): ReactNode {
  const { shop } = booking;
  const formatter = useFormatter(shop.timezone);
  const createReview = useCreateReview(booking.id);
  const { control, register, handleSubmit, formState } = useZodForm(
    createReviewSchema,
    { rating: 0, text: '', ...getReviewDraft(booking.id) },
  );
  const draft = useWatch({ control });

  // A reload runs no cleanup, so only leaving the form erases its draft.
  useEffect(() => {
    storeReviewDraft(booking.id, draft);
    return () => eraseReviewDraft(booking.id);
  }, [booking.id, draft]);

  return (
    <form
      noValidate
      onSubmit={handleSubmit((request) => createReview.mutate(request))}
      className={styles.form}
    >
      <div className={styles.visit}>
        <Avatar name={shop.name} size={64} />
        <h2 className={styles.question}>How was your visit to {shop.name}?</h2>
        <p>
          {booking.serviceName} with {booking.staffName} ·{' '}
          {formatter.formatDate(formatter.getDate(booking.startAt), 'medium')}
        </p>
      </div>
      <Controller
        control={control}
        name="rating"
        render={({ field, fieldState }) => (
          <RatingInput {...field} isInvalid={fieldState.invalid} />
        )}
      />
      <TextAreaField
        label="Your review"
        isOptional
        placeholder="What should others know?"
        hint="It appears on the shop's page with your first name and initial, and can't be edited later."
        error={formState.errors.text?.message}
        {...register('text')}
      />
      <ErrorNotice error={createReview.error} />
      <Button type="submit" requiresNetwork isBusy={createReview.isPending}>
        Post review
      </Button>
      {Boolean(draft.rating || draft.text) && (
        <DiscardGuard subject="your review" />
      )}
    </form>
  );
}

function ReviewSkeleton(): ReactNode {
  return (
    <Skeleton className={styles.form}>
      <div className={styles.visit}>
        <SkeletonBlock width={64} height={64} borderRadius="50%" />
        <SkeletonBlock width={300} height={24} />
        <SkeletonBlock width={200} height={16} />
      </div>
      <SkeletonBlock height={72} />
      <SkeletonBlock height={192} />
      <SkeletonBlock height={52} />
    </Skeleton>
  );
}
