/** One valid request for every route, so that a test can cover the whole route table. */
import { requestCode } from './fixtures/accounts';
import { cancelBooking } from './fixtures/bookings';
import { createFeedPath } from './fixtures/calendar-feed';
import { createConversation, sendMessage } from './fixtures/chat';
import { createClient, readBody } from './client';
import { editSettings } from './fixtures/customer-bookings';
import { JPEG_FILE } from './fixtures/images';
import { createPhoto } from './fixtures/photos';
import {
  ACCESS_CODE,
  createAccessCode,
  createPublishedShop,
} from './fixtures/public-page';
import { createReview, createVisit } from './fixtures/reviews';
import {
  createTimeBlock,
  DATE_HOURS_FIELDS,
  setDateHours,
  TIME_BLOCK_FIELDS,
} from './fixtures/schedules';
import {
  addMember,
  createDayOff,
  createWeek,
  DAY_OFF_FIELDS,
  SERVICE_FIELDS,
  SHOP_PROFILE,
} from './fixtures/shops';
import { getRouteName } from './route-name';
import { createSnapshot, restoreSnapshot } from './snapshot';
import { createInvite } from './fixtures/team';
import { dependencies, executeSql } from './test-server';
import { TODAY, toInstant, TOMORROW, YESTERDAY } from './time';

/** These refuse the shop's owner, so the customer sends their samples. */
const CUSTOMER_ROUTE_NAME = /DELETE \/me|\/invites\/redeem|\/customer\//;

/** Valid for both imports. */
const IMPORT_FILE = Buffer.from(
  `Date,Time,Customer,Service\n${TOMORROW},11:00,Ben,${SERVICE_FIELDS.name}`,
);

/** By the server's `dependencies`, since each test file has its own server. */
const savedSamples = new WeakMap();

/** Returns the rows of an `it.each` whose `%s` is the route's name. */
export function toRouteCases(routes) {
  return routes.map((route) => [getRouteName(route), route]);
}

export function isShopRoute(route) {
  return route.path.startsWith('/shops/:shopId');
}

/**
 * Creates a published shop in which every list has an item. The sample booking,
 * photo, time block, staff member and membership are those of `member`, who has
 * the staff role. `customer` holds that booking, and a completed one with no review.
 */
export async function createSamples() {
  const shop = await createPublishedShop();
  const member = await addMember(shop, 'staff');
  const { staffId } = member;
  const visit = await createVisit(shop);
  const review = await createReview(shop);
  const startAt = toInstant('10:00', TODAY);
  const { customer } = visit;
  const conversation = await createConversation({
    shop,
    customer,
    staffId,
    startAt,
  });
  const { booking } = conversation;
  await sendMessage(customer, conversation);
  await editSettings(shop, { cancelCutoffHours: 0 });
  const [{ unsubscribe_token: unsubscribeToken }] = await executeSql(
    'select unsubscribe_token from users where id = $1',
    [customer.user.id],
  );
  const dayOff = await createDayOff(shop, { startDate: TODAY, endDate: TODAY });
  const timeBlock = await createTimeBlock(shop, { staffId });
  await setDateHours(shop);
  const photo = await createPhoto(shop, { kind: 'work', targetId: staffId });
  const accessCode = await createAccessCode(shop, { code: ACCESS_CODE });
  const [, , feedToken] = (await createFeedPath(member)).split('/');
  const invite = await createInvite(shop);
  const duplicate = await readBody(
    shop.owner.post('/customers', { name: 'Ava C' }),
  );

  return {
    shop,
    member,
    customer,
    completedBookingId: visit.booking.id,
    duplicateProfileId: duplicate.id,
    inviteCode: invite.code,
    signInCode: await requestCode(member.user.email),
    idByCollection: {
      'access-codes': accessCode.id,
      bookings: booking.id,
      'calendar-feeds': feedToken,
      conversations: conversation.id,
      'customer/bookings': booking.id,
      customers: booking.customerProfileId,
      'days-off': dayOff.id,
      invites: invite.id,
      memberships: member.membershipId,
      photos: photo.id,
      reviews: review.id,
      services: shop.serviceId,
      staff: staffId,
      'time-blocks': timeBlock.id,
      unsubscribe: unsubscribeToken,
    },
  };
}

/** Replaces all data with the samples for a route. It runs `createData`, which is slow, once per test file. */
export async function loadSamples({ method } = {}, createData = createSamples) {
  if (!savedSamples.has(dependencies)) {
    const samples = await createData();
    savedSamples.set(dependencies, {
      samples,
      snapshot: await createSnapshot(),
    });
  }
  const { samples, snapshot } = savedSamples.get(dependencies);
  await restoreSnapshot(snapshot);
  // An upcoming booking blocks the deletion of its shop, service, staff member and customer.
  if (method === 'delete') {
    await cancelBooking(samples.shop, { id: samples.idByCollection.bookings });
  }
  return samples;
}

/** Returns the body or the query of the sample request of `route`. */
export function getSampleInput(samples, route) {
  const { shop, member, inviteCode, signInCode, idByCollection } = samples;
  const { serviceId } = shop;
  const { staffId, membershipId } = member;
  const { email } = member.user;
  const startAt = toInstant('11:00');
  const classKey = { serviceId, staffId, startAt: toInstant('10:00', TODAY) };
  const inputByRouteName = {
    'POST /auth/code': { email },
    'POST /auth/verify': { email, code: signInCode },
    'PATCH /me': { displayName: 'Mia' },
    'POST /invites/redeem': { code: inviteCode },
    'POST /shops': SHOP_PROFILE,
    'PATCH /shops/:shopId': { name: 'Studio Noor' },
    'POST /shops/:shopId/services': { ...SERVICE_FIELDS, staffIds: [] },
    'PUT /shops/:shopId/services/order': { ids: [serviceId] },
    'PATCH /shops/:shopId/services/:id': { name: 'Trim' },
    'POST /shops/:shopId/staff': { displayName: 'Leo' },
    'PATCH /shops/:shopId/staff/:id': { title: 'Colourist' },
    'PATCH /shops/:shopId/memberships/:id': { role: 'manager' },
    'POST /shops/:shopId/transfer-ownership': { membershipId },
    'POST /shops/:shopId/invites': { role: 'staff' },
    'PUT /shops/:shopId/hours': { staffId, ranges: createWeek(8, 18) },
    'GET /shops/:shopId/date-hours': { from: TODAY },
    'PUT /shops/:shopId/date-hours': DATE_HOURS_FIELDS,
    'GET /shops/:shopId/time-blocks': { from: TODAY },
    'POST /shops/:shopId/time-blocks': { ...TIME_BLOCK_FIELDS, staffId },
    'PATCH /shops/:shopId/time-blocks/:id': { label: 'Training' },
    'POST /shops/:shopId/days-off': { ...DAY_OFF_FIELDS, staffId },
    'PATCH /shops/:shopId/days-off/:id': { label: 'Training' },
    'PATCH /shops/:shopId/booking-settings': { leadTimeMin: 0 },
    'GET /shops/:shopId/slots': { serviceId, from: TODAY, to: TOMORROW },
    'GET /shops/:shopId/bookings': { from: TODAY },
    'POST /shops/:shopId/bookings': {
      serviceId,
      staffId,
      startAt,
      customerName: 'Ben',
    },
    'PATCH /shops/:shopId/bookings/:id': { note: 'Running late' },
    'POST /shops/:shopId/bookings/:id/status': {
      status: 'cancelled_by_customer',
    },
    'POST /shops/:shopId/bookings/:id/reschedule': { startAt },
    'GET /shops/:shopId/reassignments': { staffId, from: TODAY, to: TOMORROW },
    'POST /shops/:shopId/reassignments': {
      assignments: [{ bookingId: idByCollection.bookings, staffId }],
    },
    'POST /shops/:shopId/classes/complete': {
      ...classKey,
      startAt: toInstant('10:00', YESTERDAY),
    },
    'POST /shops/:shopId/classes/cancel': { ...classKey, reason: 'Closed' },
    'POST /shops/:shopId/classes/message': {
      ...classKey,
      clientId: 'draft-1',
      text: 'Hello',
    },
    'GET /shops/:shopId/customers': { limit: 10 },
    'POST /shops/:shopId/customers': { name: 'Ben' },
    'PATCH /shops/:shopId/customers/:id': { notes: 'Prefers mornings' },
    'POST /shops/:shopId/customers/:id/merge': {
      duplicateId: samples.duplicateProfileId,
    },
    'POST /shops/:shopId/imports/customers': { dryRun: 'false' },
    'POST /shops/:shopId/imports/bookings': { dateOrder: 'day_first' },
    'GET /shops/:shopId/exports/customers.csv': { decimalComma: 'false' },
    'GET /shops/:shopId/exports/bookings.csv': { from: TODAY },
    'GET /shops/:shopId/insights': { from: YESTERDAY, to: TOMORROW },
    'GET /shops/:shopId/photos': { kind: 'shop' },
    'POST /shops/:shopId/photos': { kind: 'work', targetId: staffId },
    'PUT /shops/:shopId/photos/order': { ids: [idByCollection.photos] },
    'PATCH /shops/:shopId/photos/:id': { caption: 'Balayage' },
    'GET /shops/:shopId/reviews': { state: 'unanswered' },
    'PATCH /shops/:shopId/reviews/:id': { reply: 'Thank you' },
    'POST /shops/:shopId/access-codes': { label: 'Regulars' },
    'PATCH /shops/:shopId/access-codes/:id': { active: false },
    'GET /public/shops': { q: 'Studio' },
    'POST /public/shops/:slug/access': { code: ACCESS_CODE },
    'GET /public/shops/:slug/reviews': { limit: 10 },
    'GET /public/shops/:slug/slots': {
      serviceId,
      staffId,
      from: TODAY,
      to: TOMORROW,
    },
    'POST /public/shops/:slug/bookings': {
      serviceId,
      startAt,
      customerName: 'Ben',
    },
    'GET /customer/bookings': { period: 'upcoming' },
    'GET /customer/bookings/:id/slots': { from: TODAY, to: TOMORROW },
    'POST /customer/bookings/:id/reschedule': { startAt },
    'POST /customer/bookings/:id/review': { rating: 4 },
    'GET /shops/:shopId/conversations': { limit: 10 },
    'GET /conversations/:id/messages': { limit: 10 },
    'POST /devices': { token: 'device-1', platform: 'ios' },
  };
  return inputByRouteName[getRouteName(route)];
}

/** Lists a valid input for each socket frame, and for each further option of a route whose input is a union. */
export function listUnionSamples({ idByCollection }) {
  const conversationId = idByCollection.conversations;
  return [
    { kind: 'message', targetId: conversationId },
    {
      type: 'message.send',
      data: { conversationId, clientId: 'draft-1', text: 'Hello' },
    },
    {
      type: 'message.read',
      data: { conversationId, readAt: toInstant('10:00') },
    },
    { type: 'ping' },
  ];
}

function getSampleId({ completedBookingId, idByCollection }, { path }) {
  if (path.endsWith('/:id/review')) return completedBookingId;
  return idByCollection[path.match(/\/([\w/-]+)\/:id/)?.[1]];
}

/** Sends the sample request of `route`, with any part replaced by `overrides`. */
export function sendSample(samples, route, overrides = {}) {
  const { shop, customer } = samples;
  const isCustomerRoute = CUSTOMER_ROUTE_NAME.test(getRouteName(route));
  const {
    token = isCustomerRoute ? customer.token : shop.owner.token,
    shopId = shop.id,
    slug = shop.slug,
    input = getSampleInput(samples, route),
    id = getSampleId(samples, route),
  } = overrides;
  const path = route.path
    .replace(':shopId', shopId)
    .replace(':slug', slug)
    .replace(':id', id);
  const client = createClient({ token });
  const file = path.includes('/imports/') ? IMPORT_FILE : JPEG_FILE;
  return route.isMultipart
    ? client.post(path).field(input).attach('file', file, 'upload')
    : client[route.method](path, input);
}

/** Returns the response body of each of `routes` to its sample request, by route name. */
export async function readSampleBodies(samples, routes, overrides) {
  const bodyByRouteName = {};
  for (const route of routes) {
    const { body, text, type } = await sendSample(samples, route, overrides);
    bodyByRouteName[getRouteName(route)] = type.startsWith('text/')
      ? text
      : body;
  }
  return bodyByRouteName;
}
