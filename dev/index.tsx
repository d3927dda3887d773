// The entry of the browser preview: the same App as on the phone, with stand-ins for the device.
import { registerRootComponent } from "expo";
import { AccessibilityInfo, TextInput } from "react-native";
import { App } from "@/App";
import { loadDemoData } from "./demo/loadDemoData";
import { previewControls } from "./previewControls";
import { getOptions, setOptions } from "./previewOptions";
import { blobStore } from "./standIns/blobStore";
import { databases } from "./standIns/databases";
import { previewServices } from "./standIns/previewServices";
import { showSystemBars } from "./systemBars";
import { installTextScale } from "./textScale";

// BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
// react-native-web has only the version without options.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

// A browser scrolls to the field of a sheet that is still sliding in, and a phone does not.
HTMLInputElement.prototype.focus = function focus() {
  HTMLElement.prototype.focus.call(this, { preventScroll: this.closest("[role=dialog]") !== null });
};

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
  installTextScale();
  showSystemBars();
  window.previewControls = previewControls;
  registerRootComponent(PreviewApp);
}

startPreview().catch((error: unknown) => {
  document.getElementById("splash")?.replaceChildren(`The preview failed to start: ${error}`);
  throw error;
});
