import { useState } from "react";

/** The text of the search field. After `selectText`, the next keystroke replaces it. */
export function useSearchText() {
  const [text, setText] = useState("");
  const [isSelected, setIsSelected] = useState(false);

  function changeText(newText: string) {
    setIsSelected(false);
    setText(newText);
  }

  return {
    text,
    changeText,
    selectText: () => setIsSelected(true),
    selection: isSelected ? { start: 0, end: text.length } : undefined,
    /** A controlled selection would otherwise stop the user from moving the cursor. */
    releaseSelection: () => setIsSelected(false),
  };
}
