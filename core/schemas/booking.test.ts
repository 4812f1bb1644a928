import { describe, expect, it } from 'vitest';
import { listIssues, SERVICE_ID } from '../test/schema-fixtures';
import {
  bookingQuerySchema,
  changeStatusSchema,
  createBookingSchema,
  rescheduleSchema,
} from './booking';

const START_AT = '2027-06-07T09:00:00.000Z';

describe('bookingQuerySchema', () => {
  it('defaults to 50 items and no filter', () => {
    expect(bookingQuerySchema.parse({})).toStrictEqual({ limit: 50 });
  });

  it('reads limit from text', () => {
    expect(bookingQuerySchema.parse({ limit: '20' }).limit).toBe(20);
  });

  it('splits status at commas', () => {
    const query = bookingQuerySchema.parse({ status: 'pending,confirmed' });

    expect(query.status).toEqual(['pending', 'confirmed']);
  });

  it.each([
    { from: '2027-06-07' },
    { to: '2027-06-07' },
    { from: '2027-06-07', to: '2027-06-07' },
  ])('accepts the range %j', (query) => {
    expect(listIssues(bookingQuerySchema, query)).toEqual([]);
  });

  it.each([
    [{ from: '2027-06-07', to: '2027-06-06' }, 'to date_order'],
    [{ status: 'pending,late' }, 'status.1 invalid_value'],
    [{ order: 'newest' }, 'order invalid_value'],
    [{ limit: 'all' }, 'limit invalid_type'],
  ])('refuses %j', (query, expected) => {
    expect(listIssues(bookingQuerySchema, query)).toEqual([expected]);
  });
});

describe('createBookingSchema', () => {
  const request = {
    serviceId: SERVICE_ID,
    startAt: START_AT,
    customerName: 'Maya',
  };

  it('requires only the customer name, the service and the start', () => {
    expect(listIssues(createBookingSchema, {})).toEqual([
      'customerName invalid_type',
      'serviceId invalid_type',
      'startAt invalid_type',
    ]);
  });

  it('accepts a walk-in with an empty name', () => {
    expect(
      listIssues(createBookingSchema, { ...request, customerName: '' }),
    ).toEqual([]);
  });

  it.each([
    { customerPhone: '503 555 0142' },
    { customerEmail: 'maya@example.com' },
    { customerProfileId: SERVICE_ID },
  ])('requires a name with %j', (contact) => {
    const body = { ...request, ...contact, customerName: '' };

    expect(listIssues(createBookingSchema, body)).toEqual([
      'customerName name_required',
    ]);
  });

  it('drops a price and a status that the caller sends', () => {
    const body = { ...request, priceMinor: 0, status: 'completed' };

    expect(createBookingSchema.parse(body)).toStrictEqual(request);
  });
});

describe('changeStatusSchema', () => {
  it.each([
    { status: 'declined' },
    { status: 'declined', reason: ' \n' },
    { status: 'cancelled_by_shop', reason: '' },
  ])('requires a reason in %j', (request) => {
    expect(listIssues(changeStatusSchema, request)).toEqual([
      'reason reason_required',
    ]);
  });

  it.each([
    { status: 'declined', reason: 'Fully booked' },
    { status: 'cancelled_by_customer' },
    { status: 'confirmed' },
  ])('accepts %j', (request) => {
    expect(changeStatusSchema.parse(request)).toStrictEqual(request);
  });
});

describe('rescheduleSchema', () => {
  it.each([
    ['an omitted staffId, for the same person', { startAt: START_AT }],
    ['a null staffId, for Anyone', { startAt: START_AT, staffId: null }],
  ])('preserves %s', (_name, request) => {
    expect(rescheduleSchema.parse(request)).toStrictEqual(request);
  });
});
