import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createOpenShop } from '@/test/create-shop';
import { openShop } from '@/test/render-app';

async function setAppState(appState) {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') await act(async () => listener(appState));
  }
}

it('opens a socket that closed in the background at once on return', async () => {
  const { server } = await openShop(createOpenShop());
  await setAppState('background');
  await act(async () => server.sockets.closeSockets());

  await setAppState('active');

  expect(server.sockets.openSockets.size).toBe(1);
});
