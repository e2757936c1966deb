import { CONTROL_PLACES, TRUE_CORNERS } from "../../../dev/drift/simulateDrift.js";
import { YARD } from "../../../dev/scenes/yard.js";
import { heightAt, isSeenAt } from "../../../src/geometry/heightGrid/heightGrid.js";
import { fromPlan } from "../../../src/geometry/vector2.js";
import { groundOf } from "../../../src/measuring/terrain/ground.js";
import { checkControlPoint, correctSite } from "../../../src/state/stakeout/checks.js";
import { loadGround } from "../../../src/state/stakeout/ground.js";
import { acceptNewPins, pinLineAgain, startProvisionalSession } from "../../../src/state/stakeout/resuming.js";
import { intoFrame, siteFrameOf } from "../../../src/state/stakeout/siteFrame.js";
import { beginVisit, isDriftChecked } from "../../../src/state/stakeout/visit.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { expectPlaces, kerbPlaces } from "../../measuring/stakeout/sites.js";
import { openCamera, tick } from "../../support/testApp.js";
import { gatherDrift, shownCorners, withSlab } from "./yard.js";

const FRAMES_TO_RELOCALISE = 6;
const OTHER_STRETCHES = kerbPlaces(YARD.kerbAngleDeg, [10, 6], [4, 2]);

async function comeBack(site) {
  await site.closeCamera();
  site.closeCamera = await openCamera(site);
  await tick(site, FRAMES_TO_RELOCALISE);
  beginVisit(site.app, site.captureId);
}

/** Gives the likelier fit. */
async function pinAgain({ app, captureId, worker }) {
  await startProvisionalSession(app, captureId);
  let pinned = { lines: [] };
  for (const place of OTHER_STRETCHES)
    pinned = await worker.sight(place, () => pinLineAgain(app, captureId, pinned.lines));
  return pinned.match.fits[0];
}

async function driftAndCorrect(site) {
  gatherDrift(site);
  await loadGround(site.app, site.captureId);
  for (const place of CONTROL_PLACES) await site.worker.sight(place, checkControlPoint);
  await correctSite(site.app, site.captureId);
}

/** How far the stored ground lies above the real one at a place in the yard. NaN where it has none. */
async function groundErrorAt({ app, captureId, simulator }, place) {
  const ground = finishJob(groundOf(await loadGround(app, captureId)));
  const [x, y, z] = intoFrame(
    siteFrameOf(app, captureId),
    simulator.toSession(fromPlan(place, YARD.heightAt(...place))),
  );
  return isSeenAt(ground, x, z) ? heightAt(ground, x, z) - y : NaN;
}

async function lookOver({ app, captureId, worker }, place) {
  worker.walkTo(place, 2);
  worker.lookAt(place);
  await loadGround(app, captureId);
  worker.walkTo([2, 2]);
  worker.lookAt([1, 1]);
}

test("relocalising brings the layout back to its corners, with yesterday's correction", async () => {
  const site = await withSlab();
  await driftAndCorrect(site);

  await comeBack(site);

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.005);
});

test("yesterday's check does not vouch for today's tracking", async () => {
  const site = await withSlab();
  await driftAndCorrect(site);

  await comeBack(site);

  expect(isDriftChecked(site.app.siteVisit.getState())).toBe(false);
});

test("pinning other stretches of the kerbs backwards brings the layout back to its corners", async () => {
  const site = await withSlab();

  await acceptNewPins(site.app, site.captureId, await pinAgain(site));

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.001);
});

test("a pose jump before the new pins are accepted does no harm", async () => {
  const site = await withSlab();
  const fit = await pinAgain(site);

  site.simulator.jumpPose();
  await acceptNewPins(site.app, site.captureId, fit);

  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.001);
});

test("new pins that are never accepted leave the lines and the world map as they were", async () => {
  const site = await withSlab();
  const { referenceLines } = site.record();
  await pinAgain(site);

  await comeBack(site);

  expect(site.record().referenceLines).toEqual(referenceLines);
  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.001);
});

test("after pinning again, the next day relocalises in the new map", async () => {
  const site = await withSlab();
  const fit = await pinAgain(site);
  const { worldMapPath } = site.record().capture;
  await acceptNewPins(site.app, site.captureId, fit);

  await comeBack(site);

  expect(site.record().capture.worldMapPath).not.toBe(worldMapPath);
  expectPlaces(shownCorners(site), TRUE_CORNERS, 0.001);
});

describe("the ground", () => {
  test("stays right through drift and its correction", async () => {
    const site = await withSlab();
    await lookOver(site, [12, 2]);

    await driftAndCorrect(site);

    expect(await groundErrorAt(site, [12, 2])).toBeCloseTo(0, 2);
  });

  test("keeps what an earlier day saw, when a short visit sees less", async () => {
    const site = await withSlab();
    await lookOver(site, [11, 11]);

    await comeBack(site);

    expect(await groundErrorAt(site, [11, 11])).toBeCloseTo(0, 2);
  });

  test("grows without a step after the lines are pinned again, higher up the slope", async () => {
    const site = await withSlab();
    await lookOver(site, [11, 11]);
    await acceptNewPins(site.app, site.captureId, await pinAgain(site));
    beginVisit(site.app, site.captureId);

    await lookOver(site, [2, 12]);

    expect(await groundErrorAt(site, [11, 11])).toBeCloseTo(0, 2);
    expect(await groundErrorAt(site, [2, 12])).toBeCloseTo(0, 2);
  });
});
