import axios from 'axios';
import { describe, expect, it } from 'vitest';
import { createApiClient } from './index';

const BODY = { field: 'value' };
const QUERY = { from: '2027-06-07' };

/** Each row holds a client method, its arguments and the expected route. */
const ROUTES = [
  ['sendCode', [BODY], 'POST /auth/code'],
  ['verifyCode', [BODY], 'POST /auth/verify'],
  ['signOut', [], 'POST /auth/sign-out'],
  ['getUser', [], 'GET /me'],
  ['updateUser', [BODY], 'PATCH /me'],
  ['deleteUser', [], 'DELETE /me'],
  ['listMemberships', [], 'GET /memberships'],
  ['createShop', [BODY], 'POST /shops'],
  ['getShop', ['1'], 'GET /shops/1'],
  ['updateShop', ['1', BODY], 'PATCH /shops/1'],
  ['getSetup', ['1'], 'GET /shops/1/setup'],
  ['publishShop', ['1'], 'POST /shops/1/publish'],
  ['unpublishShop', ['1'], 'POST /shops/1/unpublish'],
  ['deleteShop', ['1'], 'DELETE /shops/1'],
  ['getBookingSettings', ['1'], 'GET /shops/1/booking-settings'],
  ['updateBookingSettings', ['1', BODY], 'PATCH /shops/1/booking-settings'],
  ['listServices', ['1'], 'GET /shops/1/services'],
  ['createService', ['1', BODY], 'POST /shops/1/services'],
  ['updateService', ['1', '2', BODY], 'PATCH /shops/1/services/2'],
  ['reorderServices', ['1', BODY], 'PUT /shops/1/services/order'],
  ['deleteService', ['1', '2'], 'DELETE /shops/1/services/2'],
  ['listStaff', ['1'], 'GET /shops/1/staff'],
  ['createStaffMember', ['1', BODY], 'POST /shops/1/staff'],
  ['updateStaffMember', ['1', '2', BODY], 'PATCH /shops/1/staff/2'],
  ['deleteStaffMember', ['1', '2'], 'DELETE /shops/1/staff/2'],
  ['listHours', ['1'], 'GET /shops/1/hours'],
  ['replaceHours', ['1', BODY], 'PUT /shops/1/hours'],
  ['listDaysOff', ['1'], 'GET /shops/1/days-off'],
  ['createDayOff', ['1', BODY], 'POST /shops/1/days-off'],
  ['updateDayOff', ['1', '2', BODY], 'PATCH /shops/1/days-off/2'],
  ['deleteDayOff', ['1', '2'], 'DELETE /shops/1/days-off/2'],
  ['listSlots', ['1', QUERY], 'GET /shops/1/slots?from=2027-06-07'],
  ['listBookings', ['1', QUERY], 'GET /shops/1/bookings?from=2027-06-07'],
  ['getBooking', ['1', '2'], 'GET /shops/1/bookings/2'],
  ['createBooking', ['1', BODY], 'POST /shops/1/bookings'],
  ['updateBooking', ['1', '2', BODY], 'PATCH /shops/1/bookings/2'],
  ['changeBookingStatus', ['1', '2', BODY], 'POST /shops/1/bookings/2/status'],
  [
    'rescheduleBooking',
    ['1', '2', BODY],
    'POST /shops/1/bookings/2/reschedule',
  ],
  ['listBookingConflicts', ['1'], 'GET /shops/1/booking-conflicts'],
  ['listPhotos', ['1', { kind: 'work' }], 'GET /shops/1/photos?kind=work'],
  ['updatePhoto', ['1', '2', BODY], 'PATCH /shops/1/photos/2'],
  ['reorderPhotos', ['1', BODY], 'PUT /shops/1/photos/order'],
  ['deletePhoto', ['1', '2'], 'DELETE /shops/1/photos/2'],
  ['listTeamMembers', ['1'], 'GET /shops/1/memberships'],
  ['updateMembership', ['1', '2', BODY], 'PATCH /shops/1/memberships/2'],
  ['ensureStaffMember', ['1', '2'], 'POST /shops/1/memberships/2/staff'],
  ['deleteMembership', ['1', '2'], 'DELETE /shops/1/memberships/2'],
  ['transferOwnership', ['1', BODY], 'POST /shops/1/transfer-ownership'],
  ['listInvites', ['1'], 'GET /shops/1/invites'],
  ['createInvite', ['1', BODY], 'POST /shops/1/invites'],
  ['deleteInvite', ['1', '2'], 'DELETE /shops/1/invites/2'],
  ['redeemInvite', [BODY], 'POST /invites/redeem'],
  ['listReviews', ['1', { rating: 5 }], 'GET /shops/1/reviews?rating=5'],
  ['getReviewSummary', ['1'], 'GET /shops/1/reviews/summary'],
  ['updateReview', ['1', '2', BODY], 'PATCH /shops/1/reviews/2'],
  ['createReview', ['2', BODY], 'POST /customer/bookings/2/review'],
  ['getPreview', ['1'], 'GET /shops/1/preview'],
  ['listAccessCodes', ['1'], 'GET /shops/1/access-codes'],
  ['createAccessCode', ['1', BODY], 'POST /shops/1/access-codes'],
  ['updateAccessCode', ['1', '2', BODY], 'PATCH /shops/1/access-codes/2'],
];

describe('createApiClient', () => {
  const api = createApiClient({
    baseUrl: '',
    getToken: () => null,
    adapter: async (config) => ({
      status: 200,
      data: {
        route: `${config.method.toUpperCase()} ${axios.getUri(config)}`,
        body: config.data,
      },
    }),
  });

  it.each(ROUTES)('maps %s(%j) to %s', async (methodName, args, route) => {
    const body = args.includes(BODY) ? '{"field":"value"}' : undefined;

    expect(await api[methodName](...args)).toEqual({ route, body });
  });
});
