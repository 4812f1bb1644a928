import type { Page } from '@playwright/test';
import { openShopRow, pressControl } from '../app';
import type { ShopAccount } from '../shops';

/** Opens Cover for today, from the Staff editor of the member whom `namePattern` matches. */
export async function openCover(
  page: Page,
  account: ShopAccount,
  namePattern: RegExp,
): Promise<void> {
  await openShopRow(page, account, /^Staff/);
  await pressControl(page, namePattern);
  await pressControl(page, 'Cover an absence');
}
