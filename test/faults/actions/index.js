// Every action that saves. Each is done `on` a sample by `act(context, arranged)`, after `arrange(context)` and with
// the camera on if it `needsCamera`. Done twice at once it counts once, unless it `repeats`.
// One that `isQuiet` is not asked for by the user, so it may come to nothing without being refused.
import { startSession } from "../samples.js";
import { ANALYSIS_ACTIONS } from "./analyses.js";
import { CAMERA_ACTIONS, MEASURING_ACTIONS, PROJECT_ACTIONS } from "./projects.js";
import { ELEMENT_ACTIONS, ROOM_ACTIONS, SCANNING_ACTIONS } from "./scans.js";
import { STAKEOUT_ACTIONS } from "./stakeout.js";

export const ACTIONS = [
  ...PROJECT_ACTIONS,
  ...MEASURING_ACTIONS,
  ...CAMERA_ACTIONS,
  ...SCANNING_ACTIONS,
  ...ROOM_ACTIONS,
  ...ELEMENT_ACTIONS,
  ...ANALYSIS_ACTIONS,
  ...STAKEOUT_ACTIONS,
];

/** An app that is about to do the action, which `act()` does. */
export async function readyFor({ sample, needsCamera, arrange, act }) {
  const context = await sample();
  if (needsCamera) await startSession(context);
  const arranged = await arrange?.(context);
  return { ...context, act: async () => act(context, arranged) };
}
