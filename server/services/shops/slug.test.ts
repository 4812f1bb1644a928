import { describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { readBody } from '../../test/client';
import { SHOP_PROFILE } from '../../test/fixtures/shops';

async function createSlug(account, name) {
  const shop = await readBody(
    account.post('/shops', { ...SHOP_PROFILE, name }),
  );
  return shop.slug;
}

describe('the slug of a shop', () => {
  it.each([
    ['Mia’s Hair & Nails', 'mias-hair-and-nails'],
    ['Café Beauté', 'cafe-beaute'],
    ['Салон Красоты', 'salon-krasoty'],
    ['美容室 Sakura', 'sakura'],
    ['美容室さくら', 'shop'],
  ])('named %s is %s', async (name, expectedSlug) => {
    expect(await createSlug(await signIn(), name)).toBe(expectedSlug);
  });

  it('is truncated without a trailing hyphen', async () => {
    const slug = await createSlug(await signIn(), `${'a'.repeat(59)} studio`);

    expect(slug).toBe('a'.repeat(59));
  });

  it('is numbered when users create one name in parallel', async () => {
    const accounts = [await signIn(), await signIn(), await signIn()];

    const slugs = await Promise.all(
      accounts.map((account) => createSlug(account, 'Aura')),
    );

    expect(slugs.sort()).toEqual(['aura', 'aura-2', 'aura-3']);
  });
});
