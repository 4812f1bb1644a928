import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createOpenShop } from '@/test/create-shop';
import { openShop } from '@/test/render-app';

afterEach(() => Date.now.mockRestore());

/** Loads Today on Jun 7 at 8:00 AM, and fails its refetch at `timestamp`. */
async function failRefetchAt(timestamp) {
  const shop = createOpenShop();
  const { server } = shop;
  // The query cache dates its data by the system clock.
  jest.spyOn(Date, 'now').mockImplementation(() => server.nowMs);
  await openShop(shop);
  await screen.findByTestId('timeline');
  const restoreRoute = server.failRoute('GET /shops/:id/hours');
  server.nowMs = Date.parse(timestamp);
  act(() => focusManager.onFocus());
  await screen.findByText("Couldn't refresh.");
  return restoreRoute;
}

it('shows the time of the data after a failed refetch', async () => {
  await failRefetchAt('2027-06-07T09:00:00-04:00');

  expect(screen.getByText(/Showing data from 8:00\sAM/)).toBeOnTheScreen();
});

it('adds the date when the data is not from today', async () => {
  await failRefetchAt('2027-06-08T09:00:00-04:00');

  expect(screen.getByText(/data from Jun 7, 8:00\sAM/)).toBeOnTheScreen();
});

it('disappears once a refetch succeeds', async () => {
  const restoreRoute = await failRefetchAt('2027-06-07T09:00:00-04:00');

  restoreRoute();
  act(() => focusManager.onFocus());

  await waitFor(() =>
    expect(screen.queryByText("Couldn't refresh.")).not.toBeOnTheScreen(),
  );
});
