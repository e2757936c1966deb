import { positionOf, turnAndShift } from "../geometry/transform.js";

/** The transform from an anchor's frame to the session's. Tracking can tilt an anchor a little, but a plan is level. */
export const frameOfAnchor = (anchor) => turnAndShift(Math.atan2(-anchor[2], anchor[0]), positionOf(anchor));
