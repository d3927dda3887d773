import type { Clock } from "@/services/services";
import { getOptions } from "../previewOptions";

let appliedOption: string | undefined;
let offsetMs = 0;

/** Starts at the option `now` and keeps running. Without the option, it is the system clock. */
export const clock: Clock = {
  getNow() {
    const { now } = getOptions();
    if (now !== appliedOption) {
      appliedOption = now;
      offsetMs = now ? new Date(now).getTime() - Date.now() : 0;
    }
    return new Date(Date.now() + offsetMs);
  },
};
