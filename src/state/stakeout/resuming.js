// Where tracking does not recognise the place, the site is found by pinning its two lines again. That is done in a
// provisional session, and nothing stored changes until the user has seen the result and accepted it.
import { transformScan } from "../../geometry/scans/transformScan.js";
import { compose, invertRigid, translation } from "../../geometry/transform.js";
import { matchLines, moveLines } from "../../measuring/stakeout/matchLines.js";
import { arePinned, withPin } from "../../measuring/stakeout/referenceLines.js";
import { riseOverGround } from "../../measuring/stakeout/siteGround.js";
import { Cancelled, runJob } from "../../utils/jobs.js";
import { requireTracking } from "../camera.js";
import { editCapture, readRecord } from "../records.js";
import { saveWorldMap } from "../worldMap.js";
import { readStoredGround } from "./ground.js";
import { clearSetup, replaceLines } from "./setup.js";
import { anchorHere, frameOf, SITE_SESSION, siteAnchorId } from "./siteFrame.js";
import { takePin } from "./takePin.js";

/** The new pins lie in this anchor's frame. */
export const NEW_PINS_ANCHOR = "newPins";

export function startProvisionalSession(app, captureId) {
  return app.enqueueCameraStep(async () => {
    await saveWorldMap(app, captureId);
    await app.ar.startProvisionalSession(SITE_SESSION);
  });
}

export function lookAgain(app, { worldMapPath }) {
  return app.enqueueCameraStep(() => app.ar.relocalize(app.services.files.uriOf(worldMapPath), SITE_SESSION));
}

/** For a setup that was left before both lines were pinned, and so cannot be found by them. */
export async function startOver(app, captureId) {
  await clearSetup(app, captureId);
  app.ar.confirmSession();
}

/** Takes the next pin. Gives the new `lines`, and with the fourth pin their `match` to the saved ones. */
export async function pinLineAgain(app, captureId, linesSoFar) {
  if (!frameOf(app, NEW_PINS_ANCHOR)) await anchorHere(app, NEW_PINS_ANCHOR);
  const lines = withPin(linesSoFar, await takePin(app, NEW_PINS_ANCHOR));
  const { referenceLines } = await readRecord(app, captureId);
  return { lines, match: arePinned(lines) ? matchLines(referenceLines, lines) : null };
}

function siteFrameBy(app, fit) {
  requireTracking(app);
  const frame = frameOf(app, NEW_PINS_ANCHOR);
  // The pins have been accepted already, or their session is over.
  if (!frame) throw new Cancelled();
  return compose(frame, fit.transform);
}

/** The lines say little about height, since they slope and an edge can be pinned at its top or its foot. */
async function riseOfGroundToday(app, captureId, fit) {
  const stored = await readStoredGround(app, await readRecord(app, captureId));
  if (!stored) return 0;
  const scan = await app.ar.readMesh();
  return riseOverGround(await runJob(transformScan(invertRigid(siteFrameBy(app, fit)), scan)), stored.ground);
}

/** Makes this session the capture's own, by one of the match's fits. */
export async function acceptNewPins(app, captureId, fit) {
  const lift = translation([0, await riseOfGroundToday(app, captureId, fit), 0]);
  const frame = compose(siteFrameBy(app, fit), lift);
  const lines = moveLines(fit.lines, invertRigid(lift));
  await editCapture(app, captureId, (change, record) => replaceLines(change, record, lines));
  await app.ar.addAnchor(siteAnchorId(captureId), frame);
  app.ar.confirmSession();
  await app.ar.removeAnchor(NEW_PINS_ANCHOR);
}
