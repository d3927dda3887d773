import { toast } from "sonner-native";
import { describeError } from "@/domain/errors";
import type { IconName } from "../media/Icon";
import { MessageBar } from "./MessageBar";
import { ToastFrame } from "./ToastFrame";

const DURATION_MS = { short: 3000, long: 6000 };

interface ToastContent {
  icon: IconName;
  message: string;
  duration: number;
  onUndo?: () => void;
}

function presentToast({ icon, message, duration, onUndo }: ToastContent) {
  function undoAndDismiss() {
    toast.dismiss(toastId);
    onUndo?.();
  }
  const toastId = toast.custom(
    <ToastFrame>
      <MessageBar icon={icon} message={message} onUndo={onUndo && undoAndDismiss} />
    </ToastFrame>,
    { duration },
  );
}

export function showToast(message: string) {
  presentToast({ icon: "check", message, duration: DURATION_MS.short });
}

export function showUndoToast(message: string, onUndo: () => void) {
  presentToast({ icon: "check", message, duration: DURATION_MS.long, onUndo });
}

export function showErrorToast(error: unknown) {
  const message = describeError(
    error,
    "That couldn’t be saved. Nothing was changed. Please try again.",
  );
  presentToast({ icon: "alert-circle-outline", message, duration: DURATION_MS.long });
}

/** Call this when all data is replaced, because a pending Undo would bring old records back. */
export function dismissToasts() {
  toast.dismiss();
}
