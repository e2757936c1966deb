import ElementScanScreen from "../ElementScanScreen.js";
import FurnitureScanScreen from "../FurnitureScanScreen.js";
import FurnitureScreen from "../FurnitureScreen.js";
import OpeningScreen from "../OpeningScreen.js";
import StairsScreen from "../StairsScreen.js";
import StepModelScreen from "../StepModelScreen.js";
import { arScreen, pageScreen, turningScreen } from "./screenTypes.js";

export const elementScreens = {
  ElementScan: arScreen(ElementScanScreen),
  Opening: pageScreen(OpeningScreen),
  Stairs: pageScreen(StairsScreen),
  StepModel: turningScreen(StepModelScreen),
  FurnitureScan: arScreen(FurnitureScanScreen),
  Furniture: turningScreen(FurnitureScreen),
};
