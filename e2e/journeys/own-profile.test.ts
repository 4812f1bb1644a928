import { TEST_LOGINS } from '@dayline/dev/test-logins';
import { fillField, getVisibleText, pressControl } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createUnbookedShop } from '../support/shops';
import { choosePortrait, openMyProfile } from '../support/features/staff';

async function getTheo({ api, shopId }) {
  const { items } = await api.listStaff(shopId);
  return items.find(({ displayName }) => displayName === 'Theo');
}

test('the staff role edits their own profile', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend, TEST_LOGINS.staff);
  await openMyProfile(page, account);

  await pressControl(page, /^Staff profile/);
  await fillField(page, 'Title', 'Master barber');
  await pressControl(page, 'Save');

  await expect(getVisibleText(page, 'Profile saved')).toBeVisible();
  expect(await getTheo(account)).toMatchObject({ title: 'Master barber' });
});

test('a new profile photo replaces the old one', async ({ page, backend }) => {
  const account = await createUnbookedShop(backend, TEST_LOGINS.staff);
  const { api, shopId } = account;
  const { photoId: oldPhotoId } = await getTheo(account);
  await openMyProfile(page, account);

  await choosePortrait(page);

  await expect(getVisibleText(page, 'Photo saved')).toBeVisible();
  const { id, photoId } = await getTheo(account);
  const { items } = await api.listPhotos(shopId, { kind: 'staff' });
  expect(photoId).not.toBe(oldPhotoId);
  expect(items.filter(({ targetId }) => targetId === id)).toMatchObject([
    { id: photoId },
  ]);
});
