import { updateShop } from '@dayline/server/models/shops';
import type { Page } from '@playwright/test';
import { closeSetupChecklist, launchApp, openTab } from './app';
import type { Backend } from './backend';
import { createSeededShop, type ShopAccount } from './shops';

/** Loads the seed and returns its private shop, which has one active access code and one inactive. */
export async function createPrivateShop(
  backend: Backend,
): Promise<ShopAccount> {
  const account = await createSeededShop(backend);
  const { items: memberships } = await account.api.listMemberships();
  const membership = memberships.find(
    ({ shopId }) => shopId !== account.shopId,
  );
  if (!membership) throw new Error('The seeded owner has no second shop');
  return { ...account, shopId: membership.shopId };
}

export async function createSuspendedShop(
  backend: Backend,
): Promise<ShopAccount> {
  const account = await createSeededShop(backend);
  await updateShop(backend.dependencies.database, {
    ...(await account.api.getShop(account.shopId)),
    status: 'suspended',
  });
  return account;
}

export async function openShopTab(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  const { status } = await account.api.getShop(account.shopId);
  await launchApp(page, account);
  if (status === 'draft') await closeSetupChecklist(page);
  await openTab(page, 'Shop');
}
