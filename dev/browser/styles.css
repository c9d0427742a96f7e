html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: -apple-system, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field or a focused container. */
input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

/* A multiline text field grows with its content on a phone. */
textarea {
  field-sizing: content;
  resize: none;
}

/* Stand-ins for system screens */

.system-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: calc(env(safe-area-inset-top) + 16px) 0 calc(env(safe-area-inset-bottom) + 8px);
  border: 0;
  outline: none;
  background: #000;
  color: #fff;
  text-align: center;
}

.system-dialog[open] {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.system-dialog h1 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog footer {
  display: flex;
  align-self: stretch;
  justify-content: space-between;
  padding: 0 16px;
}

.system-dialog button {
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 24px;
  outline: none;
  background: #2c2c2e;
  color: #fff;
  font: inherit;
  font-weight: 600;
}

.system-dialog button.primary {
  background: #fff;
  color: #000;
}

.crop-viewport {
  position: relative;
  display: grid;
  flex: 1;
  align-self: stretch;
  place-items: center;
  overflow: hidden;
  cursor: grab;
  touch-action: none;
}

.crop-viewport img {
  position: absolute;
  top: 50%;
  left: 50%;
  pointer-events: none;
}

.crop-mask {
  position: relative;
  width: min(88vw, 52vh);
  aspect-ratio: 1;
  border-radius: 50%;
  box-shadow:
    0 0 0 1px rgb(255 255 255 / 70%),
    0 0 0 100vmax rgb(0 0 0 / 62%);
}

.crop-zoom {
  width: min(64vw, 320px);
  height: 44px;
  accent-color: #fff;
}

.pdf-view {
  position: absolute;
  inset: 0;
  overflow-y: auto;
  outline: none;
}

.pdf-view canvas {
  display: block;
  width: 100%;
}

.pdf-view canvas + canvas {
  margin-top: 12px;
}
