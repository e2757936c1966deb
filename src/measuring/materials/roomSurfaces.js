import { sum } from "d3-array";
import { gapsBetweenSpans } from "../../geometry/lines.js";
import { isAtMost } from "../../utils/limits.js";
import { sizesOfCeiling } from "../rooms/ceilings.js";
import { openingsIn, solidWallsOf, wallLengthM } from "../rooms/room.js";
import { sizesOfWall } from "../rooms/wallProfile.js";

// Under a sill this low there is no room for a skirting board.
const FLOOR_LEVEL_M = 0.05;

const breaksSkirting = ({ kind, sillM }) => kind === "door" || isAtMost(sillM, FLOOR_LEVEL_M);

function skirtingAlongM(room, wall) {
  const breaks = openingsIn(room, wall).filter(breaksSkirting);
  const spans = breaks.map(({ offsetM, widthM }) => [offsetM, offsetM + widthM]);
  return sum(gapsBetweenSpans(spans, wallLengthM(wall)), ([fromM, toM]) => toM - fromM);
}

export const skirtingLengthM = (room) => sum(solidWallsOf(room), (wall) => skirtingAlongM(room, wall));

/** The walls, less their doors and windows. */
export const wallAreaM2 = (room) => sum(solidWallsOf(room), (wall) => sizesOfWall(room, wall).netAreaM2);

/** Along the slopes, and with the undersides of soffits. */
export const ceilingAreaM2 = (room) => sum(room.ceilings, (ceiling) => sizesOfCeiling(room, ceiling).trueAreaM2);
