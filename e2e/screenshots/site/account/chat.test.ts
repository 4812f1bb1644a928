import { PHOTO_LIMITS } from '@dayline/core';
import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { fillField, pressControl } from '../../../support/app';
import { signIn } from '../../../support/backend';
import { failRequests, stallRequests } from '../../../support/network';
import { createLongName, createSeededShop } from '../../../support/shops';
import { openSiteAs } from '../../../support/site/pages';
import {
  bookAsCustomer,
  lengthenNames,
  MARKUP_TEXT,
  openBookingPage,
  requestAsCustomer,
  test,
} from '../../../support/site/account';
import { choosePhoto, sendAsShop, sendText } from '../../../support/site/chat';
import {
  captureCrowdedPage,
  createStateCapturer,
} from '../../../support/site/states';

const MESSAGES_PATTERN = /^\/conversations\//;
const captureState = createStateCapturer('chat');

test('a conversation', async ({ sitePage, backend }) => {
  await createSeededShop(backend);
  await openSiteAs(
    sitePage,
    await signIn(backend, TEST_LOGINS.customer),
    '/account',
  );
  await pressControl(sitePage, /^Balayage.*Today/, 'link');
  await pressControl(sitePage, /^Message the shop/, 'link');
  await captureState(sitePage.locator('img[src^="blob:"]'), 'default');

  await pressControl(sitePage, 'View photo');
  await captureState(sitePage.locator('dialog img[src^="blob:"]'), 'photo');

  await sitePage.keyboard.press('Escape');
  await sitePage.context().setOffline(true);
  await captureState(sitePage.getByText("You're offline"), 'offline');

  await failRequests(sitePage, 'GET', MESSAGES_PATTERN);
  await sitePage.context().setOffline(false);
  await pressControl(sitePage, 'Back', 'link');
  await pressControl(sitePage, /^Message the shop/, 'link');
  await captureState(sitePage.getByRole('alert'), 'refresh-failed');

  await sitePage.unrouteAll();
  await failRequests(sitePage, 'GET', /^\/photos\//);
  await sitePage.reload();
  await captureState(
    sitePage.getByAltText("Couldn't load this photo"),
    'photo-failed',
  );
});

test('empty, sending and failed', async ({ sitePage, salon }) => {
  // This socket reaches no server, so no message is acknowledged.
  await sitePage.routeWebSocket(/\/ws/, (socket) => socket.close());
  await openBookingPage(
    sitePage,
    salon,
    await bookAsCustomer(salon),
    'messages',
  );
  await captureState(sitePage.getByText('No messages yet'), 'empty');

  await choosePhoto(sitePage, Buffer.alloc(PHOTO_LIMITS.maxBytes + 1));
  await captureState(sitePage.getByRole('alert'), 'photo-too-large');

  await sendText(sitePage, 'Could I sit by the window?');
  await choosePhoto(sitePage);
  await captureState(sitePage.getByAltText('Your attachment'), 'sending');

  await sitePage.clock.fastForward('00:15');
  await captureState(sitePage.getByText('Not sent.').last(), 'send-failed');
});

test('loading, then failed', async ({ sitePage, salon }) => {
  await stallRequests(sitePage, 'GET', MESSAGES_PATTERN);
  await openBookingPage(
    sitePage,
    salon,
    await bookAsCustomer(salon),
    'messages',
  );
  await sitePage.getByRole('heading', { name: 'Juniper Studio' }).waitFor();
  await captureState(
    sitePage.getByLabel('Loading', { exact: true }),
    'loading',
  );

  await failRequests(sitePage, 'GET', MESSAGES_PATTERN);
  await sitePage.reload();
  await captureState(sitePage.getByText("Couldn't load"), 'load-failed');
});

test('older page failed', async ({ sitePage, backend, salon }) => {
  const booking = await bookAsCustomer(salon);
  await sendAsShop(backend, salon, booking, Array(51).fill('See you soon!'));
  await sitePage.route(/before=/, (route) => route.abort());
  await openBookingPage(sitePage, salon, booking, 'messages');
  await sitePage.getByText('earlier messages').scrollIntoViewIfNeeded();
  await captureState(sitePage.getByText("Couldn't load"), 'older-page-failed');
});

test('crowded', async ({ sitePage, backend, salon }) => {
  await lengthenNames(salon);
  const booking = await requestAsCustomer(salon);
  await sendAsShop(backend, salon, booking, [
    MARKUP_TEXT,
    `https://juniper.example/${'directions'.repeat(8)}`,
  ]);
  await openBookingPage(sitePage, salon, booking, 'messages');
  await fillField(sitePage, 'Message', createLongName('Please ask').repeat(3));
  await sitePage.getByRole('textbox').waitFor();
  await captureCrowdedPage(sitePage, 'chat');
});
