import { mean, range, sort } from "d3-array";
import { toRadians } from "../../src/geometry/angles.js";
import { distance2, toPlan } from "../../src/geometry/vector2.js";
import { createFormat } from "../../src/i18n/format.js";
import { createCapture } from "../../src/state/captures.js";
import { createApp } from "../../src/state/createApp.js";
import { createProject, openProject } from "../../src/state/projects.js";
import { checkControlPoint, correctSite } from "../../src/state/stakeout/checks.js";
import { addControlPoint, pinLine } from "../../src/state/stakeout/setup.js";
import { createMemoryStorage } from "../../test/support/memoryStorage.js";
import { YARD, yard } from "../scenes/yard.js";
import { createSimulator } from "../sensor/createSimulator.js";
import { createGroundworker } from "./groundworker.js";

const AIMING_NOISE_M = 0.005;

export const PIN_PLACES = [...YARD.lineA, ...YARD.lineB].map(toPlan);
export const CONTROL_PLACES = YARD.controlPoints.map(toPlan);

/** Its far corner lies 6 m from kerb A, and 5.9 m from kerb B. */
export const SLAB = { lengthM: 4, widthM: 3, fromAM: 3, fromBM: 2 };

const kerbAngle = toRadians(YARD.kerbAngleDeg);
const firstX = (SLAB.fromBM + SLAB.fromAM * Math.cos(kerbAngle)) / Math.sin(kerbAngle);
export const TRUE_CORNERS = [
  [firstX, SLAB.fromAM],
  [firstX + SLAB.lengthM, SLAB.fromAM],
  [firstX + SLAB.lengthM, SLAB.fromAM + SLAB.widthM],
  [firstX, SLAB.fromAM + SLAB.widthM],
];

async function arriveInYard(seed) {
  const storage = await createMemoryStorage();
  const simulator = createSimulator({ scene: yard(), seed, files: storage.files });
  const app = createApp({
    ...storage,
    sensor: simulator.sensor,
    deviceLocale: () => ({ languages: ["en"] }),
    haptics: { tap() {}, success() {} },
  });
  await app.store.open();
  await openProject(app, await createProject(app, "Yard"));
  const captureId = await createCapture(app, "stakeout", createFormat(app.settings.getState()));
  await app.ar.startSession({ mesh: false });
  simulator.setFaults({ drift: true });
  return { app, captureId, simulator };
}

/** How far each of the slab's pegs ends up from its true corner. A worker who `corrects` does as the manual says. */
async function stakeSlab(seed, { corrects }) {
  const site = await arriveInYard(seed);
  const worker = createGroundworker(site, { aimingNoiseM: AIMING_NOISE_M, seed });
  const controlsLeadingTo = (place) => sort(CONTROL_PLACES, (control) => -distance2(control, place));

  async function sightAll(places, action) {
    for (const place of places) await worker.sight(place, action);
  }
  async function correctBy(controls) {
    await sightAll(controls, checkControlPoint);
    await correctSite(site.app, site.captureId);
  }

  if (corrects) await sightAll(controlsLeadingTo(PIN_PLACES[0]), addControlPoint);
  await sightAll(PIN_PLACES.slice(0, 2), pinLine);
  if (corrects) await correctBy(controlsLeadingTo(PIN_PLACES[2]).slice(-1));
  await sightAll(PIN_PLACES.slice(2), pinLine);
  const layoutId = await worker.layOut("rect_offsets", SLAB);

  const errorsM = [];
  for (const corner of TRUE_CORNERS) {
    if (corrects) await correctBy(controlsLeadingTo(corner));
    errorsM.push(distance2(await worker.setPeg(layoutId), corner));
  }
  return errorsM;
}

/** The RMS distance of pegs from their true corners, over slabs staked out with this many seeds. */
export async function simulateDrift(seedCount, options) {
  const errorsM = [];
  for (const seed of range(1, seedCount + 1)) errorsM.push(...(await stakeSlab(seed, options)));
  return Math.sqrt(mean(errorsM, (errorM) => errorM ** 2));
}
