import {
  findDateHours,
  findDayOff,
  getShopRanges,
  type DateHours,
  type DayOff,
  type Formatter,
  type HoursRange,
  type Shop,
  type StaffMember,
} from '@dayline/core';

interface Closure {
  date: string;
  shop: Shop;
  hours: HoursRange[];
  daysOff: DayOff[];
  dateHours: DateHours[];
  /** Null for Anyone. */
  staffMember: StaffMember | null;
}

/** Gives the cause of a closed day. The shop's cause comes before a staff member's. */
export function describeClosure(
  { date, shop, hours, daysOff, dateHours, staffMember }: Closure,
  formatter: Formatter,
): string {
  const weekday = formatter.formatDate(date, 'weekday');
  const schedule = { timezone: shop.timezone, hours, daysOff, dateHours };

  const shopDayOff = findDayOff(daysOff, null, date);
  if (shopDayOff)
    return appendLabel(`${shop.name} is closed for the day`, shopDayOff);
  if (getShopRanges(schedule, date).length === 0) {
    return `${shop.name} is closed every ${weekday}.`;
  }
  if (!staffMember) return 'Everyone who performs this service is off.';

  const { id, displayName } = staffMember;
  const personalDayOff = findDayOff(daysOff, id, date);
  if (personalDayOff)
    return appendLabel(`${displayName} has the day off`, personalDayOff);
  const hasDateHours = [null, id].some((staffId) =>
    findDateHours(dateHours, staffId, date),
  );
  return hasDateHours
    ? `${displayName} doesn't work during this day's hours.`
    : `${displayName} is off every ${weekday}.`;
}

function appendLabel(sentence: string, { label }: DayOff): string {
  return label === '' ? `${sentence}.` : `${sentence} (${label}).`;
}
