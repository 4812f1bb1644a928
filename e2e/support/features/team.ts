import type { CreateInviteRequest, Membership } from '@dayline/core';
import { signIn, type Backend } from '../backend';
import type { ShopAccount } from '../shops';

/** Invites `email` to the shop of `owner`, and redeems the invite as that user. */
export async function addTeamMember(
  backend: Backend,
  owner: ShopAccount,
  email: string,
  request: CreateInviteRequest,
): Promise<Membership> {
  const { code } = await owner.api.createInvite(owner.shopId, request);
  const { api } = await signIn(backend, email);
  return api.redeemInvite({ code });
}
