import { describe, expect, it } from 'vitest';
import { ApiError, createFieldError, hasErrorCode } from './errors';

describe('ApiError', () => {
  it.each([
    ['invalid_request', 400],
    ['unauthenticated', 401],
    ['forbidden', 403],
    ['not_found', 404],
    ['slot_taken', 409],
    ['payload_too_large', 413],
    ['outside_window', 422],
    ['rate_limited', 429],
    ['internal_error', 500],
    ['unavailable', 503],
  ])('maps %s to HTTP %i', (code, expected) => {
    expect(new ApiError(code, 'refused').status).toBe(expected);
  });

  it('keeps the status and the retry delay out of the response body', () => {
    const error = new ApiError('rate_limited', 'too many codes', {
      retryAfterSeconds: 30,
    });

    expect(error.toResponse()).toEqual({
      code: 'rate_limited',
      message: 'too many codes',
    });
  });
});

describe('createFieldError', () => {
  it('reports the message under its field', () => {
    const error = createFieldError('staffId', 'staffId is inactive');

    expect(error.toResponse()).toEqual({
      code: 'invalid_request',
      message: 'staffId is inactive',
      fieldErrors: { staffId: ['staffId is inactive'] },
    });
  });
});

describe('hasErrorCode', () => {
  it.each([
    [true, 'an ApiError with the code', new ApiError('slot_taken', 'refused')],
    [false, 'another code', new ApiError('not_found', 'refused')],
    [false, 'a plain object with the code', { code: 'slot_taken' }],
    [false, 'null', null],
  ])('is %s for %s', (expected, _name, error) => {
    expect(hasErrorCode(error, 'slot_taken')).toBe(expected);
  });
});
