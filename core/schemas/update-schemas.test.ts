import { describe, expect, it } from 'vitest';
import { STAFF_ID } from '../test/schema-fixtures';
import { updateUserSchema } from './account';
import { updateBookingSchema } from './booking';
import { updateBookingSettingsSchema } from './shop/booking-settings';
import { updateDayOffSchema } from './calendar/day-off';
import { updateServiceSchema } from './shop/service';
import { updateShopSchema } from './shop/shop';
import { updateStaffMemberSchema } from './shop/staff';

const READ_ONLY_FIELDS = {
  id: STAFF_ID,
  shopId: STAFF_ID,
  ownerId: STAFF_ID,
  email: 'maya@example.com',
  role: 'owner',
  status: 'published',
  startAt: '2027-06-07T09:00:00.000Z',
};

describe.each([
  ['user', updateUserSchema, { displayName: 'Maya' }],
  ['shop', updateShopSchema, { visibility: 'private', phone: null }],
  ['service', updateServiceSchema, { active: false }],
  ['staff member', updateStaffMemberSchema, { photoId: null }],
  ['day off', updateDayOffSchema, { endDate: '2027-06-07' }],
  ['booking settings', updateBookingSettingsSchema, { leadTimeMin: 0 }],
  ['booking', updateBookingSchema, { customerEmail: null }],
])('the PATCH body for the %s', (_name, schema, changes) => {
  it('may be empty', () => {
    expect(schema.parse({})).toStrictEqual({});
  });

  it('leaves omitted fields out', () => {
    expect(schema.parse(changes)).toStrictEqual(changes);
  });

  it('drops read-only fields', () => {
    expect(schema.parse(READ_ONLY_FIELDS)).toStrictEqual({});
  });
});
