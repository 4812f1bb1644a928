/** What the customer has chosen so far. It lives in the address, so a reload, Back or a shared link keeps it. */
import {
  dateSchema,
  formatCount,
  getShopPath,
  listOfferedStaffIds,
  timestampSchema,
  toTimestamp,
  toWallClock,
  type PublicPage,
  type PublicService,
  type PublicStaffMember,
} from '@dayline/core';
import type { SlotSelection } from './slot-picker/use-slot-picker';

export const BOOKING_STEPS = ['services', 'time', 'details'] as const;
export type BookingStep = (typeof BOOKING_STEPS)[number];

export interface Choice extends SlotSelection {
  service: PublicService;
  /** Null for Anyone. */
  staffMember: PublicStaffMember | null;
  partySize: number;
}

export interface CompleteChoice extends Choice {
  startAt: string;
}

export function listServiceStaff(
  { staff }: PublicPage,
  service: PublicService,
): PublicStaffMember[] {
  const staffIds = listOfferedStaffIds(service);
  return staff.filter(({ id }) => staffIds.includes(id));
}

/** A class with one teacher offers Anyone too, since a colleague who performs it may be covering. */
export function offersAnyone(service: PublicService): boolean {
  return service.staffIds.length > 1;
}

/** Returns null unless `query` names a service of `page`. Any other invalid value gets its default. */
export function parseChoice(
  query: URLSearchParams,
  page: PublicPage,
): Choice | null {
  const service = page.services.find(({ id }) => id === query.get('service'));
  if (!service) return null;

  const staffId = query.get('staff');
  const staff = listServiceStaff(page, service);
  const staffMember = offersAnyone(service)
    ? staff.find(({ id }) => id === staffId)
    : staff[0];
  const isStaffValid = staffId === null || staffId === staffMember?.id;
  const partySize = Number(query.get('party') ?? 1);
  const isPartySizeValid =
    Number.isInteger(partySize) &&
    partySize >= 1 &&
    partySize <= service.capacity;
  const { date, startAt } = parseSelection(query, page.shop.timezone);

  return {
    service,
    staffMember: staffMember ?? null,
    partySize: isPartySizeValid ? partySize : 1,
    date,
    // Without a start the flow opens on the time step, which shows the replaced values.
    startAt: isStaffValid && isPartySizeValid ? startAt : null,
  };
}

function parseSelection(
  query: URLSearchParams,
  timezone: string,
): SlotSelection {
  const { data: timestamp } = timestampSchema.safeParse(query.get('start'));
  if (!timestamp) {
    const { data: date = null } = dateSchema.safeParse(query.get('date'));
    return { date, startAt: null };
  }
  const startMs = Date.parse(timestamp);
  return {
    date: toWallClock(startMs, timezone).date,
    startAt: toTimestamp(startMs),
  };
}

/** Says why `choice`, parsed from `query`, has another staff member or party size. Returns null if it does not. */
export function describeReplacedValue(
  query: URLSearchParams,
  { service, staffMember }: Choice,
): string | null {
  if (query.has('staff') && query.get('staff') !== staffMember?.id)
    return 'The person you chose no longer offers this service.';
  if (Number(query.get('party')) > service.capacity)
    return `This service takes up to ${formatCount(service.capacity, 'person', 'people')}.`;
  return null;
}

export function getStepPath(
  slug: string,
  step: BookingStep,
  { service, staffMember, partySize, date, startAt }: Choice,
): string {
  const query = new URLSearchParams({ service: service.id });
  if (staffMember) query.set('staff', staffMember.id);
  if (partySize > 1) query.set('party', String(partySize));
  if (startAt) query.set('start', startAt);
  else if (date) query.set('date', date);
  return `${getShopPath(slug)}/${step}?${query}`;
}

export function getTotalPriceMinor({ service, partySize }: Choice): number {
  return service.priceMinor * partySize;
}
