import { edgesOf } from "../../../../src/geometry/polygon.js";
import { tidyOutline } from "../../../../src/measuring/rooms/finding/tidyOutline.js";
import { finishJob } from "../../../../src/utils/jobs.js";

test("a kink of 10 cm near a corner is not a wall of its own", () => {
  const corners = [
    [0, 0],
    [0.4, -0.1],
    [4, 0],
    [4, 3],
    [0, 3],
  ];
  const sides = edgesOf(corners).map(([start, end]) => ({ start, end, faces: [] }));

  expect(finishJob(tidyOutline(sides))).toHaveLength(4);
});
