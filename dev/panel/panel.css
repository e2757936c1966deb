.desk {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #3a3d44;
}
.desk iframe {
  max-height: calc(100vh - 32px);
  border-radius: 16px;
  box-shadow: 0 0 0 8px #0c0d0f;
}

/* Over the app's modals, which lie at 9999. */
.drawer {
  position: fixed;
  top: 50%;
  left: 0;
  z-index: 10000;
  display: flex;
  align-items: center;
  transform: translateY(-50%);
}
.drawer .handle {
  width: 8px;
  height: 56px;
  border-radius: 0 8px 8px 0;
  background: #8888;
}

.panel {
  width: 340px;
  max-height: 100vh;
  overflow-y: auto;
  padding: 20px;
  border-radius: 12px;
  background: #202226;
  color: #f2f3f5;
  color-scheme: dark;
  font:
    13px/1.5 system-ui,
    sans-serif;
}
.panel h1 {
  font-size: 17px;
  font-weight: 700;
}
.panel h2 {
  margin: 18px 0 8px;
  font-weight: 700;
}
.panel p {
  margin-top: 8px;
  color: #b4b8c0;
}
.panel p[role="alert"] {
  color: #ff9f94;
}
.panel :is(button, select, .file) {
  padding: 6px 12px;
  border-radius: 6px;
  background: #3a3d44;
  cursor: pointer;
}
.panel :is(button:active, button[aria-pressed="true"], .file:has(:focus-visible)) {
  background: #0062cc;
}
.panel button:disabled[aria-pressed="false"] {
  opacity: 0.5;
}
.panel .file input {
  position: absolute;
  width: 1px;
  opacity: 0;
}
.panel .row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel .keys {
  display: grid;
  grid-auto-columns: 1fr;
  grid-template-areas: "KeyQ KeyW KeyE . . ArrowUp ." "KeyA KeyS KeyD . ArrowLeft ArrowDown ArrowRight";
  gap: 4px;
}
.panel .switches {
  display: grid;
  grid-template-columns: auto auto;
  gap: 6px;
  margin-bottom: 12px;
}
