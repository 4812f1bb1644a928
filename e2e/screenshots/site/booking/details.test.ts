import { MAX_UPCOMING_CUSTOMER_BOOKINGS } from '@dayline/core';
import {
  bookHaircut,
  createBookableShop,
  CUSTOMER,
  openDetailsSignedIn,
} from '../../../support/features/bookable-shop';
import { expect, test } from '../../../support/fixtures';
import {
  dropNextResponse,
  failRequests,
  stallRequests,
} from '../../../support/network';
import { captureSitePage } from '../../../support/site/pages';
import { fillDetails, getSubmitButton } from '../../../support/site/booking';

const CREATE_PATH = /^\/public\/.*\/bookings$/;

test('signed out', async ({ sitePage, backend }) => {
  await sitePage.goto((await createBookableShop(backend)).detailsPath);
  await sitePage.getByLabel('Name').waitFor();
  await captureSitePage(sitePage, 'details-step', 'default', {
    fullPage: true,
  });

  await getSubmitButton(sitePage).click();
  await expect(sitePage.getByLabel('Name')).toBeFocused();
  await captureSitePage(sitePage, 'details-step', 'invalid');

  await fillDetails(sitePage, CUSTOMER);
  await getSubmitButton(sitePage).click();
  await sitePage.getByLabel('Sign-in code').waitFor();
  await captureSitePage(sitePage, 'details-step', 'code');
});

test('signed in', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend, { confirmMode: 'manual' });
  await openDetailsSignedIn(sitePage, backend, shop);
  await captureSitePage(sitePage, 'details-step', 'request', {
    fullPage: true,
  });

  await sitePage.context().setOffline(true);
  await expect(getSubmitButton(sitePage)).toBeDisabled();
  await captureSitePage(sitePage, 'details-step', 'offline');
});

test('slow server', async ({ sitePage, backend }) => {
  await openDetailsSignedIn(
    sitePage,
    backend,
    await createBookableShop(backend),
  );
  await stallRequests(sitePage, 'POST', CREATE_PATH);
  await getSubmitButton(sitePage).click();
  await expect(getSubmitButton(sitePage)).toHaveAttribute('aria-busy', 'true');
  await captureSitePage(sitePage, 'details-step', 'saving');

  await stallRequests(sitePage, 'GET', /^\/me$/);
  await sitePage.reload();
  await sitePage.getByText('Pay at the shop').waitFor();
  await captureSitePage(sitePage, 'details-step', 'loading');

  await failRequests(sitePage, 'GET', /^\/me$/);
  await sitePage.reload();
  await sitePage.getByText("Couldn't load your details").waitFor();
  await captureSitePage(sitePage, 'details-step', 'load-failed');
});

test('lost response', async ({ sitePage, backend }) => {
  await openDetailsSignedIn(
    sitePage,
    backend,
    await createBookableShop(backend),
  );
  await dropNextResponse(sitePage, CREATE_PATH);
  await getSubmitButton(sitePage).click();
  await sitePage.getByRole('alert').waitFor();
  await captureSitePage(sitePage, 'details-step', 'save-failed');

  await sitePage.getByLabel('Phone').fill(CUSTOMER.phone);
  await getSubmitButton(sitePage).click();
  await sitePage.getByRole('dialog').waitFor();
  await captureSitePage(sitePage, 'details-step', 'earlier-booking');
});

test('booking limit', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  const customer = await openDetailsSignedIn(sitePage, backend, shop);
  for (let index = 0; index < MAX_UPCOMING_CUSTOMER_BOOKINGS; index++) {
    const startAt = new Date(Date.UTC(2027, 0, 12, 17 + index)).toISOString();
    await bookHaircut(customer, shop, startAt);
  }

  await getSubmitButton(sitePage).click();

  await sitePage.getByText('You already have 10 upcoming bookings').waitFor();
  await captureSitePage(sitePage, 'details-step', 'limit-reached');
});

test('blocked customer', async ({ sitePage, backend }) => {
  const shop = await createBookableShop(backend);
  const { api, shopId } = shop;
  await api.updateShop(shopId, { phone: '(503) 555-0100' });
  await api.createCustomerProfile(shopId, { ...CUSTOMER, blocked: true });
  await openDetailsSignedIn(sitePage, backend, shop);

  await getSubmitButton(sitePage).click();

  await expect(
    sitePage.getByRole('link', { name: 'Call (503) 555-0100' }),
  ).toHaveAttribute('href', 'tel:5035550100');
  await captureSitePage(sitePage, 'details-step', 'contact-shop');
});
