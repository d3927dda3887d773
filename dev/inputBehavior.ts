import { TextInput } from "react-native";

const MAX_TAP_DISTANCE = 10;

/** A browser scrolls to the field of a sheet that is still sliding in, and a phone does not. */
function preventScrollInSheets() {
  HTMLInputElement.prototype.focus = function focus() {
    HTMLElement.prototype.focus.call(this, {
      preventScroll: this.closest("[role=dialog]") !== null,
    });
  };
}

/** A mouse drag ends with a click, and a swipe on a phone ends with no tap. */
function suppressClickAfterDrag() {
  let start = { clientX: 0, clientY: 0 };
  window.addEventListener("pointerdown", (event) => (start = event), { capture: true });
  window.addEventListener(
    "click",
    (event) => {
      const distance = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
      // A click from the keyboard has a `detail` of 0.
      if (event.detail > 0 && distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}

/** Makes the browser's focus and mouse behave like a phone's. */
export function installInputBehavior() {
  // BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  preventScrollInSheets();
  suppressClickAfterDrag();
}
