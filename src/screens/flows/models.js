import CutFillScreen from "../CutFillScreen.js";
import ModelScreen from "../ModelScreen.js";
import ScanScreen from "../ScanScreen.js";
import { arScreen, turningScreen } from "./screenTypes.js";

export const modelScreens = {
  Scan: arScreen(ScanScreen),
  Model: turningScreen(ModelScreen),
  CutFill: turningScreen(CutFillScreen),
};
