import { ApiError, MS_PER_DAY } from '@dayline/core';
import { expect, it } from 'vitest';
import { NetworkError } from './http-client';
import { getRecoveryInterval } from './recovery';

function createFailure(errorUpdatedAt, error = new NetworkError()) {
  return { status: 'error', error, errorUpdatedAt };
}

/** Takes one query through `states`, and returns its last interval. */
function getLastInterval(...states) {
  const query = {};
  return states
    .map((state) => getRecoveryInterval(Object.assign(query, { state })))
    .at(-1);
}

it.each([
  ['no response', new NetworkError()],
  ['a 503', new ApiError('unavailable', '')],
])('repeats a query 10 seconds after %s', (_, error) => {
  expect(getLastInterval(createFailure(0, error))).toBe(10_000);
});

it('does not repeat a refused query', () => {
  const refusal = new ApiError('forbidden', '');

  expect(getLastInterval(createFailure(0, refusal))).toBe(false);
});

it('backs off to between 30 and 60 seconds in a long outage', () => {
  const interval = getLastInterval(
    createFailure(0),
    { status: 'pending', error: null },
    createFailure(MS_PER_DAY),
  );

  expect(interval).toBeGreaterThanOrEqual(30_000);
  expect(interval).toBeLessThanOrEqual(60_000);
});

it('starts from 10 seconds again after a success', () => {
  const interval = getLastInterval(
    createFailure(0),
    { status: 'success', error: null },
    createFailure(MS_PER_DAY),
  );

  expect(interval).toBe(10_000);
});
