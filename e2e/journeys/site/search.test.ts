import { expect, test } from '../../support/fixtures';
import { publishShops } from '../../support/site/shop-page';
import { createUnbookedShop } from '../../support/shops';
import { expectNoAxeViolations } from '../../support/site/pages';

function getResults(page) {
  return page.getByRole('heading', { level: 3 });
}

async function searchFor(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

test.describe('with two public shops and a private one', () => {
  test.beforeEach(async ({ sitePage, backend }) => {
    await createUnbookedShop(backend);
    await publishShops(backend, ['Lotus Day Spa']);
    await sitePage.goto('/');
    await expect(getResults(sitePage)).toHaveText([
      'Juniper Studio',
      'Lotus Day Spa',
    ]);
  });

  test('the search page passes axe', async ({ sitePage }) => {
    await expectNoAxeViolations(sitePage);
  });

  test('Back from a shop restores the search for its service', async ({
    sitePage,
  }) => {
    await searchFor(sitePage, 'balayage');
    await sitePage.getByRole('link', { name: 'Juniper Studio' }).click();
    await expect(sitePage.getByText('Book now')).toBeVisible();

    await sitePage.goBack();

    await expect(sitePage.getByRole('searchbox')).toHaveValue('balayage');
    await expect(getResults(sitePage)).toHaveText(['Juniper Studio']);
  });

  test('a reload keeps the category', async ({ sitePage }) => {
    await sitePage.getByRole('radio', { name: 'Wellness' }).click();
    await expect(sitePage).toHaveURL('/?category=wellness');

    await sitePage.reload();

    await expect(getResults(sitePage)).toHaveText(['Lotus Day Spa']);
  });

  test('Clear search empties the field and lists every shop', async ({
    sitePage,
  }) => {
    await searchFor(sitePage, 'Willow');

    await sitePage.getByRole('button', { name: 'Clear search' }).click();

    await expect(sitePage.getByRole('searchbox')).toHaveValue('');
    await expect(getResults(sitePage)).toHaveCount(2);
  });
});

test('Show more shops appends the next page', async ({ sitePage, backend }) => {
  const names = [...'ABCDEFGHIJKLM'].map((letter) => `Spa ${letter}`);
  await publishShops(backend, names);
  await sitePage.goto('/');

  await sitePage.getByRole('button', { name: 'Show more shops' }).click();

  await expect(getResults(sitePage)).toHaveText(names);
});
