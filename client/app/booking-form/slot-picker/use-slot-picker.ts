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
import { useSlots, type SlotCriteria } from '@/hooks/data/slots';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import type { PartyTerms } from '../placement/placement';
import type { BookableService, Catalog } from '../use-catalog';

export interface SlotChoice {
  terms: PartyTerms;
  /** Null for Anyone. */
  staffMember: StaffMember | null;
  startAt: string;
}

interface Selection {
  serviceId: string;
  /** Null for Anyone. */
  staffId: string | null;
  partySize: number;
  date: string;
  startAt: string | null;
}

interface SlotPickerOptions {
  catalog: Catalog;
  /** Selected at first, and whenever the selected service leaves the catalog. */
  defaultService: BookableService;
  /** Selected at first, if they perform the service. */
  defaultStaffId?: string | null;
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
  /** Null until a time is selected that the loaded slots offer. */
  choice: SlotChoice | null;
  getTerms: (service: BookableService) => PartyTerms;
  changeSelection: (changes: Partial<Selection>) => void;
}

/** Holds what `SlotPicker` shows, so that it outlives the picker while a later step is open. */
export function useSlotPicker({
  catalog,
  defaultService,
  defaultStaffId = null,
  rescheduledBooking: booking,
}: SlotPickerOptions): SlotPickerState {
  const formatter = useFormatter();
  const { today } = useNow();
  const [selection, setSelection] = useState<Selection>(() => ({
    serviceId: defaultService.id,
    staffId: booking?.staffId ?? defaultStaffId,
    partySize: booking?.partySize ?? 1,
    date: booking ? formatter.getDate(booking.startAt) : today,
    startAt: null,
  }));
  const { date, startAt } = selection;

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
  if (startAt !== null && day && !weekQuery.isFetching && !selectedSlot) {
    changeSelection({ startAt: null });
  }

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
    choice: selectedSlot
      ? { terms, staffMember, startAt: selectedSlot.startAt }
      : null,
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
