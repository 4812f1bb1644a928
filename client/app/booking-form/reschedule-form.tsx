import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { describeNotification } from '@/app/booking-detail/describe-notification';
import { Text } from '@/components/display/text';
import { Screen } from '@/components/layout/screen';
import { useRescheduleBooking } from '@/hooks/data/bookings/booking-edits';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { CurrentBooking } from './current-booking';
import { useSaveSlot } from './saving/use-save-slot';
import { ChoiceFooter } from './slot-picker/choice-footer';
import { SlotPicker } from './slot-picker/slot-picker';
import { useSlotPicker } from './slot-picker/use-slot-picker';
import type { BookableService, Catalog } from './use-catalog';

interface RescheduleFormProps {
  header: ReactNode;
  booking: Booking;
  catalog: Catalog;
  defaultService: BookableService;
  onRefresh: () => Promise<unknown>;
}

export function RescheduleForm({
  header,
  booking,
  catalog,
  defaultService,
  onRefresh,
}: RescheduleFormProps): ReactNode {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const picker = useSlotPicker({
    catalog,
    defaultService,
    rescheduledBooking: booking,
  });
  const { allowLeaving } = useDiscardGuard(picker.choice !== null);
  const rescheduleBooking = useRescheduleBooking(booking.id);
  const { saveSlot } = useSaveSlot({
    action: rescheduleBooking,
    settings: catalog.settings,
    onSuccess() {
      allowLeaving();
      navigation.goBack();
      showToast({ kind: 'success', message: 'Booking rescheduled' });
    },
    onSlotTaken: () => picker.changeSelection({ startAt: null }),
    onRetry: submit,
  });

  function submit(): void {
    if (!picker.choice) return;
    const { terms, staffMember, startAt } = picker.choice;
    saveSlot(picker.choice, {
      serviceId: terms.serviceId,
      staffId: staffMember?.id ?? null,
      startAt,
    });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {picker.choice && (
            <Text variant="caption" isDense>
              {describeNotification(booking)}
            </Text>
          )}
          <ChoiceFooter
            choice={picker.choice}
            buttonLabel="Save"
            isSaving={rescheduleBooking.isSaving}
            onPress={submit}
          />
        </>
      }
      query={picker.dayQuery}
    >
      <SlotPicker picker={picker} onRefresh={onRefresh}>
        <CurrentBooking booking={booking} services={catalog.services} />
      </SlotPicker>
    </Screen>
  );
}
