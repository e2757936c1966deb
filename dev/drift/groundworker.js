import { distance2, fromPlan, direction2, moveAlong2, perpendicular2, toPlan } from "../../src/geometry/vector2.js";
import { guidedTargetOf, layoutOf } from "../../src/measuring/stakeout/layouts.js";
import { quadrantAt } from "../../src/measuring/stakeout/quadrant.js";
import { createAim } from "../../src/state/aim.js";
import { readRecord } from "../../src/state/records.js";
import { createGuidance } from "../../src/state/stakeout/guidance.js";
import { createLayout } from "../../src/state/stakeout/layouts.js";
import { standpointOf } from "../../src/state/stakeout/siteFrame.js";
import { markTarget, proposeMark } from "../../src/state/stakeout/targets.js";
import { pause } from "../../src/utils/jobs.js";
import { YARD } from "../scenes/yard.js";
import { seededRandom } from "../seededRandom.js";

const PHONE_HEIGHT_M = 1.3;
const STEP_M = 0.6;
const FRAMES_TO_STEADY = 6;
const MOVES_ONTO_TARGET = 3;

// How near the worker goes: to an edge or a mark that is only aimed at, and to a spot where a peg is to be set.
const SIGHTING_REACH_M = 2;
const PEG_REACH_M = 0.7;

/** Someone who stakes out in the yard through the app's own actions. Places are in the yard's plan. */
export function createGroundworker({ app, captureId, simulator }, { aimingNoiseM = 0, seed = 1 } = {}) {
  const random = seededRandom(seed);
  const shaken = (place) => place.map((value) => value + random.noise(aimingNoiseM));
  const standing = () => toPlan(simulator.state().pose.at);

  function holdStill() {
    for (let frame = 0; frame < FRAMES_TO_STEADY; frame++) simulator.tick();
  }

  function walkTo(place, reachM = 0) {
    const from = standing();
    const wayM = distance2(from, place) - reachM;
    for (let walkedM = 0; walkedM < wayM; walkedM += STEP_M) {
      const next = moveAlong2(from, direction2(from, place), Math.min(walkedM + STEP_M, wayM));
      simulator.standAt(fromPlan(next, YARD.heightAt(...next) + PHONE_HEIGHT_M));
      simulator.tick();
    }
  }

  function lookAt(place) {
    simulator.lookAt(fromPlan(place, YARD.heightAt(...place)));
    holdStill();
  }

  /** Aims at a place, and holds still until `action(app, captureId)` has its averaged pin. Gives what the action does. */
  async function sight(place, action) {
    walkTo(place, SIGHTING_REACH_M);
    lookAt(shaken(place));
    let isBusy = true;
    const outcome = action(app, captureId);
    Promise.allSettled([outcome]).then(() => (isBusy = false));
    while (isBusy) {
      holdStill();
      await pause(0);
    }
    return outcome;
  }

  async function layOut(template, inputs) {
    const quadrant = quadrantAt((await readRecord(app, captureId)).referenceLines, standpointOf(app, captureId));
    return createLayout(app, captureId, { template, inputs, quadrant });
  }

  function followArrows(guidance) {
    let place = toPlan(simulator.state().pose.towards);
    lookAt(place);
    for (let move = 0; move < MOVES_ONTO_TARGET; move++) {
      const { forwardM, rightM } = guidance.status.getState().way;
      const facing = direction2(standing(), place);
      place = moveAlong2(moveAlong2(place, facing, forwardM), perpendicular2(facing), rightM);
      walkTo(place, PEG_REACH_M);
      lookAt(place);
    }
    return place;
  }

  /** Follows the arrows to the layout's next target and marks it. Gives the place where its peg truly stands. */
  async function setPeg(layoutId) {
    const target = guidedTargetOf(layoutOf(await readRecord(app, captureId), layoutId));
    const aim = createAim(app, { snaps: false });
    const guidance = createGuidance(app, captureId, aim, target.designPos);
    const stops = [aim.start(), guidance.start()];
    const place = shaken(followArrows(guidance));
    lookAt(place);
    await markTarget(app, captureId, proposeMark(app, captureId, target, aim.point()));
    stops.forEach((stop) => stop());
    return place;
  }

  return { walkTo, lookAt, sight, layOut, setPeg, standing };
}
