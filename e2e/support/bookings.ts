import type { Locator, Page } from '@playwright/test';
import { closeSetupChecklist, launchApp, openTab } from './app';
import type { ShopAccount } from './shops';

/** Launches the app on the Bookings tab, past the checklist that a draft shop opens on. */
export async function openBookings(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  const shop = await account.api.getShop(account.shopId);
  await launchApp(page, account);
  if (shop.status === 'draft') await closeSetupChecklist(page);
  await openTab(page, 'Bookings');
}

/** Finds the first row of a list of bookings whose customer's name starts with `namePrefix`. */
export function getBookingRow(page: Page, namePrefix: string): Locator {
  return page
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .first();
}
