import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native/pure';
import { assertNoBareText } from './bare-text';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
// The library's mock lacks useFrameCallback, and creates refs and shared values anew on each render.
jest.mock('react-native-reanimated', () => {
  const library = jest.requireActual('react-native-reanimated/mock');
  const { useRef, useState } = jest.requireActual('react');
  const { useSharedValue: createSharedValue } = library;
  return {
    ...library,
    useAnimatedRef: () => useRef(null),
    useFrameCallback: () => useState({ setActive() {} })[0],
    useSharedValue: (value) => useState(() => createSharedValue(value))[0],
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});

// iOS draws its action sheet natively, so tests get the library's own on both platforms.
jest.mock('@expo/react-native-action-sheet', () => {
  const library = jest.requireActual('@expo/react-native-action-sheet');
  const { createElement } = jest.requireActual('react');
  return {
    ...library,
    ActionSheetProvider: (props) =>
      createElement(library.ActionSheetProvider, {
        ...props,
        useCustomActionSheet: true,
      }),
  };
});

beforeEach(() => AsyncStorage.clear());

afterEach(assertNoBareText);

// The library's own cleanup yields first, which lets a list's or the tab bar's timer fire outside act().
afterEach(() => {
  cleanup();
  jest.clearAllTimers();
});
