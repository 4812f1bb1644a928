/** Who may see a shop's public page. No refusal holds anything of the shop. */
import {
  ACCESS_CODE_HEADER,
  ApiError,
  type AccessCode,
  type EnterCodeRequest,
  type Shop,
} from '@dayline/core';
import {
  findAccessCodeByCode,
  incrementAccessCodeUses,
} from '../../models/public-page/access-codes';
import { findPublishedShop } from '../../models/public-page/shops';
import { withGuessLimit } from '../codes';
import type { PageContext, RequestContext } from '../context';

export async function requirePageAccess(
  context: RequestContext,
): Promise<PageContext> {
  const shop = await requirePublishedShop(context);
  if (shop.visibility === 'private') await requireActiveCode(context, shop.id);
  return { ...context, shop };
}

export async function requireActiveCode(
  context: RequestContext,
  shopId: string,
): Promise<void> {
  const { accessCode } = context;
  if (!accessCode || !(await findActiveCode(context, shopId, accessCode))) {
    throw new ApiError(
      'access_code_required',
      `The ${ACCESS_CODE_HEADER} header holds no active code of this private shop`,
    );
  }
}

export async function enterAccessCode(
  context: RequestContext,
  { code }: EnterCodeRequest,
): Promise<void> {
  const shop = await requirePublishedShop(context);
  const accessCode = await findActiveCode(context, shop.id, code);
  if (!accessCode) {
    throw new ApiError('invalid_code', 'code is unknown or deactivated');
  }
  await incrementAccessCodeUses(context.database, accessCode.id);
}

async function requirePublishedShop({
  database,
  slug,
}: RequestContext): Promise<Shop> {
  const shop = slug && (await findPublishedShop(database, slug));
  if (!shop) throw new ApiError('not_found', 'slug names no published shop');
  return shop;
}

/** A deactivated code is no guess, so it does not count toward the limit. */
async function findActiveCode(
  context: RequestContext,
  shopId: string,
  code: string,
): Promise<AccessCode | undefined> {
  const accessCode = await withGuessLimit(context, (database) =>
    findAccessCodeByCode(database, shopId, code),
  );
  return accessCode?.active ? accessCode : undefined;
}
