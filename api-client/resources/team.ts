import type {
  CreateInviteRequest,
  EnterCodeRequest,
  Invite,
  List,
  Membership,
  Shop,
  StaffMember,
  TeamMember,
  TransferOwnershipRequest,
  UpdateMembershipRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface TeamApi {
  listTeamMembers(shopId: string): Promise<List<TeamMember>>;
  updateMembership(
    shopId: string,
    membershipId: string,
    request: UpdateMembershipRequest,
  ): Promise<TeamMember>;
  ensureStaffMember(shopId: string, membershipId: string): Promise<StaffMember>;
  deleteMembership(shopId: string, membershipId: string): Promise<void>;
  transferOwnership(
    shopId: string,
    request: TransferOwnershipRequest,
  ): Promise<Shop>;
  listInvites(shopId: string): Promise<List<Invite>>;
  createInvite(shopId: string, request: CreateInviteRequest): Promise<Invite>;
  deleteInvite(shopId: string, inviteId: string): Promise<void>;
  redeemInvite(request: EnterCodeRequest): Promise<Membership>;
}

export function createTeamApi(http: HttpClient): TeamApi {
  return {
    listTeamMembers: (shopId) => http.get(`/shops/${shopId}/memberships`),
    updateMembership: (shopId, membershipId, request) =>
      http.patch(`/shops/${shopId}/memberships/${membershipId}`, request),
    ensureStaffMember: (shopId, membershipId) =>
      http.post(`/shops/${shopId}/memberships/${membershipId}/staff`),
    deleteMembership: (shopId, membershipId) =>
      http.delete(`/shops/${shopId}/memberships/${membershipId}`),
    transferOwnership: (shopId, request) =>
      http.post(`/shops/${shopId}/transfer-ownership`, request),
    listInvites: (shopId) => http.get(`/shops/${shopId}/invites`),
    createInvite: (shopId, request) =>
      http.post(`/shops/${shopId}/invites`, request),
    deleteInvite: (shopId, inviteId) =>
      http.delete(`/shops/${shopId}/invites/${inviteId}`),
    redeemInvite: (request) => http.post('/invites/redeem', request),
  };
}
