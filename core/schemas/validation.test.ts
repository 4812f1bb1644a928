import { describe, expect, it } from 'vitest';
import { ApiError } from '../errors';
import { SERVICE_ID } from '../test/schema-fixtures';
import { sendCodeSchema, verifyCodeSchema } from './account';
import { bookingQuerySchema, changeStatusSchema } from './booking';
import { replaceHoursSchema } from './calendar/hours';
import { updateServiceSchema } from './shop/service';
import { slotQuerySchema } from './calendar/slot';
import { parseRequest } from './validation';

function captureError(schema, input) {
  try {
    parseRequest(schema, input);
  } catch (error) {
    return error;
  }
  throw new Error(`parseRequest accepted ${JSON.stringify(input)}`);
}

describe('parseRequest', () => {
  it("returns the schema's output", () => {
    const request = parseRequest(sendCodeSchema, { email: 'Maya@Example.com' });

    expect(request).toEqual({ email: 'maya@example.com' });
  });

  it('throws an invalid_request ApiError', () => {
    const error = captureError(sendCodeSchema, { email: 'maya' });

    expect(error).toBeInstanceOf(ApiError);
    expect(error.code).toBe('invalid_request');
  });
});

describe('the message', () => {
  it.each([
    [
      'a custom rule',
      sendCodeSchema,
      { email: 'maya' },
      'email "maya": must be an email address',
    ],
    [
      'a bound',
      bookingQuerySchema,
      { limit: '201' },
      'limit "201": Too big: expected number to be <=200',
    ],
    [
      'a failed coercion',
      bookingQuerySchema,
      { limit: 'all' },
      'limit "all": Invalid input: expected number, received NaN',
    ],
    [
      'a rule over two fields',
      slotQuerySchema,
      { serviceId: SERVICE_ID, from: '2027-03-01', to: '2027-04-12' },
      'to "2027-04-12": must end a range of at most 42 days',
    ],
  ])(
    'names the parameter and value for %s',
    (_name, schema, input, expected) => {
      expect(captureError(schema, input).message).toBe(expected);
    },
  );

  it('quotes the whole text of a comma-separated list', () => {
    const error = captureError(bookingQuerySchema, { status: 'pending,late' });

    expect(error.message).toMatch(/^status\.1 "pending,late": /);
  });

  it('quotes no value for an omitted field', () => {
    const error = captureError(changeStatusSchema, { status: 'declined' });

    expect(error.message).toBe(
      'reason: is required for status declined and cancelled_by_shop',
    );
  });

  it('truncates a value to 60 characters', () => {
    const error = captureError(sendCodeSchema, { email: 'a'.repeat(200) });

    expect(error.message).toContain(`email "${'a'.repeat(60)}":`);
  });

  it('escapes NUL and a lone surrogate', () => {
    const error = captureError(bookingQuerySchema, { q: '\0\ud83d' });

    expect(error.message).toBe(
      'q "\\u0000\\ud83d": must not contain NUL or a lone surrogate',
    );
  });

  it('joins the issues with semicolons', () => {
    const error = captureError(verifyCodeSchema, { email: 'maya', code: '1' });

    expect(error.message).toMatch(/^email "maya": [^;]+; code "1": [^;]+$/);
  });
});

describe('fieldErrors', () => {
  it('lists every issue of each field', () => {
    const error = captureError(verifyCodeSchema, { email: 'maya', code: 'a' });

    expect(error.fieldErrors).toEqual({
      email: ['email "maya": must be an email address'],
      code: [
        expect.stringContaining('6 characters'),
        expect.stringContaining('must match pattern'),
      ],
    });
  });

  it('lists a nested issue under its top-level field', () => {
    const error = captureError(replaceHoursSchema, {
      staffId: null,
      ranges: [{ weekday: 1, openMin: 600, closeMin: 540 }],
    });

    expect(error.fieldErrors).toEqual({
      ranges: ['ranges.0.closeMin "540": must be greater than openMin'],
    });
  });

  it.each([[undefined], [null], [[]], ['text']])(
    'lists the non-object input %j under "body"',
    (input) => {
      const error = captureError(sendCodeSchema, input);

      expect(error.fieldErrors).toEqual({
        body: [expect.stringContaining('expected object')],
      });
    },
  );

  it('holds at most 20 issues', () => {
    const staffIds = Array.from({ length: 100 }, (_, index) => index);

    const error = captureError(updateServiceSchema, { staffIds });

    expect(error.fieldErrors.staffIds).toHaveLength(20);
  });
});
