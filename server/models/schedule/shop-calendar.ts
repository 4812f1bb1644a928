import type {
  BookingSettings,
  Schedule,
  Service,
  StaffMember,
} from '@dayline/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { isRequestedService, serviceColumns } from '../services';
import { services } from '../tables/catalog';
import { bookingSettings } from '../tables/shops';

/** What decides a shop's bookable times, apart from its services and bookings. */
export interface ShopCalendar {
  settings: BookingSettings;
  /** In creation order, which breaks ties when a booking is assigned. */
  staff: Pick<StaffMember, 'id' | 'active'>[];
  hours: Schedule['hours'];
  daysOff: Schedule['daysOff'];
}

interface ServiceCalendar extends ShopCalendar {
  service: Service;
}

const calendarColumns = {
  settings: getTableColumns(bookingSettings),
  staff: sql<ShopCalendar['staff']>`array_to_json(array(
    select json_build_object('id', id, 'active', active)
    from staff_members
    where shop_id = ${sql.placeholder('shopId')} and deleted_at is null
    order by creation_order
  ))`,
  hours: sql<ShopCalendar['hours']>`array_to_json(array(
    select json_build_object(
      'staffId', staff_id, 'weekday', weekday,
      'openMin', open_min, 'closeMin', close_min
    )
    from hours_ranges
    where shop_id = ${sql.placeholder('shopId')}
    order by weekday, open_min
  ))`,
  daysOff: sql<ShopCalendar['daysOff']>`array_to_json(array(
    select json_build_object(
      'staffId', staff_id, 'startDate', start_date, 'endDate', end_date
    )
    from days_off
    where shop_id = ${sql.placeholder('shopId')} and end_date >= ${sql.placeholder('fromDate')}
    order by start_date, end_date
  ))`,
};

const getCalendarQuery = definePreparedQuery((database) =>
  database
    .select(calendarColumns)
    .from(bookingSettings)
    .where(eq(bookingSettings.shopId, sql.placeholder('shopId')))
    .prepare('select_shop_calendar'),
);

/**
 * Finds the calendar without the days off that end before `fromDate`. It is
 * one query because round trips are most of the time that listing slots takes.
 */
export function findShopCalendar(
  database: Database,
  shopId: string,
  fromDate: string,
): Promise<ShopCalendar | undefined> {
  return getCalendarQuery(database)
    .execute({ shopId, fromDate })
    .then(getOptionalRow);
}

const getServiceCalendarQuery = definePreparedQuery((database) =>
  database
    .select({ ...calendarColumns, service: serviceColumns })
    .from(services)
    .innerJoin(bookingSettings, eq(bookingSettings.shopId, services.shopId))
    .where(isRequestedService)
    .prepare('find_service_calendar'),
);

/** Does `findShopCalendar` and `findService` in one query. */
export function findServiceCalendar(
  database: Database,
  shopId: string,
  serviceId: string,
  fromDate: string,
): Promise<ServiceCalendar | undefined> {
  return getServiceCalendarQuery(database)
    .execute({ shopId, serviceId, fromDate })
    .then(getOptionalRow);
}
