import { test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { captureSitePage } from '../../support/site/pages';
import { captureCrowdedPage } from '../../support/site/states';
import { LONG_EMAIL } from '../../support/site/account';
import { enterWrongCode } from '../../support/site/booking';

const EMAIL = 'nora@mail.example';

async function submitEmail(page, email) {
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
}

test('email step', async ({ sitePage }) => {
  await sitePage.goto('/account');
  await sitePage.getByLabel('Email').waitFor();
  await captureSitePage(sitePage, 'sign-in', 'email');

  await submitEmail(sitePage, 'nora@mail');
  await sitePage.getByText('Enter an email address').waitFor();
  await captureSitePage(sitePage, 'sign-in', 'invalid');

  await failRequests(sitePage, 'POST', /code$/);
  await submitEmail(sitePage, EMAIL);
  await sitePage.getByRole('alert').waitFor();
  await captureSitePage(sitePage, 'sign-in', 'save-failed');

  await stallRequests(sitePage, 'POST', /code$/);
  await submitEmail(sitePage, EMAIL);
  await sitePage.locator('[aria-busy=true]').waitFor();
  await captureSitePage(sitePage, 'sign-in', 'saving');
});

test('code step', async ({ sitePage, backend }) => {
  await sitePage.goto('/account');
  await submitEmail(sitePage, EMAIL);
  await sitePage.getByLabel('Sign-in code').fill('48');
  await captureSitePage(sitePage, 'sign-in', 'code');

  await enterWrongCode(sitePage, backend, EMAIL);
  await captureSitePage(sitePage, 'sign-in', 'wrong-code');

  await sitePage.getByRole('button', { name: 'Send a new code' }).click();
  await sitePage.getByText('We sent you a new code').waitFor();
  await captureSitePage(sitePage, 'sign-in', 'new-code');

  await sitePage.context().setOffline(true);
  await sitePage.getByText("You're offline").waitFor();
  await captureSitePage(sitePage, 'sign-in', 'offline');
});

test('crowded', async ({ sitePage }) => {
  await sitePage.goto('/account');
  await submitEmail(sitePage, LONG_EMAIL);
  await sitePage.getByLabel('Sign-in code').waitFor();
  await captureCrowdedPage(sitePage, 'sign-in');
});
