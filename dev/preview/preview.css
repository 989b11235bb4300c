:root {
  color-scheme: light dark;
  --phone-width: 100vw;
  --phone-height: 100dvh;
  --phone-left: 0px;
  --phone-radius: 0px;
  --surface: light-dark(#ffffff, #1e2f33);
  --fill: light-dark(#e9f0f0, #2b4247);
  --text: light-dark(#10282c, #e3eeee);
  --text-secondary: light-dark(#4f666a, #9ab0b3);
  --accent: light-dark(#08706f, #5ccfc6);
  --danger: light-dark(#b3261e, #f5a39c);
}

body {
  background: light-dark(#d0d9d9, #263336);
  color: var(--text);
  font:
    14px/1.4 Figtree_400Regular,
    system-ui,
    sans-serif;
}

body #root,
.system-layer {
  position: fixed;
  top: calc((100dvh - var(--phone-height)) / 2);
  left: var(--phone-left);
  width: var(--phone-width);
  height: var(--phone-height);
  border-radius: var(--phone-radius);
  overflow: clip;
}

/* A phone has overlay scroll indicators, and no focus ring inside a text field. */
#root * {
  scrollbar-width: none;
}
#root input:not(.date-time-input),
#root textarea {
  outline: none;
  min-width: 0;
}

/* react-native-gesture-handler 3.3 resets a detector's `touchAction` to `none` in a browser. */
#root [role='img'],
#root :has(> [role='img']) {
  touch-action: pan-y !important;
}

/* On a phone a covered screen keeps its size. At size 0, a virtualized list renders every row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.visually-hidden {
  position: fixed;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.date-time-input {
  box-sizing: border-box;
  min-height: 44px;
  max-width: 100%;
  padding: 0 10px;
  border: 0;
  border-radius: 22px;
}

/* What the operating system draws over the app. */
.system-layer {
  pointer-events: none;
}
.status-bar {
  position: absolute;
  top: 16px;
  left: 36px;
  font:
    16px Figtree_600SemiBold,
    system-ui;
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}
.system-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
  pointer-events: auto;
}
.system-dialog {
  box-sizing: border-box;
  width: min(300px, 90%);
  max-height: 90%;
  overflow: auto;
  padding: 20px;
  border-radius: 24px;
  background: var(--surface);
  overflow-wrap: anywhere;
}
.shared-file {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  padding: 12px 0;
  border-bottom: 1px solid var(--fill);
}
.shared-file span {
  grid-column: span 2;
}
.system-dialog h2 {
  margin: 0 0 8px;
  font:
    17px Figtree_700Bold,
    system-ui;
}
.system-dialog .button-row {
  margin-top: 16px;
}
.system-dialog .button-row button {
  flex: 1 0 auto;
  min-height: 44px;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.preview-tools button,
.preview-tools select {
  padding: 7px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: var(--text);
  font:
    14px Figtree_600SemiBold,
    system-ui;
  cursor: pointer;
}
.preview-tools button:active {
  opacity: 0.6;
}
.preview-tools button.destructive {
  color: var(--danger);
}
.preview-tools a {
  color: var(--accent);
}

.dev-panel {
  position: fixed;
  inset: 0;
  display: none;
  box-sizing: border-box;
  padding: 20px 28px 20px 20px;
  overflow: auto;
  background: var(--surface);
  accent-color: var(--accent);
}
.dev-panel.is-open {
  display: block;
}
.dev-panel h1 {
  margin: 0;
  font:
    20px Figtree_700Bold,
    system-ui;
}
.dev-panel h2 {
  margin: 0;
  font:
    15px Figtree_700Bold,
    system-ui;
}
.dev-panel p {
  margin: 0;
  color: var(--text-secondary);
}
.dev-panel section {
  display: grid;
  gap: 8px;
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--fill);
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

/* Fits inside the 16 px screen margin, so it covers no content. */
.preview-tools .dev-panel-toggle {
  position: fixed;
  top: 42%;
  right: 0;
  width: 14px;
  height: 64px;
  padding: 0;
  border-radius: 8px 0 0 8px;
  font-size: 9px;
  writing-mode: vertical-rl;
}

@media (min-width: 760px) {
  :root {
    --phone-width: 390px;
    --phone-height: min(844px, 100dvh - 24px);
    --phone-left: calc(50vw - 370px);
    --phone-radius: 44px;
  }

  .dev-panel {
    display: block;
    inset: calc((100dvh - var(--phone-height)) / 2) auto auto calc(50vw + 40px);
    width: 330px;
    height: var(--phone-height);
    padding: 20px;
    border-radius: 24px;
  }
  .dev-panel-toggle {
    display: none;
  }
}
