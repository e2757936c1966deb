import { registerRootComponent } from "expo";
import { experimental_LayoutConformance as LayoutConformance } from "react-native";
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

// By default a phone stretches a view over all its parent's room as soon as one of its children may grow, where CSS
// fits it to its content. The unit toggle would push the rest of its row off the screen.
function PhoneApp() {
  return (
    <LayoutConformance mode="strict">
      <App services={services} />
    </LayoutConformance>
  );
}

registerRootComponent(PhoneApp);
