import { getBookingPath, getShopPath } from '@dayline/core';
import { fillField, pressControl } from '../../../support/app';
import { CUSTOMER } from '../../../support/features/bookable-shop';
import { expect } from '../../../support/fixtures';
import { failRequests } from '../../../support/network';
import { openSiteAs } from '../../../support/site/pages';
import {
  bookAsCustomer,
  expectHeading,
  test,
} from '../../../support/site/account';
import {
  chooseService,
  chooseTime,
  enterEmailedCode,
} from '../../../support/site/booking';

const SETTINGS_PATH = '/account/settings';
const PRIVATE_TEXT = 'A private question';

function readStorage(page) {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

async function signOut(page) {
  await pressControl(page, 'Sign out');
  await expectHeading(page, 'Sign in');
}

async function signOutInNewTab(page) {
  const newTab = await page.context().newPage();
  await newTab.goto(SETTINGS_PATH);
  await signOut(newTab);
}

async function typeChatDraft(page, salon) {
  const { id } = await bookAsCustomer(salon);
  await openSiteAs(page, salon.customer, getBookingPath(id, 'messages'));
  await fillField(page, 'Message', PRIVATE_TEXT);
}

test.describe('Sign out', () => {
  test('ends the session on the server', async ({ sitePage, salon }) => {
    await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);

    await signOut(sitePage);

    await expect(salon.customer.api.getUser()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('erases the token while the server is unreachable', async ({
    sitePage,
    salon,
  }) => {
    await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);
    await failRequests(sitePage, 'POST', /sign-out$/);

    await signOut(sitePage);

    expect(await readStorage(sitePage)).not.toContain(salon.customer.token);
  });

  test('shows the next user nothing of the previous account', async ({
    sitePage,
    backend,
    salon,
  }) => {
    await openSiteAs(sitePage, salon.customer, SETTINGS_PATH);
    await sitePage.getByText(CUSTOMER.email).waitFor();
    await signOut(sitePage);
    // Without a response, only the cache could supply an account.
    await failRequests(sitePage, 'GET', /^\/me$/);

    await fillField(sitePage, 'Email', 'ben@mail.example');
    await pressControl(sitePage, 'Send code');
    await enterEmailedCode(sitePage, backend, 'ben@mail.example');

    await expectHeading(sitePage, "Couldn't load your settings");
  });

  test('erases a chat draft', async ({ sitePage, salon }) => {
    await typeChatDraft(sitePage, salon);
    await sitePage.goto(SETTINGS_PATH);

    await signOut(sitePage);

    expect(await readStorage(sitePage)).not.toContain(PRIVATE_TEXT);
  });

  test('erases the booking details typed in another tab', async ({
    sitePage,
    salon,
  }) => {
    await openSiteAs(sitePage, salon.customer, getShopPath(salon.slug));
    await chooseService(sitePage, 'Haircut');
    await chooseTime(sitePage);
    await fillField(sitePage, 'Name', 'Nora Adler');

    await signOutInNewTab(sitePage);

    await expect(sitePage.getByLabel('Name')).toHaveValue('');
  });

  test('erases the draft of a tab that was unloaded meanwhile', async ({
    sitePage,
    salon,
  }) => {
    await typeChatDraft(sitePage, salon);
    await sitePage.goto('/health');
    await signOutInNewTab(sitePage);

    await sitePage.goBack();

    await expectHeading(sitePage, 'Sign in');
    expect(await readStorage(sitePage)).not.toContain(PRIVATE_TEXT);
  });
});

test('shows Sign in for a session that ended while the socket was down', async ({
  sitePage,
  salon,
}) => {
  // The server refuses this handshake, so the socket never opens.
  await sitePage.addInitScript(() => {
    globalThis.WebSocket = class extends WebSocket {
      constructor() {
        super('/ws?token=invalid');
      }
    };
  });
  await openSiteAs(sitePage, salon.customer, '/account');
  await expectHeading(sitePage, 'No upcoming bookings');

  await salon.customer.api.signOut();
  await sitePage.clock.fastForward('00:30');

  await expectHeading(sitePage, 'Sign in');
});
