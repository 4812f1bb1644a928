/** A small published shop with no bookings, for tests of the site's booking flow. */
import {
  getBookingPath,
  type Booking,
  type BookingSettings,
  type CustomerBooking,
} from '@dayline/core';
import type { Page } from '@playwright/test';
import { signIn, type Account, type Backend } from '../backend';
import { addSamplePhotos } from './photos';
import { createEmptyShop, type ShopAccount } from '../shops';
import { openSiteAs } from '../site/pages';

export interface BookableShop extends ShopAccount {
  slug: string;
  haircutId: string;
  classId: string;
  theoId: string;
  /** The time step of a haircut. */
  timePath: string;
  /** The details step of a haircut with Theo at `MONDAY_START_AT`. */
  detailsPath: string;
}

/** Monday, Jan 11 at 10:00 AM in the shop. */
export const MONDAY_START_AT = '2027-01-11T18:00:00.000Z';

export const CUSTOMER = {
  name: 'Nora Lind',
  phone: '503 555 0142',
  email: 'nora@mail.example',
  note: 'Just a trim',
};

/** Opens from 9:00 to 19:00 except on Sunday. Maya and Theo give a Haircut, and Maya a Braiding class for 4. */
export async function createBookableShop(
  backend: Backend,
  settings: Partial<BookingSettings> = {},
): Promise<BookableShop> {
  const account = await createEmptyShop(backend);
  const { api, shopId } = account;
  const ownerIds = (await api.listStaff(shopId)).items.map(({ id }) => id);
  const theo = await api.createStaffMember(shopId, { displayName: 'Theo' });
  const timing = { durationMin: 60, bufferMin: 0 };
  const haircut = await api.createService(shopId, {
    ...timing,
    name: 'Haircut',
    priceMinor: 5500,
    capacity: 1,
    staffIds: [...ownerIds, theo.id],
  });
  const braidingClass = await api.createService(shopId, {
    ...timing,
    name: 'Braiding class',
    priceMinor: 3000,
    capacity: 4,
    staffIds: ownerIds,
  });
  await api.updateBookingSettings(shopId, {
    slotStepMin: 30,
    notePrompt: 'Anything we should know?',
    ...settings,
  });
  await api.replaceHours(shopId, {
    staffId: null,
    ranges: [1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      openMin: 540,
      closeMin: 1140,
    })),
  });
  await addSamplePhotos(account, [{ kind: 'shop' }]);
  const { slug } = await api.publishShop(shopId);

  return {
    ...account,
    slug,
    haircutId: haircut.id,
    classId: braidingClass.id,
    theoId: theo.id,
    timePath: `/book/${slug}/time?service=${haircut.id}`,
    detailsPath: `/book/${slug}/details?service=${haircut.id}&staff=${theo.id}&start=${MONDAY_START_AT}`,
  };
}

/** Books Theo for someone else. */
export async function occupySlot(
  { api, shopId, haircutId, theoId }: BookableShop,
  startAt = MONDAY_START_AT,
): Promise<void> {
  await api.createBooking(shopId, {
    serviceId: haircutId,
    staffId: theoId,
    startAt,
    customerName: 'Sam Ortiz',
  });
}

/** Leaves Theo no free time on `date`. */
export async function occupyDay(
  shop: BookableShop,
  date: string,
): Promise<void> {
  for (let hour = 9; hour < 19; hour++) {
    await occupySlot(
      shop,
      `${date}T${String(hour).padStart(2, '0')}:00:00-08:00`,
    );
  }
}

/** Books a haircut with Theo as `customer`, over HTTP. */
export function bookHaircut(
  customer: Account,
  { slug, haircutId, theoId }: BookableShop,
  startAt = MONDAY_START_AT,
): Promise<CustomerBooking> {
  return customer.api.createCustomerBooking(
    { slug },
    {
      serviceId: haircutId,
      staffId: theoId,
      startAt,
      customerName: CUSTOMER.name,
      customerPhone: CUSTOMER.phone,
    },
  );
}

export async function listShopBookings({
  api,
  shopId,
}: BookableShop): Promise<Booking[]> {
  return (await api.listBookings(shopId, {})).items;
}

/** Opens `shop.detailsPath` as a signed-in customer who has a name but no booking. */
export async function openDetailsSignedIn(
  page: Page,
  backend: Backend,
  shop: BookableShop,
): Promise<Account> {
  const customer = await signIn(backend, CUSTOMER.email);
  await customer.api.updateUser({ displayName: CUSTOMER.name });
  // The step checks its time once on opening, which must precede what the test changes.
  await Promise.all([
    page.waitForResponse(/\/slots\?/),
    openSiteAs(page, customer, shop.detailsPath),
  ]);
  await page.getByLabel('Name').waitFor();
  return customer;
}

/** Books a haircut at `MONDAY_START_AT`, calls `prepareBooking`, and opens its Reschedule page. */
export async function openReschedule(
  page: Page,
  backend: Backend,
  shop: BookableShop,
  prepareBooking?: (bookingId: string) => Promise<unknown>,
): Promise<void> {
  const customer = await signIn(backend, CUSTOMER.email);
  const { id } = await bookHaircut(customer, shop);
  await prepareBooking?.(id);
  await openSiteAs(page, customer, getBookingPath(id, 'reschedule'));
}
