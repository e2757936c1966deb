import { registerRootComponent } from "expo";
import App from "./App.js";
import { sensor } from "./modules/depth-ar/index.js";
import { cameraPermission } from "./src/services/cameraPermission.js";
import { captureView } from "./src/services/captureView.js";
import { openDatabase } from "./src/services/database.js";
import { deviceLocale } from "./src/services/deviceLocale.js";
import { files } from "./src/services/files.js";
import { gl } from "./src/services/gl.js";
import { haptics } from "./src/services/haptics.js";
import { keepAwake } from "./src/services/keepAwake.js";
import { keyValues } from "./src/services/keyValues.js";
import { orientation } from "./src/services/orientation.js";
import PageView from "./src/services/PageView.js";
import { printToPdf } from "./src/services/printToPdf.js";
import { randomBytes } from "./src/services/randomBytes.js";
import { share } from "./src/services/share.js";
import { splash } from "./src/services/splash.js";

const services = {
  sensor,
  openDatabase,
  files,
  keyValues,
  randomBytes,
  deviceLocale,
  cameraPermission,
  printToPdf,
  share,
  captureView,
  haptics,
  keepAwake,
  orientation,
  splash,
  PageView,
  gl,
};

function PhoneApp() {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
