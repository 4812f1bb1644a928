import {
  createListSchema,
  createStaffMemberSchema,
  staffMemberSchema,
  updateStaffMemberSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  createStaffMember,
  editStaffMember,
  listStaff,
  removeStaffMember,
} from '../../services/catalog/staff';

export const staffRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/staff',
    summary: 'List the staff members',
    response: createListSchema(staffMemberSchema),
    handle: listStaff,
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/staff',
    summary: 'Create a staff member',
    body: createStaffMemberSchema,
    response: staffMemberSchema,
    isCreation: true,
    handle: (context, { body }) => createStaffMember(context, body),
  }),
  defineShopRoute('staff', {
    method: 'patch',
    path: '/staff/:id',
    summary: 'Change a staff member',
    body: updateStaffMemberSchema,
    response: staffMemberSchema,
    handle: (context, { id, body }) => editStaffMember(context, id, body),
  }),
  defineShopRoute('manager', {
    method: 'delete',
    path: '/staff/:id',
    summary: 'Delete a staff member',
    handle: (context, { id }) => removeStaffMember(context, id),
  }),
];
