import {
  createBookableShop,
  CUSTOMER,
} from '../../support/features/bookable-shop';
import { test } from '../../support/fixtures';
import { fillDetails, getSubmitButton } from '../../support/site/booking';
import { captureSitePage } from '../../support/site/pages';

async function captureFailure(page, screen, state) {
  await page.getByText("We couldn't send the code").waitFor();
  await captureSitePage(page, screen, state);
}

test('a code that cannot be sent', async ({ sitePage, backend }) => {
  await sitePage.goto((await createBookableShop(backend)).detailsPath);
  await fillDetails(sitePage, CUSTOMER);
  await getSubmitButton(sitePage).click();
  await sitePage.getByLabel('Sign-in code').waitFor();
  await backend.inbox.close();

  await sitePage.getByRole('button', { name: 'Send a new code' }).click();
  await captureFailure(sitePage, 'details-step', 'new-code-not-sent');

  await sitePage.getByRole('button', { name: 'Change email' }).click();
  await sitePage.getByLabel('Name').waitFor();
  await getSubmitButton(sitePage).click();
  await captureFailure(sitePage, 'details-step', 'code-not-sent');

  await sitePage.goto('/account');
  await sitePage.getByLabel('Email').fill(CUSTOMER.email);
  await sitePage.keyboard.press('Enter');
  await captureFailure(sitePage, 'sign-in', 'code-not-sent');
});
