import {
  addDays,
  getUtcMidnightMs,
  getWeekday,
  toTimestamp,
  toWallClock,
  type Schedule,
  type Service,
  type Shop,
} from '@dayline/core';
import { insertBookingSettings } from '@dayline/server/models/schedule/booking-settings';
import type { Database } from '@dayline/server/models/database/index';
import { insertMembership } from '@dayline/server/models/memberships';
import { insertService } from '@dayline/server/models/services';
import { insertShop } from '@dayline/server/models/shops';
import { insertStaffMember } from '@dayline/server/models/staff';
import { updateUser, upsertUser } from '@dayline/server/models/accounts/users';
import { TEST_LOGINS } from '../test-logins';
import { getByName } from './get-by-name';
import {
  BOOKING_SETTINGS,
  SERVICES,
  SHOP_PROFILE,
  SHORT_HISTORY_DAY_COUNT,
  STAFF,
  type StaffName,
} from './salon-data';
import { insertHours, parseTime } from './schedule';
import { insertTimeBlocks } from './time-blocks';

const DEFAULT_TIMEZONE = 'America/Los_Angeles';

/** The shop is older than the request for its first booking. */
const SETUP_DAY_COUNT = 30;

export interface SeedOptions {
  timezone?: string;
  /** Starts the bookings in January of the year before last instead of six months ago, which takes several times as long. */
  hasLongHistory?: boolean;
}

export interface TeamMember {
  name: StaffName;
  staffId: string;
  /** The user who handles their bookings: themselves, or the owner if they have no account. */
  actorId: string;
}

/** The stored salon, and the moment that its bookings are relative to. */
export interface Salon {
  shop: Shop;
  team: TeamMember[];
  services: Service[];
  schedule: Schedule;
  nowMs: number;
  today: string;
  /** The date on which its bookings begin. */
  firstDate: string;
}

/** Inserts the shop with its team, services and schedule. */
export async function insertSalon(
  database: Database,
  nowMs: number,
  { timezone = DEFAULT_TIMEZONE, hasLongHistory }: SeedOptions,
): Promise<Salon> {
  const today = toWallClock(nowMs, timezone).date;
  const firstDate = hasLongHistory
    ? `${Number(today.slice(0, 4)) - 2}-01-01`
    : addDays(today, -SHORT_HISTORY_DAY_COUNT);
  const createdAt = toTimestamp(
    getUtcMidnightMs(addDays(firstDate, -SETUP_DAY_COUNT)),
  );
  const owner = await upsertUser(database, TEST_LOGINS.owner, createdAt);
  const shop = await insertShop(database, {
    ...SHOP_PROFILE,
    slug: 'juniper-studio',
    timezone,
    status: 'published',
    ownerId: owner.id,
    createdAt,
  });
  await insertBookingSettings(database, {
    ...BOOKING_SETTINGS,
    shopId: shop.id,
  });
  const team = await insertTeam(database, shop);
  const salon = { shop, team, nowMs, today, firstDate };
  const services = await insertServices(database, salon);
  const hours = await insertHours(database, salon);
  const timeBlocks = await insertTimeBlocks(database, salon, hours);
  return { ...salon, services, schedule: { ...hours, timeBlocks } };
}

async function insertTeam(
  database: Database,
  { id: shopId, ownerId, createdAt }: Shop,
): Promise<TeamMember[]> {
  const team: TeamMember[] = [];
  for (const { account, ...fields } of STAFF) {
    const name = fields.displayName;
    const { id: staffId } = await insertStaffMember(database, shopId, fields);
    if (!account) {
      team.push({ name, staffId, actorId: ownerId });
      continue;
    }
    const user = await upsertUser(database, account.email, createdAt);
    await updateUser(database, user.id, { displayName: name });
    await insertMembership(database, {
      shopId,
      userId: user.id,
      role: account.role,
      staffId,
      createdAt,
    });
    team.push({ name, staffId, actorId: user.id });
  }
  return team;
}

async function insertServices(
  database: Database,
  { shop, team, today }: Pick<Salon, 'shop' | 'team' | 'today'>,
): Promise<Service[]> {
  const services: Service[] = [];
  for (const { staffNames, classTimes = [], ...fields } of SERVICES) {
    const staffIds = staffNames.map((name) => getByName(team, name).staffId);
    const startTimes = staffIds.flatMap((staffId) =>
      classTimes.map(({ weekday, time }) => ({
        staffId,
        weekday: weekday === 'today' ? getWeekday(today) : weekday,
        startMin: parseTime(time),
      })),
    );
    services.push(
      await insertService(database, shop.id, {
        ...fields,
        staffIds,
        startTimes,
      }),
    );
  }
  return services;
}
