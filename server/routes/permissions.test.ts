import { expect, it } from 'vitest';
import { getRouteName } from '../test/route-name';
import { loadSamples, sendSample } from '../test/route-samples';
import { addMember, createEmptyShop } from '../test/fixtures/shops';
import { routes } from '.';

/**
 * The status of each route's sample request by caller. It states the product's
 * rules, so nothing in it may derive from the `access` of a route.
 *
 * `staff` and `colleague` both have the staff role. The sample booking, photo,
 * time block, staff member and membership belong to `staff`.
 */
const PERMISSION_TABLE = `
  route                                       | owner | manager | staff | colleague | otherOwner | customer | anonymous
  GET /health                                 | 200   | 200     | 200   | 200       | 200        | 200      | 200
  GET /openapi.json                           | 200   | 200     | 200   | 200       | 200        | 200      | 200
  POST /auth/code                             | 204   | 204     | 204   | 204       | 204        | 204      | 204
  POST /auth/verify                           | 200   | 200     | 200   | 200       | 200        | 200      | 200
  POST /auth/sign-out                         | 204   | 204     | 204   | 204       | 204        | 204      | 401
  GET /me                                     | 200   | 200     | 200   | 200       | 200        | 200      | 401
  PATCH /me                                   | 200   | 200     | 200   | 200       | 200        | 200      | 401
  DELETE /me                                  | 409   | 204     | 204   | 204       | 409        | 204      | 401
  GET /memberships                            | 200   | 200     | 200   | 200       | 200        | 200      | 401
  POST /invites/redeem                        | 409   | 409     | 409   | 409       | 201        | 201      | 401
  POST /shops                                 | 201   | 201     | 201   | 201       | 201        | 201      | 401
  GET /shops/:shopId                          | 200   | 200     | 200   | 200       | 403        | 403      | 401
  PATCH /shops/:shopId                        | 200   | 200     | 403   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId                       | 204   | 403     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/setup                    | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/publish                 | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/unpublish               | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/preview                  | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/services                 | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/services                | 201   | 201     | 403   | 403       | 403        | 403      | 401
  PUT /shops/:shopId/services/order           | 200   | 200     | 403   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/services/:id           | 200   | 200     | 403   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId/services/:id          | 204   | 204     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/staff                    | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/staff                   | 201   | 201     | 403   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/staff/:id              | 200   | 200     | 200   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId/staff/:id             | 204   | 204     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/memberships              | 200   | 200     | 403   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/memberships/:id        | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/memberships/:id/staff   | 200   | 200     | 403   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId/memberships/:id       | 204   | 204     | 204   | 403       | 403        | 403      | 401
  POST /shops/:shopId/transfer-ownership      | 200   | 403     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/invites                  | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/invites                 | 201   | 201     | 403   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId/invites/:id           | 204   | 204     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/hours                    | 200   | 200     | 200   | 200       | 403        | 403      | 401
  PUT /shops/:shopId/hours                    | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/date-hours               | 200   | 200     | 200   | 200       | 403        | 403      | 401
  PUT /shops/:shopId/date-hours               | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/time-blocks              | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/time-blocks             | 201   | 201     | 201   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/time-blocks/:id        | 200   | 200     | 200   | 404       | 403        | 403      | 401
  DELETE /shops/:shopId/time-blocks/:id       | 204   | 204     | 204   | 404       | 403        | 403      | 401
  GET /shops/:shopId/days-off                 | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/days-off                | 201   | 201     | 403   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/days-off/:id           | 200   | 200     | 403   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId/days-off/:id          | 204   | 204     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/booking-settings         | 200   | 200     | 200   | 200       | 403        | 403      | 401
  PATCH /shops/:shopId/booking-settings       | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/slots                    | 200   | 200     | 200   | 200       | 403        | 403      | 401
  GET /shops/:shopId/bookings                 | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/bookings                | 201   | 201     | 201   | 403       | 403        | 403      | 401
  GET /shops/:shopId/bookings/:id             | 200   | 200     | 200   | 404       | 403        | 403      | 401
  PATCH /shops/:shopId/bookings/:id           | 200   | 200     | 200   | 404       | 403        | 403      | 401
  POST /shops/:shopId/bookings/:id/status     | 200   | 200     | 200   | 404       | 403        | 403      | 401
  POST /shops/:shopId/bookings/:id/reschedule | 200   | 200     | 200   | 404       | 403        | 403      | 401
  GET /shops/:shopId/booking-conflicts        | 200   | 200     | 200   | 200       | 403        | 403      | 401
  GET /shops/:shopId/reassignments            | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/reassignments           | 204   | 204     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/classes/complete        | 200   | 200     | 200   | 403       | 403        | 403      | 401
  POST /shops/:shopId/classes/cancel          | 200   | 200     | 200   | 403       | 403        | 403      | 401
  POST /shops/:shopId/classes/message         | 200   | 200     | 200   | 403       | 403        | 403      | 401
  GET /shops/:shopId/customers                | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/customers               | 201   | 201     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/customers/:id            | 200   | 200     | 403   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/customers/:id          | 200   | 200     | 403   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId/customers/:id         | 204   | 204     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/customers/:id/merge     | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/imports/customers       | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/imports/bookings        | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/exports/customers.csv    | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/exports/bookings.csv     | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/insights                 | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/photos                   | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/photos                  | 201   | 201     | 201   | 403       | 403        | 403      | 401
  PUT /shops/:shopId/photos/order             | 200   | 200     | 200   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/photos/:id             | 200   | 200     | 200   | 403       | 403        | 403      | 401
  DELETE /shops/:shopId/photos/:id            | 204   | 204     | 204   | 403       | 403        | 403      | 401
  GET /shops/:shopId/reviews                  | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/reviews/summary          | 200   | 200     | 403   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/reviews/:id            | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/access-codes             | 200   | 200     | 403   | 403       | 403        | 403      | 401
  POST /shops/:shopId/access-codes            | 201   | 201     | 403   | 403       | 403        | 403      | 401
  PATCH /shops/:shopId/access-codes/:id       | 200   | 200     | 403   | 403       | 403        | 403      | 401
  GET /shops/:shopId/calendar-feed            | 200   | 200     | 200   | 200       | 403        | 403      | 401
  POST /shops/:shopId/calendar-feed           | 201   | 201     | 201   | 201       | 403        | 403      | 401
  DELETE /shops/:shopId/calendar-feed         | 204   | 204     | 204   | 204       | 403        | 403      | 401
  GET /calendar-feeds/:id/schedule.ics        | 200   | 200     | 200   | 200       | 200        | 200      | 200
  GET /photos/:id                             | 200   | 200     | 200   | 200       | 200        | 200      | 200
  GET /photos/:id/thumbnail                   | 200   | 200     | 200   | 200       | 200        | 200      | 200
  GET /public/shops                           | 200   | 200     | 200   | 200       | 200        | 200      | 200
  GET /public/shops/:slug                     | 200   | 200     | 200   | 200       | 200        | 200      | 200
  POST /public/shops/:slug/access             | 204   | 204     | 204   | 204       | 204        | 204      | 204
  GET /public/shops/:slug/reviews             | 200   | 200     | 200   | 200       | 200        | 200      | 200
  GET /public/shops/:slug/slots               | 200   | 200     | 200   | 200       | 200        | 200      | 200
  POST /public/shops/:slug/bookings           | 201   | 201     | 201   | 201       | 201        | 201      | 401
  GET /customer/bookings                      | 200   | 200     | 200   | 200       | 200        | 200      | 401
  GET /customer/bookings/:id                  | 404   | 404     | 404   | 404       | 404        | 200      | 401
  GET /customer/bookings/:id/slots            | 404   | 404     | 404   | 404       | 404        | 200      | 401
  GET /customer/bookings/:id/calendar.ics     | 404   | 404     | 404   | 404       | 404        | 200      | 401
  POST /customer/bookings/:id/cancel          | 404   | 404     | 404   | 404       | 404        | 200      | 401
  POST /customer/bookings/:id/reschedule      | 404   | 404     | 404   | 404       | 404        | 200      | 401
  POST /customer/bookings/:id/review          | 404   | 404     | 404   | 404       | 404        | 201      | 401
  GET /shops/:shopId/conversations            | 200   | 200     | 200   | 200       | 403        | 403      | 401
  GET /shops/:shopId/conversations/:id        | 200   | 200     | 200   | 404       | 403        | 403      | 401
  GET /conversations/:id/messages             | 200   | 200     | 200   | 404       | 404        | 200      | 401
  GET /devices                                | 200   | 200     | 200   | 200       | 200        | 200      | 401
  POST /devices                               | 204   | 204     | 204   | 204       | 204        | 204      | 401
  DELETE /devices                             | 204   | 204     | 204   | 204       | 204        | 204      | 401
  POST /unsubscribe/:id                       | 204   | 204     | 204   | 204       | 204        | 204      | 204
`;

const CREATE_CALLER_BY_NAME = {
  owner: ({ shop }) => shop.owner,
  manager: ({ shop }) => addMember(shop, 'manager'),
  staff: ({ member }) => member,
  colleague: ({ shop }) => addMember(shop, 'staff'),
  otherOwner: async () => (await createEmptyShop()).owner,
  customer: ({ customer }) => customer,
  anonymous: () => ({ token: null }),
};

const [[, ...callerNames], ...rows] = PERMISSION_TABLE.trim()
  .split('\n')
  .map((line) => line.split('|').map((cell) => cell.trim()));

/**
 * Callers share the samples until a write succeeds.
 * The table's last columns go first, as they are refused most often.
 */
async function getStatusByCaller(route) {
  const statusByCaller = {};
  let samples;
  for (const callerName of callerNames.toReversed()) {
    samples ??= await loadSamples(route);
    const { token } = await CREATE_CALLER_BY_NAME[callerName](samples);
    const { ok, status } = await sendSample(samples, route, { token });
    statusByCaller[callerName] = status;
    if (ok && route.method !== 'get') samples = undefined;
  }
  return statusByCaller;
}

it('has a row for every route', () => {
  const routeNames = rows.map(([routeName]) => routeName);

  expect(routeNames.sort()).toEqual(routes.map(getRouteName).sort());
});

it.each(rows)('%s answers as its row says', async (routeName, ...statuses) => {
  const route = routes.find((route) => getRouteName(route) === routeName);
  const expected = Object.fromEntries(
    callerNames.map((name, index) => [name, Number(statuses[index])]),
  );

  expect(await getStatusByCaller(route)).toEqual(expected);
});
