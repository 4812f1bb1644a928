import {
  MS_PER_MINUTE,
  toTimestamp,
  WALK_IN_LABEL,
  walkInCustomerSchema,
  type Booking,
  type CreateBookingRequest,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useCreateWalkIn } from '@/hooks/data/bookings/booking-edits';
import type { Loadable } from '@/hooks/data/loadable';
import { useLatestCallback } from '@/hooks/saving/use-latest-callback';
import { useFormatter } from '@/hooks/use-formatter';
import { useNowMs } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm } from '@/hooks/use-zod-form';
import { playSelectionHaptic } from '@/services/haptics';
import { NameField } from '../customer-picker/name-field';
import { useCustomerPicker } from '../customer-picker/use-customer-picker';
import type { PlacementRules } from '../placement/placement';
import { PickerSection } from '../slot-picker/picker-section';
import type { BookableService } from '../use-catalog';
import { findStaffAvailability, listServiceAvailability } from './availability';
import { ServiceList } from './service-list';
import { WalkInFooter } from './walk-in-footer';
import { describeSavedWalkIn } from './wording';

type Attempt = Pick<CreateBookingRequest, 'serviceId' | 'staffId' | 'startAt'>;

interface WalkInFormProps {
  header: ReactNode;
  services: BookableService[];
  rules: PlacementRules;
  query: Loadable<unknown>;
}

export function WalkInForm({
  header,
  services,
  rules: loadedRules,
  query,
}: WalkInFormProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { clock } = useRuntime();
  const startAt = toFullMinute(useNowMs());
  const [serviceId, setServiceId] = useState(
    services.length === 1 ? services[0]?.id : undefined,
  );
  const [staffId, setStaffId] = useState<string>();
  // An attempt whose response is lost may be stored, and must not make its own staff member busy.
  const [attempts, setAttempts] = useState<Attempt[]>([]);
  const customerPicker = useCustomerPicker(undefined, walkInCustomerSchema);
  const { form, customer } = customerPicker;
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { save, isSaving } = useCreateWalkIn();

  const bookings = loadedRules.bookings.filter(
    (booking) => !attempts.some((attempt) => matchesAttempt(booking, attempt)),
  );
  const rules = { ...loadedRules, bookings };
  const options = listServiceAvailability(services, startAt, rules);
  const availability = options.find(({ service }) => service.id === serviceId);
  const assignee =
    availability && findStaffAvailability(availability, staffId, rules);

  // The user can pick another service while the toast with Retry is showing.
  const retrySubmit = useLatestCallback(submit);

  function selectService(id: string): void {
    Keyboard.dismiss();
    playSelectionHaptic();
    setServiceId(id);
    setStaffId(undefined);
  }

  function showSavedBooking(booking: Booking): void {
    allowLeaving();
    const params = {
      date: formatter.getDate(booking.startAt),
      bookingId: booking.id,
    };
    navigation.popTo('Tabs', { screen: 'Today', params });
    showToast({
      kind: 'success',
      message: describeSavedWalkIn(booking, clock.getNowMs(), formatter),
    });
  }

  function submit(): void {
    if (!assignee) return;
    const { placement, state } = assignee;
    const attempt = {
      serviceId: placement.service.id,
      staffId: placement.staffMember.id,
      startAt:
        state === 'free_later'
          ? placement.startAt
          : toFullMinute(clock.getNowMs()),
    };
    submitForm(form, (fields) => {
      setAttempts([...attempts, attempt]);
      // Retry goes to the same person, whoever else has become free.
      setStaffId(attempt.staffId);
      save(
        {
          ...fields,
          ...attempt,
          customerProfileId: customer?.id,
          overrideHours: true,
          overrideWindow: true,
        },
        {
          onSuccess: showSavedBooking,
          onRetry: retrySubmit,
          onRefusal: {
            slot_taken() {
              setAttempts([]);
              setStaffId(undefined);
              showToast({
                kind: 'error',
                message: `${placement.staffMember.displayName} is no longer free.`,
              });
            },
          },
        },
      );
    });
  }

  return (
    <Screen
      header={header}
      query={query}
      footer={
        <WalkInFooter
          availability={availability}
          assignee={assignee}
          rules={rules}
          isSaving={isSaving}
          onSelectStaff={setStaffId}
          onSubmit={submit}
          onBookAnotherDay={() =>
            navigation.replace('NewBooking', { serviceId })
          }
        />
      }
    >
      <ScrollContent isForm onRefresh={query.refetch}>
        <NameField
          control={form.control}
          picker={customerPicker}
          isOptional
          placeholder={WALK_IN_LABEL}
          enterKeyHint="done"
        />
        <PickerSection title="Service">
          <ServiceList
            options={options}
            selectedId={serviceId}
            onSelect={selectService}
          />
        </PickerSection>
      </ScrollContent>
    </Screen>
  );
}

function toFullMinute(instantMs: number): string {
  return toTimestamp(instantMs - (instantMs % MS_PER_MINUTE));
}

function matchesAttempt(booking: Booking, attempt: Attempt): boolean {
  return (
    booking.serviceId === attempt.serviceId &&
    booking.staffId === attempt.staffId &&
    booking.startAt === attempt.startAt
  );
}
