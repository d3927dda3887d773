import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, AppState, Linking, Platform } from "react-native";
import type { MealTemplate } from "@/domain/templates/mealTemplate";
import type { Services } from "../services";
import { AndroidDateTimePicker } from "./AndroidDateTimePicker";
import { camera } from "./camera";
import type { BundledCatalog } from "./catalogFile";
import { createDatabaseService } from "./databases";
import { files } from "./files";
import { IosDateTimePicker } from "./IosDateTimePicker";
import { getDeviceLocale } from "./locale";
import { createNotificationService } from "./notifications";

interface BundledAssets {
  catalog: BundledCatalog;
  mealTemplates: MealTemplate[];
}

const ignoreFailure = (promise: Promise<void>) => void promise.catch(() => undefined);

function addResumeListener(listener: () => void) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

export function createDeviceServices({ catalog, mealTemplates }: BundledAssets): Services {
  return {
    databases: createDatabaseService(catalog),
    keyValueStore: AsyncStorage,
    files,
    camera,
    notifications: createNotificationService(),
    haptics: {
      playTap: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
      playSuccess: () =>
        ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
    },
    clock: { getNow: () => new Date() },
    locale: getDeviceLocale(),
    DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
    mealTemplates,
    appVersion: Constants.expoConfig?.version ?? "unknown",
    createId: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    addResumeListener,
  };
}
