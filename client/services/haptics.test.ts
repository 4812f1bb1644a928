import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { playSuccessHaptic } from './haptics';

jest.mock('expo-haptics');

it("uses only the platform's own haptic engine", () => {
  playSuccessHaptic();

  expect({
    ios: notificationAsync.mock.calls,
    android: performAndroidHapticsAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { ios: [['success']], android: [] },
      android: { ios: [], android: [['confirm']] },
    }),
  );
});
