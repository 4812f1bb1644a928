import { beforeEach, describe, expect, it } from 'vitest';
import { readItems } from '../../test/client';
import {
  ACCESS_CODE,
  createAccessCode,
  createPrivateShop,
  editAccessCode,
  enterCode,
  getPublic,
} from '../../test/fixtures/public-page';
import { createEmptyShop } from '../../test/fixtures/shops';
import { executeSql } from '../../test/test-server';

let shop;

beforeEach(async () => {
  shop = await createPrivateShop();
});

async function getUseCount() {
  const [accessCode] = await readItems(shop.owner.get('/access-codes'));
  return accessCode.uses;
}

describe.each([
  ['page', () => shop.pagePath],
  ['review list', () => `${shop.pagePath}/reviews`],
  ['photo', () => shop.photo.url],
  ['thumbnail', () => shop.photo.thumbnailUrl],
])('the %s of a private shop', (_, getPath) => {
  const REFUSAL = {
    code: 'access_code_required',
    message:
      'The X-Access-Code header holds no active code of this private shop',
  };

  it('is served for an active code, whatever its case and spaces', async () => {
    expect((await getPublic(getPath(), 'friends - 1')).status).toBe(200);
  });

  it('is refused without a code', async () => {
    expect((await getPublic(getPath())).body).toEqual(REFUSAL);
  });

  it('is refused for the code of another shop', async () => {
    const { code } = await createAccessCode(await createEmptyShop());

    expect((await getPublic(getPath(), code)).body).toEqual(REFUSAL);
  });

  it('is refused as soon as the code is deactivated', async () => {
    await getPublic(getPath(), ACCESS_CODE);

    await editAccessCode(shop, { active: false });

    expect((await getPublic(getPath(), ACCESS_CODE)).body).toEqual(REFUSAL);
  });

  it('may not be cached', async () => {
    const { headers } = await getPublic(getPath(), ACCESS_CODE);

    expect(headers['cache-control']).toBe('no-store');
  });

  it('does not count as a use of the code', async () => {
    await getPublic(getPath(), ACCESS_CODE);

    expect(await getUseCount()).toBe(0);
  });

  it.each(['draft', 'suspended'])(
    'is not found with an active code while the status is %s',
    async (status) => {
      await executeSql('update shops set status = $1', [status]);

      expect((await getPublic(getPath(), ACCESS_CODE)).status).toBe(404);
    },
  );
});

describe('POST /public/shops/:slug/access', () => {
  it('counts each accepted entry', async () => {
    await enterCode(shop, ACCESS_CODE);
    await enterCode(shop, ' friends-1 ');

    expect(await getUseCount()).toBe(2);
  });

  it('answers alike for a deactivated and an unknown code', async () => {
    await editAccessCode(shop, { active: false });

    const { body } = await enterCode(shop, ACCESS_CODE);

    expect(body.code).toBe('invalid_code');
    expect(body).toEqual((await enterCode(shop, 'UNKNOWN')).body);
  });

  it('counts no use of a deactivated code', async () => {
    await editAccessCode(shop, { active: false });

    await enterCode(shop, ACCESS_CODE);

    expect(await getUseCount()).toBe(0);
  });

  it('does not find an unpublished shop', async () => {
    await executeSql(`update shops set status = 'draft'`);

    expect((await enterCode(shop, ACCESS_CODE)).status).toBe(404);
  });
});

describe('the slug', () => {
  it('gets the same answer for an unpublished shop as for none', async () => {
    await executeSql(`update shops set status = 'draft'`);

    const { body } = await getPublic(shop.pagePath);

    expect(body).toEqual((await getPublic('/public/shops/unknown')).body);
  });

  it('may be in upper case', async () => {
    const response = await getPublic('/public/shops/STUDIO-MIA', ACCESS_CODE);

    expect(response.status).toBe(200);
  });
});
