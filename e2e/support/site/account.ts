/** Arranges a customer's bookings for the tests of the site's account pages. */
import {
  getBookingPath,
  getUnsubscribePath,
  type BookingStatus,
  type CreateCustomerBookingRequest,
  type CreateShopRequest,
  type CustomerBooking,
} from '@dayline/core';
import { expect, type Page } from '@playwright/test';
import { signIn, type Account, type Backend } from '../backend';
import {
  createBookableShop,
  CUSTOMER,
  type BookableShop,
} from '../features/bookable-shop';
import { test as baseTest } from '../fixtures';
import { createLongName } from '../shops';
import { openSiteAs } from './pages';

export const LONG_EMAIL =
  'maria.del.carmen.oyelaran.whitfield@westhuizen-santos-lima.example';

export const MARKUP_TEXT = '<img src=x> & "quotes"\n<b>second line</b>';

/** A shop, as its owner, and a customer who has not booked yet. */
interface Salon extends BookableShop {
  customer: Account;
}

export const test = baseTest.extend<{ salon: Salon }>({
  salon: async ({ backend }, use) => use(await createSalon(backend)),
});

export async function createSalon(
  backend: Backend,
  profile?: Partial<CreateShopRequest>,
): Promise<Salon> {
  const shop = await createBookableShop(backend);
  await shop.api.updateShop(shop.shopId, {
    phone: '(503) 555-0118',
    ...profile,
  });
  const customer = await signIn(backend, CUSTOMER.email);
  await customer.api.updateUser({ displayName: CUSTOMER.name });
  return { ...shop, customer };
}

/** Gives the shop, its service and its staff 80-character names. */
export async function lengthenNames({
  api,
  shopId,
  haircutId,
}: BookableShop): Promise<void> {
  await api.updateShop(shopId, {
    name: createLongName('Salon'),
    addressText: createLongName('1800'),
  });
  const { staffIds } = await api.updateService(shopId, haircutId, {
    name: createLongName('Express'),
  });
  for (const staffId of staffIds) {
    await api.updateStaffMember(shopId, staffId, {
      displayName: createLongName('Stylist'),
    });
  }
}

/** Books as the customer, by default for next Tuesday at 10:30 AM. */
export function bookAsCustomer(
  { customer, slug, haircutId, theoId }: Salon,
  request?: Partial<CreateCustomerBookingRequest>,
): Promise<CustomerBooking> {
  return customer.api.createCustomerBooking(
    { slug },
    {
      serviceId: haircutId,
      staffId: theoId,
      startAt: '2027-01-12T10:30:00-08:00',
      customerName: CUSTOMER.name,
      ...request,
    },
  );
}

/** Switches the shop to manual confirmation, so that the booking is pending. */
export async function requestAsCustomer(
  salon: Salon,
  request?: Partial<CreateCustomerBookingRequest>,
): Promise<CustomerBooking> {
  await salon.api.updateBookingSettings(salon.shopId, {
    confirmMode: 'manual',
  });
  return bookAsCustomer(salon, request);
}

export async function createPastVisit(
  { api, shopId, haircutId, theoId, customer }: Salon,
  date = '2027-01-04',
  status: BookingStatus = 'completed',
): Promise<CustomerBooking> {
  const { id } = await api.createBooking(shopId, {
    serviceId: haircutId,
    staffId: theoId,
    startAt: `${date}T14:00:00-08:00`,
    customerName: CUSTOMER.name,
    customerEmail: CUSTOMER.email,
    overrideWindow: true,
  });
  await api.changeBookingStatus(shopId, id, { status });
  return customer.api.getCustomerBooking(id);
}

export function openBookingPage(
  page: Page,
  { customer }: Salon,
  { id }: CustomerBooking,
  subpage?: 'messages' | 'review',
): Promise<void> {
  return openSiteAs(page, customer, getBookingPath(id, subpage));
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Presses the button `name`, and then the one of that name in the dialog that it opens. */
export async function confirmAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function openUnsubscribePage(
  page: Page,
  { dependencies }: Backend,
): Promise<void> {
  const { rows } = await dependencies.pool.query(
    'select unsubscribe_token from users where email = $1',
    [CUSTOMER.email],
  );
  await page.goto(getUnsubscribePath(rows[0].unsubscribe_token));
  await expectHeading(page, 'Stop reminder and review emails?');
}
