import { createGroundworker } from "../../../dev/drift/groundworker.js";
import { CONTROL_PLACES, PIN_PLACES, SLAB } from "../../../dev/drift/simulateDrift.js";
import { IDENTITY } from "../../../src/geometry/transform.js";
import { changeExcavation, drawSection } from "../../../src/state/excavation/edits.js";
import { excavateLayout, excavateOwnLayout, takeGroundAgain } from "../../../src/state/excavation/start.js";
import { checkControlPoint } from "../../../src/state/stakeout/checks.js";
import { keepGround } from "../../../src/state/stakeout/ground.js";
import { deleteLayout, tapeSpan } from "../../../src/state/stakeout/layouts.js";
import { acceptNewPins, NEW_PINS_ANCHOR, startOver } from "../../../src/state/stakeout/resuming.js";
import { addControlPoint, deleteControlPoint, pinLine, undoPin } from "../../../src/state/stakeout/setup.js";
import { anchorHere } from "../../../src/state/stakeout/siteFrame.js";
import { takeSitePicture } from "../../../src/state/stakeout/sitePicture.js";
import { guideTo, markTarget, proposeMark, skipTarget } from "../../../src/state/stakeout/targets.js";
import { english } from "../../support/testApp.js";
import { FINISHED, LAID_OUT, PINNED, sight, startSession } from "../samples.js";
import { call, inCamera, on, PEGS } from "./parts.js";

const undoLineB = ({ app, captureId }) => Promise.all([undoPin(app, captureId), undoPin(app, captureId)]);

async function lookAtGround(context) {
  await startSession(context, { mesh: true });
  return keepGround(context.app, context.captureId, () => {});
}

export const STAKEOUT_ACTIONS = [
  ...inCamera(PINNED.stakeout, {
    "pinning a line": { arrange: undoLineB, act: (context) => sight(context, PIN_PLACES[2], pinLine) },
    "undoing a pin": { act: call(undoPin), repeats: true },
    "adding a control point": { act: (context) => sight(context, CONTROL_PLACES[1], addControlPoint) },
    "checking a control point": { act: (context) => sight(context, CONTROL_PLACES[0], checkControlPoint) },
    "deleting a control point": { act: call(deleteControlPoint, (record) => [record.controlPoints[0].id]) },
    "starting a setup over": { act: call(startOver) },
    "accepting new pins": {
      arrange: ({ app }) => anchorHere(app, NEW_PINS_ANCHOR),
      act: call(acceptNewPins, (record) => [
        { transform: IDENTITY, lines: record.referenceLines.map((line) => ({ ...line, rmsM: 0.01 })) },
      ]),
    },
    "creating a layout": { act: (context) => createGroundworker(context).layOut("rect_offsets", SLAB), repeats: true },
  }),
  ...on(PINNED.stakeout, { "saving the ground": { arrange: lookAtGround, act: (_, keeping) => keeping.save() } }),
  ...inCamera(LAID_OUT.stakeout, {
    "marking a target": {
      arrange: call(proposeMark, (record) => [record.stakeTargets[0], PEGS[0]]),
      act: call(markTarget, (_, mark) => [mark]),
    },
    "skipping a target": { act: call(skipTarget, (record) => [record.stakeTargets[0]]) },
    "choosing a target": { act: call(guideTo, (record) => [record.stakeTargets[2]]) },
    "taping a side": {
      act: call(tapeSpan, ({ layouts }) => [{ layoutId: layouts[0].id, spanName: "1–2", lengthM: 4 }]),
    },
    "taking a site's picture": { act: call(takeSitePicture) },
    "deleting a layout": { act: call(deleteLayout, ({ layouts }) => [layouts[0].id]) },
    "excavating a layout": { act: call(excavateLayout, ({ layouts }) => [layouts[0].id, english]) },
  }),
  ...on(LAID_OUT.excavation, { "starting an excavation": { act: call(excavateOwnLayout) } }),
  ...on(FINISHED.excavation, {
    "changing an excavation": { act: call(changeExcavation, () => [{ depthM: 2 }]) },
    "drawing a section": { act: call(drawSection, ({ excavations: [{ layout }] }) => [[layout[0], layout[2]]]) },
    "taking the ground again": { act: call(takeGroundAgain, ({ capture }) => [capture.id]) },
  }),
];
