import { groupIndices, membersOf } from "../../src/geometry/groups.js";
import { finishJob } from "../../src/utils/jobs.js";

test("indices are listed by their label, and those with none are left out", () => {
  const groups = finishJob(groupIndices([2, 0, -1, 2], 3));

  expect([0, 1, 2].map((label) => [...membersOf(groups, label)])).toEqual([[1], [], [0, 3]]);
});
