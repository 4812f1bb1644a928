import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playLiftHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
