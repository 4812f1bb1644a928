import type { QueryKey } from '@tanstack/react-query';

export const USER_KEY: QueryKey = ['user'];
export const MEMBERSHIPS_KEY: QueryKey = ['memberships'];

/** Every key of a shop's data starts alike, so that one call erases it all. */
export function getShopKey(
  shopId: string | null,
  ...parts: unknown[]
): QueryKey {
  return ['shop', shopId, ...parts];
}

/** Returns the `shopId` that `getShopKey` put in `queryKey`, or null for any other key. */
export function getKeyShopId([scope, shopId]: QueryKey): string | null {
  return scope === 'shop' && typeof shopId === 'string' ? shopId : null;
}

/** Returns the first of the `parts` that `getShopKey` put in `queryKey`. */
export function getKeyName(queryKey: QueryKey): unknown {
  return queryKey[2];
}

/** Returns the rest of those `parts`. */
export function getKeyArguments(queryKey: QueryKey): unknown[] {
  return queryKey.slice(3);
}
