import { extent, max } from "d3-array";
import { areaOf, ringContains } from "../../../src/geometry/polygon.js";
import { add2, rotate2, toPlan } from "../../../src/geometry/vector2.js";
import { pointAt } from "../../../src/geometry/vector3.js";
import { asDug } from "../../../src/measuring/excavation/asDug.js";
import { levelGround } from "../../../src/measuring/excavation/dig.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { SLAB, yard } from "./digs.js";

test("on level ground the bottom edge holds 20 m² and the top edge 42 m²", () => {
  const { bottomEdge, topEdge } = finishJob(asDug(SLAB, levelGround(0)));

  const areasM2 = [...bottomEdge, ...topEdge].map((ring) => areaOf(ring.map(toPlan)));

  expect(areasM2).toEqual([expect.closeTo(20), expect.closeTo(42)]);
});

test("the top edge lies farther out uphill than downhill", () => {
  const { topEdge } = finishJob(asDug(SLAB, yard({ heightAt: (x) => 0.1 * x })));

  expect(extent(topEdge[0], ([x]) => x)).toEqual([expect.closeTo(-3.5 / 1.1), expect.closeTo(3.5 / 0.9)]);
});

test("the deepest cut in the mesh is the design's depth", () => {
  expect(max(finishJob(asDug(SLAB, levelGround(-1.5))).cutDepthsM)).toBeCloseTo(1);
});

test("a turned layout with upright sides is dug inside itself and nowhere else", () => {
  const layout = SLAB.layout.map((corner) => add2(rotate2(corner, 0.6), [7, -2]));

  const { mesh, cutDepthsM } = finishJob(asDug({ layout, depthM: 1, workingSpaceM: 0, slopeHV: 0 }, levelGround(0)));

  const misplaced = cutDepthsM.filter((_depthM, vertex) => {
    const [x, y, z] = pointAt(mesh.positions, vertex);
    return y !== (ringContains(layout, x, z) ? -1 : 0);
  });
  expect(misplaced).toHaveLength(0);
});
