import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { countFailedMessages, type ChatThread } from '@/hooks/data/chat-thread';
import { playErrorHaptic } from '@/services/haptics';

/** Plays a haptic and tells a screen reader when a message of `thread` fails. */
export function useFailureFeedback(thread: ChatThread): void {
  useEffect(
    () =>
      thread.store.subscribe((state, previousState) => {
        if (countFailedMessages(state) > countFailedMessages(previousState)) {
          playErrorHaptic();
          AccessibilityInfo.announceForAccessibility('Message not sent');
        }
      }),
    [thread],
  );
}
