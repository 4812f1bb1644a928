import {
  getBookingTerms,
  getRescheduledTerms,
  getWeek,
  resolveStaffMember,
  type Booking,
  type SlotDay,
  type StaffMember,
} from '@dayline/core';
import { useState } from 'react';
import type { Loadable } from '@/hooks/data/loadable';
import { useSlots, type SlotCriteria } from '@/hooks/data/bookings/slots';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { PartyTerms } from '../placement/placement';
import { usePlacementRules } from '../placement/use-placement-rules';
import type { BookableService, Catalog } from '../use-catalog';
import {
  checkCustomTime,
  type CustomTime,
  type SlotChoice,
} from './custom-time';

interface Selection {
  serviceId: string;
  /** Null for Anyone. */
  staffId: string | null;
  partySize: number;
  date: string;
  startAt: string | null;
  /** Keeps `startAt` although the slots do not offer it. */
  isCustomTime: boolean;
}

/** What is selected at first. `startAt` takes the place of `date`. */
export interface SlotPreset {
  /** Selected if they perform the service. */
  staffId?: string | null;
  date?: string;
  startAt?: string;
}

interface SlotPickerOptions {
  catalog: Catalog;
  /** Selected at first, and whenever the selected service leaves the catalog. */
  defaultService: BookableService;
  preset?: SlotPreset;
  rescheduledBooking?: Booking;
}

export interface SlotPickerState {
  catalog: Catalog;
  service: BookableService;
  /** Null for Anyone. */
  staffMember: StaffMember | null;
  terms: PartyTerms;
  canChangePartySize: boolean;
  date: string;
  criteria: SlotCriteria;
  dayQuery: Loadable<SlotDay>;
  /** The start that would leave the rescheduled booking as it is, and so cannot be picked. */
  currentStartAt: string | null;
  /** The selected start, or else that of the rescheduled booking. */
  lastStartAt: string | undefined;
  /** Null unless a start is selected that outlasts a change of service or staff member. */
  customTimeQuery: Loadable<CustomTime> | null;
  /** Whether the loaded slots offer the selected start. */
  isSlotSelected: boolean;
  /** Null until a time is selected that can be booked. */
  choice: SlotChoice | null;
  getTerms: (service: BookableService) => PartyTerms;
  changeSelection: (changes: Partial<Selection>) => void;
}

/** Holds what `SlotPicker` shows, so that it outlives the picker while a later step is open. */
export function useSlotPicker({
  catalog,
  defaultService,
  preset = {},
  rescheduledBooking: booking,
}: SlotPickerOptions): SlotPickerState {
  const formatter = useFormatter();
  const { today, nowMs } = useNow();
  const [selection, setSelection] = useState<Selection>(() => {
    const datedAt = booking?.startAt ?? preset.startAt;
    return {
      serviceId: defaultService.id,
      staffId: booking?.staffId ?? preset.staffId ?? null,
      partySize: booking?.partySize ?? 1,
      date: datedAt ? formatter.getDate(datedAt) : (preset.date ?? today),
      startAt: preset.startAt ?? null,
      isCustomTime: preset.startAt !== undefined,
    };
  });
  const { date, startAt } = selection;
  const customStartAt =
    selection.isCustomTime && startAt && formatter.getDate(startAt) === date
      ? startAt
      : null;

  function changeSelection(changes: Partial<Selection>): void {
    setSelection((previous) => ({ ...previous, ...changes }));
  }

  function getTerms(service: BookableService): PartyTerms {
    const partySize = Math.min(selection.partySize, service.capacity);
    const terms = booking
      ? getRescheduledTerms(booking, service)
      : getBookingTerms(service, partySize);
    return { ...terms, partySize };
  }

  const service =
    catalog.services.find(({ id }) => id === selection.serviceId) ??
    defaultService;
  const staffMember = resolveStaffMember(service.staff, selection.staffId);
  const terms = getTerms(service);
  const criteria = {
    serviceId: service.id,
    staffId: staffMember?.id,
    partySize: terms.partySize,
    excludeBookingId: booking?.id,
  };
  const currentStartAt =
    booking && matchesCriteria(booking, criteria) ? booking.startAt : null;

  const weekQuery = useSlots({ ...criteria, ...getWeek(date, today) });
  const day = weekQuery.data?.find((slotDay) => slotDay.date === date);
  const selectedSlot = day?.slots.find(
    (slot) => slot.startAt === startAt && slot.startAt !== currentStartAt,
  );
  const isStartGone = day && !weekQuery.isFetching && !selectedSlot;
  if (startAt !== null && customStartAt === null && isStartGone) {
    changeSelection({ startAt: null });
  }

  // Only a custom time needs the rules, and today's are already cached.
  const rulesQuery = usePlacementRules(
    customStartAt ? Date.parse(customStartAt) : nowMs,
    booking?.id,
  );

  function getCustomTime(startAt: string): CustomTime | undefined {
    if (startAt === currentStartAt) {
      const refusal = 'The booking is already at that time.';
      return { startAt, choice: null, refusal };
    }
    const staff = staffMember ? [staffMember] : service.staff;
    return (
      rulesQuery.data &&
      checkCustomTime(
        { service, terms, startAt },
        staff,
        rulesQuery.data,
        formatter,
      )
    );
  }

  const customTimeQuery = customStartAt
    ? { ...rulesQuery, data: getCustomTime(customStartAt) }
    : null;

  return {
    catalog,
    service,
    staffMember,
    terms,
    canChangePartySize: !booking && service.capacity > 1,
    date,
    criteria,
    dayQuery: { ...weekQuery, data: day },
    currentStartAt,
    lastStartAt: startAt ?? booking?.startAt,
    customTimeQuery,
    isSlotSelected: selectedSlot !== undefined,
    choice: selectedSlot
      ? { terms, staffMember, startAt: selectedSlot.startAt, hoursWarnings: [] }
      : (customTimeQuery?.data?.choice ?? null),
    getTerms,
    changeSelection,
  };
}

/** Anyone matches too, since the server could assign the same person again. */
function matchesCriteria(
  booking: Booking,
  { serviceId, staffId = booking.staffId }: SlotCriteria,
): boolean {
  return serviceId === booking.serviceId && staffId === booking.staffId;
}
