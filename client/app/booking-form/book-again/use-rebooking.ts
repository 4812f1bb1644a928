import {
  hasMinimumRole,
  type BookingDetail,
  type CustomerProfileDetail,
} from '@dayline/core';
import { useLatestBooking } from '@/hooks/data/bookings/bookings';
import { useLatestCustomerProfile } from '@/hooks/data/customers/customers';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { StackParams } from '@/navigation/types';
import type { ChosenCustomer } from '../customer-picker/chosen-customer';
import { getRebookingDate } from './rebooking-date';

/** What Book again starts with. It is empty for any other new booking. */
export interface Rebooking {
  customer?: ChosenCustomer;
  serviceId?: string | null;
  staffId?: string | null;
  date?: string;
}

interface RebookingSources {
  profile?: CustomerProfileDetail;
  booking?: BookingDetail;
}

export function useRebooking(
  params: StackParams['NewBooking'],
): Loadable<Rebooking> {
  const { membership } = useCurrentShop();
  const formatter = useFormatter();
  const { today } = useNow();
  const bookingId = params?.bookingId;
  const profileId = hasMinimumRole(membership, 'manager')
    ? params?.customerProfileId
    : undefined;
  const profileQuery = useLatestCustomerProfile(profileId);
  const bookingQuery = useLatestBooking(bookingId);
  const query = combineQueries<RebookingSources>({
    ...(profileId && { profile: profileQuery }),
    ...(bookingId && { booking: bookingQuery }),
  });
  if (!query.data) return { ...query, data: undefined };

  const { profile, booking } = query.data;
  const rebooking = {
    customer: profile ?? (booking && getBookedCustomer(booking)),
    serviceId: booking?.serviceId ?? profile?.lastServiceId,
    staffId: booking?.staffId ?? profile?.lastStaffId,
    date:
      booking && getRebookingDate(formatter.getDate(booking.startAt), today),
  };
  return { ...query, data: rebooking };
}

/** The staff role cannot read a profile, and knows a customer from their own booking. */
function getBookedCustomer(booking: BookingDetail): ChosenCustomer | undefined {
  const { customerProfileId, customerSummary } = booking;
  if (!customerProfileId || !customerSummary) return undefined;
  return {
    ...customerSummary,
    id: customerProfileId,
    name: booking.customerName,
    phone: booking.customerPhone,
    email: booking.customerEmail,
  };
}
