import { setOptions, type PreviewOptions } from "./previewOptions";
import { resumeEvent, notificationTapEvent } from "./standIns/events";
import { listPendingNotifications } from "./standIns/notifications";
import { applyTextScale } from "./textScale";

/** What the control panel and the browser tests can do to the running app. */
export const previewControls = {
  setOptions(changes: PreviewOptions) {
    setOptions(changes);
    if ("textScale" in changes) applyTextScale();
  },
  resumeApp: resumeEvent.emit,
  tapNotification: notificationTapEvent.emit,
  listPendingNotifications,
};

declare global {
  interface Window {
    previewControls?: typeof previewControls;
  }
}
