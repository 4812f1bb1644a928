import type { ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { BookingBlocker, isTakingBookings } from './booking-blocker';
import { NewBookingForm } from './new-booking-form';
import { SlotPickerSkeleton } from './slot-picker/slot-picker-skeleton';
import { useCatalog } from './use-catalog';

export function NewBookingScreen(): ReactNode {
  const { shop } = useCurrentShop();
  const catalogQuery = useCatalog();
  const catalog = catalogQuery.data;
  const defaultService = catalog?.services[0];
  const header = <StackHeader title="New booking" leading="close" />;

  if (defaultService && isTakingBookings(shop, catalog)) {
    return (
      <NewBookingForm
        header={header}
        catalog={catalog}
        defaultService={defaultService}
        onRefresh={catalogQuery.refetch}
      />
    );
  }
  return (
    <Screen header={header} query={catalogQuery}>
      <QueryView
        query={catalogQuery}
        subject="your services and hours"
        skeleton={<SlotPickerSkeleton />}
      >
        {({ services }) => <BookingBlocker hasService={services.length > 0} />}
      </QueryView>
    </Screen>
  );
}
