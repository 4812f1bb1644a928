import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  reportState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('reads the state again when the app returns to the foreground', () => {
  createNetworkMonitor().subscribe(jest.fn());
  const [, reportAppState] = AppState.addEventListener.mock.lastCall;

  reportAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
