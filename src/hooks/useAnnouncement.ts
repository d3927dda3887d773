import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Makes the screen reader speak `message` when it appears or changes. iOS has no live regions,
 * and on Android `Text` ignores `aria-live`.
 */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    // Without `queue`, each of several simultaneous messages interrupts the previous one.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
