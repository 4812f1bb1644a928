import { readSignInCode } from '@dayline/dev/smtp-inbox';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import { expectNoAxeViolations } from '../../support/site/pages';
import { enterEmailedCode, enterWrongCode } from '../../support/site/booking';

const EMAIL = 'nora@mail.example';

async function expectSignedIn(page) {
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
}

test.beforeEach(async ({ sitePage }) => {
  await sitePage.goto('/account/settings');
  await sitePage.getByLabel('Email').fill(EMAIL);
  await sitePage.keyboard.press('Enter');
  await sitePage.getByLabel('Sign-in code').waitFor();
});

test('the code opens the requested page, also after a reload', async ({
  sitePage,
  backend,
}) => {
  await sitePage.reload();

  await enterEmailedCode(sitePage, backend, EMAIL);

  await expectSignedIn(sitePage);
});

test('a pasted code replaces a wrong one', async ({ sitePage, backend }) => {
  await enterWrongCode(sitePage, backend, EMAIL);

  await sitePage.keyboard.insertText(
    ` ${readSignInCode(backend.inbox, EMAIL)} `,
  );

  await expectSignedIn(sitePage);
});

test('a new code signs in', async ({ sitePage, backend }) => {
  await sitePage.getByRole('button', { name: 'Send a new code' }).click();
  await sitePage.getByText('We sent you a new code').waitFor();

  await enterEmailedCode(sitePage, backend, EMAIL);

  await expectSignedIn(sitePage);
  expect(backend.inbox.emails).toHaveLength(2);
});

test('a code that did not reach the server can be sent again', async ({
  sitePage,
  backend,
}) => {
  await failRequests(sitePage, 'POST', /verify$/);
  await enterEmailedCode(sitePage, backend, EMAIL);
  await sitePage.getByText("We couldn't reach Dayline").waitFor();
  await sitePage.unrouteAll();

  await sitePage.getByRole('button', { name: 'Sign in' }).click();

  await expectSignedIn(sitePage);
});

test('Change email shows the address as typed', async ({ sitePage }) => {
  await sitePage.getByRole('button', { name: 'Change email' }).click();

  await expect(sitePage.getByLabel('Email')).toHaveValue(EMAIL);
  await expectNoAxeViolations(sitePage);
});
