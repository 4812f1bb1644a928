import { randomUUID } from 'node:crypto';
import type { CreateReviewRequest, Review } from '@dayline/core';
import type { Page } from '@playwright/test';
import { openShopRow, openShopTab, pressControl } from '../app';
import { signIn, type Backend } from '../backend';
import type { ShopAccount } from '../shops';

const PAST_WEEK = { from: '2026-12-14', to: '2026-12-20' };

/** Completes a past booking of a new customer, who then reviews it. The review is newer than the seed's. */
export async function createCustomerReview(
  backend: Backend,
  { api, shopId }: ShopAccount,
  { customerName, ...request }: CreateReviewRequest & { customerName: string },
): Promise<Review> {
  const [service] = (await api.listServices(shopId)).items;
  if (!service) throw new Error(`Shop ${shopId} has no service`);
  const serviceId = service.id;
  const { days } = await api.listSlots(shopId, { serviceId, ...PAST_WEEK });
  const [slot] = days.flatMap((day) => day.slots);
  if (!slot) throw new Error(`Service ${serviceId} has no slot in PAST_WEEK`);

  const customerEmail = `${randomUUID()}@mail.example`;
  const booking = await api.createBooking(shopId, {
    serviceId,
    startAt: slot.startAt,
    customerName,
    customerEmail,
    overrideWindow: true,
  });
  await api.changeBookingStatus(shopId, booking.id, { status: 'completed' });
  const customer = await signIn(backend, customerEmail);
  return customer.api.createReview(booking.id, request);
}

export async function openReviews(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  await openShopRow(page, account, /^Reviews/);
}

export async function openPreview(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  await openShopTab(page, account);
  await navigateToPreview(page);
}

/** Starts on the Shop tab. */
export async function navigateToPreview(page: Page): Promise<void> {
  await pressControl(page, /^Public content/);
  await pressControl(page, /Preview your page/);
}
