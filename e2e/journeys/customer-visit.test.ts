/** The app and the booking site, open side by side on one server. */
import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
} from '../support/app';
import { signIn } from '../support/backend';
import { waitForEmail } from '../support/emails';
import { expect, test } from '../support/fixtures';
import { createSeededShop } from '../support/shops';
import { getConversation, sendText } from '../support/site/chat';
import { openSiteAs } from '../support/site/pages';
import { bookOnSite } from '../support/site/booking';

const SHOP_PATH = '/book/juniper-studio';
const REQUEST = {
  serviceName: 'Skin fade',
  staffName: 'Theo',
  time: '3:00 PM',
  name: 'Odette Marsh',
  email: 'odette@mail.example',
};
/** 4:00 PM in the shop. */
const AFTER_VISIT = '2027-01-09T00:00:00.000Z';

test.use({ hasJobWorker: true });

async function openToday(page, backend) {
  await launchApp(page, await createSeededShop(backend));
  await getVisibleText(page, 'Nora Whitfield').waitFor();
}

test("delivers a message from a confirmed booking to the customer's thread", async ({
  page,
  sitePage,
  backend,
}) => {
  await openToday(page, backend);
  await openSiteAs(
    sitePage,
    await signIn(backend, TEST_LOGINS.customer),
    '/account',
  );
  await sitePage
    .getByRole('link', { name: /Balayage/ })
    .first()
    .click();
  await pressControl(sitePage, /^Message the shop/, 'link');
  await sitePage.getByText('See you at 11').waitFor();

  await getVisibleText(page, 'Nora Whitfield').click();
  await pressControl(page, 'Message');
  await sendText(page, 'See you at 3');

  await expect(getConversation(sitePage)).toContainText('See you at 3');
  await expect(getVisibleText(page, 'See you at 3')).toBeVisible();
});

test('takes a request through to a public reply', async ({
  page,
  sitePage,
  backend,
}) => {
  await openToday(page, backend);

  await test.step('the request appears on Today unprompted', async () => {
    await sitePage.goto(SHOP_PATH);
    await bookOnSite(sitePage, backend, REQUEST);
    await expect(sitePage.getByText('Request sent')).toBeVisible();
    await expect(getVisibleText(page, REQUEST.name)).toBeVisible();
  });

  await test.step('the confirmation reaches the site and the inbox', async () => {
    await getVisibleText(page, REQUEST.name).click();
    await pressControl(page, `Confirm ${REQUEST.name}`);
    await expect(sitePage.getByText("You're booked")).toBeVisible();
    const email = await waitForEmail(backend, /^Confirmed: Skin fade/);
    expect(email.recipients).toEqual([REQUEST.email]);
  });

  await test.step('both sides chat', async () => {
    await pressControl(page, 'Message');
    await pressControl(sitePage, /^Message the shop/, 'link');
    await sendText(sitePage, 'Can I bring my dog?');
    await expect(getVisibleText(page, 'Can I bring my dog?')).toBeVisible();
    await sendText(page, 'Of course.');
    await expect(getVisibleText(sitePage, 'Of course.')).toBeVisible();
    await expect(getVisibleText(page, /· Read$/)).toBeVisible();
    await pressControl(page, 'Back');
    await pressControl(sitePage, 'Back', 'link');
  });

  await test.step('the completed visit is reviewed', async () => {
    backend.setClock(AFTER_VISIT);
    await page.clock.setSystemTime(AFTER_VISIT);
    // The app reads the clock once a minute.
    await page.clock.fastForward('01:00');
    await pressControl(page, 'Mark completed');
    await pressControl(sitePage, 'Write a review', 'link');
    await pressControl(sitePage, /^5 stars/, 'radio');
    await sitePage.getByLabel('Your review').fill('The sharpest fade in town.');
    await pressControl(sitePage, 'Post review');
    await expect(
      sitePage.getByRole('region', { name: 'Your review' }),
    ).toBeVisible();
  });

  await test.step('the reply is on the public page', async () => {
    await pressControl(page, 'Back');
    await openTab(page, 'Shop');
    await pressControl(page, /^Reviews/);
    await pressControl(page, `Reply to ${REQUEST.name}`);
    await fillField(page, 'Public reply', 'Thank you, Odette!');
    await pressControl(page, 'Post reply');
    await expect(page.getByRole('button', { name: 'Post reply' })).toBeHidden();
    await sitePage.goto(SHOP_PATH);
    await expect(sitePage.getByText('Thank you, Odette!')).toBeVisible();
  });
});
