import { expect, test } from '../../support/fixtures';
import { captureSitePage } from '../../support/site/pages';

test('unknown address', async ({ sitePage }) => {
  await sitePage.goto('/account/unknown');

  await expect(sitePage.getByText("This page doesn't exist")).toBeVisible();
  await captureSitePage(sitePage, 'not-found', 'default');
});

test.describe(() => {
  test.use({ expectedErrorPrefix: 'TypeError: Failed to fetch dynamically' });

  test('page code fails to download', async ({ sitePage }) => {
    await sitePage.goto('/account/unknown');
    await sitePage.route('**/assets/*.js', (route) => route.abort());

    await sitePage.getByRole('link', { name: 'Find a shop' }).click();

    await expect(sitePage.getByText("Couldn't open this page")).toBeVisible();
    await captureSitePage(sitePage, 'crash', 'download-failed');
  });
});
