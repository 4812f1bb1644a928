import type { BookingSettings, Schedule, StaffMember } from '@dayline/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from './database';
import { bookingSettings } from './tables/shops';

/** What decides a shop's bookable times, apart from its services and bookings. */
export interface ShopCalendar {
  settings: BookingSettings;
  /** In creation order, which breaks ties when a booking is assigned. */
  staff: Pick<StaffMember, 'id' | 'active'>[];
  hours: Schedule['hours'];
  daysOff: Schedule['daysOff'];
}

/**
 * Selects the calendar without the days off that end before `fromDate`. It is
 * one query because round trips are most of the time that listing slots takes.
 */
export function selectShopCalendar(
  database: Database,
  shopId: string,
  fromDate: string,
): Promise<ShopCalendar> {
  return database
    .select({
      settings: getTableColumns(bookingSettings),
      staff: sql<ShopCalendar['staff']>`array_to_json(array(
        select json_build_object('id', id, 'active', active)
        from staff_members
        where shop_id = ${shopId} and deleted_at is null
        order by creation_order
      ))`,
      hours: sql<ShopCalendar['hours']>`array_to_json(array(
        select json_build_object(
          'staffId', staff_id, 'weekday', weekday,
          'openMin', open_min, 'closeMin', close_min
        )
        from hours_ranges
        where shop_id = ${shopId}
      ))`,
      daysOff: sql<ShopCalendar['daysOff']>`array_to_json(array(
        select json_build_object(
          'staffId', staff_id, 'startDate', start_date, 'endDate', end_date
        )
        from days_off
        where shop_id = ${shopId} and end_date >= ${fromDate}
      ))`,
    })
    .from(bookingSettings)
    .where(eq(bookingSettings.shopId, shopId))
    .prepare('select_shop_calendar')
    .execute()
    .then(getOnlyRow);
}
