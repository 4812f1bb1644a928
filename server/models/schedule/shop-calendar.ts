import {
  getDateRangeInterval,
  MAX_TIME_BLOCK_MS,
  toTimestamp,
  type BookingSettings,
  type DateRange,
  type HoursSchedule,
  type Schedule,
  type Service,
  type Shop,
  type StaffMember,
} from '@dayline/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { toEpochMs } from '../columns';
import { getOptionalRow, type Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
import { isRequestedService, serviceColumns } from '../services';
import { services } from '../tables/catalog';
import { bookingSettings } from '../tables/shops';

/** What decides a shop's bookable times, apart from its services and bookings. */
export interface ShopCalendar {
  settings: BookingSettings;
  /** In creation order, which breaks ties when a booking is assigned. */
  staff: Pick<StaffMember, 'id' | 'displayName' | 'active'>[];
  schedule: Schedule;
}

interface ServiceCalendar extends ShopCalendar {
  service: Service;
}

interface ShopHours {
  settings: BookingSettings;
  schedule: HoursSchedule;
}

type CalendarShop = Pick<Shop, 'id' | 'timezone'>;

const shopId = sql.placeholder('shopId');
// With years of rows, a visible range would get a new plan on every call.
const fromDate = hideFromPlanner('fromDate', 'date');
const toDate = hideFromPlanner('toDate', 'date');
const blocksAfter = hideFromPlanner('blocksAfter', 'timestamptz');
const blocksBefore = hideFromPlanner('blocksBefore', 'timestamptz');

const hoursScheduleFields = sql`
  'timezone', ${sql.placeholder('timezone')}::text,
  'hours', array(
    select json_build_object(
      'staffId', staff_id, 'weekday', weekday,
      'openMin', open_min, 'closeMin', close_min
    )
    from hours_ranges
    where shop_id = ${shopId}
    order by weekday, open_min
  ),
  'daysOff', array(
    select json_build_object(
      'staffId', staff_id, 'startDate', start_date, 'endDate', end_date
    )
    from days_off
    where shop_id = ${shopId} and end_date >= ${fromDate} and start_date <= ${toDate}
    order by start_date, end_date
  ),
  'dateHours', array(
    select json_build_object(
      'staffId', staff_id, 'date', date,
      'ranges', ranges, 'workingStaffIds', working_staff_ids
    )
    from date_hours
    where shop_id = ${shopId} and date between ${fromDate} and ${toDate}
    order by date
  )
`;

const calendarColumns = {
  settings: getTableColumns(bookingSettings),
  staff: sql<ShopCalendar['staff']>`array_to_json(array(
    select json_build_object('id', id, 'displayName', display_name, 'active', active)
    from staff_members
    where shop_id = ${shopId} and deleted_at is null
    order by creation_order
  ))`,
  schedule: sql<Schedule>`json_build_object(
    ${hoursScheduleFields},
    'timeBlocks', array(
      select json_build_object(
        'staffId', staff_id,
        'startMs', ${toEpochMs(sql`start_at`)}, 'endMs', ${toEpochMs(sql`end_at`)}
      )
      from time_blocks
      where shop_id = ${shopId} and start_at > ${blocksAfter} and start_at < ${blocksBefore}
    )
  )`,
};

function toParameters(
  { id, timezone }: CalendarShop,
  dates: DateRange,
): Record<string, string> {
  const { startMs, endMs } = getDateRangeInterval(dates, timezone);
  return {
    shopId: id,
    timezone,
    fromDate: dates.from,
    toDate: dates.to,
    blocksAfter: toTimestamp(startMs - MAX_TIME_BLOCK_MS),
    blocksBefore: toTimestamp(endMs),
  };
}

const getCalendarQuery = definePreparedQuery((database) =>
  database
    .select(calendarColumns)
    .from(bookingSettings)
    .where(eq(bookingSettings.shopId, shopId))
    .prepare('select_shop_calendar'),
);

/**
 * Finds the calendar, whose schedule is complete for `dates` only. It is one
 * query because round trips are most of the time that listing slots takes.
 */
export function findShopCalendar(
  database: Database,
  shop: CalendarShop,
  dates: DateRange,
): Promise<ShopCalendar | undefined> {
  return getCalendarQuery(database)
    .execute(toParameters(shop, dates))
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
  shop: CalendarShop,
  serviceId: string,
  dates: DateRange,
): Promise<ServiceCalendar | undefined> {
  return getServiceCalendarQuery(database)
    .execute({ ...toParameters(shop, dates), serviceId })
    .then(getOptionalRow);
}

const getHoursQuery = definePreparedQuery((database) =>
  database
    .select({
      settings: calendarColumns.settings,
      schedule: sql<HoursSchedule>`json_build_object(${hoursScheduleFields})`,
    })
    .from(bookingSettings)
    .where(eq(bookingSettings.shopId, shopId))
    .prepare('select_shop_hours'),
);

/** Like `findShopCalendar`, without the staff and their time blocks. */
export function findShopHours(
  database: Database,
  shop: CalendarShop,
  dates: DateRange,
): Promise<ShopHours | undefined> {
  return getHoursQuery(database)
    .execute(toParameters(shop, dates))
    .then(getOptionalRow);
}
