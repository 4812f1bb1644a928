import { openShop, openTab, pressControl } from '../render-app';

/** Opens Staff from the Shop tab. */
export async function openStaff(shop) {
  const app = await openShop(shop);
  await openTab('Shop');
  await pressControl(/^Staff/);
  return app;
}
