/* The parts of a phone that the browser lacks: system bars, splash screen and system dialogs. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  --system-font: system-ui, sans-serif;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*="safe-area-inset-top"] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A phone draws no focus ring around a text field, and no permanent scroll bar. */
#root :is(input, textarea) {
  outline: none;
}

#root ::selection {
  background: rgb(58 191 132 / 0.3);
}

#root * {
  scrollbar-width: none;
}

/* See textScale.ts. */
.text-scaled [data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 8px;
  color-scheme: light dark;
  background: light-dark(#fbf8f2, #0f1411);
  color: light-dark(#6a655d, #9aa79f);
  font: 14px var(--system-font);
  text-align: center;
}

#splash strong {
  color: light-dark(#1f6f4a, #3abf84);
  font-size: 32px;
}

/* Blending inverts the bars against any background. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  mix-blend-mode: difference;
  color: white;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  padding: 0 8%;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 600 min(15px, var(--inset-top) * 0.6) var(--system-font);
}

.status-bar::after {
  content: "";
  width: 1.5em;
  height: 0.75em;
  border-radius: 0.22em;
  background: currentColor;
}

.home-indicator {
  inset: auto 33% 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

.system-dialog {
  box-sizing: border-box;
  width: min(320px, 100% - 40px);
  padding: 20px;
  border: 1px solid light-dark(#ece5d8, #37453c);
  border-radius: 28px;
  color-scheme: light dark;
  background: light-dark(#ffffff, #18201b);
  color: light-dark(#141412, #f6f3ed);
  font: 15px/20px var(--system-font);
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 0.5);
}

.system-dialog h2 {
  margin: 0 0 16px;
  font-size: 17px;
  line-height: 22px;
}

.system-dialog :is(input, button) {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  outline: none;
  background: light-dark(#f1ebe0, #232d27);
  color: inherit;
  font: 600 15px var(--system-font);
}

.system-dialog input {
  width: 100%;
  margin-bottom: 16px;
  font-size: 20px;
}

.system-dialog .actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.system-dialog button {
  flex: 1 1 auto;
  cursor: pointer;
}

.system-dialog button:last-child {
  background: light-dark(#1f6f4a, #3abf84);
  color: light-dark(#ffffff, #08100c);
}

.camera {
  position: absolute;
  inset: 0;
  background:
    radial-gradient(ellipse 70% 35% at 50% 50%, #4a463c, transparent),
    linear-gradient(160deg, #23261f, #0d0f0c);
}

.camera.torch-on {
  filter: brightness(1.6);
}

.camera svg {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 42%;
  translate: -50% -50%;
  rotate: -4deg;
  opacity: 0.6;
}

/* Above the scanner's viewfinder, and left of its torch button. */
.scan-simulator {
  position: fixed;
  top: calc(var(--inset-top) + 68px);
  left: 26px;
  display: flex;
  gap: 4px;
}

.scan-simulator :is(input, select) {
  box-sizing: border-box;
  width: 104px;
  height: 28px;
  padding: 0 10px;
  border: 1px dashed #8b9189;
  border-radius: 14px;
  color-scheme: dark;
  background: #141412;
  color: #f6f3ed;
  font: 12px var(--system-font);
}

.scan-simulator input::placeholder {
  color: #c4c9c2;
}

/* Expo's Fast Refresh badge would cover the tab bar in screenshots. */
.__expo_fast_refresh {
  visibility: hidden;
}

/* A covered screen keeps its layout on a phone. With none, FlashList measures 0 and mounts every row. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
