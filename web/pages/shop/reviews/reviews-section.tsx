import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { NextPageButton } from '@/components/feedback/next-page-button';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Dialog } from '@/components/layout/dialog';
import { usePublicPage, usePublicReviews } from '@/hooks/data/shop-page';
import { RatingSummary } from './rating-summary';
import { ReviewList } from './review-list';

const PREVIEW_COUNT = 4;

/** The newest reviews, and a dialog that pages through all of them. */
export function ReviewsSection(): ReactNode {
  const { reviews, rating } = usePublicPage();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <RatingSummary />
      <ReviewList reviews={reviews.slice(0, PREVIEW_COUNT)} />
      {rating.count > PREVIEW_COUNT && (
        <Button
          variant="outline"
          size="small"
          aria-haspopup="dialog"
          onClick={() => setIsDialogOpen(true)}
        >
          See all {rating.count} reviews
        </Button>
      )}
      {isDialogOpen && (
        <Dialog title="All reviews" onClose={() => setIsDialogOpen(false)}>
          <RatingSummary />
          <AllReviews />
        </Dialog>
      )}
    </>
  );
}

function AllReviews(): ReactNode {
  const query = usePublicReviews();
  return (
    <QueryView
      query={query}
      subject="the reviews"
      skeleton={
        <Skeleton>
          {Array.from({ length: PREVIEW_COUNT }, (_, index) => (
            <SkeletonBlock key={index} height={150} />
          ))}
        </Skeleton>
      }
    >
      {(reviews) => (
        <>
          <ReviewList reviews={reviews} />
          <NextPageButton query={query}>Show more reviews</NextPageButton>
        </>
      )}
    </QueryView>
  );
}
