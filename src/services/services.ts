import type { ComponentType } from "react";
import type { Flags } from "@/domain/flags";
import type { MealTemplate } from "@/domain/templates/mealTemplate";
import type { DecimalSeparator } from "@/domain/numbers";
import type { CameraService } from "./camera";
import type { FileService } from "./files";
import type { NotificationService } from "./notifications";
import type { DatabaseService } from "./sql";

export interface Clock {
  getNow(): Date;
}

interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceLocale {
  decimalSeparator: DecimalSeparator;
  usesUsUnits: boolean;
  uses24HourClock: boolean;
}

export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Haptics are best effort: these functions never throw. */
interface HapticsService {
  playTap(): void;
  playSuccess(): void;
}

/** All that the app needs from the device. The phone, the preview and the tests each pass one. */
export interface Services {
  databases: DatabaseService;
  keyValueStore: KeyValueStore;
  files: FileService;
  camera: CameraService;
  notifications: NotificationService;
  haptics: HapticsService;
  clock: Clock;
  locale: DeviceLocale;
  /** A modal picker that is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The bundled templates, in display order. */
  mealTemplates: MealTemplate[];
  appVersion: string;
  createId(): string;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): void;
  /** Applies the chosen theme to what the system draws: dialogs, menus and scroll indicators. */
  setNativeTheme(theme: Flags["theme"]): void;
  /** Calls `listener` on each return to the foreground. Returns the function that removes it. */
  addResumeListener(listener: () => void): () => void;
}
