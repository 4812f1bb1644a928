import { TEST_LOGINS } from '@dayline/dev/test-logins';
import type { Page } from '@playwright/test';
import {
  fillField,
  getVisibleText,
  launchApp,
  pressControl,
} from '../../support/app';
import { signIn, type Backend } from '../../support/backend';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createEmptyShop, createLongName } from '../../support/shops';

async function launchAsNewOwner(page: Page, backend: Backend) {
  await launchApp(page, await signIn(backend, TEST_LOGINS.newOwner));
}

test('filling in and saving', async ({ page, backend }) => {
  await launchAsNewOwner(page, backend);
  await expect(getVisibleText(page, 'Your name')).toBeVisible();
  await captureScreen(page, 'create-shop', 'default');

  await pressControl(page, 'Create shop');
  await expect(getVisibleText(page, "This can't be empty.")).toBeVisible();
  await captureScreen(page, 'create-shop', 'invalid');

  await fillField(page, 'Your name', 'Alex Rivera');
  await fillField(page, 'Shop name', 'Fern Day Spa');
  await pressControl(page, 'Wellness', 'radio');
  await failRequests(page, 'POST', /^\/shops$/);
  await pressControl(page, 'Create shop');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'create-shop', 'save-failed');

  await stallRequests(page, 'POST', /^\/shops$/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'create-shop', 'saving');
});

test('the region lists, then offline', async ({ page, backend }) => {
  await launchAsNewOwner(page, backend);
  await pressControl(page, /^Time zone:/);
  await expect(getVisibleText(page, 'Denver')).toBeVisible();
  await captureScreen(page, 'create-shop', 'timezones');
  await pressControl(page, 'Close');

  await pressControl(page, /^Country:/);
  await page.getByRole('searchbox').fill('united');
  await captureScreen(page, 'create-shop', 'country-search');
  await pressControl(page, 'United Kingdom', 'radio');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await page.getByLabel('Description').scrollIntoViewIfNeeded();
  await captureScreen(page, 'create-shop', 'offline');
});

test('a second shop', async ({ page, backend }) => {
  const { token } = await createEmptyShop(backend);
  await launchApp(page, { token });
  await pressControl(page, 'Create shop');
  await expect(getVisibleText(page, 'Shop name')).toBeVisible();
  await captureScreen(page, 'create-shop', 'second-shop');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /^\/me$/);
  await launchAsNewOwner(page, backend);
  await expect(getVisibleText(page, 'Create your shop')).toBeVisible();
  await captureScreen(page, 'create-shop', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /^\/me$/);
  await launchAsNewOwner(page, backend);
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'create-shop', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchAsNewOwner(page, backend);
  await fillField(page, 'Shop name', createLongName('Salon'));
  await captureCrowdedScreen(page, 'create-shop');
});
