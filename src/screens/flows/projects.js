import MeasureScreen from "../MeasureScreen.js";
import NewCaptureScreen from "../NewCaptureScreen.js";
import ProcessingScreen from "../ProcessingScreen.js";
import ProjectScreen from "../ProjectScreen.js";
import ProjectsScreen from "../ProjectsScreen.js";
import ResultsScreen from "../ResultsScreen.js";
import SettingsScreen from "../SettingsScreen.js";
import { arScreen, pageScreen } from "./screenTypes.js";

export const projectScreens = {
  Projects: pageScreen(ProjectsScreen),
  Settings: pageScreen(SettingsScreen),
  Project: pageScreen(ProjectScreen),
  NewCapture: pageScreen(NewCaptureScreen),
  Measure: arScreen(MeasureScreen),
  Processing: pageScreen(ProcessingScreen),
  Results: pageScreen(ResultsScreen),
};
