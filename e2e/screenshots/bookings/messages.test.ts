import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { getVisibleText } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import {
  createCrowdedConversation,
  openMessages,
} from '../../support/features/chat';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { createEmptyShop, createSeededShop } from '../../support/shops';

const LIST_PATH = /\/conversations$/;

test('the list', async ({ page, backend }) => {
  await openMessages(page, await createSeededShop(backend));
  await expect(page.getByTestId('conversation-list')).toBeVisible();
  await captureScreen(page, 'messages', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'messages', 'offline');
});

test('the staff role', async ({ page, backend }) => {
  await openMessages(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await expect(page.getByTestId('conversation-list')).toBeVisible();
  await captureScreen(page, 'messages', 'staff');
});

test('empty', async ({ page, backend }) => {
  await openMessages(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'messages', 'empty');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', LIST_PATH);
  await openMessages(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'messages', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', LIST_PATH);
  await openMessages(page, await createEmptyShop(backend));
  await expect(
    getVisibleText(page, "Couldn't load your messages"),
  ).toBeVisible();
  await captureScreen(page, 'messages', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await openMessages(page, await createCrowdedConversation(backend));
  await expect(page.getByTestId('conversation-list')).toBeVisible();
  await captureCrowdedScreen(page, 'messages');
});
