// A flat lawn is a plane too. What marks a terrace, a step or a ramp as built is an edge with a drop beyond it.
import { extent, max, median, quantile, sort } from "d3-array";
import { angleBetweenDeg, toRadians } from "../../geometry/angles.js";
import { findPlanes } from "../../geometry/fits/planeFinder.js";
import { heightAt, keepCells } from "../../geometry/heightGrid/heightGrid.js";
import { cellsInside } from "../../geometry/heightGrid/marks.js";
import { growRing } from "../../geometry/offset.js";
import { ringContains } from "../../geometry/polygon.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { uniteShapes } from "../../geometry/shapes.js";
import { distanceInPlan, fromPlan, toPlan } from "../../geometry/vector2.js";
import { UP } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { contoursOfGround } from "./contours.js";
import { lowestLayersOf, withoutStandingThings } from "./ground.js";
import { edgesAround } from "./planeEdges.js";
import { outlineOfPlane } from "./planeOutline.js";

// Fine enough for a tread between its rounded edges.
const PLANE_SEARCH = { cellM: 0.1, toleranceM: 0.025, leastAreaM2: 0.1 };

const KINDS = ["wall", "terrace", "step", "ramp"];
const WALL = { mostLeanDeg: 15, leastHeightM: 0.35, leastLengthM: 0.8 };
const TERRACE = { mostSlopeDeg: 4 };
const STEP = { mostSlopeDeg: 8, mostWidthM: 0.6, mostRiseM: 0.3, mostFlushShare: 0.4 };
const RAMP = { mostSlopeDeg: 20, mostWidthM: 2.5 };
const ROUGHEST_PAVING_M = 0.011;

const LEAST_DROPPING_SHARE = 0.15;
const FRONT_DROPS_SHARE = 0.25;
const SAME_DROP_M = 0.04;

// Contours keep this far from what is built, whose rounded foot would crowd them.
const CLEARANCE_M = 0.15;

const slopeDegOf = (plane) => angleBetweenDeg(plane.normal, UP);
const placeOf = (plane) => ({ centre: plane.centre, normal: plane.normal, slopeDeg: slopeDegOf(plane) });

// A step drops one rise at its front, and more at its open ends.
function riseOfStep(dropsM) {
  const frontM = quantile(dropsM, FRONT_DROPS_SHARE);
  return median(dropsM.filter((dropM) => dropM < frontM + SAME_DROP_M));
}

function* asWall(surface, plane) {
  const { outline, areaM2, sidesM } = yield* outlineOfPlane(surface, plane, { isUpright: true });
  const [lengthM, heightM] = sidesM;
  if (lengthM < WALL.leastLengthM || heightM < WALL.leastHeightM) return null;
  return { kind: "wall", ...placeOf(plane), outline, areaM2, lengthM, widthM: null, heightM };
}

/** A slab is a plane that one could walk on, outlined and measured. It may yet turn out to be ground. */
function* asSlab(surface, plane) {
  const { outline, areaM2, sidesM } = yield* outlineOfPlane(surface, plane, { isUpright: false });
  const [widthM, lengthM] = sort(sidesM);
  return { ...placeOf(plane), outline, areaM2, lengthM, widthM, rmsM: plane.rmsM };
}

const isTread = (slab) => slab.widthM <= STEP.mostWidthM && slab.slopeDeg <= STEP.mostSlopeDeg;

/** The ground shows through an open stair, so the treads just under a tread are asked before it. */
function heightsBeside(tread, slabs, lowest) {
  const isJustUnder = ({ centre }) => centre[1] < tread.centre[1] && tread.centre[1] - centre[1] <= STEP.mostRiseM;
  const isBeside = (slab) => distanceInPlan(slab.centre, tread.centre) <= slab.lengthM + tread.lengthM;
  const lowerTreads = slabs
    .filter((slab) => isTread(slab) && isJustUnder(slab) && isBeside(slab))
    .map((slab) => ({ ring: slab.outline.map(toPlan), heightM: slab.centre[1] }));
  return (x, z) => lowerTreads.find(({ ring }) => ringContains(ring, x, z))?.heightM ?? heightAt(lowest, x, z);
}

function asStep(tread, slabs, lowest) {
  // A tread is too narrow to show its own fall between its rounded edges, so it is taken as level.
  const outline = tread.outline.map((corner) => fromPlan(toPlan(corner), tread.centre[1]));
  const level = { ...tread, outline, normal: UP, slopeDeg: null };
  const { dropsM, droppingShare, flushShare } = edgesAround(level, heightsBeside(tread, slabs, lowest));
  if (droppingShare < LEAST_DROPPING_SHARE || flushShare > STEP.mostFlushShare) return null;
  const heightM = riseOfStep(dropsM);
  return heightM <= STEP.mostRiseM ? { kind: "step", ...level, heightM } : null;
}

/** A ramp's length is the side that climbs, also where that is the shorter one. */
function asRamp(slab) {
  const [footM, topM] = extent(slab.outline, (corner) => corner[1]);
  const climbM = (topM - footM) / Math.sin(toRadians(slab.slopeDeg));
  const [lengthM, widthM] = sort([slab.lengthM, slab.widthM], (sideM) => Math.abs(sideM - climbM));
  return { kind: "ramp", ...slab, lengthM, widthM, heightM: lengthM * Math.sin(toRadians(slab.slopeDeg)) };
}

function asTerraceOrRamp(slab, lowest) {
  if (slab.widthM <= STEP.mostWidthM || slab.rmsM > ROUGHEST_PAVING_M) return null;
  const { dropsM, droppingShare } = edgesAround(slab, (x, z) => heightAt(lowest, x, z));
  if (droppingShare < LEAST_DROPPING_SHARE) return null;
  if (slab.slopeDeg <= TERRACE.mostSlopeDeg) return { kind: "terrace", ...slab, heightM: median(dropsM) };
  return slab.widthM <= RAMP.mostWidthM ? asRamp(slab) : null;
}

function* builtPlanesOf(scan, lowest) {
  const surface = yield* stage(0, 0.15, surfaceOf(scan));
  const built = [];
  const slabs = [];
  for (const plane of yield* stage(0.15, 0.8, findPlanes(surface, PLANE_SEARCH))) {
    const slopeDeg = slopeDegOf(plane);
    if (Math.abs(slopeDeg - 90) <= WALL.mostLeanDeg) built.push(yield* stage(0.9, 0.9, asWall(surface, plane)));
    if (slopeDeg <= RAMP.mostSlopeDeg) slabs.push(yield* stage(0.9, 0.9, asSlab(surface, plane)));
  }
  for (const slab of slabs) {
    built.push(isTread(slab) ? asStep(slab, slabs, lowest) : asTerraceOrRamp(slab, lowest));
    yield;
  }
  return sort(
    built.filter(Boolean),
    (plane) => KINDS.indexOf(plane.kind),
    (plane) => plane.centre[1],
  );
}

function* groundBetween(planes, lowest) {
  const ground = yield* withoutStandingThings(lowest);
  const paved = planes.filter((plane) => plane.kind !== "wall").map((plane) => plane.outline.map(toPlan));
  const withClearance = paved.flatMap((ring) => growRing(ring, CLEARANCE_M));
  const isPaved = yield* cellsInside(ground, uniteShapes(withClearance, []));
  const unpaved = yield* keepCells(ground, (cell) => !isPaved[cell]);
  return unpaved.seen.includes(1) ? unpaved : ground;
}

/**
 * What is built on a site, and the ground between: `{ planes, contours }`, with `contours` as `contoursOf` gives them.
 * A plane is `{ kind, outline, centre, normal, slopeDeg, areaM2, lengthM, widthM, heightM, levelM }`:
 * - `kind` is "wall", "terrace", "step" or "ramp". They come in that order, and each kind from the lowest up.
 * - `outline` is a ring of points in space. `widthM` is a step's depth, and null for a wall. A step's `slopeDeg` is null.
 * - `heightM` is a wall's own height, a ramp's rise, or how far a terrace or step stands over what lies beside it.
 * - `levelM` is over the contours' datum: a wall's top, or the middle of anything else.
 */
export function* measureSite(scan, unitSystem) {
  const layers = yield* stage(0, 0.2, lowestLayersOf(scan));
  if (!layers) throw new Refusal("terrain.noGround");
  const lowest = layers.lower;
  const planes = yield* stage(0.2, 0.75, builtPlanesOf(scan, lowest));
  const ground = yield* stage(0.75, 0.8, groundBetween(planes, lowest));
  const contours = yield* stage(0.8, 1, contoursOfGround(ground, unitSystem));
  const topOf = ({ kind, outline, centre }) => (kind === "wall" ? max(outline, (corner) => corner[1]) : centre[1]);
  return { planes: planes.map((plane) => ({ ...plane, levelM: topOf(plane) - contours.datumM })), contours };
}
