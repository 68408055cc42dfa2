import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** `true` for the screens that the app lock covers. */
export const AnnouncementsMutedContext = createContext(false);

/** Reads `message` aloud to screen reader users whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isMuted = use(AnnouncementsMutedContext);
  useEffect(() => {
    if (message && !isMuted) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isMuted]);
}
