import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A screen reader does not notice that one step has replaced another on the same screen. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
