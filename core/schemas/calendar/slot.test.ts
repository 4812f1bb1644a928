import { describe, expect, it } from 'vitest';
import { listIssues, SERVICE_ID } from '../../test/schema-fixtures';
import { slotQuerySchema } from './slot';

describe('slotQuerySchema', () => {
  const query = { serviceId: SERVICE_ID, from: '2027-03-01', to: '2027-03-01' };

  it.each([
    ['1 day', '2027-03-01'],
    ['42 days', '2027-04-11'],
  ])('accepts a range of %s', (_name, to) => {
    expect(listIssues(slotQuerySchema, { ...query, to })).toEqual([]);
  });

  it.each([
    ['has 43 days', '2027-04-12', 'to slot_range'],
    ['is reversed', '2027-02-28', 'to date_order'],
    ['ends on 30 February', '2027-02-30', 'to invalid_format'],
  ])('refuses a range that %s', (_name, to, expected) => {
    expect(listIssues(slotQuerySchema, { ...query, to })).toEqual([expected]);
  });

  it('reads partySize from text', () => {
    const { partySize } = slotQuerySchema.parse({ ...query, partySize: '3' });

    expect(partySize).toBe(3);
  });
});
