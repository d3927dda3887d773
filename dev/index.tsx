// The entry of the browser preview: the same App as on the phone, with stand-ins for the device.
import { registerRootComponent } from "expo";
import { AccessibilityInfo } from "react-native";
import { App } from "@/App";
import { loadDemoData } from "./demo/loadDemoData";
import { installInputBehavior } from "./inputBehavior";
import { previewControls } from "./previewControls";
import { getOptions, setOptions } from "./previewOptions";
import { blobStore } from "./standIns/blobStore";
import { databases } from "./standIns/databases";
import { previewServices } from "./standIns/previewServices";
import { showSystemBars } from "./systemBars";
import { installTextScale } from "./textScale";

// react-native-web has only the version without options.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

/** Runs the options `reset` and `demo` once, so that a reload keeps later changes. */
async function prepareStoredData() {
  const { reset, demo } = getOptions();
  if (!reset && !demo) return;
  await Promise.all([blobStore.clear(), previewServices.keyValueStore.clear()]);
  if (demo) await loadDemoData({ ...previewServices, databases }, demo);
  setOptions({ reset: undefined, demo: undefined });
}

function PreviewApp() {
  return <App services={previewServices} />;
}

async function startPreview() {
  await prepareStoredData();
  installInputBehavior();
  installTextScale();
  showSystemBars();
  window.previewControls = previewControls;
  registerRootComponent(PreviewApp);
}

startPreview().catch((error: unknown) => {
  document.getElementById("splash")?.replaceChildren(`The preview failed to start: ${error}`);
  throw error;
});
