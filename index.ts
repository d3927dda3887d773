// The phone entry. The browser preview has its own, dev/index.tsx.
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/App";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { catalog, mealTemplates } from "./assets/generated";

void preventAutoHideAsync();

const services = createDeviceServices({ catalog, mealTemplates });

registerRootComponent(() => createElement(App, { services }));
