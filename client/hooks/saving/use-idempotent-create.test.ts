import { ApiError } from '@dayline/core';
import { renderHook } from '@testing-library/react-native';
import { useIdempotentCreate } from './use-idempotent-create';

const ENTITY = { id: 'service-id' };
const SERVER_ERROR = new ApiError('unavailable', 'Gateway timeout');
const REFUSAL = new ApiError('invalid_request', 'name is invalid');

/** Creates "Cut", which fails with `firstError` if given, and then `secondName`. Returns the update calls. */
async function createTwice({ firstError, secondName }) {
  const createEntity = jest.fn().mockResolvedValue(ENTITY);
  if (firstError) createEntity.mockRejectedValueOnce(firstError);
  const updateEntity = jest.fn();
  const { result } = renderHook(() =>
    useIdempotentCreate({ createEntity, updateEntity }),
  );
  await Promise.allSettled([result.current({ name: 'Cut' })]);
  await result.current({ name: secondName });
  return updateEntity.mock.calls;
}

it('updates after a failed attempt with other values', async () => {
  const updates = await createTwice({
    firstError: SERVER_ERROR,
    secondName: 'Trim',
  });

  expect(updates).toEqual([[ENTITY, { name: 'Trim' }]]);
});

it('updates after a stored attempt with other values', async () => {
  const updates = await createTwice({ secondName: 'Trim' });

  expect(updates).toEqual([[ENTITY, { name: 'Trim' }]]);
});

it('sends no update after an attempt with the same values', async () => {
  const updates = await createTwice({
    firstError: SERVER_ERROR,
    secondName: 'Cut',
  });

  expect(updates).toEqual([]);
});

it('sends no update after a refused attempt', async () => {
  const updates = await createTwice({
    firstError: REFUSAL,
    secondName: 'Trim',
  });

  expect(updates).toEqual([]);
});
