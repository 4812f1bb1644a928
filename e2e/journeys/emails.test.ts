import { renderSignInCodeEmail } from '@dayline/server/emails/sign-in-code';
import { parseCalendarEvent } from '@dayline/server/test/calendar';
import {
  createRequestScenario,
  skipJobDelays,
  waitForEmail,
} from '../support/emails';
import { expect, test } from '../support/fixtures';

test.use({ hasJobWorker: true });

async function confirmRequest(backend, profile) {
  const scenario = await createRequestScenario(backend, profile);
  const { owner, booking } = scenario;
  await owner.api.changeBookingStatus(owner.shopId, booking.id, {
    status: 'confirmed',
  });
  return scenario;
}

test('a shop name stays text in every part of an email', async ({
  backend,
  page,
}) => {
  const name = '<b>"Zoë"</b>; Hair, Nails & Co';
  await confirmRequest(backend, { name });

  const email = await waitForEmail(backend, /^Confirmed/);
  await page.setContent(email.html);

  expect(email.subject).toContain(name);
  expect(email.text).toContain(name);
  await expect(page.getByText(name, { exact: true })).toBeVisible();
  expect(email.attachments).toMatchObject([{ contentType: 'text/calendar' }]);
  expect(parseCalendarEvent(email.attachments[0].text).summary).toContain(name);
});

test('an email is dark in a mail app with a dark scheme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await page.setContent(
    renderSignInCodeEmail('nora@mail.example', '123456').html,
  );

  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(11, 16, 23)',
  );
});

test('an encoded word in an ASCII subject is not decoded', async ({
  backend,
}) => {
  await backend.dependencies.mailer.sendEmail({
    to: 'nora@mail.example',
    subject: 'Message from =?utf-8?Q?Other=0D=0AShop?=',
    text: 'Hi',
    html: 'Hi',
  });

  expect(backend.inbox.emails[0].subject).toContain('Other=0D=0AShop');
});

test('a mail client unsubscribes with the headers of a reminder', async ({
  backend,
  request,
}) => {
  const { customer } = await confirmRequest(backend);
  await skipJobDelays(backend);
  const { headers } = await waitForEmail(backend, /^Reminder/);

  await request.post(headers['list-unsubscribe'].slice(1, -1), {
    form: Object.fromEntries(
      new URLSearchParams(headers['list-unsubscribe-post']),
    ),
  });

  expect(await customer.api.getUser()).toMatchObject({ reminderEmails: false });
});
