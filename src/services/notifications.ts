import type { PermissionService } from "./permissions";

export interface LocalNotification {
  id: string;
  /** An absolute instant in the future. The notification fires once. */
  fireAt: Date;
  title: string;
  body: string;
}

export interface NotificationService extends PermissionService {
  listPendingIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Returns the function that removes the listener. */
  addTapListener(listener: () => void): () => void;
}
