import { getShopPath } from '@dayline/core';
import { expect, test } from '../../support/fixtures';
import { createUnbookedShop } from '../../support/shops';

test("the built site's HTML has a shop's name as text and a cover that anyone can load", async ({
  backend,
  sitePage,
}) => {
  const name = `Mia's "$&" </title><b>Studio`;
  const { api, shopId } = await createUnbookedShop(backend);
  const { slug } = await api.updateShop(shopId, { name });

  await sitePage.goto(getShopPath(slug));

  await expect(sitePage.locator('[property="og:title"]')).toHaveAttribute(
    'content',
    name,
  );
  const imageUrl = await sitePage
    .locator('[property="og:image"]')
    .getAttribute('content');
  const imageResponse = await fetch(String(imageUrl));
  expect(imageResponse.headers.get('Content-Type')).toBe('image/jpeg');
});
