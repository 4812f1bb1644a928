import type { Shop } from '@dayline/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import {
  acquireAdvisoryLock,
  getOnlyRow,
  getOptionalRow,
  type Database,
} from './database';
import { memberships } from './tables/memberships';
import { retiredSlugs, shops } from './tables/shops';

export const shopColumns = {
  id: shops.id,
  slug: shops.slug,
  name: shops.name,
  category: shops.category,
  description: shops.description,
  addressText: shops.addressText,
  timezone: shops.timezone,
  currency: shops.currency,
  countryCode: shops.countryCode,
  phone: shops.phone,
  status: shops.status,
  visibility: shops.visibility,
  ownerId: shops.ownerId,
  createdAt: shops.createdAt,
};

export function getShopLockName(shopId: string): string {
  return `shop:${shopId}`;
}

/** A shop that does not exist yet has no lock of its own, so all creations share one. */
export function acquireShopCreationLock(transaction: Database): Promise<void> {
  return acquireAdvisoryLock(transaction, 'shop-creation');
}

export function insertShop(
  database: Database,
  shop: typeof shops.$inferInsert,
): Promise<Shop> {
  return database
    .insert(shops)
    .values(shop)
    .returning(shopColumns)
    .then(getOnlyRow);
}

export function findShop(
  database: Database,
  shopId: string,
): Promise<Shop | undefined> {
  return database
    .select(shopColumns)
    .from(shops)
    .where(eq(shops.id, shopId))
    .then(getOptionalRow);
}

export function findShopBySlug(
  database: Database,
  slug: string,
): Promise<Shop | undefined> {
  return database
    .select(shopColumns)
    .from(shops)
    .where(eq(shops.slug, slug))
    .then(getOptionalRow);
}

export function findShopByClientId(
  database: Database,
  ownerId: string,
  clientId: string,
): Promise<Shop | undefined> {
  return database
    .select(shopColumns)
    .from(shops)
    .where(and(eq(shops.ownerId, ownerId), eq(shops.clientId, clientId)))
    .then(getOptionalRow);
}

/** Selects the slugs that start with `prefix` and that a new shop of `ownerId` cannot have. */
export async function selectTakenSlugs(
  database: Database,
  prefix: string,
  ownerId: string,
): Promise<string[]> {
  const rows = await union(
    database
      .select({ slug: shops.slug })
      .from(shops)
      .where(sql`starts_with(${shops.slug}, ${prefix})`),
    database
      .select({ slug: retiredSlugs.slug })
      .from(retiredSlugs)
      .where(
        and(
          sql`starts_with(${retiredSlugs.slug}, ${prefix})`,
          sql`${retiredSlugs.ownerId} is distinct from ${ownerId}`,
        ),
      ),
  );
  return rows.map((row) => row.slug);
}

export async function upsertRetiredSlug(
  database: Database,
  slug: string,
  ownerId: string,
): Promise<void> {
  await database
    .insert(retiredSlugs)
    .values({ slug, ownerId })
    .onConflictDoUpdate({ target: retiredSlugs.slug, set: { ownerId } });
}

export function updateShop(database: Database, shop: Shop): Promise<Shop> {
  return database
    .update(shops)
    .set(shop)
    .where(eq(shops.id, shop.id))
    .returning(shopColumns)
    .then(getOnlyRow);
}

/** Clears `clientId`, which is unique per owner and could collide with a shop of `ownerId`. */
export function updateShopOwner(
  database: Database,
  shopId: string,
  ownerId: string,
): Promise<Shop> {
  return database
    .update(shops)
    .set({ ownerId, clientId: null })
    .where(eq(shops.id, shopId))
    .returning(shopColumns)
    .then(getOnlyRow);
}

/** If the shop's `ownerId` is `userId`, sets it to the other owner who joined first. */
export async function replaceShopOwner(
  database: Database,
  shopId: string,
  userId: string,
): Promise<void> {
  const successor = await database
    .select({ userId: memberships.userId })
    .from(shops)
    .innerJoin(memberships, eq(memberships.shopId, shops.id))
    .where(
      and(
        eq(shops.id, shopId),
        eq(shops.ownerId, userId),
        eq(memberships.role, 'owner'),
        ne(memberships.userId, userId),
      ),
    )
    .orderBy(memberships.creationOrder)
    .limit(1)
    .then(getOptionalRow);
  if (successor) await updateShopOwner(database, shopId, successor.userId);
}

/** The foreign keys cascade to every row of the shop. */
export async function deleteShop(
  database: Database,
  shopId: string,
): Promise<void> {
  await database.delete(shops).where(eq(shops.id, shopId));
}
