import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";

export const orientation = {
  allowTurning: () => unlockAsync(),
  lockUpright: () => lockAsync(OrientationLock.PORTRAIT_UP),
};
