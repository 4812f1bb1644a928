import { bookingCustomerSchema } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { QueryView } from '@/components/feedback/query-view';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { useCreateBooking } from '@/hooks/data/bookings/booking-edits';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm } from '@/hooks/use-zod-form';
import { RebookingFooter } from './book-again/rebooking-footer';
import { RebookingNotice } from './book-again/rebooking-notice';
import type { Rebooking } from './book-again/use-rebooking';
import { ChosenCustomerCard } from './customer-picker/chosen-customer-card';
import { useCustomerPicker } from './customer-picker/use-customer-picker';
import { CustomerStep } from './customer-step';
import { createBookingToast } from './saving/booking-toast';
import { useSaveSlot } from './saving/use-save-slot';
import { ChoiceFooter } from './slot-picker/choice-footer';
import type { SlotChoice } from './slot-picker/custom-time';
import { SlotPicker } from './slot-picker/slot-picker';
import { SlotPickerSkeleton } from './slot-picker/slot-picker-skeleton';
import { useSlotPicker, type SlotPreset } from './slot-picker/use-slot-picker';
import type { BookableService, Catalog } from './use-catalog';

interface NewBookingFormProps {
  header: ReactNode;
  catalog: Catalog;
  defaultService: BookableService;
  rebooking: Rebooking;
  preset: SlotPreset;
  /** The service, the person and the time are all given, as for a seat in a class. */
  hasFullPreset: boolean;
  onRefresh: () => Promise<unknown>;
}

export function NewBookingForm({
  header,
  catalog,
  defaultService,
  rebooking,
  preset,
  hasFullPreset,
  onRefresh,
}: NewBookingFormProps): ReactNode {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const picker = useSlotPicker({
    catalog,
    defaultService,
    preset,
  });
  // Both are copies of the picker's choice. If a save is stored but its response
  // is lost, the reloaded slots lack this time, and Retry must still send it.
  const [customerStepChoice, setCustomerStepChoice] =
    useState<SlotChoice | null>(null);
  const [submittedChoice, setSubmittedChoice] = useState<SlotChoice | null>(
    null,
  );
  const [skipsPicker, setSkipsPicker] = useState(hasFullPreset);
  const customerPicker = useCustomerPicker(rebooking.customer);
  const { form, customer } = customerPicker;
  const { allowLeaving } = useDiscardGuard(
    form.formState.isDirty ||
      (picker.choice !== null && picker.choice.startAt !== preset.startAt),
  );
  const createBooking = useCreateBooking();
  const { confirmChoice, saveSlot } = useSaveSlot({
    action: createBooking,
    settings: catalog.settings,
    onSuccess(booking, request) {
      allowLeaving();
      if (hasFullPreset) navigation.goBack();
      else navigation.replace('BookingDetail', { bookingId: booking.id });
      showToast(createBookingToast(booking, request));
    },
    onSlotTaken() {
      picker.changeSelection({ startAt: null });
      openPicker();
    },
    onRetry: submit,
  });

  function openPicker(): void {
    setSkipsPicker(false);
    setCustomerStepChoice(null);
  }

  function openCustomerStep(): void {
    const { choice } = picker;
    if (choice) confirmChoice(choice, () => setCustomerStepChoice(choice));
  }

  function submit(): void {
    const choice = customerStepChoice ?? picker.choice ?? submittedChoice;
    if (!choice) return;
    setSubmittedChoice(choice);
    const { terms, staffMember, startAt } = choice;
    submitForm(form, (fields) =>
      saveSlot(choice, {
        ...fields,
        customerProfileId: customer?.id,
        serviceId: terms.serviceId,
        partySize: terms.partySize,
        staffId: staffMember?.id,
        startAt,
      }),
    );
  }

  if (customerStepChoice) {
    return (
      <CustomerStep
        choice={customerStepChoice}
        customerPicker={customerPicker}
        isSaving={createBooking.isSaving}
        isFirstStep={skipsPicker}
        onChangeTime={openPicker}
        onSubmit={submit}
      />
    );
  }
  if (skipsPicker && picker.customTimeQuery) {
    const { data: customTime } = picker.customTimeQuery;
    if (customTime?.choice) setCustomerStepChoice(customTime.choice);
    else if (customTime) setSkipsPicker(false);
    return (
      <Screen header={header}>
        <QueryView
          query={picker.customTimeQuery}
          subject="that day's bookings"
          skeleton={<SlotPickerSkeleton />}
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  // The picker shows no field, so it could not show a field's error.
  const fields = form.getValues();
  const canSaveFromPicker =
    customer !== null && bookingCustomerSchema.safeParse(fields).success;
  return (
    <Screen
      header={header}
      footer={
        canSaveFromPicker ? (
          <RebookingFooter
            choice={picker.choice}
            hasEmail={Boolean(fields.customerEmail)}
            isSaving={createBooking.isSaving}
            onEditDetails={openCustomerStep}
            onSubmit={submit}
          />
        ) : (
          <ChoiceFooter
            choice={picker.choice}
            buttonLabel="Continue"
            onPress={openCustomerStep}
          />
        )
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
