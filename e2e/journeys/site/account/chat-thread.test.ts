import { pressControl } from '../../../support/app';
import { expect } from '../../../support/fixtures';
import { expectNoAxeViolations } from '../../../support/site/pages';
import {
  bookAsCustomer,
  expectHeading,
  openBookingPage,
  test,
} from '../../../support/site/account';
import {
  getConversation,
  readAsShop,
  sendAsShop,
  sendText,
} from '../../../support/site/chat';

let booking;

test.beforeEach(async ({ salon }) => {
  booking = await bookAsCustomer(salon);
});

async function openChat(page, salon) {
  await openBookingPage(page, salon, booking, 'messages');
  await getConversation(page).waitFor();
}

async function readUnreadCount({ customer }) {
  return (await customer.api.getCustomerBooking(booking.id)).unreadCount;
}

function createTexts(count) {
  return Array.from({ length: count }, (_, index) => `Text ${index + 1}`);
}

function getMessage(page, text) {
  return page.getByText(text, { exact: true });
}

async function readTop(locator) {
  return (await locator.boundingBox()).y;
}

/** Returns the top of `message` right after the scroll, before an older page can arrive. */
function scrollToMessage(message) {
  return message.evaluate((element) => {
    element.scrollIntoView({ block: 'center' });
    return element.getBoundingClientRect().top;
  });
}

function setTabVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}

test('passes axe', async ({ sitePage, backend, salon }) => {
  await sendAsShop(backend, salon, booking, ['See you at 3']);

  await openChat(sitePage, salon);

  await expectNoAxeViolations(sitePage);
});

test('announces a new message and no earlier one', async ({
  sitePage,
  backend,
  salon,
}) => {
  await sendAsShop(backend, salon, booking, ['Welcome']);
  await openChat(sitePage, salon);

  await sendAsShop(backend, salon, booking, ['See you at 3']);

  await expect(sitePage.getByRole('log').getByRole('listitem')).toHaveText([
    /See you at 3/,
  ]);
});

test('clears the unread count of the booking', async ({
  sitePage,
  backend,
  salon,
}) => {
  await sendAsShop(backend, salon, booking, createTexts(2));
  await openBookingPage(sitePage, salon, booking);

  await pressControl(sitePage, 'Message the shop 2 unread', 'link');
  await expect.poll(() => readUnreadCount(salon)).toBe(0);
  await pressControl(sitePage, 'Back', 'link');

  await expect(
    sitePage.getByRole('link', { name: 'Message the shop', exact: true }),
  ).toBeVisible();
});

test('shows that the shop has read a message', async ({
  sitePage,
  backend,
  salon,
}) => {
  await openChat(sitePage, salon);
  await sendText(sitePage, 'On my way!');
  await expect(sitePage.getByText('· Sent')).toBeVisible();

  await readAsShop(backend, salon, booking);

  await expect(sitePage.getByText('· Read')).toBeVisible();
});

test('reads a message only once the tab is visible', async ({
  sitePage,
  backend,
  salon,
}) => {
  await openChat(sitePage, salon);
  await setTabVisibility(sitePage, 'hidden');
  await sendAsShop(backend, salon, booking, ['See you at 3']);
  await expect(getMessage(sitePage, 'See you at 3')).toBeVisible();
  expect(await readUnreadCount(salon)).toBe(1);

  await setTabVisibility(sitePage, 'visible');

  await expect.poll(() => readUnreadCount(salon)).toBe(0);
});

test('shows and reads a missed message after a reconnect', async ({
  sitePage,
  backend,
  salon,
}) => {
  let deadSocket;
  await sitePage.routeWebSocket(/\/ws/, (socket) => {
    if (deadSocket) socket.connectToServer();
    else deadSocket = socket;
  });
  await openChat(sitePage, salon);
  await sendAsShop(backend, salon, booking, ['See you at 3']);

  await deadSocket.close();

  await expect(getMessage(sitePage, 'See you at 3')).toBeVisible();
  await expect.poll(() => readUnreadCount(salon)).toBe(0);
});

test('sends an unacknowledged message after a reload', async ({
  sitePage,
  salon,
}) => {
  let isServerReachable = false;
  await sitePage.routeWebSocket(/\/ws/, (socket) => {
    if (isServerReachable) socket.connectToServer();
  });
  await openChat(sitePage, salon);
  await sendText(sitePage, 'On my way!');
  await sitePage.goto('/health');
  isServerReachable = true;

  await sitePage.goBack();

  await expect(getConversation(sitePage)).toContainText(/On my way!.*· Sent/);
});

test('leaves the thread when the server ends the session', async ({
  sitePage,
  salon,
}) => {
  await openChat(sitePage, salon);
  await sendText(sitePage, 'On my way!');
  await expect(sitePage.getByText('· Sent')).toBeVisible();

  await salon.customer.api.signOut();

  await expectHeading(sitePage, 'Sign in');
});

test('loads an older page without moving the messages', async ({
  sitePage,
  backend,
  salon,
}) => {
  await sendAsShop(backend, salon, booking, createTexts(60));
  await openChat(sitePage, salon);
  const firstMessage = getMessage(sitePage, 'Text 11');

  const expectedTop = await scrollToMessage(firstMessage);

  await expect(getMessage(sitePage, 'Text 1')).toBeAttached();
  expect(Math.abs((await readTop(firstMessage)) - expectedTop)).toBeLessThan(2);
});

test.describe('scrolled up', () => {
  test.beforeEach(async ({ sitePage, backend, salon }) => {
    await sendAsShop(backend, salon, booking, createTexts(30));
    await openChat(sitePage, salon);
    await scrollToMessage(getMessage(sitePage, 'Text 10'));
    await sitePage.getByLabel('Go to latest message').waitFor();
  });

  test('does not move for a new message', async ({
    sitePage,
    backend,
    salon,
  }) => {
    const visibleMessage = getMessage(sitePage, 'Text 10');
    const expectedTop = await readTop(visibleMessage);

    await sendAsShop(backend, salon, booking, ['See you at 3']);

    await expect(getMessage(sitePage, 'See you at 3')).toBeAttached();
    expect(
      Math.abs((await readTop(visibleMessage)) - expectedTop),
    ).toBeLessThan(2);
  });

  test('returns to the end on Send', async ({ sitePage }) => {
    await sendText(sitePage, 'On my way!');

    await expect(sitePage.getByText('· Sent')).toBeInViewport();
  });
});
