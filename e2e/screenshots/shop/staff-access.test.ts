import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  getVisibleText,
  launchApp,
  openShopRow,
  openTab,
  pressControl,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
} from '../../support/shops';
import { addTeamMember } from '../../support/features/team';

async function openAccessSection(page, account, rowName) {
  await openShopRow(page, account, /^Staff/);
  await pressControl(page, rowName);
  await getVisibleText(page, 'Delete staff member').scrollIntoViewIfNeeded();
}

test('changing a role', async ({ page, backend }) => {
  await openAccessSection(page, await createSeededShop(backend), /^Theo/);
  await captureScreen(page, 'staff-editor', 'access');

  await pressControl(page, /^Role/);
  await pressControl(page, /^Owner/, 'radio');
  await captureScreen(page, 'staff-editor', 'access-role');

  await pressControl(page, 'Save role');
  await expect(getVisibleText(page, 'Make owner')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'access-add-owner');

  await failRequests(page, 'PATCH', /memberships/);
  await pressControl(page, 'Make owner');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'access-save-failed');

  await pressControl(page, 'Keep current role');
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'staff-editor', 'access-offline');
});

test('removing a member and inviting them again', async ({ page, backend }) => {
  await openAccessSection(page, await createSeededShop(backend), /^Theo/);
  await pressControl(page, 'Remove from shop');
  await captureScreen(page, 'staff-editor', 'access-remove');

  await pressControl(page, 'Remove');
  await expect(getVisibleText(page, 'See all')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'access-removed');

  await pressControl(page, 'Done');
  await captureScreen(page, 'staff-editor', 'access-no-account');

  await pressControl(page, /^Invite to Dayline/);
  await pressControl(page, 'Create invite code');
  await expect(getVisibleText(page, 'Share invite')).toBeVisible();
  await pressControl(page, 'Close');
  await captureScreen(page, 'staff-editor', 'access-invited');
});

test('the only owner', async ({ page, backend }) => {
  await openAccessSection(page, await createSeededShop(backend), /^Maya/);
  await captureScreen(page, 'staff-editor', 'access-last-owner');

  await pressControl(page, 'Leave shop');
  await captureScreen(page, 'staff-editor', 'leave-last-owner');
});

test('leaving as a staff member', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await openTab(page, 'Profile');
  await pressControl(page, /^Leave/);
  await expect(getVisibleText(page, 'See all')).toBeVisible();
  await captureScreen(page, 'my-profile', 'leave');
  await captureCrowdedScreen(page, 'my-profile', 'crowded-leave');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /invites/);
  await openShopRow(page, await createEmptyShop(backend), 'My profile');
  await pressControl(page, /^Staff profile/);
  await getVisibleText(page, 'Try again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-editor', 'access-load-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const [, stylist] = (await account.api.listStaff(account.shopId)).items;
  await addTeamMember(
    backend,
    account,
    'maria.del.carmen.oyelaran.whitfield@delafuente-westhuizen.example',
    { role: 'manager', staffId: stylist.id },
  );
  await openAccessSection(page, account, /^Stylist 1 /);
  await captureCrowdedScreen(page, 'staff-editor', 'access-crowded');
  // The larger text has moved the section out of view.
  await getVisibleText(page, 'Delete staff member').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-editor', 'access-crowded');

  await pressControl(page, /^Role/);
  await captureCrowdedScreen(page, 'staff-editor', 'access-crowded-role');
});
