import { SETTING_RULES } from "../settings.js";

export const EXCAVATION_RULES = {
  depthM: { quantity: "length", above: 0, most: 100 },
  workingSpaceM: { quantity: "length", least: 0, most: 100 },
  slopeHV: { quantity: "factor", least: 0, most: 10 },
  bulkFactor: { quantity: "factor", least: 1, most: 2 },
  truckCapacityM3: SETTING_RULES.truckCapacityM3,
};
