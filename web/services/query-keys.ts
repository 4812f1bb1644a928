import type { QueryKey } from '@tanstack/react-query';

/** Every key of the signed-in user's data starts alike, so that one call erases it all. */
export function getAccountKey(...parts: unknown[]): QueryKey {
  return ['account', ...parts];
}

export function getShopKey(slug: string, ...parts: unknown[]): QueryKey {
  return ['shop', slug, ...parts];
}
