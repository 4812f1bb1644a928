import { getVisibleText, openShopRow, pressControl } from '../../support/app';
import { signIn } from '../../support/backend';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createLongName,
  createSeededShop,
} from '../../support/shops';
import { addTeamMember } from '../../support/features/team';

const MANAGER_EMAIL = 'dana@juniper.example';

function openStaff(page, account) {
  return openShopRow(page, account, /^Staff/);
}

test('with every kind of person', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const { api, shopId } = account;
  await api.createStaffMember(shopId, {
    displayName: 'Jonas Berg',
    title: 'Apprentice',
  });
  const { api: managerApi } = await signIn(backend, MANAGER_EMAIL);
  await managerApi.updateUser({ displayName: 'Dana Frost' });
  const manager = await addTeamMember(backend, account, MANAGER_EMAIL, {
    role: 'manager',
  });
  await api.deleteStaffMember(shopId, manager.staffId);
  await openStaff(page, account);
  await expect(getVisibleText(page, 'Open invites')).toBeVisible();
  await captureScreen(page, 'staff', 'default');

  await pressControl(page, /^Dana/);
  await captureScreen(page, 'staff', 'member');
  await pressControl(page, 'Close');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'staff', 'offline');
});

test('inviting and revoking', async ({ page, backend }) => {
  await openStaff(page, await createSeededShop(backend));
  await pressControl(page, 'Invite');
  await pressControl(page, 'Priya', 'radio');
  await captureScreen(page, 'staff', 'invite');

  await pressControl(page, 'Create invite code');
  await expect(getVisibleText(page, 'Share invite')).toBeVisible();
  await captureScreen(page, 'staff', 'invite-code');

  await pressControl(page, 'Revoke');
  await captureScreen(page, 'staff', 'revoke');
});

test('alone, and failing to invite', async ({ page, backend }) => {
  await openStaff(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, "It's just you so far")).toBeVisible();
  await captureScreen(page, 'staff', 'empty');

  await failRequests(page, 'POST', /invites/);
  await pressControl(page, 'Invite');
  await pressControl(page, 'Create invite code');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'staff', 'save-failed');

  await stallRequests(page, 'POST', /invites/);
  await pressControl(page, 'Retry');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'staff', 'saving');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /invites/);
  await openStaff(page, await createEmptyShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'staff', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /invites/);
  await openStaff(page, await createEmptyShop(backend));
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'staff', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  const account = await createCrowdedShop(backend);
  const { api, shopId } = account;
  const [, stylist] = (await api.listStaff(shopId)).items;
  await api.updateStaffMember(shopId, stylist.id, {
    title: createLongName('Senior'),
    active: false,
  });
  await openStaff(page, account);
  await expect(getVisibleText(page, 'Not taking bookings')).toBeVisible();
  await captureCrowdedScreen(page, 'staff');

  await pressControl(page, 'Invite');
  await captureCrowdedScreen(page, 'staff', 'crowded-invite');

  await pressControl(page, stylist.displayName, 'radio');
  await pressControl(page, 'Create invite code');
  await expect(getVisibleText(page, 'Share invite')).toBeVisible();
  await captureCrowdedScreen(page, 'staff', 'crowded-invite-code');
});
