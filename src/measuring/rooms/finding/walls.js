// Turns the sides of an outline into a room's walls: seen, inferred or open.
import { pairs, sum } from "d3-array";
import { distanceAlongLine, gapsBetweenSpans, pointOnLine } from "../../../geometry/lines.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { lineOfWall, wallLengthM } from "../room.js";
import { ROUNDED_EDGE_M, WIDEST_DOOR_M } from "./buildingSizes.js";
import { isFloorAt, isSeen, shareAlong } from "./planView.js";
import { stretchOfLine } from "./stretches.js";

const LEAST_SEEN_SHARE = 0.3;
const LEAST_BLIND_GAP_M = 0.8;
const LEAST_STUB_M = 0.25;
// Floor at both these depths behind a side runs on across it. The next room's floor would show only at the second.
const THRESHOLD_DEPTHS_M = [0.05, 0.35];

/** The parts `[fromM, toM]` of a side along which no wall stands or hangs. */
function gapsIn(side) {
  const line = lineOfWall(side);
  const spans = side.faces
    .filter((face) => face.kind !== "doubtful")
    .map((face) => [distanceAlongLine(line, face.start), distanceAlongLine(line, face.end)]);
  return gapsBetweenSpans(spans, wallLengthM(side));
}

export function seenShareOf(sides) {
  return 1 - sum(sides.flatMap(gapsIn), ([fromM, toM]) => toM - fromM) / sum(sides, wallLengthM);
}

/** Whether a gap runs where neither floor nor ceiling was scanned, so that the room may have another shape there. */
function isBlind(plan, gap) {
  return (
    wallLengthM(gap) > LEAST_BLIND_GAP_M &&
    shareAlong(plan, gap, ROUNDED_EDGE_M, (cell) => isSeen(plan, cell)) < LEAST_SEEN_SHARE
  );
}

function wallsOfSide(plan, side) {
  const line = lineOfWall(side);
  const lengthM = wallLengthM(side);
  const floorRunsOn = (stretch) => THRESHOLD_DEPTHS_M.every((behindM) => isFloorAt(plan, stretch, -behindM));
  const gaps = gapsIn(side);
  const blindGaps = gaps.filter((gap) => isBlind(plan, stretchOfLine(line, ...gap)));
  const passages = gaps.filter(
    ([fromM, toM]) => toM - fromM > WIDEST_DOOR_M && floorRunsOn(stretchOfLine(line, fromM, toM)),
  );
  const cutsM = passages.flat().filter((alongM) => alongM > LEAST_STUB_M && alongM < lengthM - LEAST_STUB_M);
  const points = [side.start, ...cutsM.map((alongM) => pointOnLine(line, alongM)), side.end];

  return pairs([0, ...cutsM, lengthM]).map(([fromM, toM], index) => {
    const stretch = { start: points[index], end: points[index + 1] };
    const unseenM = sum(gaps, (gap) => Math.max(0, Math.min(toM, gap[1]) - Math.max(fromM, gap[0])));
    const isUnseen = unseenM > (1 - LEAST_SEEN_SHARE) * (toM - fromM);
    const open = isUnseen && floorRunsOn(stretch);
    return {
      ...stretch,
      inferred: !open && (isUnseen || blindGaps.some((gap) => gap[0] < toM && gap[1] > fromM)),
      open,
    };
  });
}

export function* wallsOfSides(plan, sides) {
  const walls = yield* mapInSteps(sides, (side) => wallsOfSide(plan, side));
  return walls.flat().map((wall, index) => ({ id: `wall-${index + 1}`, ...wall }));
}
