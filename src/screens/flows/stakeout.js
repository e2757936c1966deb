import StakeoutComparisonScreen from "../StakeoutComparisonScreen.js";
import StakeoutGuideScreen from "../StakeoutGuideScreen.js";
import StakeoutLayoutScreen from "../StakeoutLayoutScreen.js";
import StakeoutScreen from "../StakeoutScreen.js";
import StakeoutSetupScreen from "../StakeoutSetupScreen.js";
import StakeoutTemplatesScreen from "../StakeoutTemplatesScreen.js";
import { arScreen, pageScreen } from "./screenTypes.js";

export const stakeoutScreens = {
  Stakeout: pageScreen(StakeoutScreen),
  StakeoutSetup: arScreen(StakeoutSetupScreen),
  StakeoutTemplates: pageScreen(StakeoutTemplatesScreen),
  StakeoutLayout: pageScreen(StakeoutLayoutScreen),
  StakeoutGuide: arScreen(StakeoutGuideScreen),
  StakeoutComparison: pageScreen(StakeoutComparisonScreen),
};
