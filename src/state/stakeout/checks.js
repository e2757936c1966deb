import { compose, transformPoint } from "../../geometry/transform.js";
import { distance } from "../../geometry/vector3.js";
import { controlPointAt, correctionFrom, deviationOf, sightingsToFit } from "../../measuring/stakeout/controlPoints.js";
import { Refusal } from "../../utils/refusal.js";
import { editCapture } from "../records.js";
import { takeSitePin } from "./setup.js";
import { intoFrame, requireSiteFrame, siteAnchorId } from "./siteFrame.js";

const UNMOVED_WITHIN_M = 0.01;

// A sighting or a mark keeps the site frame that it was made in. Once tracking has moved the site, the drift that there
// was then is gone, and a check no longer says anything about it.
const inSession = ({ frame, seenAt }) => transformPoint(frame, seenAt);
const holdsIn = (frame) => (sighting) =>
  distance(inSession(sighting), inSession({ ...sighting, frame })) <= UNMOVED_WITHIN_M;

/**
 * Aims at a control point again, and records its deviation, also on the marks made since the last check.
 * Gives its `number`, its `deviationM`, and whether a correction `wouldTurn` the layout as well as shift it.
 */
export async function checkControlPoint(app, captureId) {
  const { position: seenAt } = await takeSitePin(app, captureId);
  const frame = requireSiteFrame(app, captureId);
  const { walkedM, sightings: earlier, markedSinceCheck } = app.siteVisit.getState();

  const newest = await editCapture(app, captureId, (change, { controlPoints }) => {
    const sighting = { controlPoint: controlPointAt(controlPoints, seenAt), seenAt, walkedM, frame };
    change.update("controlPoints", sighting.controlPoint.id, { lastDeviationM: deviationOf(sighting) });
    for (const { target } of markedSinceCheck.filter(holdsIn(frame))) {
      change.update("stakeTargets", target.id, { driftM: deviationOf(sighting) });
    }
    return sighting;
  });

  const sightings = sightingsToFit(earlier.filter(holdsIn(frame)), newest);
  app.siteVisit.setState({ sightings, checkedAtM: walkedM, markedSinceCheck: [] });
  return { number: newest.controlPoint.number, deviationM: deviationOf(newest), wouldTurn: sightings.length > 1 };
}

/**
 * Moves the site onto the control points just checked. The anchor is replaced, not offset: tracking may later mend the
 * same drift by moving the old one, and that must not come on top.
 */
export async function correctSite(app, captureId) {
  const frame = requireSiteFrame(app, captureId);
  const { sightings } = app.siteVisit.getState();
  if (sightings.length === 0 || !sightings.every(holdsIn(frame))) throw new Refusal("stakeout.refusals.checkAgain");

  const corrected = compose(frame, correctionFrom(sightings));
  await app.ar.addAnchor(siteAnchorId(captureId), corrected);
  const inCorrected = (sighting) => ({
    ...sighting,
    frame: corrected,
    seenAt: intoFrame(corrected, inSession(sighting)),
  });
  app.siteVisit.setState({ sightings: sightings.map(inCorrected) });
}
