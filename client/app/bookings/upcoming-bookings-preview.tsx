import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { IconCircle } from '@/components/display/icon-circle';
import { Notice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { InlineSkeleton } from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useBookingPages } from '@/hooks/data/bookings/bookings';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { StackParams } from '@/navigation/types';
import { HANDOVER_LABEL, useOpenHandover } from '../cover/use-open-handover';
import { mergePages } from './list/merge-pages';

const PREVIEW_ROW_COUNT = 3;

/** For a sheet: the first upcoming bookings of `filter`, each a link, and a link to all of them. */
export function UpcomingBookingsPreview({
  filter,
}: {
  filter: StackParams['UpcomingBookings'];
}): ReactNode {
  const navigation = useStackNavigation();
  const openHandover = useOpenHandover(filter.staffId);
  const query = useBookingPages({ ...filter, upcoming: true });
  const bookings = mergePages(query.data?.pages ?? []);
  const namesCustomer = filter.customerProfileId === undefined;

  return (
    <QueryView
      query={query}
      subject="the bookings"
      skeleton={<InlineSkeleton />}
    >
      {() =>
        bookings.length === 0 ? (
          <Notice tone="primary" icon="check" title="No upcoming bookings" />
        ) : (
          <RowGroup isOutlined>
            {bookings.slice(0, PREVIEW_ROW_COUNT).map((booking) => (
              <BookingRow
                key={booking.id}
                booking={booking}
                namesCustomer={namesCustomer}
              />
            ))}
            {bookings.length > PREVIEW_ROW_COUNT && (
              <Row
                title="See all"
                leading={
                  namesCustomer && <IconCircle icon="calendar" tone="neutral" />
                }
                value={`${bookings.length}${query.hasNextPage ? '+' : ''}`}
                onPress={() => navigation.navigate('UpcomingBookings', filter)}
              />
            )}
            {openHandover && (
              <Row
                title={HANDOVER_LABEL}
                leading={<IconCircle icon="users" tone="primary" />}
                requiresNetwork
                onPress={openHandover}
              />
            )}
          </RowGroup>
        )
      }
    </QueryView>
  );
}

interface BookingRowProps {
  booking: Booking;
  /** Otherwise the row names the service. */
  namesCustomer: boolean;
}

function BookingRow({ booking, namesCustomer }: BookingRowProps): ReactNode {
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { today } = useNow();
  const { id: bookingId, customerName, serviceName, startAt } = booking;
  return (
    <Row
      title={namesCustomer ? getCustomerLabel(booking) : serviceName}
      subtitle={formatter.formatDateTime(startAt, today)}
      leading={namesCustomer && <Avatar name={customerName} />}
      onPress={() => navigation.navigate('BookingDetail', { bookingId })}
    />
  );
}
