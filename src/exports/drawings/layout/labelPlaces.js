// The places that a label may take, best first. A place is `{ box }`, and a far one has a `leader` line to its point.
import { cross } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { ringContains } from "../../../geometry/polygon.js";
import { cross2, dot2, moveAlong2, normalize2, perpendicular2, rotate2 } from "../../../geometry/vector2.js";
import { reachOf, RIGHT, UP } from "./boxes.js";
import { SYMBOL_RADIUS_PT } from "./symbols.js";
import { readableDirection } from "./textBlock.js";

// In widths and heights of the label, which still covers its point.
const NUDGES = cross([0, 0.25, -0.25, 0.5, -0.5], [0, 0.25, -0.25, 0.5, -0.5]);
// Close to a line, clear of a mark on the point, and clear of a mark that stands out from it.
const GAPS_PT = [2.5, SYMBOL_RADIUS_PT + 2, 2 * SYMBOL_RADIUS_PT + 2];
const SLIDES = [0, 0.25, -0.25, 0.5, -0.5, 0.75, -0.75, 1, -1];
const TURNS_DEG = [0, 45, -45, 90, -90, 135, -135, 180];
const LEADER_TURNS_DEG = [0, 30, -30, 60, -60, 90, -90, 120, -120, 150, -150, 180];
const LEADER_LENGTHS_PT = [16, 26, 40, 60];
// A room must have its name, even if that lies outside the house.
const HEADING_LEADER_LENGTHS_PT = [...LEADER_LENGTHS_PT, 90, 130, 180];

function boxOf({ point, angleDeg = 0 }, { widthM, heightM }) {
  return { centre: point, direction: readableDirection(rotate2(RIGHT, toRadians(angleDeg))), widthM, heightM };
}

const moved = (box, way, distanceM) => ({ ...box, centre: moveAlong2(box.centre, way, distanceM) });
const turned = (direction, turnDeg) => rotate2(normalize2(direction), toRadians(turnDeg));

function* boxesOverPoint(box) {
  for (const [along, across] of NUDGES) {
    yield moved(moved(box, box.direction, along * box.widthM), perpendicular2(box.direction), across * box.heightM);
  }
}

function* boxesBesidePoint(box, { towards, slideM }, metresPerPt) {
  const beside = (way, gapPt) => moved(box, way, gapPt * metresPerPt + reachOf(box, way));
  if (!slideM) {
    for (const [turnDeg, gapPt] of cross(TURNS_DEG, GAPS_PT)) yield beside(turned(towards, turnDeg), gapPt);
    return;
  }
  const way = normalize2(towards);
  const sideways = perpendicular2(way);
  const playM = Math.max(0, slideM - reachOf(box, sideways));
  for (const [gapPt, slide] of cross(GAPS_PT, SLIDES)) yield moved(beside(way, gapPt), sideways, slide * playM);
}

export function* nearPlacesOf(label, block) {
  const centred = boxOf(label, block);
  for (const box of label.towards ? boxesBesidePoint(centred, label, block.metresPerPt) : boxesOverPoint(centred)) {
    if (!label.within || ringContains(label.within, ...box.centre)) yield { box };
  }
}

export function* farPlacesOf(label, block) {
  const { point, towards } = label;
  const { widthM, heightM, metresPerPt } = block;
  const centred = boxOf(label, block);
  const { direction } = centred;
  const lengthsPt = label.heading ? HEADING_LEADER_LENGTHS_PT : LEADER_LENGTHS_PT;
  for (const [lengthPt, turnDeg] of cross(lengthsPt, LEADER_TURNS_DEG)) {
    const way = turned(towards ?? UP, turnDeg);
    const leader = [towards ? SYMBOL_RADIUS_PT : 0, lengthPt].map((pt) => moveAlong2(point, way, pt * metresPerPt));
    const toEdgeM = Math.min(widthM / Math.abs(dot2(way, direction)), heightM / Math.abs(cross2(way, direction))) / 2;
    yield { box: moved(centred, way, lengthPt * metresPerPt + toEdgeM), leader };
  }
}
