import { renderHook } from '@testing-library/react-native';
import { usePartialUpdate } from './use-partial-update';

const ORIGINAL = { id: 'service-id', name: 'Cut', staffIds: ['maya'] };

function renderUpdate(updateEntity) {
  return renderHook(() => usePartialUpdate(updateEntity)).result.current;
}

it('sends only the fields that differ by value', async () => {
  const updateEntity = jest.fn();

  await renderUpdate(updateEntity)(ORIGINAL, {
    name: 'Trim',
    staffIds: ['maya'],
  });

  expect(updateEntity).toHaveBeenCalledWith(ORIGINAL.id, { name: 'Trim' });
});

it('sends a field that was reverted after a failed attempt', async () => {
  const updateEntity = jest.fn().mockRejectedValueOnce(new Error('Timeout'));
  const sendUpdate = renderUpdate(updateEntity);
  await expect(sendUpdate(ORIGINAL, { name: 'Trim' })).rejects.toThrow();

  await sendUpdate(ORIGINAL, { name: 'Cut' });

  expect(updateEntity).toHaveBeenLastCalledWith(ORIGINAL.id, { name: 'Cut' });
});
