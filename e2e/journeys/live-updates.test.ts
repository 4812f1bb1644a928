import { getVisibleText, launchApp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createSeededShop } from '../support/shops';

test('a session that ends elsewhere reaches Sign in', async ({
  page,
  backend,
}) => {
  const account = await createSeededShop(backend);
  await launchApp(page, account);
  await expect(getVisibleText(page, 'Nora Whitfield')).toBeVisible();

  await account.api.signOut();

  await expect(getVisibleText(page, "You've been signed out")).toBeVisible();
});
