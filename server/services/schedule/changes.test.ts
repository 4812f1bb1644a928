import { beforeEach, describe, expect, it } from 'vitest';
import { signIn } from '../../test/fixtures/accounts';
import { createConversation } from '../../test/fixtures/chat';
import { readBody } from '../../test/client';
import {
  addMember,
  createDayOff,
  createService,
  createShop,
  createStaffMember,
  createWeek,
  DAY_OFF_FIELDS,
  setHours,
} from '../../test/fixtures/shops';
import {
  listReceivedData,
  listRecipients,
  openSocket,
  waitForDeliveries,
} from '../../test/socket';

const DATE = DAY_OFF_FIELDS.startDate;

let shop;

beforeEach(async () => {
  shop = await createShop();
});

function createTimeBlock(staffId = shop.staffId) {
  return readBody(
    shop.owner.post('/time-blocks', {
      staffId,
      startAt: `${DATE}T15:00:00.000Z`,
      endAt: `${DATE}T16:00:00.000Z`,
      label: 'Dentist',
    }),
  );
}

async function listFrames(action) {
  await waitForDeliveries();
  const socket = await openSocket(shop.owner);
  await action();
  return listReceivedData(socket, 'schedule.updated');
}

describe('schedule.updated', () => {
  it.each([
    ['weekly hours', () => setHours(shop, createWeek(9, 17))],
    [
      'hours for one date',
      () =>
        readBody(
          shop.owner.put('/date-hours', {
            staffId: null,
            date: DATE,
            ranges: [{ openMin: 540, closeMin: 1200 }],
          }),
        ),
    ],
  ])("holds only the shop's id after a change of %s", async (_name, action) => {
    expect(await listFrames(action)).toEqual([{ shopId: shop.id }]);
  });

  it.each([
    ['days-off', () => createDayOff(shop), { label: 'Training' }],
    ['time-blocks', () => createTimeBlock(), { label: 'Lunch' }],
    ['services', () => createService(shop), { startTimes: [] }],
    ['staff', () => createStaffMember(shop), { active: false }],
  ])(
    'follows a create, an edit and a delete in /%s',
    async (path, createEntity, changes) => {
      const frames = await listFrames(async () => {
        const { id } = await createEntity();
        await readBody(shop.owner.patch(`/${path}/${id}`, changes));
        await readBody(shop.owner.delete(`/${path}/${id}`));
      });

      expect(frames).toHaveLength(3);
    },
  );

  it('follows the redemption of an invite', async () => {
    const { code } = await readBody(
      shop.owner.post('/invites', { role: 'staff' }),
    );
    const account = await signIn();

    const frames = await listFrames(() =>
      readBody(account.post('/invites/redeem', { code })),
    );

    expect(frames).toHaveLength(1);
  });

  it('follows the end of a membership', async () => {
    const { membershipId } = await addMember(shop, 'staff');

    const frames = await listFrames(() =>
      readBody(shop.owner.delete(`/memberships/${membershipId}`)),
    );

    expect(frames).toHaveLength(1);
  });

  it("follows the creation of a member's staff member", async () => {
    const { owner, staffId } = shop;
    await readBody(owner.delete(`/staff/${staffId}`));

    const frames = await listFrames(() =>
      readBody(owner.post(`/memberships/${owner.membershipId}/staff`)),
    );

    expect(frames).toHaveLength(1);
  });
});

describe('the recipients of schedule.updated', () => {
  let accounts;

  beforeEach(async () => {
    accounts = {
      owner: shop.owner,
      staff: await addMember(shop, 'staff'),
      colleague: await addMember(shop, 'staff'),
      customer: await signIn(),
      otherOwner: (await createShop()).owner,
    };
    await createConversation({ shop, customer: accounts.customer });
  });

  function listScheduleRecipients(action) {
    return listRecipients('schedule.updated', accounts, action);
  }

  it('are the whole team for a day off', async () => {
    const recipients = await listScheduleRecipients(() => createDayOff(shop));

    expect(recipients).toEqual(['owner', 'staff', 'colleague']);
  });

  it('are those who may see a time block', async () => {
    const recipients = await listScheduleRecipients(() =>
      createTimeBlock(accounts.staff.staffId),
    );

    expect(recipients).toEqual(['owner', 'staff']);
  });

  it('include both staff members of a time block that moves', async () => {
    const { id } = await createTimeBlock(accounts.staff.staffId);
    const changes = { staffId: accounts.colleague.staffId };

    const recipients = await listScheduleRecipients(() =>
      readBody(shop.owner.patch(`/time-blocks/${id}`, changes)),
    );

    expect(recipients).toEqual(['owner', 'staff', 'colleague']);
  });
});
