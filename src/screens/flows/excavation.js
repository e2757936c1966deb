import AsDugScreen from "../AsDugScreen.js";
import ExcavationScreen from "../ExcavationScreen.js";
import ExcavationSectionScreen from "../ExcavationSectionScreen.js";
import { pageScreen, turningScreen } from "./screenTypes.js";

export const excavationScreens = {
  Excavation: pageScreen(ExcavationScreen),
  AsDug: turningScreen(AsDugScreen),
  ExcavationSection: turningScreen(ExcavationSectionScreen),
};
