import { Keyboard, StyleSheet, View } from "react-native";
import { toast } from "sonner-native";
import { describeError } from "@/domain/errors";
import { SPACING } from "@/theme/tokens";
import type { IconName } from "../media/Icon";
import { MessageBar } from "./MessageBar";

const DURATION_MS = { short: 3000, long: 6000 };

interface ToastContent {
  icon: IconName;
  message: string;
  duration: number;
  onUndo?: () => void;
  isAtTop?: boolean;
}

function presentToast({ icon, message, duration, onUndo, isAtTop }: ToastContent) {
  function undoAndDismiss() {
    toast.dismiss(toastId);
    onUndo?.();
  }
  const toastId = toast.custom(
    <View style={styles.margin}>
      <MessageBar icon={icon} message={message} onUndo={onUndo && undoAndDismiss} />
    </View>,
    { duration, toasterId: isAtTop || Keyboard.isVisible() ? "top" : "bottom" },
  );
}

export function showToast(message: string) {
  presentToast({ icon: "check", message, duration: DURATION_MS.short });
}

export function showUndoToast(message: string, onUndo: () => void) {
  presentToast({ icon: "check", message, duration: DURATION_MS.long, onUndo });
}

/** Shown at the top, so that it does not cover the form that failed. */
export function showErrorToast(error: unknown) {
  const message = describeError(
    error,
    "That couldn’t be saved. Nothing was changed. Please try again.",
  );
  presentToast({
    icon: "alert-circle-outline",
    message,
    duration: DURATION_MS.long,
    isAtTop: true,
  });
}

/** Call this when all data is replaced, because a pending Undo would bring old records back. */
export function dismissToasts() {
  toast.dismiss();
}

const styles = StyleSheet.create({ margin: { paddingHorizontal: SPACING.lg } });
