// Doors and windows are found by their reveals. The sensor's labels only add those that lie flush with the wall.
import { FACE_CLASS } from "../../../geometry/mesh.js";
import { mapJobs } from "../../../utils/jobs.js";
import { wallLengthM } from "../room.js";
import { LOWEST_DOOR_M, WIDEST_DOOR_M } from "./buildingSizes.js";
import { depthOfJambs, depthToFilling, placesAround, revealsOf } from "./reveals.js";
import { boxesAround, shareOfBox, widenToWall } from "./wallBoxes.js";
import { isOpen, isSolid, mapWall, solidAreaM2 } from "./wallMap.js";
import { placesOf } from "./wallView.js";

const LEAST_SIZES = { door: { widthM: 0.5, heightM: 1.5 }, window: { widthM: 0.3, heightM: 0.3 } };
// Someone who keeps the phone low still shows this much of a doorway.
const LEAST_SEEN_DOORWAY_M = 0.9;
const HIGHEST_THRESHOLD_M = 0.2;
const LOWEST_WINDOW_HEAD_M = 1;
const LEAST_LABELLED_M = 0.5;
const LEAST_LABELLED_SHARE = 0.7;
const AGREEING_SHARE = 0.3;
const HARDLY_ANY_SHARE = 0.1;
const MOST_PLACES = 6000;

const labelledShare = (map, box, kind) => shareOfBox(map, box, (cell) => map.labels[cell] === FACE_CLASS[kind]);

function openingIn(wall, kind, box) {
  const offsetM = Math.max(0, box.leftM);
  const sillM = kind === "door" ? 0 : box.bottomM;
  const widthM = Math.min(wallLengthM(wall), box.rightM) - offsetM;
  return { kind, wallId: wall.id, offsetM, widthM, heightM: box.topM - sillM, sillM };
}

function kindOf(map, box, reveals) {
  if (box.bottomM < HIGHEST_THRESHOLD_M) return "door";
  const isFootHidden =
    reveals.bottomM === null &&
    shareOfBox(map, { ...box, bottomM: 0, topM: box.bottomM }, (cell) => isSolid(map, cell)) < HARDLY_ANY_SHARE;
  const isDoorSized = box.rightM - box.leftM < WIDEST_DOOR_M && box.topM > LOWEST_DOOR_M;
  return isFootHidden && isDoorSized && labelledShare(map, box, "window") < HARDLY_ANY_SHARE ? "door" : "window";
}

/** A door needs two of its three reveals and a window three of its four, or one fewer where the labels agree. */
function isBelievable(map, box, reveals, { kind, widthM, heightM, sillM }) {
  const edges = kind === "door" ? ["leftM", "rightM", "topM"] : Object.keys(reveals);
  const unseenCount = edges.filter((edge) => reveals[edge] === null).length;
  const leastHeightM = kind === "door" && reveals.topM === null ? LEAST_SEEN_DOORWAY_M : LEAST_SIZES[kind].heightM;
  const isLargeEnough =
    widthM >= LEAST_SIZES[kind].widthM && heightM >= leastHeightM && sillM + heightM > LOWEST_WINDOW_HEAD_M;
  const hasWallAround = widthM <= WIDEST_DOOR_M || solidAreaM2(map) > HARDLY_ANY_SHARE * widthM * heightM;
  return isLargeEnough && hasWallAround && unseenCount <= (labelledShare(map, box, kind) > AGREEING_SHARE ? 2 : 1);
}

/** A missed patch on a reveal cuts a rough box short, so an edge with no reveal looks on as far as the wall. */
function* settleOnReveals(map, allPlaces, rough) {
  function* lookAt(box) {
    yield;
    const places = placesAround(allPlaces, box);
    yield;
    return { box, places, reveals: yield* revealsOf(places, box) };
  }
  let best = yield* lookAt(rough);
  for (const edge of Object.keys(rough)) {
    if (best.reveals[edge] !== null) continue;
    const wider = yield* lookAt(widenToWall(map, best.box, edge));
    if (wider.reveals[edge] !== null) best = wider;
  }
  const edges = Object.entries(best.box).map(([edge, roughM]) => [edge, best.reveals[edge] ?? roughM]);
  return { ...best, box: Object.fromEntries(edges) };
}

function* recessedOpenings(plan, wall, map) {
  const roughBoxes = yield* boxesAround(map, (cell) => isOpen(map, cell));
  if (roughBoxes.length === 0) return [];
  const allPlaces = yield* placesOf(plan, wall, map.setBack, MOST_PLACES);

  const openings = [];
  for (const rough of roughBoxes) {
    const { box, reveals, places } = yield* settleOnReveals(map, allPlaces, rough);
    const opening = openingIn(wall, kindOf(map, box, reveals), box);
    if (!isBelievable(map, box, reveals, opening)) continue;
    const isDoor = opening.kind === "door";
    const depthM = depthToFilling(places, box) ?? (isDoor ? depthOfJambs(places, box) : null);
    const isFootSeen = isDoor ? places.some((place) => place.heightM < HIGHEST_THRESHOLD_M) : reveals.bottomM !== null;
    const inferred = !isFootSeen || [reveals.leftM, reveals.rightM, reveals.topM].includes(null);
    openings.push({ ...opening, depthM, inferred });
    yield;
  }
  return openings;
}

function* flushOpenings(wall, map, kind) {
  const boxes = yield* boxesAround(map, (cell) => map.labels[cell] === FACE_CLASS[kind]);
  const leastHeightM = Math.max(LEAST_LABELLED_M, LEAST_SIZES[kind].heightM);
  return boxes
    .filter((box) => box.rightM - box.leftM >= LEAST_LABELLED_M && box.topM - box.bottomM >= leastHeightM)
    .filter((box) => labelledShare(map, box, kind) > LEAST_LABELLED_SHARE)
    .map((box) => ({ ...openingIn(wall, kind, box), depthM: null, inferred: true }));
}

function overlap(a, b) {
  const meet = (start, size) => a[start] < b[start] + b[size] && b[start] < a[start] + a[size];
  return meet("offsetM", "widthM") && meet("sillM", "heightM");
}

function* openingsOfWall(plan, wall) {
  const map = yield* mapWall(plan, wall);
  const found = yield* recessedOpenings(plan, wall, map);
  if (plan.surface.classes) {
    found.push(...(yield* flushOpenings(wall, map, "door")), ...(yield* flushOpenings(wall, map, "window")));
  }
  const openings = [];
  for (const opening of found) {
    if (!openings.some((known) => overlap(known, opening))) openings.push(opening);
  }
  return openings.sort((a, b) => a.offsetM - b.offsetM);
}

export function* findOpenings(plan, walls) {
  const roomy = walls.filter((wall) => !wall.open && wallLengthM(wall) > LEAST_SIZES.window.widthM);
  const openings = yield* mapJobs(roomy, (wall) => openingsOfWall(plan, wall));
  return openings.flat().map((opening, index) => ({ id: `opening-${index + 1}`, ...opening }));
}
