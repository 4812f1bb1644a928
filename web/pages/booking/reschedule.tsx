import { getBookingPath, type CustomerBooking } from '@dayline/core';
import { CalendarClock, CalendarOff, MessageCircle } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Navigate, useParams } from 'react-router';
import { Button, ButtonLink } from '@/components/controls/button';
import { AppointmentRows } from '@/components/display/appointment-rows';
import { DetailList, DetailRow } from '@/components/display/detail-list';
import { EmptyState } from '@/components/feedback/empty-state';
import { ErrorNotice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { SkeletonBlock } from '@/components/feedback/skeleton';
import { Page } from '@/components/layout/page';
import { isSlotRefusal, useRescheduleBooking } from '@/hooks/data/booking-flow';
import { useBookingQuery } from '@/hooks/data/bookings';
import { getRescheduleSlotSource, useFirstFreeDate } from '@/hooks/data/slots';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { describeRescheduleRefusal } from './reschedule-refusal';
import { SlotTakenNotice } from './slot-picker/slot-taken-notice';
import { SlotGridSkeleton } from './slot-picker/slot-grid';
import { SlotPicker } from './slot-picker/slot-picker';
import {
  useSlotPicker,
  type SlotSelection,
} from './slot-picker/use-slot-picker';
import { SummaryFooter } from './summary-footer';

const TITLE = 'Reschedule';

export default function ReschedulePage(): ReactNode {
  const { bookingId = '' } = useParams();
  const bookingQuery = useBookingQuery();
  if (bookingQuery.data) return <RescheduleForm booking={bookingQuery.data} />;
  return (
    <Page
      title={TITLE}
      backPath={getBookingPath(bookingId)}
      aside={bookingQuery.isPending && <SkeletonBlock height={200} />}
    >
      <QueryView
        query={bookingQuery}
        subject="your booking"
        skeleton={
          <>
            <SkeletonBlock height={68} />
            <SkeletonBlock height={94} />
            <SlotGridSkeleton />
          </>
        }
      >
        {() => null}
      </QueryView>
    </Page>
  );
}

function RescheduleForm({ booking }: { booking: CustomerBooking }): ReactNode {
  const formatter = useFormatter(booking.shop.timezone);
  const { nowMs, today } = useNow(booking.shop.timezone);
  const [selection, setSelection] = useState<SlotSelection>({
    date: formatter.getDate(booking.startAt),
    startAt: null,
  });
  const picker = useSlotPicker(
    getRescheduleSlotSource(booking.id),
    booking,
    selection,
  );
  const { data: firstFreeDate } = useFirstFreeDate(picker.source, {
    from: today,
    to: picker.lastDate,
  });
  const reschedule = useRescheduleBooking(booking.id);
  const bookingPath = getBookingPath(booking.id);
  const refusal = describeRescheduleRefusal(booking, nowMs, {
    error: picker.dayQuery.error,
    isEmpty: firstFreeDate === null,
  });
  const isSlotTaken = picker.isStartLost || isSlotRefusal(reschedule.error);
  const { startAt } = picker;
  const staffName = picker.teacherName ?? booking.staffName;

  // Also true once a refetch shows that a request with a lost response succeeded.
  if (booking.startAt === reschedule.variables?.startAt) {
    return <Navigate to={bookingPath} state={{ isMoved: true }} replace />;
  }
  if (refusal) {
    return (
      <Page title={TITLE} backPath={bookingPath}>
        <EmptyState
          icon={CalendarOff}
          tone="neutral"
          title="This can't be moved online"
          message={refusal}
        >
          <ButtonLink
            to={getBookingPath(booking.id, 'messages')}
            icon={MessageCircle}
          >
            Message the shop
          </ButtonLink>
        </EmptyState>
      </Page>
    );
  }

  function changeSelection(nextSelection: SlotSelection): void {
    if (reschedule.isPending) return;
    reschedule.reset();
    setSelection(nextSelection);
  }

  return (
    <Page
      title={TITLE}
      backPath={bookingPath}
      aside={
        <DetailList isPlain>
          <AppointmentRows appointment={{ ...booking, startAt, staffName }} />
        </DetailList>
      }
      footer={
        <>
          {isSlotTaken ? (
            <SlotTakenNotice />
          ) : (
            <ErrorNotice error={reschedule.error} />
          )}
          <SummaryFooter
            serviceName={booking.serviceName}
            price={formatter.formatPrice(booking.priceMinor, booking.currency)}
            detail={
              startAt
                ? formatter.formatDateTime(startAt, today)
                : 'Choose a new time'
            }
          >
            <Button
              disabled={!startAt}
              isBusy={reschedule.isPending}
              requiresNetwork
              onClick={() => startAt && reschedule.mutate({ startAt })}
            >
              Move booking
            </Button>
          </SummaryFooter>
        </>
      }
    >
      <DetailList>
        <DetailRow
          icon={CalendarClock}
          title={formatter.formatDateTime(booking.startAt, today)}
        >
          Your current time with {booking.staffName}
        </DetailRow>
      </DetailList>
      <SlotPicker
        picker={picker}
        staffName={booking.staffName}
        partySize={booking.partySize}
        showsSeats={false}
        currentStartAt={booking.startAt}
        onChange={changeSelection}
      />
    </Page>
  );
}
