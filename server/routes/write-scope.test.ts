/** A write that lacks one condition in its `where` changes rows that its request does not name. */
import { isDeepStrictEqual } from 'node:util';
import { expect, it } from 'vitest';
import { readBody } from '../test/client';
import { createFeedPath } from '../test/fixtures/calendar-feed';
import { createConversation, sendMessage } from '../test/fixtures/chat';
import { createProfile } from '../test/fixtures/customers';
import { mergeProfiles } from '../test/fixtures/customer-links';
import { createPhoto } from '../test/fixtures/photos';
import { createAccessCode } from '../test/fixtures/public-page';
import { createReview } from '../test/fixtures/reviews';
import { createTimeBlock, setDateHours } from '../test/fixtures/schedules';
import {
  addMember,
  createDayOff,
  createService,
  createStaffMember,
  createWeek,
  setHours,
} from '../test/fixtures/shops';
import { createInvite } from '../test/fixtures/team';
import { createOtherShop } from '../test/other-shop';
import { getRouteName } from '../test/route-name';
import {
  createSamples,
  loadSamples,
  sendSample,
  toRouteCases,
} from '../test/route-samples';
import { dumpDatabase } from '../test/test-server';
import { toInstant, TODAY, YESTERDAY } from '../test/time';
import { routes } from '.';

/** They reach every row of a shop or of a user, and have their own tests. */
const CASCADING_ROUTE_NAMES = ['DELETE /me', 'DELETE /shops/:shopId'];

const writeRoutes = routes.filter(
  (route) =>
    route.method !== 'get' &&
    !CASCADING_ROUTE_NAMES.includes(getRouteName(route)),
);

/** Gives the samples' shop a second entity of each kind, which no sample request names. */
async function addSiblingEntities({ shop }) {
  const { id: serviceId } = await createService(shop, {
    name: 'Colour',
    staffIds: [],
  });
  const siblingShop = { ...shop, serviceId };
  const colleague = await addMember(siblingShop, 'staff');
  const { staffId } = colleague;
  await createReview(siblingShop, { rating: 1, text: 'Too short' });
  const conversation = await createConversation({
    shop: siblingShop,
    staffId,
    startAt: toInstant('11:00'),
  });
  await sendMessage(conversation.customer, conversation);
  const duplicate = await createProfile(shop, { name: 'A. Chen' });
  await mergeProfiles(
    shop,
    conversation.booking.customerProfileId,
    duplicate.id,
  );

  await setHours(shop, createWeek(9, 12), staffId);
  await setDateHours(shop, { staffId });
  await setDateHours(shop, { date: YESTERDAY, workingStaffIds: [staffId] });
  await createDayOff(shop, { staffId, startDate: TODAY, endDate: TODAY });
  await createTimeBlock(shop, { staffId });
  await createPhoto(shop, { kind: 'staff', targetId: staffId });
  await createPhoto(shop, { kind: 'work', targetId: staffId });
  await createPhoto(shop, { kind: 'service', targetId: serviceId });
  await createAccessCode(shop);
  await createFeedPath(colleague);
  const invitee = await createStaffMember(siblingShop);
  await createInvite(shop, { staffId: invitee.id });
  await readBody(
    colleague.account.post('/devices', { token: 'device-2', platform: 'ios' }),
  );
}

/** Leaves out `rate_limits`, since every caller counts toward those of their address. */
async function listRows() {
  return Object.entries(await dumpDatabase())
    .filter(([tableName]) => tableName !== 'rate_limits')
    .flatMap(([tableName, rows]) => rows.map((row) => ({ tableName, row })));
}

function subtractRows(rows, removedRows) {
  return rows.filter(
    (row) => !removedRows.some((removed) => isDeepStrictEqual(row, removed)),
  );
}

async function createSamplesWithUnrelatedRows() {
  const samples = await createSamples();
  const sampleRows = await listRows();
  await addSiblingEntities(samples);
  await createOtherShop(samples);
  const unrelatedRows = subtractRows(await listRows(), sampleRows);
  return { ...samples, unrelatedRows };
}

it.each(toRouteCases(writeRoutes))(
  '%s changes no row of another entity or shop',
  async (_, route) => {
    const samples = await loadSamples(route, createSamplesWithUnrelatedRows);

    await readBody(sendSample(samples, route));

    expect(subtractRows(samples.unrelatedRows, await listRows())).toEqual([]);
  },
);
