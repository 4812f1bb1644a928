/** On Android, the library's iOS-style functions run the vibration motor, even with touch feedback turned off. */
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playSuccessHaptic(): void {
  playHaptic(AndroidHaptics.Confirm, () =>
    notificationAsync(NotificationFeedbackType.Success),
  );
}

export function playErrorHaptic(): void {
  playHaptic(AndroidHaptics.Reject, () =>
    notificationAsync(NotificationFeedbackType.Error),
  );
}

export function playSelectionHaptic(): void {
  playHaptic(AndroidHaptics.Clock_Tick, selectionAsync);
}

export function playLiftHaptic(): void {
  playHaptic(AndroidHaptics.Long_Press, () =>
    impactAsync(ImpactFeedbackStyle.Medium),
  );
}

function playHaptic(
  androidHaptic: AndroidHaptics,
  playIosHaptic: () => Promise<void>,
): void {
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(androidHaptic)
      : playIosHaptic();
  // Before Android 11, `Confirm` and `Reject` do not exist, and the call rejects.
  void Promise.allSettled([playback]);
}
