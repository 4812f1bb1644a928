import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toTimestamp, toWallClock } from '@dayline/core';
import { createDependencies } from '@dayline/server/dependencies';
import { selectAccessCodes } from '@dayline/server/models/public-page/access-codes';
import { selectUnexpiredInvites } from '@dayline/server/models/invites';
import { selectPhotos } from '@dayline/server/models/photos';
import { selectReviews } from '@dayline/server/models/public-page/reviews';
import { selectServices } from '@dayline/server/models/services';
import { findShopCalendar } from '@dayline/server/models/schedule/shop-calendar';
import { selectStaff } from '@dayline/server/models/staff';
import { users } from '@dayline/server/models/tables/accounts';
import {
  bookingEvents,
  bookings,
} from '@dayline/server/models/tables/bookings';
import { customerProfiles } from '@dayline/server/models/tables/customers';
import { memberships } from '@dayline/server/models/tables/memberships';
import { shops } from '@dayline/server/models/tables/shops';
import { readSettings } from '@dayline/server/settings';
import { REQUIRED_ENVIRONMENT } from '@dayline/server/test/environment';
import { createTestDatabase } from '@dayline/server/test/test-database';
import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { seedDatabase } from '../seed/seed-database';

/** Runs `work` on an empty database whose clock reads `now`, then drops the database. */
export async function withEmptyDatabase(now, work) {
  const testDatabase = await createTestDatabase();
  const settings = readSettings({
    ...REQUIRED_ENVIRONMENT,
    DATABASE_URL: testDatabase.url,
    PHOTO_DIRECTORY: await mkdtemp(join(tmpdir(), 'dayline-photos-')),
  });
  const dependencies = await createDependencies(
    settings,
    pino({ level: 'error' }),
  );
  try {
    return await work({
      ...dependencies,
      clock: { getNowMs: () => Date.parse(now) },
    });
  } finally {
    await dependencies.pool.end();
    await testDatabase.drop();
    await rm(settings.photoDirectory, { recursive: true });
  }
}

/** Seeds a temporary database at `now` and returns what it stored. */
export function loadSeededSalon({ now, timezone }) {
  return withEmptyDatabase(now, async (dependencies) => {
    await seedDatabase(dependencies, { timezone });
    return {
      ...(await readShop(dependencies, 'public')),
      privateShop: await readShop(dependencies, 'private'),
    };
  });
}

async function readShop({ database, settings, clock }, visibility) {
  const [shop] = await database
    .select()
    .from(shops)
    .where(eq(shops.visibility, visibility));
  const today = toWallClock(clock.getNowMs(), shop.timezone).date;
  const calendar = await findShopCalendar(database, shop, {
    from: '2000-01-01',
    to: '2099-12-31',
  });
  return {
    ...calendar,
    ...calendar.schedule,
    shop,
    today,
    timezone: shop.timezone,
    staff: await selectStaff(database, shop.id),
    accessCodes: await selectAccessCodes(database, shop.id),
    invites: await selectUnexpiredInvites(
      database,
      shop.id,
      toTimestamp(clock.getNowMs()),
    ),
    reviews: await selectReviews(database, shop.id, {}, { limit: 200 }),
    services: await selectServices(database, shop.id),
    photos: await selectPhotos(database, shop.id, {}),
    photoFiles: await readdir(settings.photoDirectory),
    bookings: await readBookings(database, shop),
    profiles: await database
      .select()
      .from(customerProfiles)
      .where(eq(customerProfiles.shopId, shop.id)),
    members: await database
      .select({
        email: users.email,
        role: memberships.role,
        creationOrder: memberships.creationOrder,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(eq(memberships.shopId, shop.id)),
  };
}

async function readBookings(database, { id: shopId, timezone }) {
  const rows = await database
    .select()
    .from(bookings)
    .where(eq(bookings.shopId, shopId))
    .orderBy(bookings.startAt, bookings.id);
  const events = await database
    .select()
    .from(bookingEvents)
    .orderBy(bookingEvents.creationOrder);
  return rows.map((booking) => ({
    ...booking,
    startMs: Date.parse(booking.startAt),
    date: toWallClock(Date.parse(booking.startAt), timezone).date,
    events: events.filter((event) => event.bookingId === booking.id),
  }));
}
