import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

// Without `queue`, each of several simultaneous messages interrupts the previous one.
export const announceMessage = (message: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });

/**
 * Makes the screen reader speak `message` when it appears or changes. iOS has no live regions,
 * and on Android `Text` ignores `aria-live`.
 */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** For a value that a nearby button changes: speaks `message` only when it replaces another. */
export function useChangeAnnouncement(message: string | undefined) {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && previousMessage.current && message !== previousMessage.current) {
      announceMessage(message);
    }
    previousMessage.current = message;
  }, [message]);
}
