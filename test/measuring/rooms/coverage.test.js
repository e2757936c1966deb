import { box } from "../../../dev/scenes/shapes.js";
import { summariseCoverage } from "../../../src/measuring/rooms/coverage.js";
import { coverageOfBlock } from "../../../src/measuring/rooms/coverageCells.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { scanOf, shellOf, STANDPOINT } from "../../support/roomScans.js";

const blockWithout = (isMissed) => finishJob(coverageOfBlock(scanOf(shellOf(), { isMissed })));
const summaryOf = (...blocks) => finishJob(summariseCoverage(blocks, STANDPOINT));

test("before the first block, everything is missing", () => {
  expect(summaryOf()).toMatchObject({
    progress: 0,
    missing: [{ kind: "floor" }, { kind: "wall" }, { kind: "ceiling" }],
  });
});

test("two halves make a whole room", () => {
  expect(
    summaryOf(
      blockWithout(([x]) => x > 2),
      blockWithout(([x]) => x <= 2),
    ),
  ).toMatchObject({ progress: 1, missing: [] });
});

test("an unscanned ceiling is asked for", () => {
  expect(summaryOf(blockWithout(([, y]) => y > 2.2)).missing).toEqual([{ kind: "ceiling" }]);
});

test("an unscanned wall is asked for by its direction", () => {
  expect(summaryOf(blockWithout(([x]) => x > 3.9)).missing).toEqual([
    { kind: "wall", direction: [expect.closeTo(1, 1), expect.closeTo(0, 0.5)] },
  ]);
});

test("the side of a soffit does not pass for the wall behind it", () => {
  const scan = scanOf([...shellOf(), ...box([0, 2.25, 0], [4, 2.5, 0.6])], { isMissed: ([, , z]) => z < 0.1 });

  expect(summaryOf(finishJob(coverageOfBlock(scan))).missing).toMatchObject([{ kind: "wall" }]);
});
