import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers on mount and when it changes. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
