import { TRUE_CORNERS } from "../../../dev/drift/simulateDrift.js";
import { deleteLayout, tapeSpan } from "../../../src/state/stakeout/layouts.js";
import { guideTo, skipTarget } from "../../../src/state/stakeout/targets.js";
import { expectPlaces } from "../../measuring/stakeout/sites.js";
import { withSlab } from "./yard.js";

const statesIn = (record) => record.stakeTargets.map((target) => target.state);

async function withPegs(count) {
  const site = await withSlab();
  const pegs = [];
  while (pegs.length < count) pegs.push(await site.worker.setPeg(site.layoutId));
  return { ...site, pegs };
}

test("someone who follows only the arrows sets the pegs on the true corners", async () => {
  expectPlaces((await withPegs(4)).pegs, TRUE_CORNERS, 0.002);
});

test("a skipped target comes round again after the last", async () => {
  const { app, captureId, worker, layoutId, record } = await withPegs(1);

  await skipTarget(app, captureId, record().stakeTargets[1]);
  await worker.setPeg(layoutId);
  await worker.setPeg(layoutId);

  expect(statesIn(record())).toEqual(["marked", "guiding", "marked", "marked"]);
});

test("a target that is chosen again and then skipped keeps its mark", async () => {
  const { app, captureId, record } = await withPegs(2);
  const before = record().stakeTargets;

  await guideTo(app, captureId, before[0]);
  await skipTarget(app, captureId, before[0]);

  expect(record().stakeTargets).toEqual(before);
});

test("marking a target again drops the taped values that ended on its old peg", async () => {
  const { app, captureId, worker, layoutId, record } = await withPegs(3);
  for (const spanName of ["1–2", "2–3"]) await tapeSpan(app, captureId, { layoutId, spanName, lengthM: 3.5 });

  await guideTo(app, captureId, record().stakeTargets[0]);
  await worker.setPeg(layoutId);

  expect(record().layouts[0].tapedM).toEqual({ "2–3": 3.5 });
});

test("a second layout numbers its points on from the first, and outlives it", async () => {
  const { app, captureId, worker, layoutId, record } = await withSlab();
  await worker.layOut("point_from_line", { lineName: "A", alongM: 2, offsetM: 1 });

  await deleteLayout(app, captureId, layoutId);

  expect(record().stakeTargets).toMatchObject([{ number: 5, template: "point_from_line" }]);
});
