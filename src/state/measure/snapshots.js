import { itemsOf } from "../../measuring/tools/items.js";
import { pointsInViewById, usefulSnapshots } from "../../measuring/tools/snapshots.js";
import { editCapture } from "../records.js";

/** Keeps the present view for the report and as the capture's thumbnail, and drops the pictures that it outdoes. */
export function takeSnapshot(app, captureId, space) {
  return editCapture(app, captureId, async (change, record) => {
    const picture = await space.takePicture(change);
    if (!picture) return;
    const items = await space.locate(itemsOf(record));
    const snapshot = { ...picture, pointsById: pointsInViewById(picture, items) };
    const useful = usefulSnapshots([...record.snapshots, snapshot], items);
    for (const outdone of record.snapshots.filter((old) => !useful.includes(old)))
      change.remove("snapshots", outdone.id);
    change.insert("snapshots", snapshot);
    change.update("captures", captureId, { thumbnailPath: picture.path });
  });
}
