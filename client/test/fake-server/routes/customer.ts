import {
  ApiError,
  createCustomerProfileSchema,
  customerProfileQuerySchema,
  extractDigits,
  getNameKey,
  hasMinimumRole,
  isPhoneSearch,
  mergeCustomerProfilesSchema,
  parseRequest,
  updateCustomerProfileSchema,
} from '@dayline/core';
import { listCustomerBookings } from '../customers';
import { slicePage } from '../pages';
import { deleteRow, getRow } from '../rows';
import { isUpcoming, requireNoUpcomingBookings } from '../upcoming';

function toDetail(shop, customer) {
  const bookings = listCustomerBookings(shop, customer.id);
  const visits = listCustomerBookings(shop, customer.id, 'completed');
  const lastBooking = visits.at(-1) ?? bookings.at(-1);
  return {
    ...customer,
    visitCount: visits.length,
    lastVisitAt: visits.at(-1)?.startAt ?? null,
    spentMinor: visits.reduce((sum, { priceMinor }) => sum + priceMinor, 0),
    noShowCount: listCustomerBookings(shop, customer.id, 'no_show').length,
    upcomingCount: bookings.filter((booking) => isUpcoming(shop, booking))
      .length,
    lastServiceId: lastBooking?.serviceId ?? null,
    lastStaffId: lastBooking?.staffId ?? null,
  };
}

function matchesSearch({ name, phone, email }, searchText) {
  const term = isPhoneSearch(searchText)
    ? extractDigits(searchText)
    : getNameKey(searchText);
  return getNameKey([name, phone, email].join(' ')).includes(term);
}

function requireManager({ membership }) {
  if (!hasMinimumRole(membership, 'manager')) {
    throw new ApiError('forbidden', `Role ${membership.role} is below manager`);
  }
}

function requireUnusedEmail(shop, email, profileId?) {
  const isTaken = shop.customers.some(
    (customer) => customer.email === email && customer.id !== profileId,
  );
  if (email && isTaken) {
    throw new ApiError('email_taken', 'Another profile has this email');
  }
}

export function eraseCustomer(shop, profileId) {
  const bookings = listCustomerBookings(shop, profileId);
  requireNoUpcomingBookings(shop, (booking) => bookings.includes(booking));
  deleteRow(shop.customers, profileId);
  for (const booking of bookings) {
    const { conversationId } = booking;
    if (conversationId) deleteRow(shop.conversations, conversationId);
    Object.assign(booking, {
      customerId: null,
      customerProfileId: null,
      customerName: '',
      customerPhone: null,
      customerEmail: null,
      note: '',
      conversationId: null,
    });
  }
}

export const customerRoutes = {
  'GET /shops/:id/customers': ({ shop, query }) => {
    requireManager(shop);
    const request = parseRequest(customerProfileQuerySchema, query);
    const matches = shop.customers
      .filter((customer) => matchesSearch(customer, request.q ?? ''))
      .filter(({ dueSince }) => !request.due || dueSince !== null)
      .map((customer) => toDetail(shop, customer))
      .sort((first, second) => first.name.localeCompare(second.name));
    return slicePage(matches, request);
  },

  'POST /shops/:id/customers': ({ shop, body }) => {
    const request = parseRequest(createCustomerProfileSchema, body);
    requireUnusedEmail(shop, request.email);
    return toDetail(shop, shop.addCustomer(request));
  },

  'GET /shops/:id/customers/:id': ({ shop, id }) => {
    requireManager(shop);
    return toDetail(shop, getRow(shop.customers, id));
  },

  'PATCH /shops/:id/customers/:id': ({ shop, id, body }) => {
    const request = parseRequest(updateCustomerProfileSchema, body);
    requireUnusedEmail(shop, request.email, id);
    const customer = Object.assign(getRow(shop.customers, id), request);
    customer.phone = shop.toStoredPhone(customer.phone);
    return toDetail(shop, customer);
  },

  'POST /shops/:id/customers/:id/merge': ({ shop, id, body }) => {
    const { duplicateId } = parseRequest(mergeCustomerProfilesSchema, body);
    const customer = getRow(shop.customers, id);
    const duplicate = getRow(shop.customers, duplicateId);
    Object.assign(customer, {
      phone: customer.phone ?? duplicate.phone,
      email: customer.email ?? duplicate.email,
      notes: [customer.notes, duplicate.notes].filter(Boolean).join('\n\n'),
      blocked: customer.blocked || duplicate.blocked,
    });
    for (const booking of listCustomerBookings(shop, duplicateId)) {
      booking.customerProfileId = id;
    }
    deleteRow(shop.customers, duplicateId);
    return toDetail(shop, customer);
  },

  'DELETE /shops/:id/customers/:id': ({ shop, id }) => eraseCustomer(shop, id),
};
