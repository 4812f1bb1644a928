import { expect, test } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { publishShops } from '../../support/site/shop-page';
import { createLongName, createSeededShop } from '../../support/shops';
import { captureSitePage } from '../../support/site/pages';
import { captureCrowdedPage } from '../../support/site/states';

const SEARCH_PATTERN = /^\/public\/shops$/;

test('results', async ({ sitePage, backend }) => {
  await createSeededShop(backend);
  await publishShops(backend, ['Lotus Day Spa', createLongName('Salon')]);

  await sitePage.goto('/');
  await expect(sitePage.getByText('Lotus Day Spa')).toBeVisible();
  await captureSitePage(sitePage, 'search', 'default', { fullPage: true });

  await sitePage.context().setOffline(true);
  await expect(sitePage.getByText("You're offline")).toBeVisible();
  await captureSitePage(sitePage, 'search', 'offline');
  await sitePage.context().setOffline(false);

  await sitePage.goto('/?q=tattoo&category=beauty');
  await expect(sitePage.getByText('No shops found')).toBeVisible();
  await captureSitePage(sitePage, 'search', 'no-results');
});

test('crowded', async ({ sitePage, backend }) => {
  await publishShops(backend, [createLongName('Salon')]);
  await sitePage.goto('/?q=Salon');
  await expect(sitePage.getByText(createLongName('Salon'))).toBeVisible();
  await captureCrowdedPage(sitePage, 'search');
});

test('no shops', async ({ sitePage }) => {
  await sitePage.goto('/');
  await expect(sitePage.getByText('No shops are listed yet')).toBeVisible();
  await captureSitePage(sitePage, 'search', 'empty');
});

test('loading', async ({ sitePage }) => {
  await stallRequests(sitePage, 'GET', SEARCH_PATTERN);
  await sitePage.goto('/');
  await expect(sitePage.getByLabel('Loading', { exact: true })).toBeVisible();
  await captureSitePage(sitePage, 'search', 'loading');
});

test('load failed', async ({ sitePage }) => {
  await failRequests(sitePage, 'GET', SEARCH_PATTERN);
  await sitePage.goto('/');
  await expect(sitePage.getByText("Couldn't load the shops")).toBeVisible();
  await captureSitePage(sitePage, 'search', 'load-failed');
});
