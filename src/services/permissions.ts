/** `denied` can be requested again. `blocked` can be changed only in the system settings. */
export type PermissionState = "undetermined" | "granted" | "denied" | "blocked";

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}
