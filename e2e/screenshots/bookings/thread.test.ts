import { DEFAULT_PAGE_SIZE } from '@dayline/core';
import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { signIn } from '../../support/backend';
import { getBookingRow, openBookings } from '../../support/features/bookings';
import {
  captureActionMenu,
  captureCrowdedScreen,
  captureScreen,
} from '../../support/capture';
import {
  createCrowdedConversation,
  findConversation,
  openThread,
  scrollThreadTo,
  sendMessages,
  startConversation,
} from '../../support/features/chat';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  answerSourceMenu,
  denyCamera,
  renderSamplePhotos,
} from '../../support/features/photo-library';
import { createSeededShop } from '../../support/shops';

const CUSTOMER_NAME = 'Nora Whitfield';
const MESSAGES_PATH = /\/messages$/;
const LONG_TEXT =
  'Come with dry hair if you can, and bring a photo of the shade that you had last summer. ';

async function openLoadedThread(page, account, customerName = CUSTOMER_NAME) {
  await openThread(page, account, customerName);
  await expect(page.getByTestId('message-list')).toBeVisible();
}

async function openSeededThread(page, account) {
  await openLoadedThread(page, account);
  await expect(page.getByTestId('message-list').locator('img')).toBeAttached();
}

async function moveBookingToOwner({ api, shopId }, bookingId) {
  const [{ staffId }] = (await api.listMemberships()).items;
  const { serviceId } = await api.getBooking(shopId, bookingId);
  const { days } = await api.listSlots(shopId, {
    serviceId,
    staffId,
    from: '2027-01-11',
    to: '2027-01-17',
  });
  const [{ startAt }] = days.flatMap(({ slots }) => slots);
  await api.rescheduleBooking(shopId, bookingId, { staffId, startAt });
}

test('reading', async ({ page, backend }) => {
  await openSeededThread(page, await createSeededShop(backend));
  await captureScreen(page, 'thread', 'default');

  await pressControl(page, `${CUSTOMER_NAME}: Photo`);
  await expect(page.getByTestId('photo-pager').locator('img')).toHaveCount(2);
  await captureScreen(page, 'thread', 'photo');
});

test('offline', async ({ page, backend }) => {
  await openSeededThread(page, await createSeededShop(backend));
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'thread', 'offline');
});

test("a colleague's messages", async ({ page, backend }) => {
  await openSeededThread(
    page,
    await createSeededShop(backend, TEST_LOGINS.manager),
  );
  await captureScreen(page, 'thread', 'colleague');
});

test('writing', async ({ page, backend }) => {
  // A socket that reaches no server acknowledges nothing.
  await page.routeWebSocket(/token=/, () => undefined);
  await openSeededThread(page, await createSeededShop(backend));
  await captureActionMenu(page, 'thread', 'photo-source', 'Send a photo');

  await fillField(page, 'Message', LONG_TEXT.repeat(23));
  await captureScreen(page, 'thread', 'too-long');

  await fillField(page, 'Message', LONG_TEXT);
  await captureScreen(page, 'thread', 'draft');

  await pressControl(page, 'Send');
  await expect(getVisibleText(page, 'Sending…')).toBeVisible();
  await captureScreen(page, 'thread', 'sending');
});

test('send failed', async ({ page, backend }) => {
  await openSeededThread(page, await createSeededShop(backend));
  await failRequests(page, 'POST', /\/photos$/);
  await pressControl(page, 'Send a photo');
  await answerSourceMenu(page, (await renderSamplePhotos()).slice(0, 1));
  await expect(getVisibleText(page, /^Not sent/)).toBeVisible();
  await captureScreen(page, 'thread', 'send-failed');

  await pressControl(page, 'Back');
  await expect(getVisibleText(page, 'Message not sent')).toBeVisible();
  await captureScreen(page, 'messages', 'send-failed');
});

test('an older page that fails to load', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { id } = await findConversation(account, CUSTOMER_NAME);
  await sendMessages(
    backend,
    account,
    id,
    Array(DEFAULT_PAGE_SIZE).fill('See you soon'),
  );
  await openLoadedThread(page, account);
  await failRequests(page, 'GET', MESSAGES_PATH);
  await scrollThreadTo(page, page.getByText("Couldn't load more messages."));
  await captureScreen(page, 'thread', 'older-page-failed');
});

test('empty', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { booking } = await startConversation(account, 'guest@mail.example');
  await openBookings(page, account);
  await getBookingRow(page, booking.customerName).click();
  await pressControl(page, 'Message');
  await expect(getVisibleText(page, 'Start the conversation')).toBeVisible();
  await captureScreen(page, 'thread', 'empty');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', MESSAGES_PATH);
  await openThread(page, await createSeededShop(backend), CUSTOMER_NAME);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'thread', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', MESSAGES_PATH);
  await openThread(page, await createSeededShop(backend), CUSTOMER_NAME);
  await expect(
    getVisibleText(page, "Couldn't load this conversation"),
  ).toBeVisible();
  await captureScreen(page, 'thread', 'load-failed');
});

test('closed', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { id, bookingId, booking } = await startConversation(
    account,
    'guest@mail.example',
  );
  await sendMessages(backend, account, id, [LONG_TEXT]);
  await account.api.updateBooking(account.shopId, bookingId, {
    customerEmail: null,
  });
  await openLoadedThread(page, account, booking.customerName);
  await captureScreen(page, 'thread', 'closed');
});

test('no longer yours', async ({ page, backend }) => {
  const owner = await createSeededShop(backend);
  const staff = await signIn(backend, TEST_LOGINS.staff);
  const { bookingId } = await findConversation(owner, 'Ben Adler');
  await openLoadedThread(page, { ...staff, shopId: owner.shopId }, 'Ben Adler');
  await moveBookingToOwner(owner, bookingId);
  await expect(getVisibleText(page, /no longer available/)).toBeVisible();
  await captureScreen(page, 'thread', 'not-found');
});

test('crowded', async ({ page, backend }) => {
  await openLoadedThread(
    page,
    await createCrowdedConversation(backend),
    'Alexandria',
  );
  await fillField(page, 'Message', 'Thank you');
  await captureCrowdedScreen(page, 'thread');
});

test('permission denied', async ({ page, backend }) => {
  await denyCamera(page);
  await openSeededThread(page, await createSeededShop(backend));
  await pressControl(page, 'Send a photo');
  await pressMenuAction(page, 'Take photo');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'thread', 'permission-denied');
});
