import { IDENTITY } from "../../../src/geometry/transform.js";
import { pointsInViewById } from "../../../src/measuring/tools/snapshots.js";

// It shows x and y from -1 to 1.
const VIEW = { viewProjection: IDENTITY, width: 100, height: 100 };
const acrossAt = (y) => [-3, 3].map((x) => [x, y, 0]);

test("a line that crosses a picture belongs to it, and one that passes it does not", () => {
  const items = [
    { id: "crossing", points: acrossAt(0) },
    { id: "passing", points: acrossAt(2) },
  ];

  expect(Object.keys(pointsInViewById(VIEW, items))).toEqual(["crossing"]);
});
