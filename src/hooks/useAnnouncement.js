import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader announce each new `message`. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
