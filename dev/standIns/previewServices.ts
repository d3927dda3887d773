import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@/services/services";
import appConfig from "../../app.json";
import { mealTemplates } from "../../assets/generated";
import { getOptions } from "../previewOptions";
import { camera } from "./camera";
import { clock } from "./clock";
import { addDatabaseFaults } from "./databaseFaults";
import { databases } from "./databases";
import { DateTimePicker } from "./DateTimePicker";
import { resumeEvent } from "./events";
import { files } from "./files";
import { notifications } from "./notifications";
import { openSystemSettings } from "./permissions";

const usesUsUnits = getOptions().units === "us";

export const previewServices: Services = {
  databases: addDatabaseFaults(databases),
  keyValueStore: AsyncStorage,
  files,
  camera,
  notifications,
  haptics: { playTap: () => undefined, playSuccess: () => undefined },
  clock,
  locale: { decimalSeparator: ".", usesUsUnits, uses24HourClock: !usesUsUnits },
  DateTimePicker,
  mealTemplates,
  appVersion: appConfig.expo.version,
  // crypto.randomUUID is missing when the preview is opened over plain HTTP from another device.
  createId: () => crypto.getRandomValues(new Uint32Array(4)).join("-"),
  openSystemSettings,
  hideSplashScreen: () => document.getElementById("splash")?.remove(),
  setNativeTheme: () => undefined,
  addResumeListener: resumeEvent.addListener,
};
