import { eachCell, emptyGrid, heightAt } from "../../geometry/heightGrid/heightGrid.js";
import { meshOfGrid, ringsAbove } from "../../geometry/heightGrid/shapes.js";
import { growRing } from "../../geometry/offset.js";
import { transformScan } from "../../geometry/scans/transformScan.js";
import { simplifyLine } from "../../geometry/simplify.js";
import { transformPoint } from "../../geometry/transform.js";
import { fromPlan } from "../../geometry/vector2.js";
import { dugHeightM, groundAround, insideTopM, levelReachM, placeDig } from "./dig.js";

const MOST_CELLS = 20_000;
const LEAST_GROUND_SHOWN_M = 0.75;
const TOP_EDGE_TOLERANCE_M = 0.01;

/** Seen from above, the ground around a steep dig must be wide enough to hide the outside of its sides. */
const groundShownM = ({ depthM, slopeHV }) => Math.max(LEAST_GROUND_SHOWN_M, depthM * (1 - slopeHV));

const ringsAt = (layout, growthM, heightM) =>
  growRing(layout, growthM).map((ring) => ring.map((corner) => fromPlan(corner, heightM)));

function* topEdgeOf(dig, site, ground) {
  const isLevel = ground.heights.length === 1;
  if (isLevel) return ringsAt(dig.layout, levelReachM(dig), dig.groundHeightM);

  const insideTop = emptyGrid(site);
  yield* eachCell(site, (cell) => {
    insideTop.heights[cell] = insideTopM(dig, site.offsets[cell], site.heights[cell]);
  });
  const rings = ringsAbove(insideTop, 0);
  yield;
  const onGround = ([x, z]) => transformPoint(site.toWorld, [x, heightAt(site, x, z), z]);
  return rings.map((ring) => simplifyLine(ring, TOP_EDGE_TOLERANCE_M).map(onGround)).filter((ring) => ring.length > 2);
}

/**
 * The finished dig with some ground around it: `{ mesh, cutDepthsM, topEdge, bottomEdge, groundHeightM, bottomHeightM }`.
 * `cutDepthsM` has a value for each vertex: negative for fill, and NaN where the ground is untouched.
 * Each edge is a list of rings in space. `ground` comes from `groundOf` or `levelGround`.
 */
export function* asDug(design, ground) {
  const dig = yield* placeDig(design, ground);
  const site = yield* groundAround(design.layout, ground, dig.reachM + groundShownM(design), MOST_CELLS);
  const dug = emptyGrid(site);
  const cutDepthsM = new Float32Array(site.heights.length);
  yield* eachCell(site, (cell) => {
    const groundM = site.heights[cell];
    dug.heights[cell] = dugHeightM(dig, site.offsets[cell], groundM);
    // The vertices just outside get a depth of 0, since they are the top of a vertical side.
    const isUntouched = insideTopM(dig, site.offsets[cell], groundM) < -site.cellM;
    cutDepthsM[cell] = isUntouched ? NaN : groundM - dug.heights[cell];
  });
  return {
    mesh: yield* transformScan(site.toWorld, yield* meshOfGrid(dug)),
    cutDepthsM,
    topEdge: yield* topEdgeOf(dig, site, ground),
    bottomEdge: ringsAt(design.layout, design.workingSpaceM, dig.bottomHeightM),
    groundHeightM: dig.groundHeightM,
    bottomHeightM: dig.bottomHeightM,
  };
}
