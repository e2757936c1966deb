import { useMemo, useState } from "react";
import { moveShapes } from "../../exports/measurements/moveShapes.js";
import { groundPlacer, layoutShape, lineShape, referenceShapes } from "../../exports/stakeout/siteShapes.js";
import { compose } from "../../geometry/transform.js";
import { layoutsOf } from "../../measuring/stakeout/layouts.js";
import { withoutLastPin } from "../../measuring/stakeout/referenceLines.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import {
  acceptNewPins,
  lookAgain,
  NEW_PINS_ANCHOR,
  pinLineAgain,
  startProvisionalSession,
} from "../../state/stakeout/resuming.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";
import { useFrame, useSite } from "./hooks.js";

const NOT_BEGUN = { lines: null, match: null };

function shapesOfFit({ lines }, site, format) {
  const onGround = groundPlacer(lines, null);
  return [
    ...referenceShapes({ ...site, referenceLines: lines }, format),
    ...layoutsOf(site).map((layout) => layoutShape(layout, onGround)),
  ];
}

/** The state and actions of pinning the lines again. Its `shapes` show the new pins, and then the site as they place it. */
export function useNewPins(captureId) {
  const app = useApp();
  const format = useFormat();
  const showModal = useModal();
  const { capture } = useRecord(captureId);
  const site = useSite(captureId);
  const frame = useFrame(NEW_PINS_ANCHOR);
  const [{ lines, match }, setPinned] = useState(NOT_BEGUN);
  const fit = match?.fits[0];

  const shapes = useMemo(() => {
    if (!frame || !lines) return [];
    if (!fit) return moveShapes(lines.map(lineShape), frame);
    return moveShapes(shapesOfFit(fit, site, format), compose(frame, fit.transform));
  }, [frame, lines, fit, site, format]);

  async function begin() {
    setPinned({ lines: [], match: null });
    await startProvisionalSession(app, captureId);
  }

  async function giveUp() {
    if (capture.worldMapPath) await lookAgain(app, capture);
    setPinned(NOT_BEGUN);
  }

  return {
    lines,
    match,
    frame,
    shapes,
    begin,
    askToBegin: () => showModal(ConfirmModal, { ...format.t("stakeout.resume.ask"), onConfirm: begin }),
    pin: async () => setPinned(await pinLineAgain(app, captureId, lines)),
    undo: () => (lines.length > 0 ? setPinned({ lines: withoutLastPin(lines), match: null }) : giveUp()),
    turnAround: () => setPinned({ lines, match: { ...match, fits: [...match.fits].reverse() } }),
    async accept() {
      await acceptNewPins(app, captureId, fit);
      setPinned(NOT_BEGUN);
    },
  };
}
