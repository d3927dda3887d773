import type { PermissionResponse } from "expo";
import type { PermissionState } from "../permissions";

export function toPermissionState({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionState {
  if (status === "granted") return "granted";
  if (status === "undetermined") return "undetermined";
  // Android reports `denied` with `granted` if the permission is held but notifications are off
  // in the system settings. A prompt cannot change that.
  return canAskAgain && !granted ? "denied" : "blocked";
}
