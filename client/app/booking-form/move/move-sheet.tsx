import { isOutsideWindow, type ApiError, type Booking } from '@dayline/core';
import { useEffect, useState, type ReactNode } from 'react';
import { describeNotification } from '@/app/booking-detail/describe-notification';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useRescheduleBooking } from '@/hooks/data/bookings/booking-edits';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { describeError } from '@/services/error-messages';
import type { Placement, PlacementRules } from '../placement/placement';
import { describeRefusal } from '../placement/refusal';
import { usePlacementRules } from '../placement/use-placement-rules';
import { WarningList } from '../placement/warning-list';
import { listHoursWarnings, listWarnings } from '../placement/warnings';
import { MoveSummary } from './move-summary';

const TITLE = 'Move this booking?';

interface MoveSheetProps {
  booking: Booking;
  placement: Placement;
  /** Gets true once the move is saved, and false when the sheet closes, saved or not. */
  onEnd: (isMoved: boolean) => void;
}

export function MoveSheet(props: MoveSheetProps): ReactNode {
  const { booking, placement, onEnd } = props;
  const rulesQuery = usePlacementRules(
    Date.parse(placement.startAt),
    booking.id,
  );
  useEffect(() => () => onEnd(false), [onEnd]);

  if (rulesQuery.data) return <MoveForm {...props} rules={rulesQuery.data} />;
  return <LoadingSheet title={TITLE} query={rulesQuery} subject="your hours" />;
}

function MoveForm({
  booking,
  placement,
  onEnd,
  rules,
}: MoveSheetProps & { rules: PlacementRules }): ReactNode {
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const showToast = useShowToast();
  const { closeSheet } = useSheet();
  const { save, isSaving } = useRescheduleBooking(booking.id);
  // The server's clock or settings can differ from the phone's.
  const [isRefusedByWindow, setIsRefusedByWindow] = useState(false);

  const { staffMember, startAt } = placement;
  const bookingWindow = { ...rules.settings, nowMs };
  // Someone can take the time while the sheet is open.
  const refusal = describeRefusal(placement, rules.bookings, formatter);
  const hoursWarnings = listHoursWarnings(placement, rules, formatter);
  const overrideWindow =
    isRefusedByWindow || isOutsideWindow(Date.parse(startAt), bookingWindow);
  const warnings = listWarnings(
    { startAt, hoursWarnings, isOutsideWindow: overrideWindow },
    bookingWindow,
  );

  function closeWithRefusal(error: ApiError): void {
    closeSheet();
    showToast({ kind: 'error', message: describeError(error) });
  }

  function submit(): void {
    const overrideHours = hoursWarnings.length > 0;
    save(
      { staffId: staffMember.id, startAt, overrideHours, overrideWindow },
      {
        onSuccess() {
          onEnd(true);
          closeSheet();
          showToast({ kind: 'success', message: 'Booking moved' });
        },
        onRefusal: {
          outside_window: () => setIsRefusedByWindow(true),
          slot_taken: closeWithRefusal,
          invalid_transition: closeWithRefusal,
          not_found: closeWithRefusal,
          booking_not_allowed: closeWithRefusal,
        },
        failureMessage: "Couldn't move the booking.",
      },
    );
  }

  return (
    <Sheet
      title={TITLE}
      footer={
        <>
          <Text variant="detail" align="center" isDense>
            {describeNotification(booking)}
          </Text>
          <Button
            label={warnings.length > 0 ? 'Move anyway' : 'Move booking'}
            isDisabled={refusal !== null}
            isLoading={isSaving}
            requiresNetwork
            onPress={submit}
          />
          <Button variant="outline" label="Keep it" onPress={closeSheet} />
        </>
      }
    >
      <MoveSummary booking={booking} placement={placement} />
      {refusal ? (
        <Notice tone="danger" icon="slash" title={refusal} />
      ) : (
        <WarningList warnings={warnings} />
      )}
    </Sheet>
  );
}
