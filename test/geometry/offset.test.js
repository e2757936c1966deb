import { range } from "d3-array";
import { seededRandom } from "../../dev/seededRandom.js";
import { rectangle } from "../../dev/sheetScans.js";
import { growRing, mitredDistanceFrom } from "../../src/geometry/offset.js";
import { pointsAlongRing, signedAreaOf } from "../../src/geometry/polygon.js";
import { rotate2 } from "../../src/geometry/vector2.js";

test("a rectangle grows with square corners, whichever way round it runs", () => {
  const rings = [rectangle(4, 3), rectangle(4, 3).reverse()].flatMap((ring) => growRing(ring, 0.5));

  expect(rings.map(signedAreaOf)).toEqual([expect.closeTo(20), expect.closeTo(20)]);
});

test("a point inside a ring lies at a negative distance", () => {
  expect(mitredDistanceFrom(rectangle(4, 3))(1.75, 0)).toBeCloseTo(-0.25);
});

test.each(range(10))("all of a grown star's outline lies at the distance that it grew (seed %d)", (seed) => {
  const random = seededRandom(seed);
  const star = range(9).map((corner) => rotate2([random.between(1, 4), 0], (2 * Math.PI * corner) / 9));
  const growthM = random.between(0, 1.5);
  const growthTo = mitredDistanceFrom(star);

  const points = growRing(star, growthM).flatMap((ring) => pointsAlongRing(ring, 50));

  expect(points.map((point) => growthTo(...point))).toEqual(points.map(() => expect.closeTo(growthM, 3)));
});
