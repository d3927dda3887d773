import type { NativeTouchEvent } from "react-native";

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 24;

type Touch = Pick<NativeTouchEvent, "pageX" | "pageY" | "timestamp">;

let lastTap: { touch: Touch; controlId: string } | null = null;

/**
 * Records a tap, and returns true if it is the second half of a double tap whose first half put
 * this control under the finger, as by opening a screen. A slow render does not delay `timestamp`.
 */
export function isStrayTap(touch: Touch, controlId: string): boolean {
  const isStray =
    lastTap !== null &&
    lastTap.controlId !== controlId &&
    touch.timestamp - lastTap.touch.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(touch.pageX - lastTap.touch.pageX, touch.pageY - lastTap.touch.pageY) < MAX_DISTANCE;
  if (!isStray) lastTap = { touch, controlId };
  return isStray;
}
