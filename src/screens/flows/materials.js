import EstimateScreen from "../EstimateScreen.js";
import MaterialsScreen from "../MaterialsScreen.js";
import { pageScreen } from "./screenTypes.js";

export const materialScreens = { Materials: pageScreen(MaterialsScreen), Estimate: pageScreen(EstimateScreen) };
