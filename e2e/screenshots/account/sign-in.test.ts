import { readSignInCode } from '@dayline/dev/smtp-inbox';
import type { Page } from '@playwright/test';
import { fillField, getVisibleText, pressControl } from '../../support/app';
import { signIn } from '../../support/backend';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';

const EMAIL = 'maya@juniper.example';
const MAX_CODES_PER_EMAIL = 5;

async function requestCode(page: Page, email = EMAIL) {
  await fillField(page, 'Email', email);
  await pressControl(page, 'Send code');
}

test.beforeEach(({ page }) => page.goto('/'));

test('the email step', async ({ page }) => {
  await expect(getVisibleText(page, 'Send code')).toBeVisible();
  await captureScreen(page, 'sign-in', 'email');

  await requestCode(page, 'maya@juniper');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in', 'invalid');

  await stallRequests(page, 'POST', /auth\/code/);
  await requestCode(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'sign-in', 'saving');
});

test('the code step', async ({ page, backend }) => {
  await requestCode(page);
  await fillField(page, 'Sign-in code', '4819');
  await captureScreen(page, 'sign-in', 'code');

  const sentCode = readSignInCode(backend.inbox, EMAIL);
  const wrongCode = sentCode === '481902' ? '481903' : '481902';
  await fillField(page, 'Sign-in code', wrongCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in', 'wrong-code');
});

test('rate limited, then offline', async ({ page, backend }) => {
  for (let count = 0; count < MAX_CODES_PER_EMAIL; count++) {
    await signIn(backend, EMAIL);
  }
  await requestCode(page);
  await expect(getVisibleText(page, 'Too many tries.')).toBeVisible();
  await captureScreen(page, 'sign-in', 'rate-limited');

  await fillField(page, 'Email', 'theo@juniper.example');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'sign-in', 'offline');
});

test('sending failed', async ({ page }) => {
  await failRequests(page, 'POST', /auth\/code/);
  await requestCode(page);
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'sign-in', 'save-failed');
});

test('crowded', async ({ page }) => {
  await requestCode(
    page,
    'alexandria.featherstonehaugh@juniper-studio-and-day-spa.example',
  );
  await fillField(page, 'Sign-in code', '4819');
  await captureCrowdedScreen(page, 'sign-in');
});
