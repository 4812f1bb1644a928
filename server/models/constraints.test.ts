import { describe, expect, it } from 'vitest';
import { createSamples, loadSamples } from '../test/route-samples';
import { executeSql } from '../test/test-server';

describe('a check constraint', () => {
  it.each([
    ['shops', `name = 'x'`, 'name_length'],
    ['shops', `description = repeat('x', 2001)`, 'description_length'],
    ['services', `name = ''`, 'name_length'],
    ['services', 'price_minor = -1', 'price_minor_range'],
    ['services', 'duration_min = 485', 'duration_min_range'],
    ['services', 'duration_min = 7', 'duration_min_step'],
    ['services', 'capacity = 0', 'capacity_range'],
    ['services', 'capacity = 51', 'capacity_range'],
    ['services', 'buffer_min = 121', 'buffer_min_range'],
    ['staff_members', `display_name = ''`, 'display_name_length'],
    ['hours_ranges', 'weekday = 7', 'weekday_range'],
    ['hours_ranges', 'open_min = -1', 'open_min_range'],
    ['hours_ranges', 'close_min = 1441', 'close_min_range'],
    ['hours_ranges', 'close_min = open_min', 'close_after_open'],
    ['days_off', 'end_date = start_date - 1', 'date_order'],
    ['booking_settings', 'lead_time_min = 10081', 'lead_time_min_range'],
    ['booking_settings', 'advance_days = 0', 'advance_days_range'],
    ['booking_settings', 'slot_step_min = 20', 'slot_step_min_values'],
    [
      'booking_settings',
      'cancel_cutoff_hours = 169',
      'cancel_cutoff_hours_range',
    ],
    ['bookings', 'party_size = 0', 'party_size_range'],
    ['bookings', 'price_minor = -1', 'price_minor_range'],
    ['bookings', 'buffer_min = 121', 'buffer_min_range'],
    ['bookings', 'end_at = start_at', 'end_at_matches_duration'],
    ['bookings', `note = repeat('x', 2001)`, 'note_length'],
    ['photos', `caption = repeat('x', 201)`, 'caption_length'],
    ['photos', `kind = 'service'`, 'target_id_by_kind'],
  ])('on %s refuses %s', async (table, assignment, constraint) => {
    await loadSamples();

    const update = executeSql(`update ${table} set ${assignment}`);

    await expect(update).rejects.toMatchObject({ constraint });
  });
});

describe('a foreign key', () => {
  it.each([
    ['bookings', 'staff_id = $1', 'staff'],
    ['bookings', 'service_id = $1', 'services'],
    ['days_off', 'staff_id = $1', 'staff'],
    ['hours_ranges', 'staff_id = $1', 'staff'],
    ['memberships', 'staff_id = $1', 'staff'],
    ['staff_members', 'photo_id = $1', 'photos'],
    ['staff_services', 'staff_id = $1', 'staff'],
    ['staff_services', 'service_id = $1', 'services'],
    ['photos', `kind = 'work', target_id = $1`, 'staff'],
    ['photos', `kind = 'service', target_id = $1`, 'services'],
  ])(
    'on %s refuses %s for a row of another shop',
    async (table, assignment, collection) => {
      const { shop } = await loadSamples();
      const { idByCollection } = await createSamples();

      const update = executeSql(
        `update ${table} set ${assignment}
       where ctid = (select ctid from ${table} where shop_id = $2 limit 1)`,
        [idByCollection[collection], shop.id],
      );

      await expect(update).rejects.toThrow(
        /foreign key constraint "\w+_within_shop"/,
      );
    },
  );
});
