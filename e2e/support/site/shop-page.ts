/** Shops and steps for the tests of the site's search and shop pages. */
import { getShopPath, listWeekdays } from '@dayline/core';
import type { Page } from '@playwright/test';
import type { Backend } from '../backend';
import { addSamplePhotos } from '../features/photos';
import { createEmptyShop, type ShopAccount } from '../shops';

export const PUBLIC_SHOP_PATH = '/book/juniper-studio';
export const PRIVATE_SHOP_PATH = '/book/willow-bridal-loft';
export const ACCESS_CODE = 'W7HK4NRA';

/** Gives a draft shop one service, daily hours and a cover, and publishes it. Returns the path of its page. */
export async function publishMinimalShop(
  account: ShopAccount,
): Promise<string> {
  const { api, shopId } = account;
  const { items: staff } = await api.listStaff(shopId);
  await api.createService(shopId, {
    name: 'Consultation',
    priceMinor: 2500,
    durationMin: 30,
    capacity: 1,
    bufferMin: 0,
    staffIds: staff.map(({ id }) => id),
  });
  await api.replaceHours(shopId, {
    staffId: null,
    ranges: listWeekdays(0).flatMap((weekday) => [
      { weekday, openMin: 660, closeMin: 750 },
      { weekday, openMin: 780, closeMin: 1350 },
    ]),
  });
  await addSamplePhotos(account, [{ kind: 'shop' }]);
  return getShopPath((await api.publishShop(shopId)).slug);
}

/** Publishes a wellness shop for each of `names`, all of one owner and with no photo. */
export async function publishShops(
  backend: Backend,
  names: string[],
): Promise<void> {
  const account = await createEmptyShop(backend);
  const { addressText, timezone, currency } = await account.api.getShop(
    account.shopId,
  );
  for (const name of names) {
    const { id: shopId } = await account.api.createShop({
      name,
      category: 'wellness',
      description: '',
      addressText,
      timezone,
      currency,
    });
    await publishMinimalShop({ ...account, shopId });
    await deletePhotos({ ...account, shopId });
  }
}

export async function deletePhotos({
  api,
  shopId,
}: ShopAccount): Promise<void> {
  for (const { id } of (await api.listPhotos(shopId, {})).items)
    await api.deletePhoto(shopId, id);
}

export async function deactivateAccessCodes({
  api,
  shopId,
}: ShopAccount): Promise<void> {
  for (const { id } of (await api.listAccessCodes(shopId)).items)
    await api.updateAccessCode(shopId, id, { active: false });
}

export async function enterAccessCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Access code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
}
