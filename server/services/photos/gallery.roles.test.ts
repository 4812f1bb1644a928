import { describe, expect, it } from 'vitest';
import { createPhoto, postPhoto } from '../../test/fixtures/photos';
import { addMember, createShop } from '../../test/fixtures/shops';

const ACTIONS = [
  ['upload', (member, _photo, fields) => postPhoto(member, fields)],
  [
    'caption',
    (member, { id }) => member.patch(`/photos/${id}`, { caption: 'Bob' }),
  ],
  ['reorder', (member, { id }) => member.put('/photos/order', { ids: [id] })],
  ['delete', (member, { id }) => member.delete(`/photos/${id}`)],
];

async function sendAsStaff(getFields, sendRequest) {
  const shop = await createShop();
  const member = await addMember(shop, 'staff');
  const fields = getFields(shop, member);
  return sendRequest(member, await createPhoto(shop, fields), fields);
}

describe('the staff role', () => {
  describe.each(['staff', 'work'])('with their own %s photo', (kind) => {
    const getFields = (_shop, member) => ({ kind, targetId: member.staffId });

    it.each(ACTIONS)('may %s it', async (_, sendRequest) => {
      expect((await sendAsStaff(getFields, sendRequest)).ok).toBe(true);
    });
  });

  describe.each([
    ['a shop photo', () => ({ kind: 'shop' })],
    ['a work photo of nobody', () => ({ kind: 'work' })],
    [
      'a service photo',
      (shop) => ({ kind: 'service', targetId: shop.serviceId }),
    ],
    [
      'the photo of a colleague',
      (shop) => ({ kind: 'staff', targetId: shop.staffId }),
    ],
  ])('with %s', (_, getFields) => {
    it.each(ACTIONS)('cannot %s it', async (_, sendRequest) => {
      expect((await sendAsStaff(getFields, sendRequest)).status).toBe(403);
    });
  });

  it("cannot move their work photo ahead of a colleague's", async () => {
    const shop = await createShop();
    const member = await addMember(shop, 'staff');
    const otherPhoto = await createPhoto(shop, {
      kind: 'work',
      targetId: shop.staffId,
    });
    const ownPhoto = await createPhoto(shop, {
      kind: 'work',
      targetId: member.staffId,
    });

    const response = await member.put('/photos/order', {
      ids: [ownPhoto.id, otherPhoto.id],
    });

    expect(response.status).toBe(403);
  });
});
