import type { CreateInviteRequest, Membership } from '@dayline/core';
import type { Page } from '@playwright/test';
import { closeSetupChecklist, launchApp, openTab, pressControl } from './app';
import { signIn, type Backend } from './backend';
import type { ShopAccount } from './shops';

/** Launches the app and opens a row of the Shop tab, past the checklist that a draft shop opens on. */
export async function openShopRow(
  page: Page,
  account: ShopAccount,
  rowName: string | RegExp,
): Promise<void> {
  const shop = await account.api.getShop(account.shopId);
  await launchApp(page, account);
  if (shop.status === 'draft') await closeSetupChecklist(page);
  await openTab(page, 'Shop');
  await pressControl(page, rowName);
}

/** Invites `email` to the shop of `owner`, and redeems the invite as that user. */
export async function addTeamMember(
  backend: Backend,
  owner: ShopAccount,
  email: string,
  request: CreateInviteRequest,
): Promise<Membership> {
  const { code } = await owner.api.createInvite(owner.shopId, request);
  const { api } = await signIn(backend, email);
  return api.redeemInvite({ code });
}
