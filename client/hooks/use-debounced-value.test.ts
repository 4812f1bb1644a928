import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from './use-debounced-value';

const DELAY_MS = 300;

function renderDebouncedValue(initialValue) {
  return renderHook((value) => useDebouncedValue(value, DELAY_MS), {
    initialProps: initialValue,
  });
}

it('returns a new value after the delay', () => {
  const { result, rerender } = renderDebouncedValue('');

  rerender('n');
  act(() => jest.advanceTimersByTime(DELAY_MS));

  expect(result.current).toBe('n');
});

it('restarts the delay on each change', () => {
  const { result, rerender } = renderDebouncedValue('');

  rerender('n');
  act(() => jest.advanceTimersByTime(DELAY_MS - 1));
  rerender('no');
  act(() => jest.advanceTimersByTime(DELAY_MS - 1));

  expect(result.current).toBe('');
});
