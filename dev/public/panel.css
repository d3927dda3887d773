/* The desktop layout: the app in a phone-size frame, beside the control panel. */
.desktop {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color-scheme: light dark;
  background: light-dark(#d9d5c8, #050806);
  color: light-dark(#141412, #f6f3ed);
  font: 14px/20px var(--system-font);
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 20px);
  border: 0;
  border-radius: 36px;
  box-shadow: 0 0 0 5px light-dark(#141412, #26312a);
}

.panel {
  box-sizing: border-box;
  width: 290px;
  max-height: calc(100vh - 20px);
  overflow-y: auto;
  padding: 20px;
  border-radius: 20px;
  background: light-dark(#ffffff, #18201b);
}

.panel h1 {
  margin: 0;
  font-size: 17px;
}

.panel h2 {
  margin: 16px 0 6px;
  color: light-dark(#6a655d, #9aa79f);
  font-size: 12px;
  text-transform: uppercase;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.panel :is(button, select, input) {
  margin: 2px 4px 2px 0;
  padding: 5px 10px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#f1ebe0, #232d27);
  color: inherit;
  font: inherit;
}

.panel button {
  cursor: pointer;
}

.panel select {
  width: 135px;
}

.panel ul {
  max-height: 120px;
  overflow-y: auto;
  margin: 0;
  padding: 0;
  list-style: none;
  font-size: 12px;
}
