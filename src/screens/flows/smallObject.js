import SmallObjectCaptureScreen from "../SmallObjectCaptureScreen.js";
import SmallObjectScreen from "../SmallObjectScreen.js";
import { arScreen, turningScreen } from "./screenTypes.js";

export const smallObjectScreens = {
  SmallObjectCapture: arScreen(SmallObjectCaptureScreen),
  SmallObject: turningScreen(SmallObjectScreen),
};
