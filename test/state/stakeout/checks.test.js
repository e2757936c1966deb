import { CONTROL_PLACES, simulateDrift, TRUE_CORNERS } from "../../../dev/drift/simulateDrift.js";
import { add2, distance2 } from "../../../src/geometry/vector2.js";
import { accuracyOf } from "../../../src/measuring/stakeout/accuracy.js";
import { checkControlPoint, correctSite } from "../../../src/state/stakeout/checks.js";
import { addControlPoint } from "../../../src/state/stakeout/setup.js";
import { isCheckDue, isDriftChecked } from "../../../src/state/stakeout/visit.js";
import { expectPlaces, refusal } from "../../measuring/stakeout/sites.js";
import { tick } from "../../support/testApp.js";
import { gatherDrift, shownCorners, withSlab } from "./yard.js";

const FIVE_CM_OFF = add2(CONTROL_PLACES[0], [0.05, 0]);

async function driftedAndChecked() {
  const site = await withSlab();
  gatherDrift(site);
  for (const place of CONTROL_PLACES) await site.worker.sight(place, checkControlPoint);
  return site;
}

test("a check alone leaves the layout where drift has taken it", async () => {
  const site = await driftedAndChecked();

  expect(distance2(shownCorners(site)[0], TRUE_CORNERS[0])).toBeGreaterThan(0.03);
});

test("a correction from two points puts the layout back on its true corners", async () => {
  const site = await driftedAndChecked();

  await correctSite(site.app, site.captureId);

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.005);
});

test("correcting after each of two checks does as well as correcting once", async () => {
  const site = await withSlab();
  gatherDrift(site);

  for (const place of CONTROL_PLACES) {
    await site.worker.sight(place, checkControlPoint);
    await correctSite(site.app, site.captureId);
  }

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.005);
});

test("the layout stays on its marks when a pose jump follows a correction", async () => {
  const site = await driftedAndChecked();
  await correctSite(site.app, site.captureId);

  site.simulator.jumpPose();

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.005);
});

test("a correction that is taken twice counts once", async () => {
  const site = await driftedAndChecked();

  await correctSite(site.app, site.captureId);
  await correctSite(site.app, site.captureId);

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.005);
});

test("a correction is refused when tracking has mended the drift since the check", async () => {
  const site = await driftedAndChecked();

  site.simulator.jumpPose();

  await expect(correctSite(site.app, site.captureId)).rejects.toThrow(refusal("checkAgain"));
});

test("a check from before a pose jump gives the next one no false turn", async () => {
  const site = await driftedAndChecked();
  site.simulator.jumpPose();

  await site.worker.sight(CONTROL_PLACES[0], checkControlPoint);
  await correctSite(site.app, site.captureId);

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.005);
});

test("the estimate keeps the measured deviation after a correction", async () => {
  const { app, captureId, worker, record } = await withSlab();
  await worker.sight(FIVE_CM_OFF, checkControlPoint);

  await correctSite(app, captureId);

  expect(accuracyOf(record()).driftM).toBeCloseTo(0.05, 2);
});

test("a mark gets the drift that the next check finds, and not that of later ones", async () => {
  const { worker, layoutId, record } = await withSlab();
  await worker.setPeg(layoutId);

  await worker.sight(FIVE_CM_OFF, checkControlPoint);
  await worker.sight(CONTROL_PLACES[0], checkControlPoint);

  expect(record().stakeTargets.map((target) => target.driftM)).toEqual([expect.closeTo(0.05, 2), null, null, null]);
});

test("a check after a pose jump does not vouch for a mark from before it", async () => {
  const { worker, layoutId, simulator, record } = await withSlab();
  await worker.setPeg(layoutId);
  simulator.jumpPose();

  await worker.sight(CONTROL_PLACES[0], checkControlPoint);

  expect(record().stakeTargets[0].driftM).toBeNull();
});

test("a control point is refused after a long unchecked walk, whose drift it would hide", async () => {
  const site = await withSlab();
  gatherDrift(site);

  await expect(site.worker.sight([3, 5], addControlPoint)).rejects.toThrow(refusal("controlTooLate"));
});

test.each([
  [9.4, false],
  [10.2, true],
])("after a check and %d m of walking, that another is due is %s", async (wayM, isDue) => {
  const { app, worker } = await withSlab();
  await worker.sight(CONTROL_PLACES[0], checkControlPoint);

  worker.walkTo(add2(worker.standing(), [wayM, 0]));

  expect(isCheckDue(app.siteVisit.getState())).toBe(isDue);
});

test("after an interruption, drift is unchecked again", async () => {
  const site = await driftedAndChecked();

  site.simulator.setFaults({ interrupted: true });
  await tick(site);

  expect(isDriftChecked(site.app.siteVisit.getState())).toBe(false);
});

test("with aiming noise and drift, corrections at least halve the pegs' true RMS error", async () => {
  const withoutM = await simulateDrift(8, { corrects: false });
  const withM = await simulateDrift(8, { corrects: true });

  expect(withM).toBeLessThanOrEqual(withoutM / 2);
});
