import { beforeEach, describe, expect, it } from 'vitest';
import { countStatuses, readItems, sendInParallel } from '../../test/client';
import {
  ACCESS_CODE,
  createAccessCode,
  createPrivateShop,
  editAccessCode,
  enterCode,
  postAccessCode,
} from '../../test/fixtures/public-page';
import { createEmptyShop } from '../../test/fixtures/shops';

let shop;

beforeEach(async () => {
  shop = await createPrivateShop();
});

describe('GET /access-codes', () => {
  it("lists the shop's own codes, oldest first, deactivated ones too", async () => {
    const secondCode = await createAccessCode(shop, { code: 'AAAAAA' });
    const firstCode = await editAccessCode(shop, { active: false });
    await createAccessCode(await createEmptyShop());

    const accessCodes = await readItems(shop.owner.get('/access-codes'));

    expect(accessCodes).toEqual([firstCode, secondCode]);
  });
});

describe('POST /access-codes', () => {
  it('generates an active code with no uses', async () => {
    expect(await createAccessCode(shop)).toMatchObject({
      code: expect.stringMatching(/^[A-Z0-9]{8}$/),
      active: true,
      uses: 0,
    });
  });

  it('refuses a code that differs only in case and spaces', async () => {
    const response = await postAccessCode(shop, { code: 'friends - 1' });

    expect(response.body.code).toBe('code_taken');
  });

  it('refuses the code of a deactivated access code', async () => {
    await editAccessCode(shop, { active: false });

    const response = await postAccessCode(shop, { code: ACCESS_CODE });

    expect(response.body.code).toBe('code_taken');
  });

  it('accepts the code of another shop', async () => {
    const otherShop = await createEmptyShop();

    const response = await postAccessCode(otherShop, { code: ACCESS_CODE });

    expect(response.status).toBe(201);
  });

  it('stores one of 20 parallel requests for a code', async () => {
    const responses = await sendInParallel(20, () =>
      postAccessCode(shop, { code: 'SUMMER' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 19 });
  });
});

describe('PATCH /access-codes/:id', () => {
  it.each([{ label: 'Regulars' }, { code: 'SUMMER' }, { active: false }])(
    'changes only %o',
    async (changes) => {
      expect(await editAccessCode(shop, changes)).toEqual({
        ...shop.accessCode,
        ...changes,
      });
    },
  );

  it('accepts its own code', async () => {
    const accessCode = await editAccessCode(shop, { code: ACCESS_CODE });

    expect(accessCode).toEqual(shop.accessCode);
  });

  it('refuses the code of another access code', async () => {
    const { id } = await createAccessCode(shop);

    const response = await shop.owner.patch(`/access-codes/${id}`, {
      code: ACCESS_CODE,
    });

    expect(response.body.code).toBe('code_taken');
  });

  it('loses no use that is counted meanwhile', async () => {
    await sendInParallel(20, (index) =>
      Promise.all([
        enterCode(shop, ACCESS_CODE),
        editAccessCode(shop, { label: `Label ${index}` }),
      ]),
    );

    const [accessCode] = await readItems(shop.owner.get('/access-codes'));

    expect(accessCode.uses).toBe(20);
  });
});
