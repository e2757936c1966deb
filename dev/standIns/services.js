import { captureView } from "../../src/services/captureView.js";
import { openDatabase } from "../../src/services/database.js";
import { deviceLocale } from "../../src/services/deviceLocale.js";
import { haptics } from "../../src/services/haptics.js";
import { keepAwake } from "../../src/services/keepAwake.js";
import { keyValues } from "../../src/services/keyValues.js";
import { randomBytes } from "../../src/services/randomBytes.js";
import { pathOf } from "../sensor/createSensor.js";
import { bytesOf } from "./blobs.js";
import { createGl } from "./gl.js";
import PageView from "./PageView.js";

const LOW_STORAGE_BYTES = 300e6;
const AMPLE_STORAGE_BYTES = 40e9;

async function printToPdf(html, paper) {
  const response = await fetch("/print", {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ html, ...paper }),
  });
  if (!response.ok) throw new Error(await response.text());
  return bytesOf(response);
}

function download(files, path) {
  const link = document.createElement("a");
  link.href = files.pictureUriOf(path);
  link.download = path.split("/").at(-1);
  link.click();
}

/** The app's services in a browser: the phone's own where they work there, and stand-ins for the rest. */
export function createServices(simulator, files, cameraViews) {
  const faults = () => simulator.state().faults;
  return {
    openDatabase,
    keyValues,
    randomBytes,
    deviceLocale,
    captureView,
    haptics,
    keepAwake,

    sensor: { ...simulator.sensor, ...cameraViews },
    files: { ...files, freeBytes: () => (faults().lowStorage ? LOW_STORAGE_BYTES : AMPLE_STORAGE_BYTES) },
    cameraPermission: {
      request: async () => !faults().permissionDenied,
      openSettings: async () => window.alert("A phone would open its settings. Here, use the simulator's panel."),
    },
    printToPdf,
    share: async (uri) => download(files, pathOf(uri)),
    // A browser's window has whatever shape its user gives it.
    orientation: { allowTurning: async () => {}, lockUpright: async () => {} },
    splash: { hide() {} },
    PageView,
    gl: createGl(files),
  };
}
