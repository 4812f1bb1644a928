import { openShop, openTab, pressControl } from '../render-app';

/** Opens Reviews from the Shop tab. */
export async function openReviews(shop) {
  const app = await openShop(shop);
  await openTab('Shop');
  await pressControl(/^Reviews/);
  return app;
}

/** Starts on the Shop tab. */
export async function navigateToPreview() {
  await pressControl(/^Public content/);
  await pressControl(/Preview your page/);
}
