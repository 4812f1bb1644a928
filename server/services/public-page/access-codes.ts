import {
  ApiError,
  toSinglePage,
  type AccessCode,
  type CreateAccessCodeRequest,
  type List,
  type UpdateAccessCodeRequest,
} from '@dayline/core';
import {
  findAccessCode,
  findAccessCodeByClientId,
  findAccessCodeByCode,
  insertAccessCode,
  selectAccessCodes,
  updateAccessCode,
} from '../../models/public-page/access-codes';
import { generateUnusedCode } from '../codes';
import type { ShopContext } from '../context';
import { createNotFoundError } from '../lookups';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';

export async function listAccessCodes({
  database,
  shop,
}: ShopContext): Promise<List<AccessCode>> {
  return toSinglePage(await selectAccessCodes(database, shop.id));
}

export function createAccessCode(
  context: ShopContext,
  request: CreateAccessCodeRequest,
): Promise<Creation<AccessCode>> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const existing =
      request.clientId &&
      (await findAccessCodeByClientId(database, shop.id, request.clientId));
    if (existing) return new Creation(existing, { isRepeat: true });

    if (request.code) await requireUnusedCode(context, request.code);
    const code =
      request.code ??
      (await generateUnusedCode((candidate) =>
        findAccessCodeByCode(database, shop.id, candidate),
      ));
    return new Creation(
      await insertAccessCode(database, { ...request, shopId: shop.id, code }),
    );
  });
}

export function editAccessCode(
  context: ShopContext,
  accessCodeId: string,
  changes: UpdateAccessCodeRequest,
): Promise<AccessCode> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const accessCode = await findAccessCode(database, shop.id, accessCodeId);
    if (!accessCode) throw createNotFoundError('Access code', accessCodeId);

    if (changes.code && changes.code !== accessCode.code) {
      await requireUnusedCode(context, changes.code);
    }
    return updateAccessCode(database, { ...accessCode, ...changes });
  });
}

async function requireUnusedCode(
  { database, shop }: ShopContext,
  code: string,
): Promise<void> {
  if (await findAccessCodeByCode(database, shop.id, code)) {
    throw new ApiError('code_taken', `The shop already has code "${code}"`);
  }
}
