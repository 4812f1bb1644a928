import { rename } from 'node:fs/promises';
import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { MAX_DAILY_PHOTO_COUNT } from '@dayline/server/services/chat/photos';
import { createPhotoFile } from '../../faults/support/shop';
import { getVisibleText, pressControl } from '../../support/app';
import { signIn } from '../../support/backend';
import { captureScreen } from '../../support/capture';
import { findConversation, openThread } from '../../support/features/chat';
import { expect, test } from '../../support/fixtures';
import {
  answerSourceMenu,
  chooseFromLibrary,
  renderSamplePhotos,
} from '../../support/features/photo-library';
import { openPhotos, waitForTiles } from '../../support/features/photos';
import { createEmptyShop, createSeededShop } from '../../support/shops';
import { choosePhoto } from '../../support/site/chat';
import { openSiteAs } from '../../support/site/pages';
import { createStateCapturer } from '../../support/site/states';

const CUSTOMER_NAME = 'Nora Whitfield';
const STORAGE_MESSAGE = /Dayline can't save photos right now/;
const LIMIT_MESSAGE = /You've reached the daily limit for photos/;
const captureState = createStateCapturer('chat');

/** Also silences the errors that this causes. Returns the function that undoes both. */
async function removePhotoDirectory({ dependencies: { settings, logger } }) {
  const { photoDirectory } = settings;
  const { level } = logger;
  logger.level = 'silent';
  await rename(photoDirectory, `${photoDirectory}-moved`);
  return () => {
    logger.level = level;
    return rename(`${photoDirectory}-moved`, photoDirectory);
  };
}

async function reachDailyLimit({ api }, shop) {
  const { id: targetId } = await findConversation(shop, CUSTOMER_NAME);
  const request = { kind: 'message', targetId };
  const file = await createPhotoFile();
  for (let count = 0; count < MAX_DAILY_PHOTO_COUNT; count += 1) {
    await api.uploadMessagePhoto(shop.shopId, request, file);
  }
}

async function sendThreadPhoto(page) {
  await pressControl(page, 'Send a photo');
  await answerSourceMenu(page, (await renderSamplePhotos()).slice(0, 1));
}

async function openLoadedThread(page, shop) {
  await openThread(page, shop, CUSTOMER_NAME);
  await page.getByTestId('message-list').locator('img').waitFor();
}

async function openSiteChat(sitePage, customer) {
  await openSiteAs(sitePage, customer, '/account');
  await pressControl(sitePage, /^Balayage.*Today/, 'link');
  await pressControl(sitePage, /^Message the shop/, 'link');
  await sitePage.locator('img[src^="blob:"]').waitFor();
}

test.describe('without PHOTO_DIRECTORY, then retried', () => {
  test('a gallery photo', async ({ page, backend }) => {
    await openPhotos(page, await createEmptyShop(backend));
    const restoreDirectory = await removePhotoDirectory(backend);
    await chooseFromLibrary(page, ...(await renderSamplePhotos()).slice(0, 2));
    await expect(getVisibleText(page, STORAGE_MESSAGE)).toBeVisible();
    await captureScreen(page, 'photos', 'storage-unavailable');

    await restoreDirectory();
    await pressControl(page, 'Retry upload');
    await waitForTiles(page, 2);
  });

  test('a chat image in the app', async ({ page, backend }) => {
    await openLoadedThread(page, await createSeededShop(backend));
    const restoreDirectory = await removePhotoDirectory(backend);
    await sendThreadPhoto(page);
    await expect(getVisibleText(page, STORAGE_MESSAGE)).toBeVisible();
    await captureScreen(page, 'thread', 'storage-unavailable');

    await restoreDirectory();
    await pressControl(page, 'Retry');
    await expect(page.getByText(/^Not sent|^Sending/)).toBeHidden();
  });

  test('a chat image on the site', async ({ sitePage, backend }) => {
    await createSeededShop(backend);
    await openSiteChat(sitePage, await signIn(backend, TEST_LOGINS.customer));
    const restoreDirectory = await removePhotoDirectory(backend);
    await choosePhoto(sitePage);
    await captureState(
      sitePage.getByText(STORAGE_MESSAGE),
      'storage-unavailable',
    );

    await restoreDirectory();
    await pressControl(sitePage, 'Retry');
    await expect(sitePage.getByLabel('View photo')).toHaveCount(2);
  });
});

test.describe('past the daily limit', () => {
  test('a chat image in the app', async ({ page, backend }) => {
    const shop = await createSeededShop(backend);
    await reachDailyLimit(shop, shop);
    await openLoadedThread(page, shop);
    await sendThreadPhoto(page);
    await expect(getVisibleText(page, LIMIT_MESSAGE)).toBeVisible();
    await captureScreen(page, 'thread', 'daily-photo-limit');
  });

  test('a chat image on the site', async ({ sitePage, backend }) => {
    const shop = await createSeededShop(backend);
    const customer = await signIn(backend, TEST_LOGINS.customer);
    await reachDailyLimit(customer, shop);
    await openSiteChat(sitePage, customer);
    await choosePhoto(sitePage);
    await captureState(sitePage.getByText(LIMIT_MESSAGE), 'daily-photo-limit');
  });
});
