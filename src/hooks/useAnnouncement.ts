import { createContext, use, useEffect, useState } from 'react';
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

/** Like `useAnnouncement`, but silent about the value that the screen opened with. */
export function useChangeAnnouncement(message: string | undefined): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : undefined);
}
