import {
  createBookableShop,
  CUSTOMER,
} from '../../support/features/bookable-shop';
import { expect, test } from '../../support/fixtures';
import { fillDetails, getSubmitButton } from '../../support/site/booking';

const MESSAGE = "We couldn't send the code";

async function submitEmail(page) {
  await page.goto('/account');
  await page.getByLabel('Email').fill(CUSTOMER.email);
  await page.keyboard.press('Enter');
}

test('Sign in says that the code could not be sent', async ({
  sitePage,
  backend,
}) => {
  await backend.inbox.close();

  await submitEmail(sitePage);

  await expect(sitePage.getByText(MESSAGE)).toBeVisible();
});

test('the code step says that a new code could not be sent', async ({
  sitePage,
  backend,
}) => {
  await submitEmail(sitePage);
  await sitePage.getByLabel('Sign-in code').waitFor();
  await backend.inbox.close();

  await sitePage.getByRole('button', { name: 'Send a new code' }).click();

  await expect(sitePage.getByText(MESSAGE)).toBeVisible();
});

test('the booking form says that the code could not be sent', async ({
  sitePage,
  backend,
}) => {
  await sitePage.goto((await createBookableShop(backend)).detailsPath);
  await fillDetails(sitePage, CUSTOMER);
  await backend.inbox.close();

  await getSubmitButton(sitePage).click();

  await expect(sitePage.getByText(MESSAGE)).toBeVisible();
});
