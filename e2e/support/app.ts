import { expect, type Locator, type Page } from '@playwright/test';
import type { ShopAccount } from './shops';

const MENU_CLOSE_TIMEOUT_MS = 4000;

type Role = Parameters<Page['getByRole']>[0];

/** Launches the app as a returning user: signed in, and inside `shopId` if it is given. */
export async function launchApp(
  page: Page,
  session: { token: string; shopId?: string },
): Promise<void> {
  await page.addInitScript(
    ({ token, shopId }) => {
      localStorage.setItem('session-token', token);
      if (shopId) localStorage.setItem('current-shop-id', shopId);
      // A returning user has answered the offer of push notifications.
      localStorage['push-choice'] ??= 'off';
    },
    { token: session.token, shopId: session.shopId },
  );
  await page.goto('/');
}

/** Waits for a draft shop's checklist first, because the screen before it also has a Back button. */
export async function closeSetupChecklist(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Set up your shop' }).waitFor();
  await pressControl(page, 'Back');
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByTestId(`tab-${name}`).click();
}

/** Launches the app and opens `tabName`, past the checklist that a draft shop opens on. */
export async function launchAppOnTab(
  page: Page,
  account: ShopAccount,
  tabName: string,
): Promise<void> {
  const { status } = await account.api.getShop(account.shopId);
  await launchApp(page, account);
  if (status === 'draft') await closeSetupChecklist(page);
  await openTab(page, tabName);
}

export async function openShopTab(
  page: Page,
  account: ShopAccount,
): Promise<void> {
  await launchAppOnTab(page, account, 'Shop');
}

export async function openShopRow(
  page: Page,
  account: ShopAccount,
  rowName: string | RegExp,
): Promise<void> {
  await openShopTab(page, account);
  await pressControl(page, rowName);
}

/** Presses until the action menu closes, because it ignores presses while it slides in. */
export async function pressMenuAction(page: Page, name: string): Promise<void> {
  // A handle, since the sheet that the action opens can have a button of the same name.
  const action = await page
    .getByRole('button', { name, exact: true })
    .elementHandle();
  await expect(async () => {
    if (await action.isVisible()) await action.click();
    await action.waitForElementState('hidden', {
      timeout: MENU_CLOSE_TIMEOUT_MS,
    });
  }).toPass();
}

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function fillField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Screens lower in the stack stay in the document, so a plain text query could match one of them. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}
