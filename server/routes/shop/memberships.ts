import {
  createListSchema,
  shopSchema,
  staffMemberSchema,
  teamMemberSchema,
  transferOwnershipSchema,
  updateMembershipSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  editMembership,
  ensureStaffMember,
  listTeamMembers,
  removeMembership,
  transferOwnership,
} from '../../services/team/memberships';

export const membershipRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/memberships',
    summary: 'List the memberships with the details of their users',
    response: createListSchema(teamMemberSchema),
    handle: listTeamMembers,
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '/memberships/:id',
    summary: 'Change the role of a member',
    body: updateMembershipSchema,
    response: teamMemberSchema,
    handle: (context, { id, body }) => editMembership(context, id, body),
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/memberships/:id/staff',
    summary: 'Give a member a staff member, unless they have one',
    response: staffMemberSchema,
    handle: (context, { id }) => ensureStaffMember(context, id),
  }),
  defineShopRoute('staff', {
    method: 'delete',
    path: '/memberships/:id',
    summary: 'Remove a member, or leave the shop',
    handle: (context, { id }) => removeMembership(context, id),
  }),
  defineShopRoute('owner', {
    method: 'post',
    path: '/transfer-ownership',
    summary: 'Make another member an owner and the caller a manager',
    body: transferOwnershipSchema,
    response: shopSchema,
    handle: (context, { body }) => transferOwnership(context, body),
  }),
];
