import type { CustomerBooking } from '@dayline/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { CalendarDays, Settings } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { IconLink } from '@/components/controls/icon-button';
import { EmptyState } from '@/components/feedback/empty-state';
import { NextPageButton } from '@/components/feedback/next-page-button';
import { QueryView } from '@/components/feedback/query-view';
import { RefreshError } from '@/components/feedback/refresh-error';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Page } from '@/components/layout/page';
import { useBookingList } from '@/hooks/data/bookings';
import { SETTINGS_PATH } from '@/navigation/paths';
import { BookingCard, BookingCardSkeleton } from './booking-card';
import styles from './bookings.module.css';

const SKELETON_CARD_COUNT = 4;

export default function BookingsPage(): ReactNode {
  const upcomingQuery = useBookingList('upcoming');
  const pastQuery = useBookingList('past');
  const combinedQuery = {
    data: pastQuery.data && upcomingQuery.data,
    error: upcomingQuery.error ?? pastQuery.error,
    refetch: () => Promise.all([upcomingQuery.refetch(), pastQuery.refetch()]),
  };

  return (
    <Page
      title="My bookings"
      backPath="/"
      action={<IconLink to={SETTINGS_PATH} icon={Settings} label="Settings" />}
    >
      <QueryView
        query={combinedQuery}
        subject="your bookings"
        skeleton={<BookingsSkeleton />}
      >
        {(upcomingBookings) => (
          <>
            {(upcomingQuery.isRefetchError || pastQuery.isRefetchError) && (
              <RefreshError subject="changes" onRetry={combinedQuery.refetch} />
            )}
            {upcomingBookings.length === 0 && (
              <EmptyState
                icon={CalendarDays}
                title="No upcoming bookings"
                message="Your next booking will show up here."
              >
                <ButtonLink to="/">Find a shop</ButtonLink>
              </EmptyState>
            )}
            <BookingSection title="Upcoming" query={upcomingQuery} />
            <BookingSection title="Past" query={pastQuery} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

interface BookingSectionProps {
  title: string;
  query: UseInfiniteQueryResult<CustomerBooking[]>;
}

function BookingSection({ title, query }: BookingSectionProps): ReactNode {
  if (!query.data?.length) return null;
  return (
    <section aria-label={title} className={styles.section}>
      <h2>{title}</h2>
      <ul className={styles.cards}>
        {query.data.map((booking) => (
          <BookingCard key={booking.id} booking={booking} />
        ))}
      </ul>
      <NextPageButton query={query}>Show more</NextPageButton>
    </section>
  );
}

function BookingsSkeleton(): ReactNode {
  return (
    <Skeleton className={styles.section}>
      <SkeletonBlock width={104} height={25} />
      <div className={styles.cards}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <BookingCardSkeleton key={index} />
        ))}
      </div>
    </Skeleton>
  );
}
