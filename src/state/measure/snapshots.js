import { itemsOf, itemsShownWith } from "../../measuring/tools/items.js";
import { pointsInViewById, usefulSnapshots } from "../../measuring/tools/snapshots.js";
import { editCapture, readRecord } from "../records.js";

function keepSnapshot(app, captureId, file, snapshot) {
  return editCapture(app, captureId, async (change, record) => {
    const useful = usefulSnapshots([...record.snapshots, snapshot], itemsOf(record));
    const outdone = record.snapshots.filter((earlier) => !useful.includes(earlier));
    change.removeAll("snapshots", outdone);
    const path = await change.adoptFile("jpg", file.path);
    change.insert("snapshots", { ...snapshot, path });
    change.update("captures", captureId, { thumbnailPath: path });
  });
}

/** Keeps the present view for the report and as the capture's thumbnail, and drops the pictures that it outdoes. */
export function takeSnapshot(app, captureId, space) {
  return app.store.withScratchFiles(1, async (file) => {
    const items = await space.locate(itemsOf(await readRecord(app, captureId)));
    const view = await space.writePicture(file);
    if (!view) return;
    const pointsById = pointsInViewById(view, itemsShownWith(view.scale, items));
    await keepSnapshot(app, captureId, file, { ...view, pointsById });
  });
}
