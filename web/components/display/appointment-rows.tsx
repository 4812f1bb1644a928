import {
  MS_PER_MINUTE,
  toTimestamp,
  type CustomerBooking,
} from '@dayline/core';
import { Calendar, MapPin, Scissors } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFormatter } from '@/hooks/use-formatter';
import { getForeignTimezoneName } from '@/services/timezone-name';
import { DetailRow } from './detail-list';

/** A booking, or as much of one as has been chosen. */
interface Appointment extends Pick<
  CustomerBooking,
  | 'shop'
  | 'serviceName'
  | 'staffName'
  | 'priceMinor'
  | 'currency'
  | 'partySize'
  | 'durationMin'
> {
  startAt: string | null;
}

interface AppointmentRowsProps {
  appointment: Appointment;
  /** Adds where to pay, unless the appointment is free. */
  showsPayment?: boolean;
}

/** When, what and where, as rows of a `DetailList`. */
export function AppointmentRows({
  appointment,
  showsPayment = false,
}: AppointmentRowsProps): ReactNode {
  const { shop, startAt, durationMin, partySize, priceMinor } = appointment;
  const formatter = useFormatter(shop.timezone);
  const price = formatter.formatPrice(priceMinor, appointment.currency);
  const timezoneName = getForeignTimezoneName(shop.timezone);

  return (
    <>
      {startAt && (
        <DetailRow
          icon={Calendar}
          title={formatter.formatDate(formatter.getDate(startAt), 'long')}
        >
          {formatter.formatTimeRange(
            startAt,
            toTimestamp(Date.parse(startAt) + durationMin * MS_PER_MINUTE),
          )}
          {timezoneName && ` ${timezoneName}`}
        </DetailRow>
      )}
      <DetailRow
        icon={Scissors}
        title={`${appointment.serviceName} · ${price}`}
      >
        with {appointment.staffName}
        {partySize > 1 && ` · ${partySize} people`}
        {showsPayment && priceMinor > 0 && ' · pay at the shop'}
      </DetailRow>
      <DetailRow icon={MapPin} title={shop.name}>
        {shop.addressText}
      </DetailRow>
    </>
  );
}
