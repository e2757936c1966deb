import { elementScreens } from "./elements.js";
import { excavationScreens } from "./excavation.js";
import { materialScreens } from "./materials.js";
import { modelScreens } from "./models.js";
import { photoScreens } from "./photos.js";
import { planScreens } from "./plans.js";
import { projectScreens } from "./projects.js";
import { roomScreens } from "./rooms.js";
import { smallObjectScreens } from "./smallObject.js";
import { stakeoutScreens } from "./stakeout.js";

export const SCREENS = {
  ...projectScreens,
  ...roomScreens,
  ...planScreens,
  ...materialScreens,
  ...stakeoutScreens,
  ...excavationScreens,
  ...modelScreens,
  ...elementScreens,
  ...photoScreens,
  ...smallObjectScreens,
};
