import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// A screen that may dim is no reason to stop a scan.
const carryOn = () => {};

export const keepAwake = {
  start: (tag) => activateKeepAwakeAsync(tag).catch(carryOn),
  stop: (tag) => deactivateKeepAwake(tag).catch(carryOn),
};
