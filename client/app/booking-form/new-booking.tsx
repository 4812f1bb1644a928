import { hasErrorCode } from '@dayline/core';
import type { ReactNode } from 'react';
import { CustomerNotFound } from '@/app/customers/customer-not-found';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { combineQueries } from '@/hooks/data/loadable';
import { useCurrentShop } from '@/hooks/use-current-shop';
import type { ScreenProps } from '@/navigation/types';
import { findDefaultService } from './book-again/default-service';
import { useRebooking } from './book-again/use-rebooking';
import { BookingBlocker, isTakingBookings } from './booking-blocker';
import { NewBookingForm } from './new-booking-form';
import { SlotPickerSkeleton } from './slot-picker/slot-picker-skeleton';
import { useCatalog } from './use-catalog';

export function NewBookingScreen({
  route,
}: ScreenProps<'NewBooking'>): ReactNode {
  const { shop } = useCurrentShop();
  const query = combineQueries({
    catalog: useCatalog(),
    rebooking: useRebooking(route.params),
  });
  const header = <StackHeader title="New booking" leading="close" />;

  if (query.data) {
    const { catalog, rebooking } = query.data;
    const {
      serviceId = rebooking.serviceId,
      staffId = rebooking.staffId,
      date = rebooking.date,
      startAt,
    } = route.params ?? {};
    const defaultService = findDefaultService(catalog.services, {
      serviceId,
      staffId,
    });
    if (defaultService && isTakingBookings(shop, catalog)) {
      return (
        <NewBookingForm
          header={header}
          catalog={catalog}
          defaultService={defaultService}
          rebooking={rebooking}
          preset={{ staffId, date, startAt }}
          hasFullPreset={
            startAt !== undefined &&
            defaultService.id === route.params?.serviceId &&
            defaultService.staff.some(({ id }) => id === staffId)
          }
          onRefresh={query.refetch}
        />
      );
    }
  }
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={header}>
        <CustomerNotFound />
      </Screen>
    );
  }
  return (
    <Screen header={header} query={query}>
      <QueryView
        query={query}
        subject={
          route.params?.customerProfileId
            ? 'this customer'
            : 'your services and hours'
        }
        skeleton={<SlotPickerSkeleton />}
      >
        {({ catalog }) => (
          <BookingBlocker hasService={catalog.services.length > 0} />
        )}
      </QueryView>
    </Screen>
  );
}
