import PlanScreen from "../PlanScreen.js";
import { turningScreen } from "./screenTypes.js";

export const planScreens = { Plan: turningScreen(PlanScreen) };
