import type { Locator, Page } from '@playwright/test';
import { launchAppOnTab } from '../app';
import type { ShopAccount } from '../shops';

export async function openBookings(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  await launchAppOnTab(page, account, 'Bookings');
}

/** Finds the first row of a list of bookings whose customer's name starts with `namePrefix`. */
export function getBookingRow(page: Page, namePrefix: string): Locator {
  return page
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .first();
}
