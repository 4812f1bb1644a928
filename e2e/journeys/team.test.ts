import { readSignInCode } from '@dayline/dev/smtp-inbox';
import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  fillField,
  getVisibleText,
  launchApp,
  openShopRow,
  openTab,
  pressControl,
} from '../support/app';
import { signIn } from '../support/backend';
import { getBookingRow } from '../support/features/bookings';
import { expect, test } from '../support/fixtures';
import { createEmptyShop, createSeededShop } from '../support/shops';
import { addTeamMember } from '../support/features/team';

const NEW_MEMBER_EMAIL = 'jonas@juniper.example';
const ACCESS_ERROR = 'Your access to this shop has changed.';

function readStoredData(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a staff member sees only their own bookings', async ({
  page,
  backend,
}) => {
  const { shopId, token } = await createSeededShop(backend, TEST_LOGINS.staff);
  const owner = await signIn(backend, TEST_LOGINS.owner);
  const { items: requests } = await owner.api.listBookings(shopId, {
    status: ['pending'],
  });
  const ownRequests = requests.filter(({ staffName }) => staffName === 'Theo');
  expect(ownRequests.length).toBeLessThan(requests.length);
  await launchApp(page, { shopId, token });

  await test.step('on Today', async () => {
    await expect(getBookingRow(page, 'Omar Haddad')).toBeVisible();
    await expect(page.getByText('Nora Whitfield')).toHaveCount(0);
    await expect(
      page.getByRole('button', { name: 'Maya', exact: true }),
    ).toHaveCount(0);
  });

  await test.step('in the counts', async () => {
    await expect(getVisibleText(page, /^5 bookings ·/)).toBeVisible();
    await expect(
      page.getByLabel(`${ownRequests.length} Request`),
    ).toBeVisible();
  });

  await test.step('in the list', async () => {
    await openTab(page, 'Bookings');
    await expect(getBookingRow(page, 'Ben Adler')).toBeVisible();
    await expect(page.getByText('Nora Whitfield')).toHaveCount(0);
  });

  await test.step('in a search', async () => {
    await pressControl(page, 'Search');
    await page.getByRole('searchbox').fill('Nora Whitfield');
    await expect(getVisibleText(page, 'No bookings found')).toBeVisible();
  });

  await test.step('in the offline data', async () => {
    await expect.poll(() => readStoredData(page)).toContain('Omar Haddad');
    expect(await readStoredData(page)).not.toContain('Hana Kim');
  });
});

test('a new user joins with the code that an owner created', async ({
  page,
  backend,
}) => {
  const owner = await createEmptyShop(backend);

  const code = await test.step('the owner invites and signs out', async () => {
    await openShopRow(page, owner, /^Staff/);
    await pressControl(page, 'Invite');
    await pressControl(page, 'Create invite code');
    const code = await page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
    await pressControl(page, 'Close');
    await pressControl(page, 'Back');
    await pressControl(page, 'My profile');
    await pressControl(page, 'Sign out');
    await page.getByRole('dialog').getByLabel('Sign out').click();
    return code;
  });

  await test.step('the new user signs in and enters the code', async () => {
    await fillField(page, 'Email', NEW_MEMBER_EMAIL);
    await pressControl(page, 'Send code');
    await expect(getVisibleText(page, 'Check your email')).toBeVisible();
    const signInCode = readSignInCode(backend.inbox, NEW_MEMBER_EMAIL);
    await fillField(page, 'Sign-in code', signInCode);
    await pressControl(page, /^Enter invite code/);
    await fillField(page, 'Invite code', code.toLowerCase());
    await fillField(page, 'Your name', 'Jonas');
    await pressControl(page, 'Join shop');
  });

  await expect(page.getByTestId('tab-Profile')).toBeVisible();
  await expect(page.getByTestId('tab-Shop')).toHaveCount(0);
  const { api } = await signIn(backend, TEST_LOGINS.owner);
  const { items: staff } = await api.listStaff(owner.shopId);
  expect(staff.map(({ displayName }) => displayName)).toEqual([
    'Maya',
    'Jonas',
  ]);
});

test('a removed member returns to Shop picker', async ({ page, backend }) => {
  const owner = await createEmptyShop(backend);
  const otherOwner = await createEmptyShop(backend, { name: 'Fern Day Spa' });
  const request = { role: 'staff' };
  const { id } = await addTeamMember(backend, owner, NEW_MEMBER_EMAIL, request);
  await addTeamMember(backend, otherOwner, NEW_MEMBER_EMAIL, request);
  const { token } = await signIn(backend, NEW_MEMBER_EMAIL);
  await launchApp(page, { token, shopId: owner.shopId });
  await openTab(page, 'Bookings');
  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();

  await owner.api.deleteMembership(owner.shopId, id);
  // Causes a request without a tap, since one that is still in flight can already end the screen.
  await page.evaluate(() => {
    dispatchEvent(new Event('offline'));
    dispatchEvent(new Event('online'));
  });

  await expect(getVisibleText(page, ACCESS_ERROR)).toBeVisible();
  await expect(getVisibleText(page, 'Fern Day Spa')).toBeVisible();
  await expect(page.getByText('Juniper Studio')).toHaveCount(0);
  await expect.poll(() => readStoredData(page)).not.toContain(owner.shopId);
});

test('a manager who becomes staff stays in the shop', async ({
  page,
  backend,
}) => {
  const manager = await createSeededShop(backend, TEST_LOGINS.manager);
  await openShopRow(page, manager, /^Staff/);
  await expect.poll(() => readStoredData(page)).toContain('Omar Haddad');

  await pressControl(page, /^Imani/);
  await pressControl(page, /^Role/);
  await pressControl(page, /^Staff/, 'radio');
  await pressControl(page, 'Save role');
  await pressControl(page, 'Lower my role');

  await expect(page.getByTestId('tab-Profile')).toBeVisible();
  await expect(getBookingRow(page, 'Amara Singh')).toBeVisible();
  await expect.poll(() => readStoredData(page)).not.toContain('Omar Haddad');
});

test('an owner transfers the shop and leaves it', async ({ page, backend }) => {
  const owner = await createEmptyShop(backend);
  await addTeamMember(backend, owner, NEW_MEMBER_EMAIL, { role: 'staff' });

  await test.step('transfers', async () => {
    await openShopRow(page, owner, 'Manage shop');
    await pressControl(page, /^Transfer ownership/);
    await pressControl(page, /^Team member/);
    await pressControl(page, 'Transfer shop');
    await expect(getVisibleText(page, 'now owns the shop')).toBeVisible();
  });

  await test.step('leaves', async () => {
    await pressControl(page, 'Back');
    await pressControl(page, 'My profile');
    await pressControl(page, /^Leave/);
    await pressControl(page, 'Leave');
  });

  await expect(getVisibleText(page, 'Create your shop')).toBeVisible();
  await expect(getVisibleText(page, 'You left Juniper Studio')).toBeVisible();
  const { api } = await signIn(backend, NEW_MEMBER_EMAIL);
  expect((await api.listTeamMembers(owner.shopId)).items).toMatchObject([
    { email: NEW_MEMBER_EMAIL, role: 'owner' },
  ]);
});

test('an owner deletes one of two shops', async ({ page, backend }) => {
  await createEmptyShop(backend, { name: 'Fern Day Spa' });
  const owner = await createEmptyShop(backend, { name: "Maya's Cuts" });
  await openShopRow(page, owner, 'Manage shop');

  await pressControl(page, /^Delete shop/);
  await fillField(page, "Type the shop's name to confirm", 'maya’s cuts');
  await pressControl(page, 'Delete for good');

  await expect(getVisibleText(page, 'Your shops')).toBeVisible();
  await expect(getVisibleText(page, "Maya's Cuts was deleted")).toBeVisible();
  await expect.poll(() => readStoredData(page)).not.toContain(owner.shopId);
  expect((await owner.api.listMemberships()).items).toMatchObject([
    { shopName: 'Fern Day Spa' },
  ]);
});
