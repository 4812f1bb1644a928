import type { Locator, Page } from '@playwright/test';
import { launchAppOnTab, pressControl, pressMenuAction } from '../app';
import type { ShopAccount } from '../shops';

/** Finds the first row of the Customers tab whose name starts with `namePrefix`. */
export function getCustomerRow(page: Page, namePrefix: string): Locator {
  return page
    .getByTestId('customer-list')
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .first();
}

/** Waits for the response, since the search is debounced and the old rows stay until it starts. */
export async function searchCustomers(
  page: Page,
  searchText: string,
): Promise<void> {
  const response = page.waitForResponse(
    (candidate) =>
      new URL(candidate.url()).searchParams.get('q') === searchText,
  );
  await page.getByRole('searchbox').fill(searchText);
  await response;
}

/** Starts on the Customers tab. */
export async function navigateToProfile(
  page: Page,
  namePrefix: string,
): Promise<void> {
  await searchCustomers(page, namePrefix);
  await getCustomerRow(page, namePrefix).click();
}

export async function openProfile(
  page: Page,
  account: ShopAccount,
  namePrefix: string,
): Promise<void> {
  await launchAppOnTab(page, account, 'Customers');
  await navigateToProfile(page, namePrefix);
}

export async function pressProfileAction(
  page: Page,
  name: string,
): Promise<void> {
  await pressControl(page, 'More actions');
  await pressMenuAction(page, name);
}
