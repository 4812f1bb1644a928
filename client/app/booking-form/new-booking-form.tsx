import { useState, type ReactNode } from 'react';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { useCreateBooking } from '@/hooks/data/booking-edits';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm } from '@/hooks/use-zod-form';
import { RebookingNotice } from './book-again/rebooking-notice';
import type { Rebooking } from './book-again/use-rebooking';
import { ChosenCustomerCard } from './customer-picker/chosen-customer-card';
import { useCustomerPicker } from './customer-picker/use-customer-picker';
import { CustomerStep } from './customer-step';
import { createBookingToast } from './saving/booking-toast';
import { useSaveSlot } from './saving/use-save-slot';
import { ChoiceFooter } from './slot-picker/choice-footer';
import { SlotPicker } from './slot-picker/slot-picker';
import { useSlotPicker, type SlotChoice } from './slot-picker/use-slot-picker';
import type { BookableService, Catalog } from './use-catalog';

interface NewBookingFormProps {
  header: ReactNode;
  catalog: Catalog;
  defaultService: BookableService;
  rebooking: Rebooking;
  onRefresh: () => Promise<unknown>;
}

export function NewBookingForm({
  header,
  catalog,
  defaultService,
  rebooking,
  onRefresh,
}: NewBookingFormProps): ReactNode {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const picker = useSlotPicker({
    catalog,
    defaultService,
    defaultStaffId: rebooking.staffId,
  });
  // The second step keeps a copy. If a save is stored but its response is lost,
  // the reloaded slots lack this time, and Retry must still send it.
  const [confirmedChoice, setConfirmedChoice] = useState<SlotChoice | null>(
    null,
  );
  const customerPicker = useCustomerPicker(rebooking.customer);
  const { form, customer } = customerPicker;
  const { allowLeaving } = useDiscardGuard(
    form.formState.isDirty || picker.choice !== null,
  );
  const createBooking = useCreateBooking();
  const { confirmStart, saveSlot } = useSaveSlot({
    action: createBooking,
    settings: catalog.settings,
    onSuccess(booking, request) {
      allowLeaving();
      navigation.replace('BookingDetail', { bookingId: booking.id });
      showToast(createBookingToast(booking, request));
    },
    onSlotTaken() {
      picker.changeSelection({ startAt: null });
      setConfirmedChoice(null);
    },
    onRetry: submit,
  });

  function openCustomerStep(): void {
    const { choice } = picker;
    if (choice) confirmStart(choice.startAt, () => setConfirmedChoice(choice));
  }

  function submit(): void {
    if (!confirmedChoice) return;
    const { terms, staffMember, startAt } = confirmedChoice;
    submitForm(form, (fields) =>
      saveSlot({
        ...fields,
        customerProfileId: customer?.id,
        serviceId: terms.serviceId,
        partySize: terms.partySize,
        staffId: staffMember?.id,
        startAt,
      }),
    );
  }

  if (confirmedChoice) {
    return (
      <CustomerStep
        choice={confirmedChoice}
        customerPicker={customerPicker}
        isSaving={createBooking.isSaving}
        onBack={() => setConfirmedChoice(null)}
        onSubmit={submit}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ChoiceFooter
          choice={picker.choice}
          buttonLabel="Continue"
          onPress={openCustomerStep}
        />
      }
      query={picker.dayQuery}
    >
      <SlotPicker picker={picker} onRefresh={onRefresh}>
        {customer && <ChosenCustomerCard customer={customer} />}
        <RebookingNotice
          rebooking={rebooking}
          bookableServices={catalog.services}
        />
      </SlotPicker>
    </Screen>
  );
}
