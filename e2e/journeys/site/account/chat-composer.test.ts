import { PHOTO_LIMITS } from '@dayline/core';
import { fillField, pressControl } from '../../../support/app';
import { expect } from '../../../support/fixtures';
import { failRequests } from '../../../support/network';
import {
  bookAsCustomer,
  MARKUP_TEXT,
  openBookingPage,
  test,
} from '../../../support/site/account';
import {
  choosePhoto,
  getConversation,
  sendText,
} from '../../../support/site/chat';

function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message' });
}

function getSendButton(page) {
  return page.getByRole('button', { name: 'Send' });
}

async function expectSent(page) {
  await expect(page.getByText('· Sent')).toBeVisible();
}

test.beforeEach(async ({ sitePage, salon }) => {
  await openBookingPage(
    sitePage,
    salon,
    await bookAsCustomer(salon),
    'messages',
  );
});

test('keeps HTML and line breaks in a message as text', async ({
  sitePage,
}) => {
  await sendText(sitePage, MARKUP_TEXT);

  await expectSent(sitePage);
  expect(await getConversation(sitePage).innerText()).toContain(MARKUP_TEXT);
});

test('grows by a line on Enter on a phone', async ({ sitePage }) => {
  await fillField(sitePage, 'Message', 'Hello');

  await sitePage.keyboard.press('Enter');

  await expect(getComposer(sitePage)).toHaveValue('Hello\n');
  await expect(getComposer(sitePage)).toHaveCSS('height', '68px');
});

test.describe('on a desktop', () => {
  test.use({ hasTouch: false });

  test('sends on Enter, and not on Shift+Enter', async ({ sitePage }) => {
    await fillField(sitePage, 'Message', 'First line');

    await sitePage.keyboard.press('Shift+Enter');
    await sitePage.keyboard.insertText('Second line');
    await sitePage.keyboard.press('Enter');

    await expectSent(sitePage);
    expect(await getConversation(sitePage).innerText()).toContain(
      'First line\nSecond line',
    );
  });

  test('does not send on the Enter of an IME composition', async ({
    sitePage,
  }) => {
    await fillField(sitePage, 'Message', 'こんにちは');

    await getComposer(sitePage).dispatchEvent('keydown', {
      key: 'Enter',
      isComposing: true,
    });

    await expect(getComposer(sitePage)).toHaveValue('こんにちは');
  });
});

test('stays above a keyboard that covers the page, as in iOS Safari', async ({
  sitePage,
}) => {
  await getComposer(sitePage).focus();

  await sitePage.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport.dispatchEvent(new Event('resize'));
  });

  const { y, height } = await getComposer(sitePage).boundingBox();
  expect(y + height).toBeLessThanOrEqual(500);
});

test('keeps the draft across a reload', async ({ sitePage }) => {
  await fillField(sitePage, 'Message', 'Could we');

  await sitePage.reload();

  await expect(getComposer(sitePage)).toHaveValue('Could we');
});

test('disables sending while offline', async ({ sitePage }) => {
  await fillField(sitePage, 'Message', 'Hello');

  await sitePage.context().setOffline(true);

  await expect(getSendButton(sitePage)).toBeDisabled();
  await expect(sitePage.getByLabel('Add a photo')).toBeDisabled();
});

test('refuses a message over 2,000 characters', async ({ sitePage }) => {
  await fillField(sitePage, 'Message', 'a'.repeat(2001));

  await expect(sitePage.getByRole('alert')).toContainText('Remove 1 character');
  await expect(getSendButton(sitePage)).toBeDisabled();
});

test('sends a photo, which opens in the viewer', async ({ sitePage }) => {
  await choosePhoto(sitePage);

  await pressControl(sitePage, 'View photo');

  await expect(
    sitePage.getByRole('dialog').locator('img[src^="blob:"]'),
  ).toBeVisible();
});

test('refuses a photo over 10 MB before any upload', async ({ sitePage }) => {
  await choosePhoto(sitePage, Buffer.alloc(PHOTO_LIMITS.maxBytes + 1));

  await expect(sitePage.getByRole('alert')).toContainText('over 10 MB');
  await expect(sitePage.getByText('No messages yet')).toBeVisible();
});

test('deletes a file that the server refused', async ({ sitePage }) => {
  await choosePhoto(sitePage, Buffer.from('not an image'));
  await expect(
    sitePage.getByText("Not sent. That file isn't a photo"),
  ).toBeVisible();

  await pressControl(sitePage, 'Delete');

  await expect(sitePage.getByText('No messages yet')).toBeVisible();
});

test('sends a failed photo on Retry', async ({ sitePage }) => {
  // An acknowledgement shows that the socket is open; opening it would also retry.
  await sendText(sitePage, 'Like this');
  await expectSent(sitePage);
  await failRequests(sitePage, 'POST', /\/photos$/);
  await choosePhoto(sitePage);
  await expect(sitePage.getByText('Not sent.')).toBeVisible();
  await sitePage.unrouteAll();

  await pressControl(sitePage, 'Retry');

  await expect(sitePage.getByLabel('View photo')).toBeVisible();
});
