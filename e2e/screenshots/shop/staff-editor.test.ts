import { TEST_LOGINS } from '@dayline/dev/test-logins';
import {
  closeSetupChecklist,
  fillField,
  getVisibleText,
  launchApp,
  openTab,
  pressControl,
  pressMenuAction,
} from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import {
  createCrowdedShop,
  createEmptyShop,
  createSeededShop,
} from '../../support/shops';
import { denyCamera } from '../../support/features/photo-library';
import { choosePortrait, openMyProfile } from '../../support/features/staff';

async function openEditor(page, controlName) {
  await openTab(page, 'Shop');
  await pressControl(page, /^Staff/);
  await pressControl(page, controlName);
  await expect(getVisibleText(page, 'Display name')).toBeVisible();
}

async function openOwnEditor(page, account) {
  await openMyProfile(page, account);
  await pressControl(page, /^Staff profile/);
}

test('a new person', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openEditor(page, 'Add a person');
  await captureScreen(page, 'staff-editor', 'new');

  await choosePortrait(page);
  await expect(getVisibleText(page, 'Remove photo')).toBeVisible();
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, "can't be empty")).toBeVisible();
  await captureScreen(page, 'staff-editor', 'invalid');

  await fillField(page, 'Display name', 'Noor');
  await failRequests(page, 'POST', /staff$/);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'save-failed');

  await getVisibleText(page, 'After you save').scrollIntoViewIfNeeded();
  await stallRequests(page, 'POST', /staff$/);
  await pressControl(page, 'Save');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'saving');
});

test('a stored person', async ({ page, backend }) => {
  await launchApp(page, await createSeededShop(backend));
  await openEditor(page, /^Theo/);
  await captureScreen(page, 'staff-editor', 'default');

  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline.")).toBeVisible();
  await captureScreen(page, 'staff-editor', 'offline');
  await page.context().setOffline(false);

  await getVisibleText(page, 'Delete staff member').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-editor', 'end');

  await pressControl(page, 'Delete staff member');
  await expect(getVisibleText(page, 'See all')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'has-future-bookings');

  await pressControl(page, 'Stop new bookings');
  await expect(getVisibleText(page, 'New bookings stopped')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'inactive');

  await fillField(page, 'Title', 'Master barber');
  await pressControl(page, 'Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'discard');
});

test('deleting', async ({ page, backend }) => {
  await openOwnEditor(page, await createEmptyShop(backend));
  await pressControl(page, 'Delete staff member');
  await expect(getVisibleText(page, 'You keep your role')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'delete');

  await page.getByRole('dialog').getByLabel('Delete staff member').click();
  await expect(getVisibleText(page, 'Add me to the schedule')).toBeVisible();
  await captureScreen(page, 'my-profile', 'no-staff-member');
});

test('the photo', async ({ page, backend }) => {
  await openOwnEditor(page, await createEmptyShop(backend));
  await choosePortrait(page);
  await expect(getVisibleText(page, 'Photo saved')).toBeVisible();
  await pressControl(page, 'Remove photo');
  await captureScreen(page, 'staff-editor', 'remove-photo');

  await pressControl(page, 'Keep photo');
  await failRequests(page, 'POST', /photos$/);
  await choosePortrait(page);
  await expect(getVisibleText(page, 'Retry upload')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'upload-failed');

  await stallRequests(page, 'POST', /photos$/);
  await pressControl(page, 'Retry upload');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'staff-editor', 'uploading');
});

test('permission denied', async ({ page, backend }) => {
  await denyCamera(page);
  await openOwnEditor(page, await createEmptyShop(backend));
  await pressControl(page, 'Add photo');
  await pressMenuAction(page, 'Take photo');
  await expect(getVisibleText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'permission-denied');
});

test('the staff role', async ({ page, backend }) => {
  await openOwnEditor(page, await createSeededShop(backend, TEST_LOGINS.staff));
  await getVisibleText(page, 'Upcoming bookings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'staff-editor', 'staff-role');
});

test('deleted by someone else', async ({ page, backend }) => {
  const account = await createEmptyShop(backend);
  const { api, shopId } = account;
  const { id } = await api.createStaffMember(shopId, { displayName: 'Theo' });
  await launchApp(page, account);
  await closeSetupChecklist(page);
  await openEditor(page, /^Theo/);
  await api.deleteStaffMember(shopId, id);
  await pressControl(page, 'Save');
  await expect(getVisibleText(page, 'member was deleted')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'deleted');
});

test('loading', async ({ page, backend }) => {
  await stallRequests(page, 'GET', /services$/);
  await openOwnEditor(page, await createSeededShop(backend));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'loading');
});

test('load failed', async ({ page, backend }) => {
  await failRequests(page, 'GET', /services$/);
  await openOwnEditor(page, await createSeededShop(backend));
  await expect(getVisibleText(page, 'load this profile')).toBeVisible();
  await captureScreen(page, 'staff-editor', 'load-failed');
});

test('crowded', async ({ page, backend }) => {
  await launchApp(page, await createCrowdedShop(backend));
  await closeSetupChecklist(page);
  await openEditor(page, /^Stylist 1 /);
  await captureCrowdedScreen(page, 'staff-editor');

  await getVisibleText(page, 'Takes bookings').scrollIntoViewIfNeeded();
  await captureCrowdedScreen(page, 'staff-editor', 'crowded-rows');
});
