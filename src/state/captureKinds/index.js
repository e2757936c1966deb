import { excavation } from "./excavation.js";
import { furniture } from "./furniture.js";
import { measure } from "./measure.js";
import { opening } from "./opening.js";
import { room } from "./room.js";
import { site } from "./site.js";
import { smallObject } from "./smallObject.js";
import { stairs } from "./stairs.js";
import { stakeout } from "./stakeout.js";
import { terrain } from "./terrain.js";

/**
 * What differs between kinds of capture. Each has its `type` and `subType`, and:
 *
 *   screenFor(record)                the name of the screen that opens it, when it is new and when it is ready
 *   summary(record, format)          one line for the project's list, once it is ready
 *
 * It may also have:
 *
 *   process(app, record, control)    works the saved scan out, and gives the edit `(change, record)` that stores the
 *                                    result. `control` is `{ run(job), signal, onProgress }`
 *   hasResults(record)               whether it can be opened and exported although it is not ready
 *   isComplete(app, record)          whether it is ready without a new model being built from its photos
 *   hasUnfinishedScan(record)        whether it holds a scan that has not been worked out, for the next two
 *   resumeScreen                     the screen on which a failed capture can be scanned further
 *   discardUnfinished(app, captureId)
 *                                    drops what has failed, and keeps the results that it has
 *   sections(app, record, format, { withPictures })
 *                                    its own part of the report and the CSV
 *   snapshotShapes(record, format)   what it draws on the report's pictures, beside the measurements
 *   files(record)                    its other exports, by format: `{ extension, write(app, record, format, run) }`
 *                                    A file's `caveatKey` is shown beside it, and added to its name
 *   quantities                       those that its measurements are shown in: see exports/quantities.js
 *   amounts(record, format)          what Materials can start from
 */
export const CAPTURE_KINDS = {
  measure,
  room,
  opening,
  stairs,
  terrain,
  site,
  furniture,
  smallObject,
  stakeout,
  excavation,
};

export const kindNameOf = (capture) => capture.subType ?? capture.type;
export const kindOf = (capture) => CAPTURE_KINDS[kindNameOf(capture)];

export function hasResults(record) {
  const kind = kindOf(record.capture);
  return !kind.process || record.capture.status === "ready" || Boolean(kind.hasResults?.(record));
}

/** The name of the screen that opens a capture. */
export function screenOf(record) {
  const isWaiting = ["processing", "failed"].includes(record.capture.status);
  return isWaiting ? "Processing" : kindOf(record.capture).screenFor(record);
}
