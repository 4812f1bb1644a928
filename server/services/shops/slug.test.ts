import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { readBody } from '../../test/client';
import { createEmptyShop, SHOP_PROFILE } from '../../test/fixtures/shops';
import { joinShop, postTransfer } from '../../test/fixtures/team';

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

describe('the slug of a deleted shop', () => {
  const { name } = SHOP_PROFILE;
  let formerOwner;

  beforeEach(async () => {
    const { owner } = await createEmptyShop();
    await readBody(owner.delete(''));
    formerOwner = owner.account;
  });

  it('is not given to another user', async () => {
    expect(await createSlug(await signIn(), name)).toBe('studio-mia-2');
  });

  it('stays taken after its owner has deleted their account', async () => {
    await readBody(formerOwner.delete('/me'));

    expect(await createSlug(await signIn(), name)).toBe('studio-mia-2');
  });

  it('is given to a new shop of its owner', async () => {
    expect(await createSlug(formerOwner, name)).toBe('studio-mia');
  });

  it('belongs to the owner who deleted it last', async () => {
    const shop = await createEmptyShop(formerOwner);
    const successor = await joinShop(shop, await signIn());
    await readBody(postTransfer(shop.owner, successor));
    await readBody(successor.delete(''));

    expect(await createSlug(formerOwner, name)).toBe('studio-mia-2');
  });
});
