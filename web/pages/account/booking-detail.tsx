import { isUpcoming, type CustomerBooking } from '@dayline/core';
import { StickyNote } from 'lucide-react';
import type { ReactNode } from 'react';
import { AppointmentRows } from '@/components/display/appointment-rows';
import { DetailList, DetailRow } from '@/components/display/detail-list';
import { QueryView } from '@/components/feedback/query-view';
import { RefreshError } from '@/components/feedback/refresh-error';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Page } from '@/components/layout/page';
import { SplitLayout } from '@/components/layout/split-layout';
import { useBookingQuery } from '@/hooks/data/bookings';
import { useNow } from '@/hooks/use-now';
import { BOOKINGS_PATH } from '@/navigation/paths';
import { BookingActions } from './detail/booking-actions';
import { OwnReview } from './detail/own-review';
import { ShopLinks } from './detail/shop-links';
import { ShopQuote } from './detail/shop-quote';
import { StatusHeading, StatusHeadingSkeleton } from './detail/status-heading';

export default function BookingDetailPage(): ReactNode {
  const query = useBookingQuery();
  return (
    <Page title="Your booking" backPath={BOOKINGS_PATH}>
      {query.isRefetchError && (
        <RefreshError subject="changes" onRetry={query.refetch} />
      )}
      <QueryView
        query={query}
        subject="your booking"
        skeleton={<BookingSkeleton />}
      >
        {(booking) => <BookingDetail booking={booking} />}
      </QueryView>
    </Page>
  );
}

function BookingDetail({ booking }: { booking: CustomerBooking }): ReactNode {
  const { shop, statusReason, note, review } = booking;
  const { nowMs } = useNow(shop.timezone);
  return (
    <SplitLayout
      actions={
        <>
          <BookingActions booking={booking} />
          <ShopLinks shop={shop} />
        </>
      }
    >
      <StatusHeading booking={booking} />
      {statusReason && (
        <ShopQuote title="The shop's reason" text={statusReason} />
      )}
      <DetailList>
        <AppointmentRows
          appointment={booking}
          showsPayment={isUpcoming(booking, nowMs)}
        />
        {note && (
          <DetailRow icon={StickyNote} title="Your note">
            {note}
          </DetailRow>
        )}
      </DetailList>
      {review && <OwnReview review={review} shop={shop} />}
    </SplitLayout>
  );
}

function BookingSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SplitLayout
        actions={
          <>
            <SkeletonBlock height={52} />
            <SkeletonBlock height={52} />
            <SkeletonBlock height={44} />
          </>
        }
      >
        <StatusHeadingSkeleton />
        <SkeletonBlock height={204} />
      </SplitLayout>
    </Skeleton>
  );
}
