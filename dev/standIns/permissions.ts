import type { PermissionService, PermissionState } from "@/services/permissions";
import { getOptions, setOptions } from "../previewOptions";
import { resumeEvent } from "./events";
import { askForConfirmation } from "./SystemDialog";

/** Keeps the state in the option `name`. As on Android, the second refusal is permanent. */
export function createPermissionService(
  name: "camera" | "notifications",
  question: string,
): PermissionService {
  async function getPermission(): Promise<PermissionState> {
    const option = getOptions()[name] ?? "undetermined";
    return option === "error" ? "granted" : option;
  }

  async function requestPermission() {
    const state = await getPermission();
    if (state === "granted" || state === "blocked") return state;
    const isAllowed = await askForConfirmation({
      title: question,
      cancelLabel: "Don’t allow",
      confirmLabel: "Allow",
    });
    const refusedState = state === "undetermined" ? "denied" : "blocked";
    setOptions({ [name]: isAllowed ? "granted" : refusedState });
    return getPermission();
  }

  return { getPermission, requestPermission };
}

export async function openSystemSettings() {
  const isAllowed = await askForConfirmation({
    title: "System settings: allow the camera and notifications?",
    cancelLabel: "Back",
    confirmLabel: "Allow",
  });
  if (isAllowed) setOptions({ camera: "granted", notifications: "granted" });
  resumeEvent.emit();
}
