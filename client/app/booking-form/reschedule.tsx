import { isActiveStatus } from '@dayline/core';
import type { ReactNode } from 'react';
import { APPEARANCE_BY_STATUS } from '@/components/display/status-badge';
import { QueryView } from '@/components/feedback/query-view';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useLatestBooking } from '@/hooks/data/bookings/bookings';
import { combineQueries } from '@/hooks/data/loadable';
import { useCurrentShop } from '@/hooks/use-current-shop';
import type { ScreenProps } from '@/navigation/types';
import { BookingBlocker, isTakingBookings } from './booking-blocker';
import { RescheduleForm } from './reschedule-form';
import { SlotPickerSkeleton } from './slot-picker/slot-picker-skeleton';
import { useCatalog } from './use-catalog';

export function RescheduleScreen({
  route,
}: ScreenProps<'Reschedule'>): ReactNode {
  const { shop } = useCurrentShop();
  const bookingQuery = useLatestBooking(route.params.bookingId);
  const query = combineQueries({
    booking: bookingQuery,
    catalog: useCatalog(bookingQuery.data?.partySize),
  });
  const header = <StackHeader title="Reschedule" leading="close" />;

  if (query.data && isActiveStatus(query.data.booking.status)) {
    const { booking, catalog } = query.data;
    const defaultService =
      catalog.services.find(({ id }) => id === booking.serviceId) ??
      catalog.services[0];
    if (defaultService && isTakingBookings(shop, catalog)) {
      return (
        <RescheduleForm
          header={header}
          booking={booking}
          catalog={catalog}
          defaultService={defaultService}
          onRefresh={query.refetch}
        />
      );
    }
  }
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        subject="this booking"
        skeleton={<SlotPickerSkeleton />}
      >
        {({ booking, catalog }) =>
          isActiveStatus(booking.status) ? (
            <BookingBlocker hasService={catalog.services.length > 0} />
          ) : (
            <UnavailableState
              icon="slash"
              title="This booking can't be moved"
              message={`It's marked ${APPEARANCE_BY_STATUS[booking.status].label}. Only pending and confirmed bookings can be rescheduled.`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
