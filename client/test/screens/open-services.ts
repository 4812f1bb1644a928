import { openShop, openTab, pressControl } from '../render-app';

/** Opens Services from the Shop tab. */
export async function openServices(shop) {
  const app = await openShop(shop);
  await openTab('Shop');
  await pressControl(/^Services/);
  return app;
}
