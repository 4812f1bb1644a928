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
import { requireUserLock } from '../accounts/user-lock';
import { withGuessLimit } from '../codes';
import type { CustomerContext, PageContext, RequestContext } from '../context';
import { withShopTransaction } from '../shop-lock';

export async function requirePageAccess(
  context: RequestContext,
): Promise<PageContext> {
  const shop = await requirePublishedShop(context);
  context.logger.setBindings({ shopId: shop.id });
  if (shop.visibility === 'private') await requireActiveCode(context, shop.id);
  return { ...context, shop };
}

/** Runs a customer's `work` in `withShopTransaction`, if they may still see the page under the lock. */
export function withPageLock<Result>(
  context: CustomerContext,
  work: (lockedContext: CustomerContext) => Promise<Result>,
): Promise<Result> {
  const checkedShop = context.shop;
  return withShopTransaction(context, checkedShop.id, async (context) => {
    const { database, user } = context;
    // Deleting an account locks only the shops that already reference it.
    await requireUserLock(database, user.id);
    const shop = await requirePublishedShop(context);
    // Its owner can have deleted the shop and given the slug to a new one.
    if (shop.id !== checkedShop.id) throw createUnknownSlugError();

    if (shop.visibility === 'private') {
      // `withGuessLimit` cannot run here, so only a code that has passed it is looked up.
      const accessCode =
        checkedShop.visibility === 'private'
          ? await findAccessCodeByCode(database, shop.id, context.accessCode)
          : undefined;
      if (!accessCode?.active) throw createCodeRequiredError();
    }
    return work({ ...context, shop });
  });
}

export async function requireActiveCode(
  context: RequestContext,
  shopId: string,
): Promise<void> {
  const { accessCode } = context;
  if (!accessCode || !(await findActiveCode(context, shopId, accessCode))) {
    throw createCodeRequiredError();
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

export async function requirePublishedShop({
  database,
  slug,
}: RequestContext): Promise<Shop> {
  const shop = slug && (await findPublishedShop(database, slug));
  if (!shop) throw createUnknownSlugError();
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

function createUnknownSlugError(): ApiError {
  return new ApiError('not_found', 'slug names no published shop');
}

function createCodeRequiredError(): ApiError {
  return new ApiError(
    'access_code_required',
    `The ${ACCESS_CODE_HEADER} header holds no active code of this private shop`,
  );
}
