import { createOpenShop } from '../create-shop';
import { openShop, openTab, pressControl } from '../render-app';

/** Creates a published, private shop with no access code. */
export function createPrivateShop() {
  const shop = createOpenShop();
  shop.profile.visibility = 'private';
  return shop;
}

/** Opens Public content from the Shop tab. */
export async function openPublicContent(shop) {
  const app = await openShop(shop);
  await openTab('Shop');
  await pressControl(/^Public content/);
  return app;
}
