import {
  ApiError,
  createStaffMemberSchema,
  hasMinimumRole,
  parseRequest,
  toSinglePage,
  updateStaffMemberSchema,
} from '@dayline/core';
import { deleteRow, getRow } from '../rows';
import { requireNoUpcomingBookings } from '../upcoming';

function addServiceIds(shop, member) {
  const serviceIds = shop.services
    .filter(({ staffIds }) => staffIds.includes(member.id))
    .map(({ id }) => id);
  return { ...member, serviceIds };
}

function assignServices(shop, staffId, serviceIds) {
  for (const service of shop.services) {
    service.staffIds = service.staffIds.filter((id) => id !== staffId);
    if (serviceIds.includes(service.id)) service.staffIds.push(staffId);
  }
}

export const staffRoutes = {
  'GET /shops/:id/staff': ({ shop }) =>
    toSinglePage(shop.staff.map((member) => addServiceIds(shop, member))),

  'POST /shops/:id/staff': ({ shop, body }) => {
    const { serviceIds = [], ...fields } = parseRequest(
      createStaffMemberSchema,
      body,
    );
    const member = shop.addStaffMember(fields);
    assignServices(shop, member.id, serviceIds);
    return addServiceIds(shop, member);
  },

  'PATCH /shops/:id/staff/:id': ({ shop, id, body }) => {
    const { serviceIds, ...fields } = parseRequest(
      updateStaffMemberSchema,
      body,
    );
    const needsManager = serviceIds || 'active' in fields;
    if (needsManager && !hasMinimumRole(shop.membership, 'manager')) {
      throw new ApiError('forbidden', 'serviceIds and active need a manager');
    }
    const member = Object.assign(getRow(shop.staff, id), fields);
    if (serviceIds) assignServices(shop, id, serviceIds);
    return addServiceIds(shop, member);
  },

  'DELETE /shops/:id/staff/:id': ({ shop, id }) => {
    requireNoUpcomingBookings(shop, ({ staffId }) => staffId === id);
    deleteRow(shop.staff, id);
    assignServices(shop, id, []);
    const membership = shop.memberships.find(({ staffId }) => staffId === id);
    if (membership) membership.staffId = null;
    if (membership?.role === 'staff')
      deleteRow(shop.memberships, membership.id);
  },
};
