import { getVisibleText, launchApp } from '../../support/app';
import { captureCrowdedScreen, captureScreen } from '../../support/capture';
import { expect, test } from '../../support/fixtures';
import { createSeededShop } from '../../support/shops';

test.use({ expectedErrorPrefix: 'RangeError: Invalid currency code' });

test('a shop with a malformed currency', async ({ page, backend }) => {
  const account = await createSeededShop(backend);
  const shop = await account.api.getShop(account.shopId);
  await page.route(`**/shops/${shop.id}`, (route) =>
    route.fulfill({ json: { ...shop, currency: 'malformed' } }),
  );
  await launchApp(page, account);
  await expect(getVisibleText(page, 'Go to your shops')).toBeVisible();
  await captureScreen(page, 'crash', 'default');
  await captureCrowdedScreen(page, 'crash');
});
